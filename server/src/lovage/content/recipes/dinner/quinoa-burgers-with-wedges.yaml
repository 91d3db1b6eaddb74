title: Quinoa burgers with wedges
description: Crisp, nutty patties tucked into lettuce leaves.
servings: 4
minutes: 55
is_vegetarian: true
artwork: { left: carrot, center: falafel, right: potato }
ingredients:
  - { measure: 800 g, name: potatoes, preparation: cut into wedges }
  - { measure: 3 tbsp, name: olive oil }
  - { measure: ¾ tsp, name: salt }
  - { measure: 130 g, name: quinoa, preparation: well rinsed }
  - { measure: "1", name: carrot, preparation: finely grated }
  - { measure: 50 g, name: rolled oats }
  - { measure: 70 g, name: cheddar, preparation: grated }
  - { measure: "2", name: eggs }
  - { measure: 2 tsp, name: smoked paprika }
  - { measure: 8 leaves, name: lettuce }
  - { measure: "2", name: tomatoes, preparation: sliced }
steps:
  - Heat the oven to 220°C (200°C fan). Toss the potatoes with half the olive oil and half the salt,
    and bake for 40 minutes, turning once.
  - Simmer the quinoa for 14 minutes, rinse cool and press dry in a sieve.
  - Mix it with the carrot, rolled oats, cheddar, eggs, smoked paprika and remaining salt. Rest for
    10 minutes, then press into eight rounds.
  - Fry in the remaining olive oil over a medium heat for 5 minutes on each side, until crisp and
    firm in the centre.
  - Tuck into the lettuce with the tomatoes and serve with the potatoes.
