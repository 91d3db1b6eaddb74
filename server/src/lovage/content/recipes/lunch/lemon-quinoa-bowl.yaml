title: Lemon quinoa bowl
description: Bright with mint and parsley, and good in a lunchbox.
servings: 2
minutes: 20
is_vegetarian: true
artwork: { left: cucumber, center: green-salad, right: lemon }
ingredients:
  - { measure: 110 g, name: quinoa, preparation: well rinsed }
  - { measure: 30 g, name: pumpkin seeds }
  - { measure: ½, name: lemon }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 140 g, name: cucumber, preparation: diced }
  - { measure: 15 g, name: parsley, preparation: chopped }
  - { measure: 10 leaves, name: mint, preparation: chopped }
  - { measure: 70 g, name: feta, preparation: crumbled }
steps:
  - Simmer the quinoa in plenty of water for 14 minutes. Rinse it cool and drain very well.
  - Meanwhile, shake the pumpkin seeds in a hot, dry pan until they start to pop.
  - Zest and squeeze the lemon into a large bowl and whisk in the olive oil.
  - Toss with the quinoa, cucumber, parsley and mint. Top with the feta and pumpkin seeds.
