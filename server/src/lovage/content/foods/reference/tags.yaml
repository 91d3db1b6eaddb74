# Frequent triggers that are not FODMAP groups.
- id: wheat
  label: Wheat
  description: The grain in most bread, pasta, pastry and batter.
  aliases: [wheat products, wheat-based foods]
  examples: [bread, pasta, couscous, pastry, biscuit]
  test_food: { name: pasta, portion: one bowl (150 g cooked) }
- id: gluten
  label: Gluten
  description: A protein in wheat, barley, rye and spelt.
  aliases: [gluten products, gluten foods, gluten intolerance]
  examples: [bread, pasta, barley, rye, beer]
  test_food: { name: bread, portion: two slices (70 g) }
- id: dairy
  label: Dairy
  description: Animal milk and whatever is made from it, with or without lactose.
  aliases: [dairy products, dairy foods, dairy produce, milk products]
  examples: [milk, cheese, yoghurt, cream, butter]
  test_food: { name: milk, portion: one glass (250 ml) }
- id: caffeine
  label: Caffeine
  description: A stimulant that can speed up the gut.
  aliases: [caffeinated drinks, caffeinated, caffiene]
  examples: [coffee, tea, cola, energy drink]
  test_food: { name: coffee, portion: one cup (250 ml) }
- id: alcohol
  label: Alcohol
  description: Can irritate the gut, whatever the drink's FODMAP level.
  aliases: [alcoholic drinks, booze, drinking]
  examples: [beer, wine, cider, spirits]
  test_food: { name: white wine, portion: one small glass (125 ml) }
- id: spicy
  label: Spicy food
  description: Food with the heat of chilli.
  aliases: [spice, hot food, spicy meals, spicy dishes, hot and spicy food, capsaicin, spicey food]
  examples: [chilli, hot sauce, curry, jalapeño]
  test_food: { name: chilli flakes, portion: half a teaspoon (1 g) }
- id: fatty
  label: Fatty food
  description: Fried or rich food.
  aliases:
    [fat, fried, fried food, deep-fried food, greasy, greasy food, oily food, rich food,
     high-fat food, high fat, fatty meals, fast food, junk food]
  examples: [fries, fried chicken, bacon, pastry, cream]
  test_food: { name: fries, portion: one portion (150 g) }
- id: fizzy
  label: Fizzy drinks
  description: Carbonated drinks, which bring gas into the gut.
  aliases: [carbonated drinks, carbonated, carbonation, sparkling drinks, soda, soft drinks, pop]
  examples: [cola, lemonade, sparkling water, beer]
  test_food: { name: sparkling water, portion: one can (330 ml) }
