title: Miso aubergine with crisp tofu
description: Silky wedges under a sweet, salty glaze.
servings: 2
minutes: 40
is_vegetarian: true
artwork: { left: eggplant, center: cooked-rice, right: herb }
ingredients:
  - { measure: 150 g, name: aubergine, preparation: cut into wedges }
  - { measure: 260 g, name: firm tofu, preparation: patted dry and cubed }
  - { measure: 1 tbsp, name: cornflour }
  - { measure: 1½ tbsp, name: sunflower oil }
  - { measure: 130 g, name: white rice, preparation: rinsed }
  - { measure: 1½ tbsp, name: miso paste }
  - { measure: 1 tbsp, name: maple syrup }
  - { measure: 1 tbsp, name: rice vinegar }
  - { measure: 1 tbsp, name: chives, preparation: snipped }
steps:
  - Heat the oven to 220°C (200°C fan). Toss the firm tofu in the cornflour and spread it on a lined
    tray with the aubergine. Coat both with the sunflower oil and bake for 22 minutes.
  - Meanwhile, boil the white rice for 12 minutes, drain and cover.
  - Mix the miso paste, maple syrup, rice vinegar and 1 tbsp water. Brush over everything on the
    tray and bake for 6 minutes more.
  - Serve on the rice, scattered with the chives.
