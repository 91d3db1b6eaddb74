title: Ginger chicken congee
description: A soft, savoury Cantonese rice bowl for slow mornings.
servings: 2
minutes: 50
is_vegetarian: false
artwork: { left: ginger-root, center: cooked-rice, right: poultry-leg }
ingredients:
  - { measure: 90 g, name: jasmine rice, preparation: rinsed }
  - { measure: 15 g, name: ginger, preparation: cut into matchsticks }
  - { measure: 180 g, name: chicken thighs, preparation: skinless and boneless }
  - { measure: 2 tsp, name: tamari }
  - { measure: 1 tsp, name: sesame oil }
  - { measure: 1 tbsp, name: chives, preparation: snipped }
steps:
  - Bring the jasmine rice, half the ginger and 1 litre water to the boil, stirring once so that
    nothing sticks.
  - Add the chicken thighs, half cover and simmer gently for 20 minutes, until they reach 75°C with
    no pink inside. Lift them onto a plate.
  - Simmer the rice for 20 minutes more, then whisk for a minute, until smooth and thick.
  - Shred the chicken and stir it back in with the tamari. Top with the sesame oil, chives and
    remaining ginger.
