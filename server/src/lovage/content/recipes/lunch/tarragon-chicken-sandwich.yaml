title: Tarragon chicken sandwich
description: Gently poached chicken and peppery leaves on sourdough.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: herb, center: sandwich, right: poultry-leg }
ingredients:
  - { measure: 200 g, name: chicken breast, preparation: halved through its thickness }
  - { measure: 2 tbsp, name: mayonnaise }
  - { measure: 2 tsp, name: tarragon, preparation: chopped }
  - { measure: 1 tsp, name: lemon juice }
  - { measure: 1 pinch, name: salt }
  - { measure: 4 slices, name: sourdough bread }
  - { measure: 1 handful, name: watercress }
steps:
  - Cover the chicken breast with water and simmer gently for 10 to 12 minutes, until it reaches
    75°C with no pink inside. Cool for 10 minutes and shred.
  - Mix the chicken with the mayonnaise, tarragon, lemon juice and salt.
  - Pile onto two slices of the sourdough bread, add the watercress and close with the other two.
