title: Millet tabbouleh
description: More parsley than grain, as it is made in Lebanon.
servings: 2
minutes: 30
is_vegetarian: true
artwork: { left: herb, center: green-salad, right: cucumber }
ingredients:
  - { measure: 100 g, name: millet, preparation: rinsed }
  - { measure: 50 g, name: parsley, preparation: finely chopped }
  - { measure: 15 leaves, name: mint, preparation: finely chopped }
  - { measure: 2 small, name: tomatoes, preparation: finely diced }
  - { measure: 120 g, name: cucumber, preparation: finely diced }
  - { measure: 2 tbsp, name: lemon juice }
  - { measure: 1½ tbsp, name: olive oil }
  - { measure: ¼ tsp, name: salt }
  - { measure: 40 g, name: walnuts, preparation: chopped }
steps:
  - Boil the millet in plenty of water for 14 minutes, until just tender. Rinse cool and drain very
    well.
  - Mix with the parsley, mint, tomatoes and cucumber.
  - Stir in the lemon juice, olive oil and salt, and leave for 10 minutes.
  - Scatter with the walnuts just before eating.
