title: Thyme roast chicken
description: The whole Sunday dinner in one tin.
servings: 5
minutes: 115
is_vegetarian: false
artwork: { left: carrot, center: poultry-leg, right: herb }
ingredients:
  - { measure: 1.6 kg, name: chicken, preparation: whole }
  - { measure: 20 g, name: butter, preparation: softened }
  - { measure: 1 tbsp, name: thyme, preparation: leaves only }
  - { measure: 1 tsp, name: salt }
  - { measure: "1", name: lemon, preparation: halved }
  - { measure: 1 kg, name: potatoes, preparation: peeled and quartered }
  - { measure: 500 g, name: carrots, preparation: halved lengthways }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 250 g, name: kale, preparation: shredded }
steps:
  - Heat the oven to 200°C (180°C fan). Without rinsing the chicken, rub it with the butter, thyme
    and half the salt. Put the lemon inside and wash your hands.
  - Toss the potatoes and carrots with the olive oil and remaining salt in a large tin, and set the
    chicken on top.
  - Roast for about 80 minutes, until the thickest part of the leg reaches 75°C with no pink at the
    bone.
  - Rest the chicken on a board for 15 minutes while the tin goes back in the oven to brown.
  - Steam the kale for 4 minutes, then carve and serve.
