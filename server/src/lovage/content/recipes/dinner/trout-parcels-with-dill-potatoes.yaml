title: Trout parcels with dill potatoes
description: Steamed in paper, with almost no washing up.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: herb, center: fish, right: potato }
ingredients:
  - { measure: 400 g, name: new potatoes, preparation: halved }
  - { measure: 1 large, name: carrot, preparation: peeled into ribbons }
  - { measure: 2 fillets, name: trout }
  - { measure: ½, name: lemon, preparation: thinly sliced }
  - { measure: 2 tsp, name: olive oil }
  - { measure: ¼ tsp, name: salt }
  - { measure: 2 tsp, name: butter }
  - { measure: 2 tbsp, name: dill, preparation: chopped }
steps:
  - Heat the oven to 200°C (180°C fan). Boil the new potatoes for 15 minutes.
  - Meanwhile, heap the carrot on two large sheets of baking paper. Top with the trout, lemon, olive
    oil and salt, and fold the edges tightly to seal.
  - Bake for 14 minutes, until the trout is opaque and flaking. Open with care, as the steam is hot.
  - Drain the potatoes, toss with the butter and dill, and serve alongside.
