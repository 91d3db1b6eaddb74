title: Kiwi overnight oats
description: Five minutes tonight, and breakfast is ready when you wake.
servings: 1
minutes: 5
is_vegetarian: true
artwork: { left: jar, center: kiwi-fruit, right: sheaf-of-rice }
ingredients:
  - { measure: 40 g, name: rolled oats }
  - { measure: 2 tsp, name: chia seeds }
  - { measure: 150 ml, name: almond milk }
  - { measure: 1 tsp, name: maple syrup }
  - { measure: "1", name: kiwi, preparation: peeled and sliced }
  - { measure: 1 tbsp, name: pumpkin seeds }
steps:
  - Stir the rolled oats, chia seeds, almond milk and maple syrup together in a jar.
  - Cover and leave in the fridge for at least 6 hours and up to 2 days.
  - Stir again, loosen with a splash of water if you like, and top with the kiwi and pumpkin seeds.
