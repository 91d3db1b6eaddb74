title: Chicken larb lettuce cups
description: A mild take on the sharp, minty Lao favourite.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: lime, center: leafy-green, right: poultry-leg }
ingredients:
  - { measure: 120 g, name: jasmine rice }
  - { measure: 1 tsp, name: sunflower oil }
  - { measure: 250 g, name: chicken mince }
  - { measure: 1 tbsp, name: fish sauce }
  - { measure: 2 tbsp, name: lime juice }
  - { measure: 1 tsp, name: brown sugar }
  - { measure: 15 leaves, name: mint, preparation: torn }
  - { measure: 3 tbsp, name: coriander, preparation: chopped }
  - { measure: 8 leaves, name: lettuce }
steps:
  - Toast 1 tbsp of the jasmine rice in a dry pan for 5 minutes, until golden, then pound it to a
    coarse powder. Boil the rest for 10 minutes and drain.
  - Heat the sunflower oil and fry the chicken mince for 8 minutes, breaking it up, until it reaches
    75°C with no pink left.
  - Off the heat, stir in the fish sauce, lime juice, brown sugar, mint, coriander and the pounded
    rice.
  - Spoon into the lettuce and serve with the boiled rice.
