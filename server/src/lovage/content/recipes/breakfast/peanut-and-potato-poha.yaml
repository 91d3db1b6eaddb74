title: Peanut and potato poha
description: Golden flattened rice, as eaten in western India.
servings: 2
minutes: 20
is_vegetarian: true
artwork: { left: peanuts, center: curry-rice, right: lemon }
ingredients:
  - { measure: 120 g, name: rice flakes, preparation: the thick kind }
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 1 tsp, name: mustard seeds }
  - { measure: 30 g, name: peanuts }
  - { measure: 150 g, name: potato, preparation: cut into 1 cm cubes }
  - { measure: ½ tsp, name: turmeric }
  - { measure: ¼ tsp, name: salt }
  - { measure: 1 tbsp, name: lemon juice }
  - { measure: 2 tbsp, name: coriander, preparation: chopped }
steps:
  - Rinse the rice flakes in a sieve for 20 seconds and leave them to drain and soften.
  - Heat the sunflower oil and fry the mustard seeds until they pop. Add the peanuts and stir for 1
    minute.
  - Add the potato, turmeric, salt and 4 tbsp water. Cover and cook gently for 10 minutes, until
    tender.
  - Fold in the rice flakes, cover and heat through for 3 minutes. Finish with the lemon juice and
    coriander.
