title: Lemongrass pork noodle bowl
description: Caramelised pork on cool noodles, Saigon style.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: carrot, center: steaming-bowl, right: lime }
ingredients:
  - { measure: 120 g, name: rice noodles, preparation: the fine kind }
  - { measure: 1½ tbsp, name: fish sauce }
  - { measure: 2 tbsp, name: lime juice }
  - { measure: 1 tbsp, name: brown sugar }
  - { measure: 1 tsp, name: sunflower oil }
  - { measure: 220 g, name: pork mince, preparation: lean }
  - { measure: 1 stalk, name: lemongrass, preparation: "tender part only, finely chopped" }
  - { measure: "1", name: carrot, preparation: grated }
  - { measure: 4 leaves, name: lettuce, preparation: shredded }
  - { measure: 12 leaves, name: mint }
steps:
  - Cook the rice noodles as the packet says, rinse cool and drain.
  - Mix 1 tbsp of the fish sauce with the lime juice, half the brown sugar and 3 tbsp water.
  - Heat the sunflower oil and fry the pork mince and lemongrass for 6 minutes. Add the remaining
    fish sauce and brown sugar, and cook until sticky and 75°C, with no pink left.
  - Pile onto the rice noodles with the carrot, lettuce and mint. Pour over the lime juice mixture.
