title: Sweet potato and chickpea bowl
description: Small helpings of both, roasted with smoked paprika.
servings: 2
minutes: 35
is_vegetarian: true
artwork: { left: beans, center: roasted-sweet-potato, right: leafy-green }
ingredients:
  - { measure: 120 g, name: brown rice, preparation: rinsed }
  - { measure: 150 g, name: sweet potato, preparation: cubed }
  - { measure: 80 g, name: tinned chickpeas, preparation: drained and well rinsed }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 1 tsp, name: smoked paprika }
  - { measure: ¼ tsp, name: salt }
  - { measure: 80 g, name: kale, preparation: torn }
  - { measure: 1½ tbsp, name: tahini }
  - { measure: 1 tbsp, name: lemon juice }
steps:
  - Heat the oven to 210°C (190°C fan). Boil the brown rice for 25 minutes and drain.
  - Meanwhile, toss the sweet potato and tinned chickpeas with the olive oil, smoked paprika and
    salt. Bake for 20 minutes, stir in the kale and bake for 5 more.
  - Stir the tahini with the lemon juice and 2 tbsp water until smooth.
  - Pile everything into bowls and drizzle with the dressing.
