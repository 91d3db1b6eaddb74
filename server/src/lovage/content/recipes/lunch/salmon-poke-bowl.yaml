title: Salmon poke bowl
description: Seared salmon, sweet pineapple and seasoned rice.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: pineapple, center: cooked-rice, right: fish }
ingredients:
  - { measure: 130 g, name: sushi rice, preparation: rinsed }
  - { measure: 1 tbsp, name: rice vinegar }
  - { measure: 1 tsp, name: sesame oil }
  - { measure: 220 g, name: salmon fillets, preparation: skinned and cubed }
  - { measure: 1 tbsp, name: tamari }
  - { measure: 120 g, name: pineapple, preparation: diced }
  - { measure: 120 g, name: cucumber, preparation: diced }
  - { measure: "4", name: radishes, preparation: sliced }
  - { measure: 2 tsp, name: sesame seeds }
steps:
  - Bring the sushi rice to the boil with 200 ml water. Cover, cook on the lowest heat for 12
    minutes and rest for 10. Fold in the rice vinegar.
  - Heat the sesame oil in a non-stick pan. Sear the salmon for 4 to 5 minutes, turning, until
    opaque throughout. Add the tamari and take off the heat.
  - Share the rice between bowls and arrange the salmon, pineapple, cucumber and radishes on top.
  - Sprinkle with the sesame seeds.
