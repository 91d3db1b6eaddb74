title: Bacon and kale hash
description: Crisp-edged potatoes for a weekend morning.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: bacon, center: cooking, right: potato }
ingredients:
  - { measure: 400 g, name: potatoes, preparation: cut into 2 cm cubes }
  - { measure: 2 tsp, name: olive oil }
  - { measure: 3 rashers, name: bacon, preparation: trimmed and chopped }
  - { measure: 70 g, name: kale, preparation: shredded }
  - { measure: ½ tsp, name: smoked paprika }
  - { measure: "2", name: eggs }
steps:
  - Boil the potatoes for 6 minutes, then drain and let them steam dry.
  - Heat the olive oil in a large frying pan and cook the bacon for 3 minutes. Add the potatoes and
    fry for 10 minutes, turning now and then, until browned.
  - Stir in the kale and smoked paprika with a splash of water.
  - Make two gaps and crack in the eggs. Cover and cook for 4 minutes, until the whites are firm.
