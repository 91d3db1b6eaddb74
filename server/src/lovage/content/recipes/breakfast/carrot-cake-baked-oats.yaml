title: Carrot cake baked oats
description: Softly spiced squares, good warm or cold.
servings: 4
minutes: 40
is_vegetarian: true
artwork: { left: carrot, center: pie, right: sheaf-of-rice }
ingredients:
  - { measure: 2 tsp, name: sunflower oil }
  - { measure: "2", name: eggs }
  - { measure: 350 ml, name: almond milk }
  - { measure: 3 tbsp, name: maple syrup }
  - { measure: 170 g, name: rolled oats }
  - { measure: 150 g, name: carrots, preparation: finely grated }
  - { measure: 2 tsp, name: cinnamon }
  - { measure: 1 tsp, name: baking powder }
  - { measure: 40 g, name: walnuts, preparation: chopped }
steps:
  - Heat the oven to 190°C (170°C fan) and brush a 20 cm square dish with the sunflower oil.
  - Whisk the eggs, almond milk and maple syrup. Stir in the rolled oats, carrots, cinnamon and
    baking powder.
  - Pour into the dish, scatter with the walnuts and bake for 30 minutes, until firm in the centre.
  - Cut into four. Leftovers keep for 3 days in the fridge.
