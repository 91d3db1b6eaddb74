title: Warm lentil and carrot salad
description: Cumin-roasted carrots with a small helping of lentils.
servings: 2
minutes: 35
is_vegetarian: true
artwork: { left: carrot, center: green-salad, right: beans }
ingredients:
  - { measure: 350 g, name: carrots, preparation: cut into batons }
  - { measure: 1½ tbsp, name: olive oil }
  - { measure: 1 tsp, name: cumin, preparation: ground }
  - { measure: 70 g, name: quinoa, preparation: well rinsed }
  - { measure: 90 g, name: tinned lentils, preparation: drained and well rinsed }
  - { measure: 1 tbsp, name: lemon juice }
  - { measure: 40 g, name: rocket }
  - { measure: 60 g, name: feta, preparation: crumbled }
steps:
  - Heat the oven to 210°C (190°C fan). Toss the carrots with 1 tbsp of the olive oil and the cumin,
    and roast for 25 minutes.
  - Meanwhile, simmer the quinoa for 14 minutes, adding the tinned lentils for the last 2. Drain
    well.
  - Toss with the carrots, lemon juice, rocket and remaining olive oil.
  - Scatter with the feta.
