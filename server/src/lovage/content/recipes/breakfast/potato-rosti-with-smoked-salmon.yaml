title: Potato rösti with smoked salmon
description: Crisp Swiss-style potato with cool cucumber and dill.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: potato, center: flatbread, right: fish }
ingredients:
  - { measure: 400 g, name: potatoes, preparation: peeled and coarsely grated }
  - { measure: 1 pinch, name: black pepper }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 100 g, name: cucumber, preparation: thinly sliced }
  - { measure: 1 tbsp, name: dill, preparation: chopped }
  - { measure: 2 tsp, name: lemon juice }
  - { measure: 100 g, name: smoked salmon }
steps:
  - Wring the potatoes dry in a clean tea towel and season with the black pepper.
  - Heat the olive oil in a large non-stick pan over a medium heat. Add the potatoes in four heaps
    and press each to 1 cm thick.
  - Fry for 8 minutes on each side, until deep gold and tender in the middle.
  - Toss the cucumber with the dill and lemon juice. Pile it on top with the smoked salmon. If you
    are pregnant or have a weakened immune system, first cook the smoked salmon until steaming hot.
