title: Smoked haddock kedgeree
description: Buttery yellow rice with flakes of smoky fish.
servings: 2
minutes: 30
is_vegetarian: false
artwork: { left: fish, center: curry-rice, right: egg }
ingredients:
  - { measure: "2", name: eggs }
  - { measure: 2 tsp, name: butter }
  - { measure: ½ tsp, name: turmeric }
  - { measure: ½ tsp, name: cumin, preparation: ground }
  - { measure: 120 g, name: basmati rice, preparation: rinsed }
  - { measure: 180 g, name: smoked haddock, preparation: skinless }
  - { measure: 2 tbsp, name: parsley, preparation: chopped }
  - { measure: ½, name: lemon, preparation: cut into wedges }
steps:
  - Boil the eggs for 9 minutes, cool them under the tap, then peel and quarter.
  - Melt the butter in a saucepan and stir in the turmeric, cumin and basmati rice. Add 250 ml
    water, cover and simmer for 3 minutes.
  - Lay the smoked haddock on top, cover again and cook on a low heat for 9 minutes, until it is
    opaque and flakes easily. Rest for 5 minutes.
  - Fork everything together with the parsley. Serve with the eggs and lemon.
