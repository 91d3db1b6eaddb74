title: South Indian lemon rice
description: Tangy yellow rice with popped mustard seeds and peanuts.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: lemon, center: cooked-rice, right: peanuts }
ingredients:
  - { measure: 140 g, name: basmati rice, preparation: rinsed }
  - { measure: 120 g, name: green beans, preparation: cut into short lengths }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 1 tsp, name: mustard seeds }
  - { measure: 50 g, name: peanuts }
  - { measure: 10 g, name: ginger, preparation: grated }
  - { measure: ½ tsp, name: turmeric }
  - { measure: ¼ tsp, name: salt }
  - { measure: 2 tbsp, name: lemon juice }
steps:
  - Boil the basmati rice for 10 minutes, adding the green beans halfway. Drain and leave to steam
    dry.
  - Heat the sunflower oil in a wide pan and fry the mustard seeds until they pop. Add the peanuts
    and stir for 2 minutes.
  - Add the ginger, turmeric and salt, then fold in the rice and green beans until evenly yellow.
  - Take off the heat and stir in the lemon juice.
