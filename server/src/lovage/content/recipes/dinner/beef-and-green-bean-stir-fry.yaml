title: Beef and green bean stir-fry
description: Tender strips with ginger and black pepper.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: cut-of-meat, center: takeout-box, right: ginger-root }
ingredients:
  - { measure: 130 g, name: jasmine rice, preparation: rinsed }
  - { measure: 250 g, name: sirloin steak, preparation: thinly sliced }
  - { measure: 2 tsp, name: cornflour }
  - { measure: 2 tbsp, name: tamari }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 140 g, name: green beans, preparation: halved }
  - { measure: 15 g, name: ginger, preparation: cut into matchsticks }
  - { measure: 1 tsp, name: brown sugar }
  - { measure: ¼ tsp, name: black pepper }
steps:
  - Boil the jasmine rice for 10 minutes, drain and cover. Toss the sirloin steak with the cornflour
    and half the tamari.
  - Heat half the sunflower oil in a wok and fry the green beans for 5 minutes, until blistered.
    Lift them out.
  - Add the remaining sunflower oil and sear the strips with the ginger for 3 minutes, until browned
    all over and at least 63°C.
  - Return the green beans with the brown sugar, black pepper, remaining tamari and 5 tbsp water.
    Bubble for 1 minute and serve on the rice.
