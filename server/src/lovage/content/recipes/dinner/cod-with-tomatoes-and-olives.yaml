title: Cod with tomatoes and olives
description: A Sicilian-style bake on thin, crisp potatoes.
servings: 2
minutes: 40
is_vegetarian: false
artwork: { left: tomato, center: fish, right: olive }
ingredients:
  - { measure: 400 g, name: potatoes, preparation: very thinly sliced }
  - { measure: 1½ tbsp, name: olive oil }
  - { measure: 1 tsp, name: oregano, preparation: dried }
  - { measure: 2 fillets, name: cod }
  - { measure: 2 small, name: tomatoes, preparation: chopped }
  - { measure: "10", name: olives, preparation: halved }
  - { measure: 2 tsp, name: capers }
  - { measure: 2 tbsp, name: parsley, preparation: chopped }
steps:
  - Heat the oven to 220°C (200°C fan). Toss the potatoes with 1 tbsp of the olive oil and the
    oregano. Spread on a lined tray and bake for 20 minutes.
  - Lay the cod on top. Mix the tomatoes, olives, capers and remaining olive oil, and spoon over.
  - Bake for 12 minutes, until the cod is opaque and flaking.
  - Scatter with the parsley.
