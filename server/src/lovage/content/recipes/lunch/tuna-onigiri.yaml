title: Tuna onigiri
description: Japanese rice triangles with a creamy centre.
servings: 2
minutes: 35
is_vegetarian: false
artwork: { left: fish, center: rice-ball, right: cucumber }
ingredients:
  - { measure: 160 g, name: sushi rice, preparation: rinsed }
  - { measure: 110 g, name: tinned tuna, preparation: drained }
  - { measure: 1 tbsp, name: mayonnaise }
  - { measure: 1 tsp, name: tamari }
  - { measure: ¼ tsp, name: salt }
  - { measure: 1 sheet, name: nori, preparation: cut into four strips }
  - { measure: 140 g, name: cucumber, preparation: cut into batons }
steps:
  - Bring the sushi rice to the boil with 230 ml water. Cover, cook on the lowest heat for 12
    minutes and rest for 10.
  - Mash the tuna with the mayonnaise and tamari.
  - When the rice is cool enough to hold, wet your hands and rub them with a little of the salt. Cup
    a quarter of the rice, fill it with a spoonful of tuna and press into a triangle.
  - Make three more and fold a strip of nori around each. Serve with the cucumber, or chill within
    an hour and eat within a day.
