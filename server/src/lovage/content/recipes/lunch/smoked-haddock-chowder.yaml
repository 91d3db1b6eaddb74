title: Smoked haddock chowder
description: A creamy Scottish bowl, thickened with potato.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: fish, center: pot-of-food, right: potato }
ingredients:
  - { measure: 2 tsp, name: butter }
  - { measure: 400 g, name: potatoes, preparation: peeled and diced }
  - { measure: "1", name: carrot, preparation: finely diced }
  - { measure: "1", name: bay leaf }
  - { measure: 350 ml, name: lactose-free milk }
  - { measure: 220 g, name: smoked haddock, preparation: "skinless, cut into chunks" }
  - { measure: 2 tbsp, name: chives, preparation: snipped }
steps:
  - Melt the butter and stir in the potatoes and carrot. Add the bay leaf and 300 ml water, cover
    and simmer for 14 minutes.
  - Crush about a third of the potatoes against the side of the pan.
  - Add the lactose-free milk and smoked haddock. Keep at a bare simmer for 5 minutes, until the
    chunks are opaque and flake easily.
  - Remove the bay leaf and serve with the chives.
