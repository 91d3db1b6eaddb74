title: Maple pecan granola
description: One tray of crunchy clusters for a week of mornings.
servings: 8
minutes: 40
is_vegetarian: true
artwork: { left: bowl-with-spoon, center: maple-leaf, right: sheaf-of-rice }
ingredients:
  - { measure: 280 g, name: rolled oats }
  - { measure: 80 g, name: pecans, preparation: roughly chopped }
  - { measure: 60 g, name: pumpkin seeds }
  - { measure: 2 tsp, name: cinnamon }
  - { measure: ¼ tsp, name: salt }
  - { measure: 80 ml, name: maple syrup }
  - { measure: 3 tbsp, name: sunflower oil }
steps:
  - Heat the oven to 160°C (140°C fan) and line a large tray.
  - Mix the rolled oats, pecans, pumpkin seeds, cinnamon and salt. Stir in the maple syrup and
    sunflower oil.
  - Press into an even layer and bake for 30 minutes, turning the tray halfway, until golden.
  - Cool completely before breaking into clusters. It keeps for 2 weeks in an airtight jar.
