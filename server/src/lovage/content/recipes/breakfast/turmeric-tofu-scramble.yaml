title: Turmeric tofu scramble
description: Golden, savoury and entirely plant-based.
servings: 2
minutes: 15
is_vegetarian: true
artwork: { left: leafy-green, center: shallow-pan-of-food, right: tomato }
ingredients:
  - { measure: 280 g, name: firm tofu, preparation: drained }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: ½ tsp, name: turmeric }
  - { measure: ½ tsp, name: cumin, preparation: ground }
  - { measure: "1", name: tomato, preparation: diced }
  - { measure: 60 g, name: baby spinach }
  - { measure: 2 tsp, name: tamari }
  - { measure: 1 tbsp, name: chives, preparation: snipped }
steps:
  - Press the firm tofu in a clean tea towel, then break it into rough pieces with your fingers.
  - Warm the olive oil over a medium heat and stir in the turmeric and cumin. Add the firm tofu and
    fry for 5 minutes.
  - Add the tomato, baby spinach, tamari and 2 tbsp water. Stir for 2 minutes, until the leaves
    wilt.
  - Scatter with the chives.
