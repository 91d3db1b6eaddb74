title: Roast carrot risotto
description: Sweet, amber and topped with crisp sage.
servings: 2
minutes: 40
is_vegetarian: true
artwork: { left: carrot, center: shallow-pan-of-food, right: herb }
ingredients:
  - { measure: 300 g, name: carrots, preparation: thinly sliced }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 15 g, name: butter }
  - { measure: 8 leaves, name: sage }
  - { measure: 150 g, name: arborio rice }
  - { measure: ½ tsp, name: salt }
  - { measure: 50 g, name: cheddar, preparation: "mature, finely grated" }
  - { measure: 2 tsp, name: lemon juice }
steps:
  - Heat the oven to 210°C (190°C fan). Toss the carrots with the olive oil and roast for 25
    minutes, until soft and browned.
  - Meanwhile, melt the butter in a wide pan, fry the sage until crisp and lift it out. Stir in the
    arborio rice and salt.
  - Add 750 ml hot water a ladleful at a time, stirring, for about 20 minutes, until the rice is
    tender.
  - Crush half the carrots and beat them in with the cheddar and lemon juice. Top with the other
    half and the sage.
