title: Turkey meatballs in tomato sauce
description: Light and tender, with oats in place of breadcrumbs.
servings: 4
minutes: 40
is_vegetarian: false
artwork: { left: falafel, center: spaghetti, right: tomato }
ingredients:
  - { measure: 450 g, name: turkey mince }
  - { measure: 40 g, name: rolled oats }
  - { measure: "1", name: egg }
  - { measure: 40 g, name: parmesan, preparation: grated }
  - { measure: 2 tsp, name: oregano, preparation: dried }
  - { measure: ½ tsp, name: salt }
  - { measure: 1 tbsp, name: olive oil }
  - { measure: 400 g, name: tinned tomatoes }
  - { measure: 300 g, name: gluten-free pasta }
  - { measure: 15 leaves, name: basil }
steps:
  - Mix the turkey mince, rolled oats, egg, half the parmesan, the oregano and the salt. Shape into
    20 balls, then wash your hands.
  - Brown them in the olive oil for 6 minutes, turning gently.
  - Add the tinned tomatoes and 150 ml water. Simmer for 15 minutes, until the balls reach 75°C with
    no pink inside.
  - Boil the gluten-free pasta as the packet says. Serve together with the basil and remaining
    parmesan.
