title: Buckwheat galettes with ham
description: Lacy Breton squares folded around an egg.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: egg, center: flatbread, right: cheese-wedge }
ingredients:
  - { measure: 70 g, name: buckwheat flour }
  - { measure: 1 pinch, name: salt }
  - { measure: "3", name: eggs }
  - { measure: 2 tsp, name: butter }
  - { measure: 40 g, name: gruyère, preparation: grated }
  - { measure: 2 slices, name: ham }
steps:
  - Whisk the buckwheat flour, salt, one of the eggs and 140 ml water until smooth. Rest for 15
    minutes.
  - Melt half the butter in a large non-stick pan over a medium heat. Swirl in half the batter and
    cook for 1 minute, until the top is dry.
  - Add half the gruyère and a slice of ham, and crack an egg into the middle. Fold in the edges to
    make a square.
  - Cover and cook for 3 to 4 minutes, until the white is firm. Repeat for the second one.
