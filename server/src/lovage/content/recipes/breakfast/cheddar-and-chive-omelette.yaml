title: Cheddar and chive omelette
description: The French classic, with a melting middle.
servings: 1
minutes: 10
is_vegetarian: true
artwork: { left: cheese-wedge, center: cooking, right: herb }
ingredients:
  - { measure: 2 large, name: eggs }
  - { measure: 1 tbsp, name: chives, preparation: snipped }
  - { measure: 1 pinch, name: salt }
  - { measure: 1 tsp, name: butter }
  - { measure: 25 g, name: cheddar, preparation: grated }
  - { measure: 1 handful, name: rocket }
steps:
  - Beat the eggs with the chives and salt.
  - Melt the butter in a small non-stick pan over a medium heat. Pour in the eggs and draw the edges
    to the centre for about 1 minute.
  - Sprinkle on the cheddar and leave for 1 minute more, until the top has set.
  - Fold in half, slide onto a plate and serve with the rocket.
