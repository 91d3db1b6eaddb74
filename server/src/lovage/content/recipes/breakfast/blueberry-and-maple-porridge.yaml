title: Blueberry and maple porridge
description: Creamy oats under warm, bursting berries.
servings: 1
minutes: 10
is_vegetarian: true
artwork: { left: bowl-with-spoon, center: blueberries, right: maple-leaf }
ingredients:
  - { measure: 45 g, name: rolled oats }
  - { measure: 1 pinch, name: salt }
  - { measure: 60 g, name: blueberries }
  - { measure: 2 tsp, name: maple syrup }
  - { measure: 15 g, name: pecans, preparation: chopped }
steps:
  - Put the rolled oats and salt in a small pan with 275 ml water. Simmer for 5 to 6 minutes,
    stirring often, until thick.
  - Meanwhile, warm the blueberries and maple syrup in another pan for 3 minutes, until the skins
    split.
  - Pour the oats into a bowl, spoon over the blueberries and finish with the pecans.
