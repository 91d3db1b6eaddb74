title: Turkish breakfast plate
description: Boiled eggs, olives and crisp things to pick at.
servings: 2
minutes: 15
is_vegetarian: true
artwork: { left: olive, center: egg, right: cucumber }
ingredients:
  - { measure: "4", name: eggs }
  - { measure: 140 g, name: cucumber, preparation: cut into batons }
  - { measure: "1", name: tomato, preparation: cut into wedges }
  - { measure: "10", name: olives }
  - { measure: 2 tsp, name: olive oil }
  - { measure: ½ tsp, name: oregano, preparation: dried }
  - { measure: 20 g, name: walnuts }
  - { measure: "4", name: rice cakes }
steps:
  - Lower the eggs into boiling water and cook for 8 minutes. Cool them under the tap, then peel and
    halve.
  - Arrange the cucumber, tomato and olives on two plates. Spoon over the olive oil and sprinkle
    with the oregano.
  - Add the eggs and walnuts, and serve with the rice cakes.
