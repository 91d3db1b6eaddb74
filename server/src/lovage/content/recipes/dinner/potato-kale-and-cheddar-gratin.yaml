title: Potato, kale and cheddar gratin
description: Soft layers under a deep golden crust.
servings: 4
minutes: 75
is_vegetarian: true
artwork: { left: leafy-green, center: pie, right: cheese-wedge }
ingredients:
  - { measure: 15 g, name: butter }
  - { measure: 1 tbsp, name: cornflour }
  - { measure: 500 ml, name: lactose-free milk }
  - { measure: 2 tsp, name: dijon mustard }
  - { measure: ½ tsp, name: salt }
  - { measure: 1 pinch, name: nutmeg }
  - { measure: 1 kg, name: potatoes, preparation: peeled and thinly sliced }
  - { measure: 160 g, name: kale, preparation: shredded }
  - { measure: 140 g, name: cheddar, preparation: grated }
steps:
  - Heat the oven to 190°C (170°C fan) and rub a baking dish with the butter.
  - In a large pan, whisk the cornflour into the cold lactose-free milk with the dijon mustard, salt
    and nutmeg. Add the potatoes and simmer for 8 minutes, stirring gently.
  - Fold in the kale and half the cheddar. Tip into the dish and top with the remaining cheddar.
  - Cover and bake for 25 minutes, then uncover for 20 minutes, until a knife slides in easily. Rest
    for 10 minutes.
