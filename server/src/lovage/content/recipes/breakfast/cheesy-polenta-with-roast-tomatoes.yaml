title: Cheesy polenta with roast tomatoes
description: A savoury bowl in the spirit of Southern grits.
servings: 2
minutes: 20
is_vegetarian: true
artwork: { left: bowl-with-spoon, center: tomato, right: cheese-wedge }
ingredients:
  - { measure: 2 small, name: tomatoes, preparation: quartered }
  - { measure: 1 tsp, name: olive oil }
  - { measure: 1 tsp, name: thyme, preparation: leaves only }
  - { measure: 1 pinch, name: salt }
  - { measure: 80 g, name: polenta, preparation: the quick-cook kind }
  - { measure: 50 g, name: cheddar, preparation: grated }
  - { measure: 1 pinch, name: black pepper }
steps:
  - Heat the grill to high. Toss the tomatoes with the olive oil and thyme, and grill for 8 minutes,
    until blistered.
  - Bring 450 ml water to the boil with the salt. Pour in the polenta in a thin stream, whisking.
  - Stir over a low heat for 5 minutes, then beat in the cheddar.
  - Spoon into bowls and top with the tomatoes and black pepper.
