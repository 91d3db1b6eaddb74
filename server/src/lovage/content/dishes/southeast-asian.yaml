category: southeast asian
serving: 1 plate
artwork: steaming-bowl
entries:
  adobo:
    ingredients: [meat, vinegar, soy sauce, garlic, bay leaf]
    artwork: pot-of-food
  bánh xèo:
    ingredients: [rice flour, coconut milk, prawns, bean sprouts, spring onion]
    artwork: flatbread
  bún bò huế:
    ingredients: [rice noodles, beef stock, lemongrass, sambal]
    sources: [soup]
  char kway teow:
    ingredients: [rice noodles, prawns, sausage, egg, sambal]
    aliases: [kway teow]
  drunken noodles:
    ingredients: [rice noodles, basil, chilli, garlic, onion, bell pepper]
    aliases: [pad kee mao, kee mao, pad khee mao]
  gado gado:
    ingredients: [potato, egg, firm tofu, bean sprouts, peanut sauce]
    artwork: green-salad
  green curry:
    ingredients: [thai curry, aubergine, bamboo shoots]
    aliases: [thai green curry]
    artwork: curry-rice
  hainanese chicken rice:
    ingredients: [chicken, rice, garlic, ginger, spring onion]
    aliases: [khao man gai]
    artwork: cooked-rice
  khao soi:
    ingredients: [egg noodles, thai curry, chicken]
  laksa:
    ingredients: [rice noodles, coconut milk, curry paste, prawns, firm tofu]
    sources: [soup]
  larb:
    ingredients: [meat, shallot, chilli, lime, mint, fish sauce]
    aliases: [laab, larp, nam tok]
  lemongrass chicken:
    ingredients: [chicken, lemongrass, garlic, shallot, fish sauce]
    artwork: poultry-leg
  massaman curry:
    ingredients: [thai curry, potato, onion, peanuts]
    aliases: [massaman, mussamun, masaman]
    artwork: curry-rice
  mee goreng:
    ingredients: [egg noodles, egg, kecap manis, sambal]
    aliases: [mie goreng, mi goreng]
  nasi goreng:
    ingredients: [rice, egg, kecap manis, sambal]
    artwork: cooked-rice
  nasi lemak:
    ingredients: [coconut rice, sambal, anchovies, egg, peanuts]
    artwork: cooked-rice
  pad kra pao:
    ingredients: [meat, basil, chilli, garlic, onion, rice]
    aliases: [pad krapow, kra pao, pad gra prow, thai basil chicken]
  pad see ew:
    ingredients: [rice noodles, egg, chinese broccoli, garlic, soy sauce]
    aliases: [pad see you, pad si ew, pad se ew, pad see iew]
  pad thai:
    ingredients: [rice noodles, egg, bean sprouts, peanuts, garlic, shallot, tamarind, fish sauce]
    aliases: [phad thai, padthai]
  pad woon sen:
    ingredients: [glass noodles, egg, stir-fry]
  panang curry:
    ingredients: [thai curry, peanuts, lime leaves]
    aliases: [panang, penang curry]
    artwork: curry-rice
  pancit:
    ingredients: [rice noodles, chicken, cabbage, stir-fry]
  pho:
    ingredients: [rice noodles, beef stock, onion, bean sprouts, star anise, basil]
    sources: [soup]
    aliases: [pho bo, pho tai]
  rad na:
    ingredients: [rice noodles, chinese broccoli, garlic, gravy]
    aliases: [lad na, rad nah, lard na]
  red curry:
    ingredients: [thai curry, bell pepper, bamboo shoots]
    aliases: [thai red curry, jungle curry]
    artwork: curry-rice
  rendang:
    ingredients: [beef, coconut milk, curry paste]
    sources: [curry]
    artwork: curry-rice
  roti canai:
    ingredients: [paratha, dal]
    artwork: flatbread
  satay:
    ingredients: [meat, marinade, peanut sauce]
    artwork: oden
  shaking beef:
    ingredients: [steak, garlic, red onion, soy sauce]
    aliases: [bo luc lac]
    artwork: cut-of-meat
  sinigang:
    ingredients: [pork, tamarind, onion, tomato, daikon]
    sources: [soup]
  sisig:
    ingredients: [pork belly, onion, chilli, egg]
    aliases: [lechon]
    artwork: shallow-pan-of-food
  summer rolls:
    ingredients: [rice paper, prawns, rice noodles, lettuce, mint, peanut sauce]
    aliases: [salad rolls, fresh rolls, rice paper rolls, goi cuon, fresh spring rolls]
    artwork: burrito
  thai beef salad:
    ingredients: [steak, red onion, cucumber, nuoc cham, mint]
    sources: [salad]
    aliases: [yum nua, crying tiger]
    artwork: green-salad
  thai curry:
    ingredients: [curry paste, coconut milk, fish sauce, basil]
    sources: [curry]
    artwork: curry-rice
  thai fishcakes:
    ingredients: [fish, curry paste, snake beans]
    tags: [fatty]
    aliases: [tod mun, thai fish cakes]
    artwork: falafel
  vermicelli bowl:
    ingredients: [rice noodles, pork, lettuce, nuoc cham, spring onion]
    aliases: [bun cha, bun thit nuong]
  yellow curry:
    ingredients: [thai curry, potato, onion, turmeric]
    artwork: curry-rice
