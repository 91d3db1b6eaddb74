title: Mild shakshuka
description: Eggs poached in smoky tomatoes, with warmth but no heat.
servings: 2
minutes: 30
is_vegetarian: true
artwork: { left: bell-pepper, center: cooking, right: tomato }
ingredients:
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 1 small, name: green pepper, preparation: thinly sliced }
  - { measure: 1 tsp, name: cumin, preparation: ground }
  - { measure: 1 tsp, name: smoked paprika }
  - { measure: 200 g, name: tinned tomatoes }
  - { measure: 1 pinch, name: salt }
  - { measure: "4", name: eggs }
  - { measure: 1 tbsp, name: parsley, preparation: chopped }
steps:
  - Warm the olive oil in a small frying pan and soften the green pepper for 8 minutes.
  - Stir in the cumin and smoked paprika, then the tinned tomatoes, salt and 100 ml water. Simmer
    for 8 minutes.
  - Make four hollows and crack in the eggs. Cover and cook on a low heat for 6 to 8 minutes, until
    the whites are firm.
  - Scatter with the parsley and serve from the pan.
