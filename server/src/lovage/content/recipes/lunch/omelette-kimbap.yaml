title: Omelette kimbap
description: Korean seaweed rolls with bright stripes inside.
servings: 2
minutes: 40
is_vegetarian: true
artwork: { left: carrot, center: rice-ball, right: egg }
ingredients:
  - { measure: 150 g, name: sushi rice, preparation: rinsed }
  - { measure: 1 tbsp, name: sesame oil }
  - { measure: ¼ tsp, name: salt }
  - { measure: "1", name: carrot, preparation: cut into matchsticks }
  - { measure: 100 g, name: baby spinach }
  - { measure: "3", name: eggs, preparation: beaten }
  - { measure: 3 sheets, name: nori }
  - { measure: 1 tsp, name: sesame seeds }
steps:
  - Bring the sushi rice to the boil with 220 ml water. Cover, cook on the lowest heat for 12
    minutes and rest for 10. Fold in 1 tsp of the sesame oil and the salt.
  - Fry the carrot in 1 tsp of the sesame oil for 3 minutes and lift out. Wilt the baby spinach in
    the same pan and squeeze it dry.
  - Cook the eggs in the remaining sesame oil as one flat layer, until set, then cut into strips.
  - Spread the rice thinly over the nori, leaving the far edge bare. Lay the fillings across, roll
    up tightly and seal with water.
  - Slice with a wet knife and sprinkle with the sesame seeds. Serve now, or chill within an hour
    and eat within a day.
