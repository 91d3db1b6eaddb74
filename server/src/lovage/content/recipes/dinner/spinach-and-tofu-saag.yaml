title: Spinach and tofu saag
description: Golden cubes in gently spiced greens.
servings: 2
minutes: 30
is_vegetarian: true
artwork: { left: leafy-green, center: curry-rice, right: ginger-root }
ingredients:
  - { measure: 130 g, name: basmati rice, preparation: rinsed }
  - { measure: 150 g, name: baby spinach }
  - { measure: 1½ tbsp, name: sunflower oil }
  - { measure: 280 g, name: firm tofu, preparation: patted dry and cubed }
  - { measure: 15 g, name: ginger, preparation: grated }
  - { measure: 1½ tsp, name: garam masala }
  - { measure: ½ tsp, name: turmeric }
  - { measure: "1", name: tomato, preparation: chopped }
  - { measure: ½ tsp, name: salt }
  - { measure: 2 tsp, name: lemon juice }
steps:
  - Boil the basmati rice for 10 minutes, drain and cover. Wilt the baby spinach with boiling water,
    then blend it with 100 ml cold water.
  - Fry the firm tofu in 1 tbsp of the sunflower oil for 8 minutes, until golden, and lift out.
  - Add the remaining sunflower oil, the ginger, garam masala and turmeric. After 1 minute add the
    tomato and salt, and cook until soft.
  - Stir in the baby spinach and firm tofu and simmer for 3 minutes. Add the lemon juice and serve
    with the rice.
