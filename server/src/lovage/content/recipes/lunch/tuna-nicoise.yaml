title: Tuna niçoise
description: The Riviera classic, with warm potatoes and a mustard dressing.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: fish, center: green-salad, right: olive }
ingredients:
  - { measure: 300 g, name: new potatoes, preparation: halved }
  - { measure: "2", name: eggs }
  - { measure: 120 g, name: green beans, preparation: trimmed }
  - { measure: 1 tsp, name: dijon mustard }
  - { measure: 2 tsp, name: red wine vinegar }
  - { measure: 1½ tbsp, name: olive oil }
  - { measure: 1 small, name: lettuce, preparation: leaves separated }
  - { measure: 150 g, name: tinned tuna, preparation: drained }
  - { measure: "10", name: olives }
steps:
  - Boil the new potatoes for 15 minutes, adding the eggs for the last 8 minutes and the green beans
    for the last 4.
  - Drain. Cool the eggs under the tap, then peel and quarter them.
  - Whisk the dijon mustard, red wine vinegar and olive oil, and toss with the warm potatoes and
    green beans.
  - Arrange over the lettuce with the tuna, eggs and olives.
