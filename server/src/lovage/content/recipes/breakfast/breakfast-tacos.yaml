title: Breakfast tacos
description: Warm corn tortillas with soft eggs and limey tomato.
servings: 2
minutes: 15
is_vegetarian: true
artwork: { left: egg, center: taco, right: lime }
ingredients:
  - { measure: "1", name: tomato, preparation: finely diced }
  - { measure: 2 tbsp, name: coriander, preparation: chopped }
  - { measure: 2 tsp, name: lime juice }
  - { measure: 1 pinch, name: salt }
  - { measure: 4 small, name: corn tortillas }
  - { measure: 1 tsp, name: olive oil }
  - { measure: "4", name: eggs, preparation: beaten }
  - { measure: 30 g, name: cheddar, preparation: grated }
steps:
  - Mix the tomato, coriander, lime juice and salt.
  - Heat the corn tortillas in a dry pan for 30 seconds on each side and wrap them in a tea towel.
  - Add the olive oil to the pan and stir the eggs over a low heat for 3 minutes, until no liquid
    remains.
  - Share the eggs between the corn tortillas and top with the cheddar and the tomato mixture.
