category: soups
serving: 1 bowl (300 ml)
artwork: steaming-bowl
entries:
  french onion soup:
    ingredients: [onion, stock, butter, bread, cheese]
    aliases: [onion soup]
