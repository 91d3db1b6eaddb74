title: Root vegetable tagine
description: Moroccan spices, olives and a few chickpeas, over quinoa.
servings: 4
minutes: 50
is_vegetarian: true
artwork: { left: carrot, center: pot-of-food, right: olive }
ingredients:
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 400 g, name: carrots, preparation: cut into chunks }
  - { measure: 300 g, name: parsnips, preparation: cut into chunks }
  - { measure: 15 g, name: ginger, preparation: grated }
  - { measure: 2 tsp, name: cumin, preparation: ground }
  - { measure: 1 tsp, name: cinnamon }
  - { measure: 200 g, name: tinned tomatoes }
  - { measure: ½ tsp, name: salt }
  - { measure: 160 g, name: tinned chickpeas, preparation: drained and well rinsed }
  - { measure: "20", name: olives }
  - { measure: 240 g, name: quinoa, preparation: well rinsed }
  - { measure: 4 tbsp, name: coriander, preparation: chopped }
steps:
  - Warm the olive oil in a heavy pan and brown the carrots and parsnips for 8 minutes. Stir in the
    ginger, cumin and cinnamon.
  - Add the tinned tomatoes, salt and 450 ml water. Cover and simmer for 20 minutes.
  - Add the tinned chickpeas and olives, and simmer uncovered for 10 minutes.
  - Meanwhile, simmer the quinoa for 14 minutes and drain. Serve together, scattered with the
    coriander.
