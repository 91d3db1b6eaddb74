title: Spinach and cheddar quesadillas
description: Crisp corn tortillas with a smoky, melting filling.
servings: 2
minutes: 15
is_vegetarian: true
artwork: { left: leafy-green, center: flatbread, right: cheese-wedge }
ingredients:
  - { measure: 1 tsp, name: olive oil }
  - { measure: ½, name: green pepper, preparation: finely diced }
  - { measure: 100 g, name: baby spinach }
  - { measure: ½ tsp, name: smoked paprika }
  - { measure: "4", name: corn tortillas }
  - { measure: 80 g, name: cheddar, preparation: grated }
  - { measure: ½, name: lime, preparation: cut into wedges }
steps:
  - Warm the olive oil and soften the green pepper for 4 minutes. Add the baby spinach and smoked
    paprika, and stir until wilted and dry.
  - Spread over two of the corn tortillas, add the cheddar and press the other two on top.
  - Wipe the pan and cook each for 2 minutes on each side over a medium heat, until crisp and
    melted.
  - Cut into quarters and serve with the lime.
