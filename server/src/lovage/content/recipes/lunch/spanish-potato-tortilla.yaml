title: Spanish potato tortilla
description: Thick, tender wedges, as good cold as warm.
servings: 4
minutes: 45
is_vegetarian: true
artwork: { left: potato, center: shallow-pan-of-food, right: egg }
ingredients:
  - { measure: 4 tbsp, name: olive oil }
  - { measure: 600 g, name: potatoes, preparation: peeled and thinly sliced }
  - { measure: 1 small, name: green pepper, preparation: thinly sliced }
  - { measure: "7", name: eggs }
  - { measure: ½ tsp, name: salt }
  - { measure: 80 g, name: rocket }
steps:
  - Warm 3 tbsp of the olive oil in a 24 cm non-stick pan. Add the potatoes and green pepper, cover
    and cook gently for 20 minutes, turning often, until soft.
  - Beat the eggs with the salt in a large bowl and fold in the contents of the pan.
  - Add the remaining olive oil to the pan, pour everything back and cook on a low heat for 8
    minutes.
  - Wearing oven gloves, invert onto a large plate and slide back in. Cook for 5 minutes, until set
    in the centre.
  - Cut into wedges and serve with the rocket.
