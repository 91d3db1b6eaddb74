title: Salmon and dill fishcakes
description: Store-cupboard salmon in a crunchy polenta coat.
servings: 2
minutes: 40
is_vegetarian: false
artwork: { left: fish, center: falafel, right: lemon }
ingredients:
  - { measure: 350 g, name: potatoes, preparation: peeled and cubed }
  - { measure: 170 g, name: tinned salmon, preparation: drained }
  - { measure: 2 tbsp, name: dill, preparation: chopped }
  - { measure: 2 tsp, name: capers, preparation: chopped }
  - { measure: ½, name: lemon }
  - { measure: 3 tbsp, name: polenta }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 50 g, name: rocket }
steps:
  - Boil the potatoes for 12 minutes. Drain, steam dry and mash.
  - Mix in the salmon, dill, capers and the grated zest of the lemon. Shape into four rounds, press
    into the polenta and chill for 10 minutes.
  - Fry in the olive oil over a medium heat for 5 minutes on each side, until crisp and steaming hot
    inside.
  - Serve with the rocket and a squeeze of the lemon.
