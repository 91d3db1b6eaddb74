title: Greek lemon chicken soup
description: "Avgolemono: silky from eggs, with no cream."
servings: 4
minutes: 35
is_vegetarian: false
artwork: { left: lemon, center: pot-of-food, right: poultry-leg }
ingredients:
  - { measure: 400 g, name: chicken breast }
  - { measure: "2", name: carrots, preparation: diced }
  - { measure: "1", name: bay leaf }
  - { measure: 1 tsp, name: salt }
  - { measure: 120 g, name: white rice, preparation: rinsed }
  - { measure: "2", name: eggs }
  - { measure: 4 tbsp, name: lemon juice }
  - { measure: 2 tbsp, name: dill, preparation: chopped }
steps:
  - Simmer the chicken breast, carrots, bay leaf and salt in 1.5 litres water for 8 minutes.
  - Add the white rice and cook for 14 minutes, until it is tender and the chicken reaches 75°C with
    no pink inside. Shred the chicken and discard the bay leaf.
  - Whisk the eggs with the lemon juice, then slowly whisk in two ladlefuls of the hot liquid.
  - Pour back into the pan with the chicken. Stir over a low heat for 3 minutes, without boiling,
    until steaming and slightly thickened.
  - Serve with the dill. Chill any leftovers within an hour and eat them within a day, reheated
    until steaming.
