title: Chicken and prawn paella
description: Saffron rice with a crust worth scraping for.
servings: 4
minutes: 45
is_vegetarian: false
artwork: { left: shrimp, center: shallow-pan-of-food, right: lemon }
ingredients:
  - { measure: 2 tbsp, name: olive oil }
  - { measure: 350 g, name: chicken thighs, preparation: "boneless, cut into chunks" }
  - { measure: 200 g, name: green beans, preparation: halved }
  - { measure: "2", name: tomatoes, preparation: grated }
  - { measure: 2 tsp, name: smoked paprika }
  - { measure: 1 pinch, name: saffron }
  - { measure: 1 tsp, name: salt }
  - { measure: 280 g, name: white rice, preparation: short-grain }
  - { measure: 200 g, name: prawns, preparation: raw and peeled }
  - { measure: "1", name: lemon, preparation: cut into wedges }
steps:
  - Heat the olive oil in your widest pan and brown the chicken thighs for 8 minutes. Add the green
    beans, tomatoes and smoked paprika, and cook for 3 minutes.
  - Add the saffron, salt and 900 ml water, and bring to the boil. Scatter in the white rice and
    simmer for 14 minutes without stirring.
  - Press in the prawns and cook for 5 minutes, turning them once, until they are pink and opaque
    and the chicken reaches 75°C.
  - Cover and rest for 5 minutes, then serve with the lemon. Chill any leftovers within an hour and
    eat them within a day, reheated until steaming.
