title: Peanut butter and berry smoothie
description: Thick and filling, for mornings when chewing feels like work.
servings: 1
minutes: 5
is_vegetarian: true
artwork: { left: cup-with-straw, center: blueberries, right: peanuts }
ingredients:
  - { measure: 20 g, name: rolled oats }
  - { measure: 80 g, name: blueberries }
  - { measure: 1 tbsp, name: peanut butter }
  - { measure: 220 ml, name: almond milk, preparation: chilled }
  - { measure: 1 tsp, name: maple syrup }
steps:
  - Blend the rolled oats on their own until fine.
  - Add the blueberries, peanut butter, almond milk and maple syrup, and blend for 1 minute.
  - Thin with a little cold water if you like, and sip slowly.
