title: Green pepper egg cups
description: Little baked eggs to take with you.
servings: 3
minutes: 30
is_vegetarian: true
artwork: { left: bell-pepper, center: egg, right: cheese-wedge }
ingredients:
  - { measure: 2 tsp, name: olive oil }
  - { measure: 1 small, name: green pepper, preparation: finely diced }
  - { measure: 50 g, name: baby spinach, preparation: chopped }
  - { measure: "6", name: eggs }
  - { measure: ½ tsp, name: oregano, preparation: dried }
  - { measure: 1 pinch, name: salt }
  - { measure: 50 g, name: cheddar, preparation: grated }
steps:
  - Heat the oven to 180°C (160°C fan). Brush a six-hole muffin tin with half the olive oil.
  - Soften the green pepper in the remaining olive oil for 4 minutes, then stir in the baby spinach.
  - Beat the eggs with the oregano and salt. Add the cheddar and the contents of the pan, and share
    between the holes.
  - Bake for 18 to 20 minutes, until puffed and firm in the centre. They keep for 2 days in the
    fridge.
