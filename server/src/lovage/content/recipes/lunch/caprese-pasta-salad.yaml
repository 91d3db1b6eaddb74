title: Caprese pasta salad
description: Tomato, mozzarella and basil, ready to pack.
servings: 2
minutes: 20
is_vegetarian: true
artwork: { left: tomato, center: spaghetti, right: herb }
ingredients:
  - { measure: 150 g, name: gluten-free pasta, preparation: a short shape }
  - { measure: 2 small, name: tomatoes, preparation: chopped }
  - { measure: 1½ tbsp, name: olive oil }
  - { measure: 1 tsp, name: red wine vinegar }
  - { measure: ¼ tsp, name: salt }
  - { measure: 1 tbsp, name: pine nuts }
  - { measure: 80 g, name: mozzarella, preparation: torn }
  - { measure: 15 leaves, name: basil }
steps:
  - Boil the gluten-free pasta as the packet says, then rinse briefly and drain.
  - Meanwhile, leave the tomatoes in a bowl with the olive oil, red wine vinegar and salt for 10
    minutes.
  - Shake the pine nuts in a dry pan over a medium heat until golden.
  - Toss everything together with the mozzarella and basil.
