title: Chicken satay with cucumber
description: Turmeric-gold skewers and a warm peanut dip.
servings: 2
minutes: 35
is_vegetarian: false
artwork: { left: peanuts, center: poultry-leg, right: cucumber }
ingredients:
  - { measure: 280 g, name: chicken thighs, preparation: "boneless, cut into strips" }
  - { measure: 1 stalk, name: lemongrass, preparation: "tender part only, finely chopped" }
  - { measure: ½ tsp, name: turmeric }
  - { measure: 1½ tbsp, name: tamari }
  - { measure: 2 tsp, name: brown sugar }
  - { measure: 130 g, name: jasmine rice, preparation: rinsed }
  - { measure: 2½ tbsp, name: peanut butter }
  - { measure: 1 tbsp, name: lime juice }
  - { measure: 140 g, name: cucumber, preparation: cut into chunks }
steps:
  - Mix the chicken thighs with the lemongrass, turmeric, 1 tbsp of the tamari and half the brown
    sugar. Chill for 15 minutes.
  - Boil the jasmine rice for 10 minutes, drain and cover.
  - Thread the chicken onto metal skewers. Grill on a high heat for 10 to 12 minutes, turning, until
    it reaches 75°C with no pink inside.
  - Whisk the peanut butter, lime juice, remaining tamari and brown sugar with 4 tbsp hot water.
    Serve with the skewers, rice and cucumber.
