title: Chicken and lovage broth
description: A clear, restoring bowl in which lovage gives the savoury depth.
servings: 4
minutes: 50
is_vegetarian: false
artwork: { left: poultry-leg, center: pot-of-food, right: herb }
ingredients:
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 450 g, name: chicken thighs, preparation: skinless and boneless }
  - { measure: "2", name: bay leaves }
  - { measure: 1 tsp, name: salt }
  - { measure: "3", name: carrots, preparation: sliced }
  - { measure: "1", name: parsnip, preparation: diced }
  - { measure: 400 g, name: potatoes, preparation: peeled and diced }
  - { measure: 2 tbsp, name: lovage, preparation: "leaves only, chopped" }
steps:
  - Heat the olive oil in a large pan and brown the chicken thighs for 4 minutes on each side.
  - Add the bay leaves, salt, carrots, parsnip and 1.4 litres water. Simmer for 10 minutes, skimming
    the surface.
  - Add the potatoes and simmer for 18 minutes, until they are tender and the chicken reaches 75°C
    with no pink inside.
  - Shred the chicken and return it to the pan with the lovage. Remove the bay leaves and serve.
