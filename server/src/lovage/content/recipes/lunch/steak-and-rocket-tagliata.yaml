title: Steak and rocket tagliata
description: One steak, sliced thinly over leaves in the Tuscan way.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: leafy-green, center: cut-of-meat, right: lemon }
ingredients:
  - { measure: 350 g, name: new potatoes, preparation: halved }
  - { measure: 250 g, name: sirloin steak, preparation: trimmed }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 1 tsp, name: rosemary, preparation: finely chopped }
  - { measure: ¼ tsp, name: salt }
  - { measure: 60 g, name: rocket }
  - { measure: 1 tbsp, name: lemon juice }
  - { measure: 20 g, name: parmesan, preparation: shaved }
steps:
  - Boil the new potatoes for 14 minutes and drain.
  - Rub the sirloin steak with half the olive oil, the rosemary and the salt. Sear in a very hot pan
    for 3 minutes on each side, browning the edges too, until it reaches 63°C for medium.
  - Rest for 5 minutes, then slice thinly across the grain.
  - Toss the rocket and potatoes with the lemon juice and remaining olive oil. Top with the slices
    and the parmesan.
