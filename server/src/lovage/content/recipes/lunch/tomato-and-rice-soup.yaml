title: Tomato and rice soup
description: Mellowed with carrots and finished with basil.
servings: 4
minutes: 40
is_vegetarian: true
artwork: { left: tomato, center: pot-of-food, right: herb }
ingredients:
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 300 g, name: carrots, preparation: finely diced }
  - { measure: 400 g, name: tinned tomatoes }
  - { measure: 1 tsp, name: oregano, preparation: dried }
  - { measure: ¾ tsp, name: salt }
  - { measure: 120 g, name: white rice, preparation: rinsed }
  - { measure: 15 leaves, name: basil, preparation: torn }
  - { measure: 80 g, name: cheddar, preparation: grated }
steps:
  - Warm the olive oil and soften the carrots for 8 minutes.
  - Add the tinned tomatoes, oregano, salt and 1.1 litres water. Simmer for 12 minutes, then take
    off the heat and use a stick blender until smooth.
  - Add the white rice and simmer for 15 minutes, stirring often, until tender.
  - Stir in the basil and serve with the cheddar. Chill any leftovers within an hour and eat them
    within a day, reheated until steaming.
