title: Oven fish and chips
description: A crunchy polenta crust, and no deep fryer.
servings: 2
minutes: 45
is_vegetarian: false
artwork: { left: lemon, center: fish, right: french-fries }
ingredients:
  - { measure: 500 g, name: potatoes, preparation: cut into thick fingers }
  - { measure: 2 tbsp, name: sunflower oil }
  - { measure: ½ tsp, name: salt }
  - { measure: 2 fillets, name: haddock, preparation: skinless }
  - { measure: "1", name: egg, preparation: beaten }
  - { measure: 50 g, name: polenta }
  - { measure: 2 tbsp, name: mayonnaise }
  - { measure: 2 tsp, name: capers, preparation: chopped }
  - { measure: ½, name: lemon }
steps:
  - Heat the oven to 220°C (200°C fan). Dry the potatoes, toss with half the sunflower oil and half
    the salt, and bake for 25 minutes.
  - Turn the haddock in the egg, then in the polenta mixed with the remaining salt.
  - Turn the potatoes, add the haddock to the tray and drizzle it with the remaining sunflower oil.
    Bake for 12 to 15 minutes, until opaque and flaking.
  - Mix the mayonnaise and capers with a squeeze of the lemon, and serve alongside.
