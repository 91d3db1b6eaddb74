title: Kale and chicken Caesar
description: With crisp potato cubes in place of croutons.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: poultry-leg, center: green-salad, right: cheese-wedge }
ingredients:
  - { measure: 300 g, name: potatoes, preparation: cut into 1.5 cm cubes }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 250 g, name: chicken breast, preparation: halved through its thickness }
  - { measure: 100 g, name: kale, preparation: "stalks removed, finely shredded" }
  - { measure: 1 tbsp, name: lemon juice }
  - { measure: "2", name: anchovies, preparation: finely chopped }
  - { measure: 1½ tbsp, name: mayonnaise }
  - { measure: 20 g, name: parmesan, preparation: grated }
steps:
  - Heat the oven to 220°C (200°C fan). Toss the potatoes with most of the olive oil and bake for 10
    minutes.
  - Brush the chicken breast with the rest, add it to the tray and bake for 15 minutes, until it
    reaches 75°C with no pink inside.
  - Scrunch the kale with the lemon juice for a minute to soften it. Mix the anchovies, mayonnaise,
    half the parmesan and 1 tbsp water, and toss through.
  - Top with the sliced chicken, the potatoes and the remaining parmesan.
