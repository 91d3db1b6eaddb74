category: sauces
serving: 2 tablespoons (40 g)
artwork: jar
entries:
  hummus:
    ingredients: [chickpeas, garlic, lemon, olive oil]
    aliases: [houmous, hommus, humous, humus, hoummus]
