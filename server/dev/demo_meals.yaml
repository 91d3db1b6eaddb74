# Meals of the demo subscriber, as name: ingredients. Earlier ones are eaten more often.
breakfast:
  Porridge: [oats, almond milk, blueberries]
  Eggs on toast: [egg, bread, butter]
  Rice cakes: [rice cakes, peanut butter]
lunch:
  Chicken and rice: [chicken, rice, carrot]
  Tuna salad: [tuna, lettuce, cucumber, olive oil]
  Jacket potato: [potato, cheddar, butter]
  Greek salad: [tomato, cucumber, feta, olives, onion]
  Salmon sushi: [salmon, rice, nori, soy sauce]
dinner:
  Salmon and potatoes: [salmon, potato, green beans]
  Beef and pepper skillet: [beef, red pepper, onion, rice]
  Spinach omelette: [egg, spinach, cheddar]
  Tofu and rice noodles: [firm tofu, rice noodles, ginger, soy sauce]
  Pork chop and onions: [pork, onion, parsnip]
  Cod with quinoa: [cod, quinoa, lemon, courgette]
  Chicken skewers: [chicken, onion, aubergine, polenta]
snack:
  Black coffee: [coffee]
  Orange: [orange]
