title: Tofu pad thai
description: Sweet, sour and scattered with peanuts.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: lime, center: steaming-bowl, right: peanuts }
ingredients:
  - { measure: 130 g, name: rice noodles, preparation: the flat kind }
  - { measure: 2 tbsp, name: tamari }
  - { measure: 2 tbsp, name: lime juice }
  - { measure: 1 tbsp, name: brown sugar }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 180 g, name: firm tofu, preparation: patted dry and cubed }
  - { measure: "2", name: eggs, preparation: beaten }
  - { measure: 120 g, name: bean sprouts }
  - { measure: 15 g, name: chives, preparation: cut into short lengths }
  - { measure: 25 g, name: peanuts, preparation: chopped }
steps:
  - Soak the rice noodles in boiling water until bendy but still firm, then drain. Mix the tamari,
    lime juice, brown sugar and 3 tbsp water.
  - Heat the sunflower oil in a wok and fry the firm tofu for 6 minutes. Push it aside, add the eggs
    and stir until set.
  - Add the rice noodles, bean sprouts and the sauce. Toss for 3 minutes, until steaming hot
    throughout.
  - Fold in the chives and serve with the peanuts.
