title: Tempeh gado-gado
description: An Indonesian platter under warm peanut dressing.
servings: 2
minutes: 30
is_vegetarian: true
artwork: { left: peanuts, center: green-salad, right: egg }
ingredients:
  - { measure: 250 g, name: new potatoes, preparation: halved }
  - { measure: "2", name: eggs }
  - { measure: 100 g, name: green beans, preparation: trimmed }
  - { measure: 80 g, name: bean sprouts }
  - { measure: 2 tsp, name: sunflower oil }
  - { measure: 140 g, name: tempeh, preparation: sliced }
  - { measure: 2½ tbsp, name: peanut butter }
  - { measure: 1 tbsp, name: tamari }
  - { measure: 1 tbsp, name: lime juice }
  - { measure: 2 tsp, name: brown sugar }
steps:
  - Boil the new potatoes for 15 minutes. Add the eggs for the last 9 minutes, the green beans for
    the last 4 and the bean sprouts for the last 2. Drain, then peel and halve the eggs.
  - Heat the sunflower oil and fry the tempeh for 4 minutes on each side, until well browned.
  - Whisk the peanut butter, tamari, lime juice and brown sugar with 5 tbsp hot water.
  - Arrange everything on two plates and pour the sauce over.
