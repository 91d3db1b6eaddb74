title: Prawn summer rolls
description: Fresh Vietnamese rolls with a peanut dip.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: carrot, center: shrimp, right: herb }
ingredients:
  - { measure: 50 g, name: rice noodles, preparation: the fine kind }
  - { measure: 2 tbsp, name: peanut butter }
  - { measure: 2 tsp, name: tamari }
  - { measure: 1 tbsp, name: lime juice }
  - { measure: 6 sheets, name: rice paper }
  - { measure: 150 g, name: prawns, preparation: cooked and peeled }
  - { measure: "1", name: carrot, preparation: cut into matchsticks }
  - { measure: 3 leaves, name: lettuce, preparation: halved }
  - { measure: 18 leaves, name: mint }
steps:
  - Cover the rice noodles with boiling water for 4 minutes, then rinse cool and drain.
  - Stir the peanut butter, tamari and lime juice with 2 tbsp warm water until smooth.
  - Wet a sheet of rice paper in warm water for 5 seconds and lay it on a damp board. Add a sixth of
    the prawns, rice noodles, carrot, lettuce and mint.
  - Fold in the sides and roll up tightly. Repeat, and serve with the sauce for dipping.
