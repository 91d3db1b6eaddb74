title: Prawn and lemon spaghetti
description: Quick, bright and buttery, with capers and rocket.
servings: 2
minutes: 20
is_vegetarian: false
artwork: { left: shrimp, center: spaghetti, right: lemon }
ingredients:
  - { measure: 160 g, name: gluten-free pasta, preparation: a long shape }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 220 g, name: prawns, preparation: raw and peeled }
  - { measure: 1 tbsp, name: capers }
  - { measure: 1 small, name: lemon }
  - { measure: 10 g, name: butter }
  - { measure: 50 g, name: rocket }
  - { measure: 1 pinch, name: black pepper }
steps:
  - Boil the gluten-free pasta as the packet says. Drain, keeping a cup of the water.
  - Heat the olive oil and fry the prawns and capers for 3 minutes, until the prawns are pink and
    opaque.
  - Grate in the zest of the lemon and squeeze in half of it. Add the butter and 5 tbsp of the
    water, and swirl until glossy.
  - Toss with the gluten-free pasta, rocket and black pepper.
