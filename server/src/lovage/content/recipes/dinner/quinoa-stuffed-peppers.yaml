title: Quinoa-stuffed peppers
description: Soft, sweet halves filled with olives, dill and feta.
servings: 4
minutes: 50
is_vegetarian: true
artwork: { left: olive, center: bell-pepper, right: lemon }
ingredients:
  - { measure: 2 large, name: red peppers, preparation: halved and deseeded }
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 220 g, name: quinoa, preparation: well rinsed }
  - { measure: 120 g, name: baby spinach, preparation: chopped }
  - { measure: "20", name: olives, preparation: sliced }
  - { measure: 3 tbsp, name: dill, preparation: chopped }
  - { measure: 3 tbsp, name: pine nuts }
  - { measure: 1 tbsp, name: lemon juice }
  - { measure: 140 g, name: feta, preparation: crumbled }
steps:
  - Heat the oven to 200°C (180°C fan). Rub the red peppers with half the olive oil and bake, cut
    side up, for 20 minutes.
  - Meanwhile, simmer the quinoa for 14 minutes. Drain and stir in the baby spinach, olives, dill,
    pine nuts, lemon juice and remaining olive oil.
  - Fill the red peppers, spoon the rest around them and top with the feta.
  - Bake for 15 minutes, until golden at the edges.
