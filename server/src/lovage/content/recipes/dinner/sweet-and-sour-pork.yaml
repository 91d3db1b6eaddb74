title: Sweet and sour pork
description: Fresh pineapple makes it brighter than a takeaway.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: pineapple, center: takeout-box, right: bell-pepper }
ingredients:
  - { measure: 130 g, name: jasmine rice, preparation: rinsed }
  - { measure: 250 g, name: pork tenderloin, preparation: cubed }
  - { measure: 1½ tbsp, name: cornflour }
  - { measure: 2 tbsp, name: rice vinegar }
  - { measure: 1½ tbsp, name: tamari }
  - { measure: 1 tbsp, name: brown sugar }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 1 small, name: green pepper, preparation: cut into squares }
  - { measure: "1", name: carrot, preparation: thinly sliced }
  - { measure: 150 g, name: pineapple, preparation: cut into chunks }
steps:
  - Boil the jasmine rice for 10 minutes, drain and cover.
  - Toss the pork tenderloin in 1 tbsp of the cornflour. Mix the rest with the rice vinegar, tamari,
    brown sugar and 100 ml water.
  - Heat the sunflower oil in a wok and fry the pork for 6 minutes. Add the green pepper, carrot and
    pineapple, and toss for 4 minutes.
  - Pour in the sauce and bubble for 2 minutes, until it is thick and the pork reaches 75°C. Serve
    on the rice.
