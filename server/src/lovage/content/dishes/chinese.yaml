category: chinese
serving: 1 plate
artwork: takeout-box
entries:
  bao:
    ingredients: [flour, pork, hoisin sauce, spring onion]
    aliases: [bao bun, baozi, steamed bun, pork bun]
    artwork: dumpling
  beef and broccoli:
    ingredients: [beef, broccoli, oyster sauce, stir-fry sauce]
    aliases: [broccoli beef, beef with broccoli]
  beef noodle soup:
    ingredients: [noodles, beef stock, garlic, star anise]
    sources: [soup]
    artwork: steaming-bowl
  cashew chicken:
    ingredients: [chicken, cashews, stir-fry]
  char siu:
    ingredients: [pork, hoisin sauce, honey]
    aliases: [char siew, chinese bbq pork]
    artwork: cut-of-meat
  chop suey:
    ingredients: [bean sprouts, celery, cabbage, stir-fry]
    aliases: [subgum]
  chow fun:
    ingredients: [rice noodles, beef, spring onion, bean sprouts, stir-fry sauce]
    aliases: [ho fun]
  chow mein:
    ingredients: [egg noodles, onion, cabbage, bean sprouts, stir-fry sauce]
    aliases: [lo mein, chowmein, fried noodles, hakka noodles]
  congee:
    ingredients: [rice, chicken stock, ginger, spring onion]
    aliases: [jook, rice porridge]
    artwork: bowl-with-spoon
  crab rangoon:
    ingredients: [dumpling wrapper, cream cheese, crab sticks, spring onion]
    tags: [fatty]
    aliases: [rangoon, crab puffs]
    artwork: dumpling
  crispy chilli beef:
    ingredients: [beef, batter, sweet chilli sauce, onion]
    aliases: [beijing beef]
  dan dan noodles:
    ingredients: [noodles, pork, garlic, chilli oil, tahini]
    aliases: [dan dan]
    artwork: steaming-bowl
  dumplings:
    ingredients: [dumpling wrapper, pork, cabbage, spring onion, garlic]
    aliases: [potstickers, pot stickers, jiaozi, dim sum, dim sim, xiao long bao]
    artwork: dumpling
  egg foo young:
    ingredients: [egg, bean sprouts, onion, gravy]
    aliases: [foo young, foo yung, egg foo yung]
  fried rice:
    ingredients: [rice, egg, peas, spring onion, garlic, soy sauce]
    aliases: [egg fried rice, khao pad]
    artwork: cooked-rice
  general tso's chicken:
    ingredients: [chicken, batter, chilli, stir-fry sauce]
    aliases: [general tso, general tso's, general's chicken]
  har gow:
    ingredients: [dumpling wrapper, prawns, bamboo shoots]
    sources: [dumplings]
    artwork: dumpling
  honey walnut shrimp:
    ingredients: [prawns, batter, honey, walnuts, mayonnaise]
    artwork: fried-shrimp
  hot pot:
    ingredients: [stock, beef, mushroom, firm tofu, chinese cabbage, garlic]
    aliases: [steamboat, shabu shabu]
    artwork: pot-of-food
  kung pao:
    ingredients: [peanuts, chilli, spring onion, stir-fry sauce]
    aliases: [kung po, gong bao]
  kung pao chicken:
    ingredients: [chicken, kung pao]
  lemon chicken:
    ingredients: [chicken, batter, lemon, garlic, sugar]
  mapo tofu:
    ingredients: [silken tofu, pork, sichuan sauce]
    aliases: [ma po tofu]
  mongolian beef:
    ingredients: [beef, spring onion, stir-fry sauce, brown sugar]
    aliases: [mongolian]
  moo goo gai pan:
    ingredients: [chicken, mushroom, mangetout, stir-fry sauce]
  moo shu:
    ingredients: [pork, cabbage, mushroom, egg, hoisin sauce, flour]
    aliases: [mu shu]
  orange chicken:
    ingredients: [chicken, batter, orange, stir-fry sauce]
    aliases: [mandarin chicken]
  peking duck:
    ingredients: [duck, flour, hoisin sauce, spring onion, cucumber]
    aliases: [crispy duck, duck pancakes]
    artwork: poultry-leg
  pepper steak:
    ingredients: [steak, green pepper, stir-fry]
  prawn toast:
    ingredients: [bread, prawns, sesame seeds, spring onion]
    tags: [fatty]
    aliases: [shrimp toast]
  salt and pepper chicken:
    ingredients: [chicken, batter, onion, garlic, chilli]
  sesame chicken:
    ingredients: [chicken, batter, honey, sesame seeds, stir-fry sauce]
    aliases: [honey chicken]
  sichuan sauce:
    ingredients: [chilli, sichuan pepper, garlic, spring onion, soy sauce]
    aliases: [sichuan, szechuan, szechwan, hunan, mala, manchurian]
  singapore noodles:
    ingredients: [rice noodles, prawns, pork, onion, garlic, curry powder]
    aliases: [mei fun]
  special fried rice:
    ingredients: [fried rice, prawns, pork]
    aliases: [yangzhou fried rice, combination fried rice]
    artwork: cooked-rice
  spring onion pancake:
    ingredients: [flour, spring onion, vegetable oil]
    aliases: [scallion pancake, pajeon]
    artwork: flatbread
  spring rolls:
    ingredients: [dumpling wrapper, cabbage, carrot, onion, garlic]
    tags: [fatty]
    aliases: [egg rolls, eggrolls, lumpia, cha gio, chiko roll]
  sweet and sour chicken:
    ingredients: [chicken, batter, sweet and sour sauce]
  sweet and sour pork:
    ingredients: [pork, batter, sweet and sour sauce]
  twice-cooked pork:
    ingredients: [pork belly, leek, sichuan sauce]
  wontons:
    ingredients: [dumpling wrapper, pork, prawns, spring onion]
    sources: [dumplings]
    aliases: [won tons, siu mai, shumai, shu mai]
    artwork: dumpling
