title: Aubergine parmigiana with polenta
description: Bubbling layers, baked instead of fried.
servings: 4
minutes: 60
is_vegetarian: true
artwork: { left: eggplant, center: shallow-pan-of-food, right: tomato }
ingredients:
  - { measure: 300 g, name: aubergine, preparation: cut into 5 mm slices }
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 400 g, name: tinned tomatoes }
  - { measure: 1 tsp, name: oregano, preparation: dried }
  - { measure: ¾ tsp, name: salt }
  - { measure: 15 leaves, name: basil }
  - { measure: 150 g, name: mozzarella, preparation: sliced }
  - { measure: 180 g, name: polenta, preparation: the quick-cook kind }
  - { measure: 50 g, name: cheddar, preparation: grated }
steps:
  - Heat the oven to 210°C (190°C fan). Brush the aubergine with the olive oil and bake for 20
    minutes, turning once.
  - Meanwhile, simmer the tinned tomatoes with the oregano and a third of the salt for 12 minutes.
  - Layer both in a small dish with the basil and mozzarella, and bake for 20 minutes, until
    bubbling.
  - Whisk the polenta and remaining salt into 900 ml boiling water. Stir for 5 minutes, beat in the
    cheddar and serve alongside.
