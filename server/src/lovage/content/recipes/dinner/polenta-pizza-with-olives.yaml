title: Polenta pizza with olives
description: A crisp golden base that needs no kneading.
servings: 2
minutes: 45
is_vegetarian: true
artwork: { left: olive, center: pizza, right: herb }
ingredients:
  - { measure: 130 g, name: polenta, preparation: the quick-cook kind }
  - { measure: ¼ tsp, name: salt }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 150 g, name: tinned tomatoes, preparation: drained and crushed }
  - { measure: 1 tsp, name: oregano, preparation: dried }
  - { measure: 80 g, name: mozzarella, preparation: torn }
  - { measure: "10", name: olives, preparation: halved }
  - { measure: 1 handful, name: rocket }
steps:
  - Heat the oven to 230°C (210°C fan). Whisk the polenta and salt into 475 ml boiling water and
    stir for 4 minutes, until very thick.
  - Brush a lined tray with half the olive oil. Spread the polenta into a round 1 cm thick, brush
    with the rest and bake for 20 minutes.
  - Top with the tinned tomatoes, oregano, mozzarella and olives, and bake for 10 minutes more.
  - Leave for 5 minutes to firm up, then scatter with the rocket.
