title: Smoky tofu fajitas
description: Charred strips to fold at the table.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: bell-pepper, center: burrito, right: lime }
ingredients:
  - { measure: 280 g, name: firm tofu, preparation: patted dry and cut into strips }
  - { measure: 2 tsp, name: smoked paprika }
  - { measure: 1 tsp, name: cumin, preparation: ground }
  - { measure: 1 tbsp, name: tamari }
  - { measure: 1½ tbsp, name: olive oil }
  - { measure: 1 small, name: green pepper, preparation: sliced }
  - { measure: "1", name: carrot, preparation: cut into matchsticks }
  - { measure: 1 tbsp, name: lime juice }
  - { measure: 6 small, name: corn tortillas }
  - { measure: 3 tbsp, name: coriander, preparation: chopped }
steps:
  - Turn the firm tofu in the smoked paprika, cumin and tamari.
  - Fry in 1 tbsp of the olive oil for 8 minutes, until crisp at the edges, and lift out.
  - Char the green pepper and carrot in the remaining olive oil for 5 minutes. Return the firm tofu
    and add the lime juice.
  - Warm the corn tortillas in a dry pan, fill them and top with the coriander.
