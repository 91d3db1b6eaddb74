title: Peanut butter oat bars
description: Chewy bars with dark chocolate, for breakfast on the move.
servings: 8
minutes: 30
is_vegetarian: true
artwork: { left: peanuts, center: cookie, right: chocolate-bar }
ingredients:
  - { measure: 130 g, name: peanut butter }
  - { measure: 80 ml, name: maple syrup }
  - { measure: "1", name: egg }
  - { measure: 200 g, name: rolled oats }
  - { measure: 40 g, name: pumpkin seeds }
  - { measure: 40 g, name: dark chocolate, preparation: chopped }
  - { measure: 1 pinch, name: salt }
steps:
  - Heat the oven to 180°C (160°C fan) and line a 20 cm square tin.
  - Beat the peanut butter, maple syrup and egg with 3 tbsp water. Stir in the rolled oats, pumpkin
    seeds, dark chocolate and salt.
  - Press very firmly into the tin and bake for 18 to 20 minutes, until golden at the edges.
  - Cool in the tin and cut into eight. They keep for 5 days in the fridge.
