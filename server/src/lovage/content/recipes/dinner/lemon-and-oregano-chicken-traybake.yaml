title: Lemon and oregano chicken traybake
description: Greek-style potatoes that soak up everything in the tin.
servings: 4
minutes: 60
is_vegetarian: false
artwork: { left: lemon, center: poultry-leg, right: potato }
ingredients:
  - { measure: 900 g, name: potatoes, preparation: cut into wedges }
  - { measure: 4 large, name: chicken thighs, preparation: on the bone }
  - { measure: 2 tbsp, name: olive oil }
  - { measure: "1", name: lemon }
  - { measure: 1 tbsp, name: oregano, preparation: dried }
  - { measure: ¾ tsp, name: salt }
  - { measure: 250 g, name: green beans, preparation: trimmed }
  - { measure: "16", name: olives }
steps:
  - Heat the oven to 210°C (190°C fan). Put the potatoes and chicken thighs in a large tin.
  - Add the olive oil, squeeze in the lemon and toss with the oregano and salt. Turn the chicken
    skin side up and pour 150 ml water around it.
  - Bake for 35 minutes, then stir the green beans and olives into the liquid.
  - Bake for 12 minutes more, until the chicken reaches 75°C with no pink at the bone.
