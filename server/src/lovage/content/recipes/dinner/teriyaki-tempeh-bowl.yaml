title: Teriyaki tempeh bowl
description: Sticky, gingery slices over brown rice.
servings: 2
minutes: 30
is_vegetarian: true
artwork: { left: ginger-root, center: cooked-rice, right: carrot }
ingredients:
  - { measure: 130 g, name: brown rice, preparation: rinsed }
  - { measure: 2 tbsp, name: tamari }
  - { measure: 1½ tbsp, name: maple syrup }
  - { measure: 1 tbsp, name: rice vinegar }
  - { measure: 10 g, name: ginger, preparation: grated }
  - { measure: 1 tsp, name: cornflour }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 200 g, name: tempeh, preparation: sliced }
  - { measure: "1", name: carrot, preparation: sliced }
  - { measure: 120 g, name: green beans, preparation: halved }
steps:
  - Boil the brown rice for 25 minutes, adding the carrot and green beans for the last 5. Drain.
  - Meanwhile, mix the tamari, maple syrup, rice vinegar, ginger and cornflour with 5 tbsp water.
  - Fry the tempeh in the sunflower oil for 4 minutes on each side. Pour in the sauce and let it
    bubble for 1 minute, until sticky.
  - Spoon over the brown rice.
