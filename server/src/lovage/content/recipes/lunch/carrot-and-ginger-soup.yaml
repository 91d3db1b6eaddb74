title: Carrot and ginger soup
description: Smooth and warming, with a lift of orange.
servings: 4
minutes: 35
is_vegetarian: true
artwork: { left: carrot, center: pot-of-food, right: ginger-root }
ingredients:
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 600 g, name: carrots, preparation: sliced }
  - { measure: 20 g, name: ginger, preparation: grated }
  - { measure: 1 tsp, name: cumin, preparation: ground }
  - { measure: 200 g, name: potato, preparation: peeled and diced }
  - { measure: ¾ tsp, name: salt }
  - { measure: ½, name: orange }
  - { measure: 4 tbsp, name: pumpkin seeds }
steps:
  - Warm the olive oil in a large pan and cook the carrots for 8 minutes, until they start to
    colour. Stir in the ginger and cumin.
  - Add the potato, salt and 1.1 litres water. Simmer for 18 minutes, until soft.
  - Take off the heat, squeeze in the orange and use a stick blender until smooth.
  - Serve topped with the pumpkin seeds. It freezes for up to 3 months.
