title: Strawberry yoghurt pots
description: Cool layers with a warm, pan-crisped oat topping.
servings: 2
minutes: 10
is_vegetarian: true
artwork: { left: jar, center: strawberry, right: sheaf-of-rice }
ingredients:
  - { measure: 40 g, name: rolled oats }
  - { measure: 1 tbsp, name: sunflower seeds }
  - { measure: 1 tbsp, name: maple syrup }
  - { measure: 130 g, name: strawberries, preparation: chopped }
  - { measure: 300 g, name: lactose-free yoghurt }
steps:
  - Toast the rolled oats and sunflower seeds in a dry pan over a medium heat for 4 minutes, until
    they smell nutty.
  - Add the maple syrup, stir for 30 seconds and tip onto a plate to crisp up.
  - Crush half the strawberries with a fork and ripple them through the lactose-free yoghurt.
  - Layer in two glasses with the remaining strawberries and the oats.
