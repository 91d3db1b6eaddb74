title: Miso-glazed salmon
description: Sweet, salty and burnished under the grill.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: leafy-green, center: fish, right: cooked-rice }
ingredients:
  - { measure: 130 g, name: jasmine rice, preparation: rinsed }
  - { measure: 1 tbsp, name: miso paste }
  - { measure: 2 tsp, name: maple syrup }
  - { measure: 2 tsp, name: rice vinegar }
  - { measure: "2", name: salmon fillets }
  - { measure: 1 tsp, name: sesame oil }
  - { measure: 140 g, name: pak choi, preparation: quartered }
  - { measure: 1 tsp, name: sesame seeds }
steps:
  - Bring the jasmine rice to the boil with 210 ml water. Cover, cook on the lowest heat for 11
    minutes and rest for 10.
  - Mix the miso paste, maple syrup and rice vinegar, and spread over the salmon fillets on a
    foil-lined tray.
  - Grill on a medium-high heat for 8 to 10 minutes, until browned, opaque and flaking.
  - Fry the pak choi in the sesame oil with a splash of water for 3 minutes. Serve everything with
    the sesame seeds.
