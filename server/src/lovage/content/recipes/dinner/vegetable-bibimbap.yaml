title: Vegetable bibimbap
description: A Korean rice bowl to stir together at the table.
servings: 2
minutes: 30
is_vegetarian: true
artwork: { left: carrot, center: cooking, right: cooked-rice }
ingredients:
  - { measure: 140 g, name: white rice, preparation: "short-grain, rinsed" }
  - { measure: 1 tbsp, name: sesame oil }
  - { measure: 1 large, name: carrot, preparation: cut into matchsticks }
  - { measure: 120 g, name: bean sprouts }
  - { measure: 120 g, name: baby spinach }
  - { measure: "2", name: eggs }
  - { measure: 1 tbsp, name: miso paste }
  - { measure: 2 tsp, name: maple syrup }
  - { measure: 2 tsp, name: rice vinegar }
  - { measure: 1 tsp, name: paprika }
  - { measure: 2 tsp, name: sesame seeds }
steps:
  - Bring the white rice to the boil with 220 ml water. Cover, cook on the lowest heat for 12
    minutes and rest for 10.
  - Using 2 tsp of the sesame oil, fry the carrot, bean sprouts and baby spinach one after another,
    for 2 to 3 minutes each, until steaming hot.
  - Fry the eggs in the remaining sesame oil until the whites are firm.
  - Mix the miso paste, maple syrup, rice vinegar, paprika and 1 tbsp water.
  - Arrange everything on the rice, spoon over the sauce and sprinkle with the sesame seeds.
