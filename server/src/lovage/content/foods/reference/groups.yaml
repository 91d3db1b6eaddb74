# The FODMAP groups. Each test food carries its group and no other.
- id: fructans
  label: Fructans
  description: Chains of fructose found in onion, garlic, wheat and rye.
  aliases: [fos, fructo-oligosaccharides]
  examples: [onion, garlic, wheat, rye, leek, dates]
  test_food: { name: garlic, portion: one clove (3 g) }
- id: gos
  label: GOS
  description: Galacto-oligosaccharides, found in beans, lentils and some nuts.
  aliases: [galactans, galacto-oligosaccharides, galactooligosaccharides]
  examples: [beans, chickpeas, lentils, peas, cashews, pistachios]
  test_food: { name: chickpeas, portion: half a can (120 g) }
- id: lactose
  label: Lactose
  description: The sugar in milk, yoghurt and soft cheese.
  aliases: [milk sugar, lactose intolerance]
  examples: [milk, yoghurt, ice cream, custard, ricotta]
  test_food: { name: milk, portion: one glass (250 ml) }
- id: fructose
  label: Fructose
  description: Fruit sugar, in foods that have more of it than glucose.
  aliases: [excess fructose, fruit sugar]
  examples: [honey, mango, apple, pear, asparagus, agave syrup]
  test_food: { name: mango, portion: one cup (165 g) }
- id: sorbitol
  label: Sorbitol
  description: A sugar alcohol in stone fruit, apples, pears and sugar-free sweets.
  aliases: [e420]
  examples: [blackberries, peach, plum, apple, pear, sugar-free gum]
  test_food: { name: blackberries, portion: one handful (50 g) }
- id: mannitol
  label: Mannitol
  description: A sugar alcohol in mushrooms, cauliflower and celery.
  aliases: [e421]
  examples: [mushroom, cauliflower, celery, sweet potato, watermelon]
  test_food: { name: celery, portion: two sticks (75 g) }
