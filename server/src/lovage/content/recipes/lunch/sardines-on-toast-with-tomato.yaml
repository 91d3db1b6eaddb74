title: Sardines on toast with tomato
description: A Portuguese lunch from a tin.
servings: 1
minutes: 10
is_vegetarian: false
artwork: { left: fish, center: bread, right: tomato }
ingredients:
  - { measure: 2 small slices, name: sourdough bread }
  - { measure: 1 small, name: tomato, preparation: halved }
  - { measure: 90 g, name: sardines, preparation: "tinned, drained" }
  - { measure: 1 tsp, name: capers }
  - { measure: 1 tbsp, name: parsley, preparation: chopped }
  - { measure: 1 tsp, name: lemon juice }
  - { measure: 1 tsp, name: olive oil }
steps:
  - Heat the grill and toast the sourdough bread on both sides.
  - Grate the cut sides of the tomato, discard the skin and spread the pulp over the slices.
  - Lay the sardines on top and grill for 2 minutes, until hot.
  - Mix the capers, parsley, lemon juice and olive oil, and spoon over.
