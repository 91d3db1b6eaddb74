title: Tamagoyaki rice bowl
description: Slices of sweet-savoury rolled egg on warm rice.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: egg, center: bento-box, right: cooked-rice }
ingredients:
  - { measure: 120 g, name: white rice, preparation: rinsed }
  - { measure: "4", name: eggs }
  - { measure: 2 tsp, name: tamari }
  - { measure: 1 tsp, name: sugar }
  - { measure: 2 tsp, name: sunflower oil }
  - { measure: "4", name: radishes, preparation: thinly sliced }
  - { measure: 1 tsp, name: sesame seeds }
steps:
  - Bring the white rice to the boil with 200 ml water. Cover, cook on the lowest heat for 12
    minutes, then rest for 10 minutes.
  - Beat the eggs with the tamari, sugar and 2 tbsp water.
  - Wipe a small non-stick pan with the sunflower oil and set it over a medium-low heat. Pour in a
    thin layer of egg and roll it to one side when almost set.
  - Add another layer, letting it run underneath, and roll back. Repeat until all is used and cooked
    through.
  - Slice thickly and serve on the rice with the radishes and sesame seeds.
