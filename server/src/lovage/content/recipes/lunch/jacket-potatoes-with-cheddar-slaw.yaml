title: Jacket potatoes with cheddar slaw
description: Crackly skins, fluffy middles and a crunchy topping.
servings: 2
minutes: 70
is_vegetarian: true
artwork: { left: cheese-wedge, center: potato, right: carrot }
ingredients:
  - { measure: 2 large, name: potatoes, preparation: scrubbed }
  - { measure: 1 tsp, name: olive oil }
  - { measure: ¼ tsp, name: salt }
  - { measure: "1", name: carrot, preparation: coarsely grated }
  - { measure: "4", name: radishes, preparation: thinly sliced }
  - { measure: 60 g, name: cheddar, preparation: grated }
  - { measure: 1½ tbsp, name: mayonnaise }
  - { measure: 1 tbsp, name: chives, preparation: snipped }
steps:
  - Heat the oven to 220°C (200°C fan). Prick the potatoes and rub them with the olive oil and salt.
  - Bake directly on the shelf for 60 minutes, until a knife slides in easily.
  - Mix the carrot, radishes, cheddar, mayonnaise and chives.
  - Split the potatoes, fluff the insides with a fork and pile in the mixture.
