title: Cold sesame noodles
description: Slippery noodles, crunchy strips and a nutty dressing.
servings: 2
minutes: 20
is_vegetarian: true
artwork: { left: cucumber, center: steaming-bowl, right: peanuts }
ingredients:
  - { measure: 130 g, name: rice noodles }
  - { measure: 2 tsp, name: sesame oil }
  - { measure: 180 g, name: firm tofu, preparation: patted dry and cubed }
  - { measure: 2 tbsp, name: peanut butter }
  - { measure: 1½ tbsp, name: tamari }
  - { measure: 1 tbsp, name: rice vinegar }
  - { measure: 1 tsp, name: maple syrup }
  - { measure: 120 g, name: cucumber, preparation: cut into matchsticks }
  - { measure: "1", name: carrot, preparation: cut into matchsticks }
steps:
  - Cook the rice noodles as the packet says. Rinse cool, drain and toss with half the sesame oil.
  - Fry the firm tofu in the remaining sesame oil for 6 minutes, until golden.
  - Whisk the peanut butter, tamari, rice vinegar and maple syrup with 3 tbsp warm water.
  - Toss everything together with the cucumber and carrot.
