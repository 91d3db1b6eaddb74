title: Papaya and lime boats
description: Ripe papaya filled with yoghurt and a little crunch.
servings: 2
minutes: 10
is_vegetarian: true
artwork: { left: spoon, center: lime, right: coconut }
ingredients:
  - { measure: 20 g, name: macadamias, preparation: chopped }
  - { measure: 1 tbsp, name: desiccated coconut }
  - { measure: 1 small, name: papaya }
  - { measure: "1", name: lime }
  - { measure: 250 g, name: lactose-free yoghurt }
  - { measure: 6 leaves, name: mint, preparation: torn }
steps:
  - Toast the macadamias and desiccated coconut in a dry pan over a low heat for 2 minutes, until
    pale gold.
  - Halve the papaya lengthways and scoop out the pips. Grate the zest from the lime, then squeeze
    half of it over the flesh.
  - Stir the zest into the lactose-free yoghurt and spoon it into the hollows.
  - Scatter with the macadamias, coconut and mint.
