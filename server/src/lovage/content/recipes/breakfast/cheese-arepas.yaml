title: Cheese arepas
description: Venezuelan griddle pockets, split and filled while hot.
servings: 2
minutes: 30
is_vegetarian: true
artwork: { left: cheese-wedge, center: flatbread, right: tomato }
ingredients:
  - { measure: 120 g, name: cornmeal, preparation: "the pre-cooked kind, sold as masarepa" }
  - { measure: ¼ tsp, name: salt }
  - { measure: 2 tsp, name: sunflower oil }
  - { measure: 80 g, name: mozzarella, preparation: sliced }
  - { measure: "1", name: tomato, preparation: sliced }
  - { measure: 1 tbsp, name: coriander, preparation: leaves only }
steps:
  - Stir the cornmeal and salt into 200 ml warm water. Knead briefly and rest for 5 minutes.
  - Shape into four discs 1.5 cm thick. If the edges crack, work in a little more water.
  - Heat the sunflower oil over a medium heat and cook for 7 to 8 minutes on each side, until they
    are speckled brown and sound hollow when tapped.
  - Split and fill with the mozzarella, tomato and coriander.
