category: desserts
serving: 1 portion
artwork: custard
entries:
  crème brûlée:
    ingredients: [cream, egg, sugar]
    aliases: [crema catalana]
