title: Poached eggs on sourdough
description: A café favourite with lemony greens.
servings: 1
minutes: 10
is_vegetarian: true
artwork: { left: egg, center: bread, right: leafy-green }
ingredients:
  - { measure: 1 tsp, name: olive oil }
  - { measure: 50 g, name: baby spinach }
  - { measure: 1 tsp, name: lemon juice }
  - { measure: "2", name: eggs, preparation: very fresh }
  - { measure: 1 large slice, name: sourdough bread }
  - { measure: 1 pinch, name: black pepper }
steps:
  - Warm the olive oil in a saucepan, wilt the baby spinach for 1 minute and set it aside with the
    lemon juice.
  - Fill the pan with 5 cm water and bring it to a bare simmer. Slip in the eggs from a cup and
    poach for 3 to 4 minutes, until the whites are firm.
  - Meanwhile, toast the sourdough bread.
  - Pile on the baby spinach and the drained eggs, and season with the black pepper.
