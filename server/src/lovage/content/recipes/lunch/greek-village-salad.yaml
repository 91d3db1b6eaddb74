title: Greek village salad
description: Chunky and sunny, with potatoes to make it a meal.
servings: 2
minutes: 20
is_vegetarian: true
artwork: { left: olive, center: green-salad, right: tomato }
ingredients:
  - { measure: 300 g, name: new potatoes, preparation: halved }
  - { measure: 1½ tbsp, name: olive oil }
  - { measure: 2 tsp, name: red wine vinegar }
  - { measure: 1 tsp, name: oregano, preparation: dried }
  - { measure: 2 small, name: tomatoes, preparation: cut into wedges }
  - { measure: 140 g, name: cucumber, preparation: thickly sliced }
  - { measure: ½, name: green pepper, preparation: cut into rings }
  - { measure: "12", name: olives }
  - { measure: 80 g, name: feta }
steps:
  - Boil the new potatoes for 14 minutes, until tender, and drain.
  - Whisk the olive oil, red wine vinegar and oregano, and toss half with the warm potatoes.
  - Add the tomatoes, cucumber, green pepper and olives.
  - Lay the feta on top in two slabs and spoon over the rest of the dressing.
