title: Ginger chicken noodles
description: A glossy, fragrant wok supper.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: ginger-root, center: steaming-bowl, right: carrot }
ingredients:
  - { measure: 130 g, name: rice noodles }
  - { measure: 2 tbsp, name: tamari }
  - { measure: 2 tsp, name: maple syrup }
  - { measure: 1 tsp, name: sesame oil }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 260 g, name: chicken breast, preparation: thinly sliced }
  - { measure: 20 g, name: ginger, preparation: cut into matchsticks }
  - { measure: "1", name: carrot, preparation: cut into matchsticks }
  - { measure: 140 g, name: pak choi, preparation: sliced }
steps:
  - Cook the rice noodles for a minute less than the packet says, then rinse and drain. Mix the
    tamari, maple syrup, sesame oil and 3 tbsp water.
  - Heat the sunflower oil in a wok and fry the chicken breast for 6 minutes, until it reaches 75°C
    with no pink inside.
  - Add the ginger, carrot and pak choi, and toss for 3 minutes.
  - Add the rice noodles and the sauce, and toss until hot and glossy.
