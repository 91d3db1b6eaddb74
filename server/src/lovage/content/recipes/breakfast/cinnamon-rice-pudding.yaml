title: Cinnamon rice pudding
description: A Nordic winter breakfast with fresh clementine.
servings: 2
minutes: 35
is_vegetarian: true
artwork: { left: tangerine, center: custard, right: sheaf-of-rice }
ingredients:
  - { measure: 90 g, name: arborio rice }
  - { measure: 1 pinch, name: salt }
  - { measure: 400 ml, name: lactose-free milk }
  - { measure: ½ tsp, name: vanilla extract }
  - { measure: 2 tsp, name: brown sugar }
  - { measure: ½ tsp, name: cinnamon }
  - { measure: "2", name: clementines, preparation: peeled and sliced }
steps:
  - Simmer the arborio rice and salt in 175 ml water for 5 minutes, until nearly dry.
  - Add the lactose-free milk and vanilla extract. Cook on a low heat for 25 minutes, stirring
    often, until thick and tender.
  - Mix the brown sugar with the cinnamon and sprinkle it over each bowl.
  - Serve straight away with the clementines.
