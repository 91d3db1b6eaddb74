title: Potato and green bean coconut curry
description: A mild, fragrant pot in the Keralan style.
servings: 4
minutes: 40
is_vegetarian: true
artwork: { left: coconut, center: curry-rice, right: potato }
ingredients:
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 1 tsp, name: mustard seeds }
  - { measure: 20 g, name: ginger, preparation: grated }
  - { measure: 1 tsp, name: turmeric }
  - { measure: 2 tsp, name: garam masala }
  - { measure: 450 g, name: potatoes, preparation: peeled and cubed }
  - { measure: 200 ml, name: coconut milk }
  - { measure: 1 tsp, name: salt }
  - { measure: 250 g, name: green beans, preparation: halved }
  - { measure: 300 g, name: firm tofu, preparation: cubed }
  - { measure: 240 g, name: basmati rice, preparation: rinsed }
  - { measure: 1 tbsp, name: lime juice }
steps:
  - Heat the sunflower oil and fry the mustard seeds until they pop. Stir in the ginger, turmeric
    and garam masala.
  - Add the potatoes, coconut milk, salt and 400 ml water. Cover and simmer for 12 minutes.
  - Add the green beans and firm tofu, and simmer uncovered for 10 minutes. Meanwhile, boil the
    basmati rice for 10 minutes and drain.
  - Crush a few potatoes to thicken the sauce, add the lime juice and serve on the rice. Chill any
    leftovers within an hour and eat them within a day, reheated until steaming.
