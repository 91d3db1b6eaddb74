title: Cottage pie
description: Savoury beef and roots under a golden, ridged top.
servings: 4
minutes: 70
is_vegetarian: false
artwork: { left: potato, center: pie, right: carrot }
ingredients:
  - { measure: 900 g, name: potatoes, preparation: peeled and cut into chunks }
  - { measure: 25 g, name: butter }
  - { measure: ½ tsp, name: salt }
  - { measure: 450 g, name: beef mince, preparation: lean }
  - { measure: "2", name: carrots, preparation: diced }
  - { measure: "1", name: parsnip, preparation: diced }
  - { measure: 2 tsp, name: thyme, preparation: leaves only }
  - { measure: 2 tbsp, name: tamari }
  - { measure: 1 tbsp, name: cornflour }
  - { measure: 50 g, name: cheddar, preparation: grated }
steps:
  - Boil the potatoes for 18 minutes. Drain and mash with the butter, salt and a splash of their
    water.
  - Meanwhile, brown the beef mince in a dry pan for 8 minutes. Add the carrots, parsnip, thyme,
    tamari and 400 ml water, and simmer for 20 minutes.
  - Heat the oven to 200°C (180°C fan). Mix the cornflour with 2 tbsp cold water and stir it into
    the pan until thick.
  - Tip into a baking dish, cover with the potatoes, rough up with a fork and add the cheddar.
  - Bake for 25 minutes, until golden, bubbling and 75°C in the centre.
