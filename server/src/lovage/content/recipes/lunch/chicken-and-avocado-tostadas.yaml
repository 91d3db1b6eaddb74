title: Chicken and avocado tostadas
description: Crunchy baked tortillas, piled high.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: avocado, center: taco, right: poultry-leg }
ingredients:
  - { measure: 4 small, name: corn tortillas }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 220 g, name: chicken breast, preparation: cut into thin strips }
  - { measure: 1 tsp, name: cumin, preparation: ground }
  - { measure: ¼ tsp, name: salt }
  - { measure: 60 g, name: avocado }
  - { measure: 1 tbsp, name: lime juice }
  - { measure: 4 leaves, name: lettuce, preparation: shredded }
  - { measure: "3", name: radishes, preparation: sliced }
steps:
  - Heat the oven to 200°C (180°C fan). Brush the corn tortillas with half the olive oil and bake
    for 8 to 10 minutes, turning once, until crisp.
  - Toss the chicken breast with the cumin and salt. Fry in the remaining olive oil for 7 minutes,
    until it reaches 75°C with no pink inside.
  - Crush the avocado with the lime juice and spread it thinly over the corn tortillas.
  - Top with the lettuce, chicken and radishes.
