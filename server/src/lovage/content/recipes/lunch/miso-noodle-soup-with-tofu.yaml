title: Miso noodle soup with tofu
description: Light, savoury and ready in a quarter of an hour.
servings: 2
minutes: 15
is_vegetarian: true
artwork: { left: leafy-green, center: steaming-bowl, right: chopsticks }
ingredients:
  - { measure: 100 g, name: rice noodles }
  - { measure: 10 g, name: ginger, preparation: sliced }
  - { measure: "1", name: carrot, preparation: thinly sliced }
  - { measure: 120 g, name: pak choi, preparation: sliced }
  - { measure: 200 g, name: firm tofu, preparation: cubed }
  - { measure: 1½ tbsp, name: miso paste }
  - { measure: 2 tsp, name: tamari }
  - { measure: 1 sheet, name: nori, preparation: torn }
steps:
  - Cook the rice noodles as the packet says, rinse them and share between two bowls.
  - Simmer the ginger and carrot in 750 ml water for 5 minutes. Add the pak choi and firm tofu for 2
    minutes more.
  - Turn off the heat. Loosen the miso paste with a ladleful of the liquid and stir it in with the
    tamari.
  - Pour into the bowls and top with the nori.
