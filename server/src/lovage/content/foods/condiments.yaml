category: condiments
serving: 1 tablespoon (20 g)
artwork: jar
entries:
  hot sauce:
    level: moderate
    groups: [fructans]
    small_serving: 1 teaspoon (5 g)
    swaps: [chilli flakes]
    tags: [spicy]
    sources: [chilli, garlic]
    aliases: [chilli sauce, chili sauce, pepper sauce, chile sauce]
    artwork: hot-pepper
  mayonnaise:
    level: low
    serving: 2 tablespoons (40 g)
    sources: [egg]
    aliases: [mayo, kewpie]
  mustard:
    level: low
    aliases: [dijon, dijon mustard, wholegrain mustard]
  soy sauce:
    level: low
    serving: 2 tablespoons (40 g)
    tags: [gluten]
    aliases: [soya sauce, shoyu]
