title: Mild chicken tikka
description: Yoghurt-marinated and charred, with a cooling raita.
servings: 4
minutes: 55
is_vegetarian: false
artwork: { left: poultry-leg, center: curry-rice, right: cucumber }
ingredients:
  - { measure: 300 g, name: lactose-free yoghurt }
  - { measure: 20 g, name: ginger, preparation: grated }
  - { measure: 1 tbsp, name: garam masala }
  - { measure: 2 tsp, name: paprika }
  - { measure: ¾ tsp, name: salt }
  - { measure: 550 g, name: chicken breast, preparation: cut into chunks }
  - { measure: 260 g, name: basmati rice, preparation: rinsed }
  - { measure: ½ tsp, name: turmeric }
  - { measure: 200 g, name: cucumber, preparation: grated and squeezed }
  - { measure: 15 leaves, name: mint, preparation: chopped }
steps:
  - Mix a third of the lactose-free yoghurt with the ginger, garam masala, paprika and salt. Stir in
    the chicken breast and chill for 30 minutes.
  - Boil the basmati rice with the turmeric for 10 minutes, drain and cover.
  - Grill the chicken on a high heat for 12 minutes, turning once, until charred in places and 75°C
    with no pink inside.
  - With a clean spoon, stir the cucumber and mint into the remaining lactose-free yoghurt. Serve
    with the chicken and rice.
