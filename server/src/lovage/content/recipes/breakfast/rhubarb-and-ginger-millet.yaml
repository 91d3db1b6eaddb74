title: Rhubarb and ginger millet
description: Sharp pink rhubarb on a mild, creamy grain.
servings: 2
minutes: 30
is_vegetarian: true
artwork: { left: bowl-with-spoon, center: ginger-root, right: tangerine }
ingredients:
  - { measure: 90 g, name: millet, preparation: rinsed }
  - { measure: 200 g, name: rhubarb, preparation: "stalks only, cut into short lengths" }
  - { measure: 1 tsp, name: ginger, preparation: grated }
  - { measure: 2 tbsp, name: maple syrup }
  - { measure: ½, name: orange }
  - { measure: 1 tsp, name: butter }
  - { measure: 1 tbsp, name: pumpkin seeds }
steps:
  - Simmer the millet in 500 ml water, covered, for 25 minutes, stirring now and then, until very
    soft.
  - Meanwhile, put the rhubarb, ginger and maple syrup in a small pan and squeeze in the orange.
    Cover and cook gently for 7 minutes, until tender.
  - Beat the butter into the millet.
  - Serve topped with the rhubarb and pumpkin seeds.
