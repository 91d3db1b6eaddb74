category: drinks
serving: 1 glass
artwork: tropical-drink
entries:
  latte:
    ingredients: [coffee, milk]
    serving: 1 cup (300 ml)
    aliases: [caffè latte, cafe latte, café au lait, white coffee, cafe con leche]
    artwork: hot-beverage
