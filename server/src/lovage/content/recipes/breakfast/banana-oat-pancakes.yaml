title: Banana oat pancakes
description: Small, fluffy and made in the blender.
servings: 2
minutes: 20
is_vegetarian: true
artwork: { left: banana, center: pancakes, right: maple-leaf }
ingredients:
  - { measure: 80 g, name: rolled oats }
  - { measure: "1", name: firm banana }
  - { measure: "2", name: eggs }
  - { measure: 1 tsp, name: baking powder }
  - { measure: ½ tsp, name: cinnamon }
  - { measure: 2 tsp, name: sunflower oil }
  - { measure: 1 tbsp, name: maple syrup }
steps:
  - Blend the rolled oats until fine. Add the firm banana, eggs, baking powder, cinnamon and 3 tbsp
    water, and blend until smooth. Rest for 5 minutes.
  - Brush a non-stick pan with some of the sunflower oil and set it over a medium-low heat.
  - Drop in heaped tablespoons of the batter. Cook for 2 minutes, until bubbles appear, then flip
    and cook for 1 minute more, until set inside.
  - Repeat with the rest and serve with the maple syrup.
