title: Fish tacos with pineapple salsa
description: Smoky cod with something sweet and sharp on top.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: pineapple, center: taco, right: fish }
ingredients:
  - { measure: 140 g, name: pineapple, preparation: finely diced }
  - { measure: 3 tbsp, name: coriander, preparation: chopped }
  - { measure: 1½ tbsp, name: lime juice }
  - { measure: 260 g, name: cod, preparation: cut into thick strips }
  - { measure: 1 tsp, name: smoked paprika }
  - { measure: ¼ tsp, name: salt }
  - { measure: 2 tsp, name: olive oil }
  - { measure: 6 small, name: corn tortillas }
  - { measure: 4 leaves, name: lettuce, preparation: shredded }
  - { measure: 1½ tbsp, name: mayonnaise }
steps:
  - Mix the pineapple, coriander and lime juice.
  - Dust the cod with the smoked paprika and salt. Fry in the olive oil for 2 to 3 minutes on each
    side, until opaque and flaking.
  - Heat the corn tortillas in a dry pan for 30 seconds on each side.
  - Spread with the mayonnaise and fill with the lettuce, cod and pineapple.
