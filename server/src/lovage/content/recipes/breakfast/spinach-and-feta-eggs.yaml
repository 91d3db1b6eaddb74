title: Spinach and feta eggs
description: Soft folds of egg with wilted greens and salty feta.
servings: 1
minutes: 10
is_vegetarian: true
artwork: { left: leafy-green, center: cooking, right: tomato }
ingredients:
  - { measure: "2", name: eggs }
  - { measure: 1 pinch, name: black pepper }
  - { measure: 1 tsp, name: olive oil }
  - { measure: 1 small, name: tomato, preparation: diced }
  - { measure: 40 g, name: baby spinach }
  - { measure: 25 g, name: feta, preparation: crumbled }
steps:
  - Beat the eggs with the black pepper.
  - Warm the olive oil in a small non-stick pan over a medium heat. Cook the tomato for 2 minutes,
    then add the baby spinach and let it wilt.
  - Lower the heat, pour in the eggs and fold slowly for 2 to 3 minutes, until no liquid remains.
  - Scatter with the feta and eat straight away.
