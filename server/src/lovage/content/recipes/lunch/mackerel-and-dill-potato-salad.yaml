title: Mackerel and dill potato salad
description: A Scandinavian plate with a sharp mustard dressing.
servings: 2
minutes: 20
is_vegetarian: false
artwork: { left: potato, center: green-salad, right: fish }
ingredients:
  - { measure: 400 g, name: new potatoes, preparation: halved }
  - { measure: 2 tsp, name: dijon mustard }
  - { measure: 1 tbsp, name: lemon juice }
  - { measure: 2 tsp, name: olive oil }
  - { measure: 2 tbsp, name: dill, preparation: chopped }
  - { measure: "6", name: radishes, preparation: sliced }
  - { measure: 50 g, name: watercress }
  - { measure: 140 g, name: smoked mackerel, preparation: skinned }
steps:
  - Boil the new potatoes for 14 minutes, until tender, and drain.
  - Whisk the dijon mustard, lemon juice, olive oil and dill. Toss with the potatoes while they are
    warm.
  - Fold in the radishes and watercress.
  - Flake the smoked mackerel over the top, checking for bones.
