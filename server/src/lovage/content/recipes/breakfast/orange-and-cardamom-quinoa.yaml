title: Orange and cardamom quinoa
description: A warm, fragrant change from oats.
servings: 2
minutes: 25
is_vegetarian: true
artwork: { left: bowl-with-spoon, center: tangerine, right: sheaf-of-rice }
ingredients:
  - { measure: 100 g, name: quinoa, preparation: well rinsed }
  - { measure: ¼ tsp, name: cardamom, preparation: ground }
  - { measure: 200 ml, name: rice milk }
  - { measure: 1 tbsp, name: maple syrup }
  - { measure: "1", name: orange }
  - { measure: 20 g, name: walnuts, preparation: chopped }
steps:
  - Simmer the quinoa and cardamom in 225 ml water, covered, for 12 minutes.
  - Add the rice milk and maple syrup. Cook uncovered for 8 minutes, stirring, until soft and
    spoonable.
  - Finely grate in a little zest from the orange, then peel and slice it.
  - Spoon into bowls and top with the orange and walnuts.
