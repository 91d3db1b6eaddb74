title: Egg and watercress open sandwich
description: A Danish-style lunch for a knife and fork.
servings: 2
minutes: 15
is_vegetarian: true
artwork: { left: egg, center: bread, right: herb }
ingredients:
  - { measure: "4", name: eggs }
  - { measure: 1½ tbsp, name: mayonnaise }
  - { measure: 1 tsp, name: dijon mustard }
  - { measure: 1 tbsp, name: chives, preparation: snipped }
  - { measure: 4 small slices, name: gluten-free bread }
  - { measure: 30 g, name: watercress }
  - { measure: "4", name: radishes, preparation: thinly sliced }
steps:
  - Boil the eggs for 9 minutes, cool them under the tap and peel.
  - Chop roughly and fold with the mayonnaise, dijon mustard and chives.
  - Lightly toast the gluten-free bread.
  - Layer with the watercress, the egg mixture and the radishes.
