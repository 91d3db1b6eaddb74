title: Hungarian beef goulash
description: Mostly unattended, and better the next day.
servings: 4
minutes: 130
is_vegetarian: false
artwork: { left: cut-of-meat, center: pot-of-food, right: bell-pepper }
ingredients:
  - { measure: 1 tbsp, name: sunflower oil }
  - { measure: 550 g, name: beef, preparation: "a braising cut, cubed" }
  - { measure: 2 tbsp, name: paprika, preparation: the sweet kind }
  - { measure: 1 tsp, name: caraway seeds }
  - { measure: "2", name: tomatoes, preparation: chopped }
  - { measure: 1 tsp, name: salt }
  - { measure: 700 g, name: potatoes, preparation: peeled and cut into chunks }
  - { measure: "3", name: carrots, preparation: sliced }
  - { measure: "1", name: green pepper, preparation: diced }
steps:
  - Heat the sunflower oil in a heavy pan and brown the beef in two batches.
  - Off the heat, return it all and stir in the paprika and caraway seeds. Add the tomatoes, salt
    and 800 ml water.
  - Cover and simmer gently for 80 minutes.
  - Add the potatoes, carrots and green pepper. Simmer half covered for 30 minutes, until the beef
    falls apart under a fork.
