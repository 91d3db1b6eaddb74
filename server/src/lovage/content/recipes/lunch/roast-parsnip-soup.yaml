title: Roast parsnip soup
description: Velvety and nutty, with thyme and walnuts.
servings: 4
minutes: 45
is_vegetarian: true
artwork: { left: potato, center: pot-of-food, right: herb }
ingredients:
  - { measure: 500 g, name: parsnips, preparation: peeled and cut into chunks }
  - { measure: 250 g, name: potato, preparation: peeled and cut into chunks }
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 2 tsp, name: thyme, preparation: leaves only }
  - { measure: ¾ tsp, name: salt }
  - { measure: 1 pinch, name: nutmeg }
  - { measure: 2 tsp, name: lemon juice }
  - { measure: 40 g, name: walnuts, preparation: chopped }
steps:
  - Heat the oven to 200°C (180°C fan). Toss the parsnips and potato with the olive oil and thyme,
    and roast for 25 minutes, until golden.
  - Tip into a pan with the salt, nutmeg and 1.2 litres water. Simmer for 10 minutes.
  - Take off the heat and use a stick blender until smooth. Sharpen with the lemon juice.
  - Serve scattered with the walnuts.
