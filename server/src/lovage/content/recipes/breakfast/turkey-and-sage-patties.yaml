title: Turkey and sage patties
description: Home-made breakfast sausage, with nothing hidden in it.
servings: 2
minutes: 25
is_vegetarian: false
artwork: { left: herb, center: falafel, right: tomato }
ingredients:
  - { measure: 250 g, name: turkey mince }
  - { measure: 2 tbsp, name: rolled oats }
  - { measure: 2 tsp, name: sage, preparation: finely chopped }
  - { measure: 1 tsp, name: maple syrup }
  - { measure: ¼ tsp, name: salt }
  - { measure: 1 pinch, name: nutmeg }
  - { measure: 2 tsp, name: olive oil }
  - { measure: 2 small, name: tomatoes, preparation: halved }
  - { measure: 80 g, name: baby spinach }
steps:
  - Mix the turkey mince, rolled oats, sage, maple syrup, salt and nutmeg. Shape into six rounds 1
    cm thick, then wash your hands.
  - Heat the olive oil over a medium heat. Fry the rounds for 5 minutes on each side, with the
    tomatoes alongside, until they reach 75°C with no pink inside.
  - Lift everything onto plates, wilt the baby spinach in the hot pan and serve together.
