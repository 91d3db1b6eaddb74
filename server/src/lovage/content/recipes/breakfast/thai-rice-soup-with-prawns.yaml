title: Thai rice soup with prawns
description: "Khao tom: a clear, light bowl scented with lemongrass."
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: shrimp, center: pot-of-food, right: ginger-root }
ingredients:
  - { measure: 1 stalk, name: lemongrass, preparation: bruised }
  - { measure: 15 g, name: ginger, preparation: cut into matchsticks }
  - { measure: 90 g, name: jasmine rice, preparation: rinsed }
  - { measure: 1 small, name: carrot, preparation: finely diced }
  - { measure: 160 g, name: prawns, preparation: raw and peeled }
  - { measure: 1 tbsp, name: fish sauce }
  - { measure: 2 tbsp, name: coriander, preparation: chopped }
steps:
  - Simmer the lemongrass and ginger in 900 ml water for 5 minutes.
  - Add the jasmine rice and carrot, and simmer for 14 minutes, until tender.
  - Add the prawns and fish sauce. Cook for 3 minutes, until the prawns are pink and opaque.
  - Remove the lemongrass, ladle into bowls and top with the coriander.
