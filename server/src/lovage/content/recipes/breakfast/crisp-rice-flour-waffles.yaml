title: Crisp rice flour waffles
description: Light inside, with a shattering golden edge.
servings: 3
minutes: 25
is_vegetarian: true
artwork: { left: strawberry, center: waffle, right: maple-leaf }
ingredients:
  - { measure: 150 g, name: rice flour }
  - { measure: 40 g, name: cornflour }
  - { measure: 2 tsp, name: baking powder }
  - { measure: "2", name: eggs }
  - { measure: 200 ml, name: lactose-free milk }
  - { measure: 30 g, name: butter, preparation: melted }
  - { measure: 180 g, name: strawberries, preparation: sliced }
  - { measure: 2 tbsp, name: maple syrup }
steps:
  - Heat a waffle iron. Mix the rice flour, cornflour and baking powder.
  - Whisk in the eggs, lactose-free milk and most of the butter. Rest for 10 minutes.
  - Brush the iron with the remaining butter. Cook a ladleful at a time for 4 to 5 minutes, until
    golden and no longer steaming.
  - Serve with the strawberries and maple syrup.
