title: Japanese salmon and rice
description: Salt-grilled salmon with quick-pickled cucumber.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: fish, center: cooked-rice, right: cucumber }
ingredients:
  - { measure: 120 g, name: white rice, preparation: rinsed }
  - { measure: 2 small, name: salmon fillets }
  - { measure: ¼ tsp, name: salt }
  - { measure: 120 g, name: cucumber, preparation: thinly sliced }
  - { measure: 1 tbsp, name: rice vinegar }
  - { measure: 1 tsp, name: sesame seeds }
  - { measure: 1 sheet, name: nori, preparation: cut into strips }
steps:
  - Bring the white rice to the boil with 200 ml water. Cover, cook on the lowest heat for 12
    minutes, then rest for 10 minutes.
  - Meanwhile, sprinkle the salmon fillets with the salt and heat the grill to high. Toss the
    cucumber with the rice vinegar and sesame seeds.
  - Pat the salmon dry and grill, skin side up, for 8 to 10 minutes, until opaque and flaking.
  - Serve with the rice, cucumber and nori.
