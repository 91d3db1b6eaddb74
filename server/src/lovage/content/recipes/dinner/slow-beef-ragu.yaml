title: Slow beef ragù
description: Deep flavour from patient browning and rosemary.
servings: 4
minutes: 70
is_vegetarian: false
artwork: { left: tomato, center: spaghetti, right: cheese-wedge }
ingredients:
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 450 g, name: beef mince, preparation: lean }
  - { measure: "2", name: carrots, preparation: finely diced }
  - { measure: 2 tsp, name: rosemary, preparation: finely chopped }
  - { measure: 400 g, name: tinned tomatoes }
  - { measure: "2", name: bay leaves }
  - { measure: ¾ tsp, name: salt }
  - { measure: 300 g, name: gluten-free pasta }
  - { measure: 40 g, name: parmesan, preparation: grated }
steps:
  - Heat the olive oil in a heavy pan and fry the beef mince for 10 minutes, until deeply browned
    with no pink left.
  - Add the carrots and rosemary, and cook for 5 minutes.
  - Add the tinned tomatoes, bay leaves, salt and 300 ml water. Half cover and simmer for 45
    minutes, until thick and rich. Remove the bay leaves.
  - Boil the gluten-free pasta as the packet says, drain and toss through. Serve with the parmesan.
