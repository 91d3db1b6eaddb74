title: Courgette and lemon baked rice
description: The oven does the stirring.
servings: 4
minutes: 45
is_vegetarian: true
artwork: { left: lemon, center: shallow-pan-of-food, right: cucumber }
ingredients:
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 250 g, name: courgette, preparation: sliced }
  - { measure: 280 g, name: basmati rice, preparation: rinsed }
  - { measure: ½ tsp, name: salt }
  - { measure: "1", name: lemon }
  - { measure: 140 g, name: baby spinach }
  - { measure: 3 tbsp, name: dill, preparation: chopped }
  - { measure: 140 g, name: feta, preparation: crumbled }
  - { measure: 3 tbsp, name: pine nuts }
steps:
  - Heat the oven to 200°C (180°C fan). Warm the olive oil in an ovenproof pan and brown the
    courgette for 6 minutes.
  - Stir in the basmati rice, the salt, the grated zest of the lemon and 560 ml boiling water. Cover
    tightly and bake for 20 minutes.
  - Fork in the baby spinach and dill. Scatter with the feta and pine nuts, and bake uncovered for 8
    minutes.
  - Squeeze over half the lemon and serve. Chill any leftovers within an hour and eat them within a
    day, reheated until steaming.
