title: Parsnip fritters with fried eggs
description: Sweet, nutty and crisp around the edges.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: leafy-green, center: cooking, right: herb }
ingredients:
  - { measure: 220 g, name: parsnips, preparation: peeled and coarsely grated }
  - { measure: 3 tbsp, name: rice flour }
  - { measure: 2 tbsp, name: chives, preparation: snipped }
  - { measure: ¼ tsp, name: salt }
  - { measure: "3", name: eggs }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 2 handfuls, name: watercress }
steps:
  - Mix the parsnips, rice flour, chives and salt with one of the eggs and 1 tbsp water.
  - Heat most of the olive oil over a medium heat. Add the mixture in four heaps, flatten them and
    fry for 5 minutes on each side, until golden and tender. Keep warm.
  - Fry the other two eggs in the remaining olive oil for 3 minutes, until the whites are firm.
  - Stack on plates with the watercress.
