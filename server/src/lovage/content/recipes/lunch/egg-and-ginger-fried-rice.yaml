title: Egg and ginger fried rice
description: A quick wok lunch from the store cupboard.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: egg, center: cooked-rice, right: ginger-root }
ingredients:
  - { measure: 130 g, name: jasmine rice, preparation: rinsed }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: "1", name: carrot, preparation: finely diced }
  - { measure: 100 g, name: green beans, preparation: thinly sliced }
  - { measure: 10 g, name: ginger, preparation: grated }
  - { measure: "3", name: eggs, preparation: beaten }
  - { measure: 1 tbsp, name: tamari }
  - { measure: 1 tsp, name: sesame oil }
steps:
  - Boil the jasmine rice for 9 minutes. Drain and spread it on a tray for 5 minutes to steam dry.
  - Heat the sunflower oil in a wok. Toss the carrot, green beans and ginger over a high heat for 4
    minutes.
  - Push them aside, pour in the eggs and stir until set.
  - Add the rice, tamari and sesame oil, and toss for 3 minutes, until steaming hot throughout.
