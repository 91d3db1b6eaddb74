title: Lamb koftas with mint rice
description: Warmly spiced skewers with a cool, crunchy side.
servings: 4
minutes: 35
is_vegetarian: false
artwork: { left: herb, center: falafel, right: cucumber }
ingredients:
  - { measure: 450 g, name: lamb mince, preparation: lean }
  - { measure: 2 tsp, name: cumin, preparation: ground }
  - { measure: ½ tsp, name: cinnamon }
  - { measure: 20 g, name: parsley, preparation: finely chopped }
  - { measure: ¾ tsp, name: salt }
  - { measure: 260 g, name: basmati rice, preparation: rinsed }
  - { measure: 20 leaves, name: mint, preparation: chopped }
  - { measure: 280 g, name: cucumber, preparation: diced }
  - { measure: "8", name: radishes, preparation: diced }
  - { measure: 2 tbsp, name: lemon juice }
steps:
  - Knead the lamb mince with the cumin, cinnamon, parsley and salt. Shape around eight metal
    skewers, then wash your hands.
  - Boil the basmati rice for 10 minutes, drain and fork in the mint.
  - Grill the skewers on a high heat for 10 to 12 minutes, turning, until they reach 75°C with no
    pink inside.
  - Toss the cucumber and radishes with the lemon juice and serve everything together.
