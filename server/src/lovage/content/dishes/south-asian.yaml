category: south asian
serving: 1 plate
artwork: curry-rice
entries:
  curry:
    ingredients: [onion, garlic, ginger, tomato, chilli, cumin, turmeric]
    aliases: [curry sauce, curried, masala]
