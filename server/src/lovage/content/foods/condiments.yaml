category: condiments
serving: 1 tablespoon (20 g)
artwork: jar
entries:
  brown sauce:
    level: moderate
    groups: [fructans, fructose]
    small_serving: 1 teaspoon (7 g)
    swaps: [mayonnaise, mustard, soy sauce]
    aliases: [hp sauce, steak sauce]
  cranberry sauce:
    level: low
    sources: [cranberries]
  dashi:
    level: low
    serving: 1 cup (250 ml)
    sources: [fish]
    aliases: [bonito, bonito flakes]
  fish sauce:
    level: low
    sources: [fish]
    aliases: [nam pla]
  gochujang:
    level: moderate
    groups: [fructans]
    small_serving: 1 teaspoon (5 g)
    swaps: [chilli flakes]
    tags: [gluten, spicy]
    sources: [hot sauce]
    aliases: [doubanjiang, chilli bean paste, ssamjang]
    artwork: hot-pepper
  horseradish:
    level: low
    aliases: [horseradish sauce]
  hot sauce:
    level: moderate
    groups: [fructans]
    small_serving: 1 teaspoon (5 g)
    swaps: [chilli flakes]
    tags: [spicy]
    sources: [chilli, garlic]
    aliases: [chilli sauce, chili sauce, pepper sauce, chile sauce]
    artwork: hot-pepper
  kecap manis:
    level: low
    tags: [gluten]
    aliases: [sweet soy sauce, eel sauce, unagi sauce]
  ketchup:
    level: moderate
    groups: [fructans]
    serving: 2 tablespoons (35 g)
    small_serving: 1 sachet (13 g)
    swaps: [mayonnaise, mustard, soy sauce]
    sources: [tomato]
    aliases: [tomato ketchup, catsup]
    artwork: tomato
  kimchi:
    level: high
    groups: [fructans, mannitol]
    serving: half a cup (75 g)
    swaps: [gherkin]
    tags: [spicy]
    sources: [cabbage, garlic, chilli]
    aliases: [kimchee]
  lime pickle:
    level: moderate
    groups: [fructans]
    swaps: [mayonnaise, mustard, soy sauce]
    tags: [spicy]
    sources: [lime, chilli, garlic]
    aliases: [achar, mango pickle]
  liquid smoke:
    level: low
    serving: 1 teaspoon (5 ml)
  low-fodmap stock:
    level: low
    serving: 1 cup (250 ml)
    replaces: [stock]
    aliases: [low-fodmap broth, low-fodmap chicken stock, low-fodmap vegetable stock]
  mayonnaise:
    level: low
    serving: 2 tablespoons (40 g)
    sources: [egg]
    aliases: [mayo, kewpie]
  mint sauce:
    level: low
    sources: [mint]
    aliases: [mint jelly]
  mirin:
    level: low
    aliases: [shaoxing wine, rice wine, cooking wine]
  miso:
    level: low
    serving: 1 tablespoon (12 g)
    sources: [soybeans]
    aliases: [miso paste, doenjang]
  mustard:
    level: low
    aliases: [dijon, dijon mustard, wholegrain mustard]
  nutritional yeast:
    level: low
    aliases: [nooch]
  oyster sauce:
    level: low
    sources: [shellfish]
  pickled ginger:
    level: low
    sources: [ginger]
    aliases: [gari]
  pomegranate molasses:
    level: moderate
    groups: [fructans, fructose]
    swaps: [mayonnaise, mustard, soy sauce]
    sources: [pomegranate]
  ponzu:
    level: low
    tags: [gluten]
    aliases: [ponzu sauce]
  preserved lemon:
    level: low
    sources: [lemon]
  redcurrant jelly:
    level: moderate
    groups: [fructose]
    swaps: [cranberry sauce]
    sources: [redcurrants]
  shrimp paste:
    level: low
    serving: 2 teaspoons (10 g)
    sources: [prawns]
    aliases: [belacan]
  soy sauce:
    level: low
    serving: 2 tablespoons (40 g)
    tags: [gluten]
    aliases: [soya sauce, shoyu]
  sriracha:
    level: moderate
    groups: [fructans]
    small_serving: 1 teaspoon (5 g)
    swaps: [chilli flakes]
    tags: [spicy]
    sources: [hot sauce]
    aliases: [sriracha sauce]
    artwork: hot-pepper
  sweet chilli sauce:
    level: moderate
    groups: [fructans]
    small_serving: 1 teaspoon (5 g)
    swaps: [chilli flakes]
    tags: [spicy]
    sources: [hot sauce]
    aliases: [sweet chili sauce, sweet chilli, sweet chili]
    artwork: hot-pepper
  tabasco:
    level: low
    serving: 1 teaspoon (5 ml)
    tags: [spicy]
    sources: [chilli]
    aliases: [tabasco sauce]
    artwork: hot-pepper
  tamari:
    level: low
    serving: 2 tablespoons (40 g)
    replaces: [soy sauce]
    aliases: [gluten-free soy sauce, coconut aminos, liquid aminos]
  umeboshi:
    level: moderate
    groups: [sorbitol]
    serving: 2 plums (20 g)
    swaps: [mayonnaise, mustard, soy sauce]
    sources: [plum]
  wasabi:
    level: low
    serving: 1 teaspoon (5 g)
  worcestershire sauce:
    level: low
    aliases: [worcestershire, worcester sauce]
  yeast extract:
    level: low
    serving: 1 teaspoon (6 g)
    tags: [gluten]
    aliases: [marmite, vegemite]
