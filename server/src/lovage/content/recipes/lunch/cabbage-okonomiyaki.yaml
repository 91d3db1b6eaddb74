title: Cabbage okonomiyaki
description: A thick, savoury pancake from Osaka.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: leafy-green, center: pancakes, right: chopsticks }
ingredients:
  - { measure: "3", name: eggs }
  - { measure: 70 g, name: rice flour }
  - { measure: ½ tsp, name: baking powder }
  - { measure: 150 g, name: white cabbage, preparation: finely shredded }
  - { measure: "1", name: carrot, preparation: grated }
  - { measure: 1 tsp, name: ginger, preparation: grated }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 1 tbsp, name: tamari }
  - { measure: 2 tsp, name: maple syrup }
  - { measure: 1 tbsp, name: mayonnaise }
steps:
  - Whisk the eggs, rice flour, baking powder and 3 tbsp water. Fold in the white cabbage, carrot
    and ginger.
  - Heat the sunflower oil in a 22 cm non-stick pan. Press in the mixture, cover and cook on a
    medium-low heat for 7 minutes.
  - Turn it over with the help of a plate and cook uncovered for 6 minutes, until set in the centre.
  - Mix the tamari and maple syrup, brush over the top and finish with zigzags of mayonnaise.
