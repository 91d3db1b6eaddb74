title: Pasta with basil and walnut pesto
description: With potatoes and green beans, as it is served in Genoa.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: herb, center: spaghetti, right: potato }
ingredients:
  - { measure: 40 g, name: basil }
  - { measure: 30 g, name: walnuts }
  - { measure: 30 g, name: cheddar, preparation: "mature, grated" }
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 2 tsp, name: lemon juice }
  - { measure: ¼ tsp, name: salt }
  - { measure: 150 g, name: new potatoes, preparation: thinly sliced }
  - { measure: 140 g, name: gluten-free pasta }
  - { measure: 100 g, name: green beans, preparation: halved }
steps:
  - Blend the basil, walnuts, cheddar, olive oil, lemon juice and salt to a rough paste.
  - Boil the new potatoes in a large pan for 3 minutes. Add the gluten-free pasta and cook as the
    packet says, adding the green beans for the last 5 minutes.
  - Drain, keeping a cup of the water.
  - Toss with the paste, off the heat, adding enough of the water to make it glossy.
