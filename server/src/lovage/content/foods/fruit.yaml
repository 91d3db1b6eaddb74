category: fruit
serving: 1 medium (150 g)
artwork: red-apple
entries:
  apple:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 medium (165 g)
    small_serving: 2 thin slices (20 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [granny smith, pink lady, braeburn, bramley]
  apple sauce:
    level: high
    groups: [fructose, sorbitol]
    serving: half a cup (120 g)
    small_serving: 1 teaspoon (5 g)
    swaps: [orange, kiwi, pineapple]
    sources: [apple]
    aliases: [applesauce, apple purée, apple butter]
  apricot:
    level: high
    groups: [sorbitol]
    serving: 2 apricots (70 g)
    swaps: [orange, kiwi, pineapple]
    artwork: peach
  avocado:
    level: moderate
    groups: [sorbitol]
    serving: half an avocado (80 g)
    small_serving: an eighth of an avocado (30 g)
    swaps: [olives, cucumber]
    aliases: [avo, aguacate]
    artwork: avocado
  banana:
    level: low
    serving: 1 firm, just yellow (100 g)
    aliases: [unripe banana, firm banana, green banana]
    artwork: banana
  blood orange:
    level: low
    serving: 1 medium (130 g)
    sources: [orange]
    artwork: tangerine
  breadfruit:
    level: low
    serving: half a fruit (150 g)
    artwork: melon
  canned peach:
    level: high
    groups: [sorbitol]
    serving: half a cup (120 g)
    small_serving: 2 thin slices (30 g)
    swaps: [orange, kiwi, pineapple]
    sources: [peach]
    aliases: [tinned peach]
    artwork: canned-food
  cantaloupe:
    level: low
    serving: three quarters of a cup (120 g)
    sources: [melon]
    aliases: [rockmelon, rock melon, cantaloupe melon]
    artwork: melon
  citrus:
    level: low
    aliases: [citrus fruit]
    artwork: tangerine
  custard apple:
    level: high
    groups: [fructans, gos]
    swaps: [orange, kiwi, pineapple]
    aliases: [cherimoya]
    artwork: green-apple
  dragon fruit:
    level: low
    aliases: [dragonfruit, pitaya]
    artwork: kiwi-fruit
  durian:
    level: low
    serving: 2 segments (150 g)
    artwork: melon
  feijoa:
    level: high
    groups: [fructose]
    serving: 2 fruits (100 g)
    swaps: [orange, kiwi, pineapple]
    artwork: green-apple
  fig:
    level: high
    groups: [fructose]
    serving: 2 figs (100 g)
    swaps: [orange, kiwi, pineapple]
  fruit:
    level: moderate
    groups: [fructose, sorbitol]
    serving: 1 cup, mixed (150 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [mixed fruit, fruity]
  grapefruit:
    level: moderate
    groups: [fructans]
    serving: half a grapefruit (130 g)
    small_serving: a third of a cup (80 g)
    swaps: [orange, kiwi, pineapple]
    sources: [citrus]
    artwork: tangerine
  greengage:
    level: high
    groups: [fructans, sorbitol]
    serving: 2 plums (130 g)
    swaps: [orange, kiwi, pineapple]
    sources: [plum]
    aliases: [damson, mirabelle]
    artwork: peach
  guava:
    level: low
    serving: 1 ripe (90 g)
    artwork: green-apple
  honeydew melon:
    level: moderate
    groups: [fructans]
    serving: 1 cup (160 g)
    small_serving: half a cup (90 g)
    swaps: [cantaloupe]
    sources: [melon]
    aliases: [honeydew, honey dew]
    artwork: melon
  jackfruit:
    level: moderate
    groups: [fructose]
    serving: 1 cup (150 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [jack fruit]
    artwork: melon
  kiwi:
    level: low
    serving: 2 small (150 g)
    aliases: [kiwifruit, kiwi fruit]
    artwork: kiwi-fruit
  kumquat:
    level: low
    serving: 4 fruits (75 g)
    sources: [citrus]
    aliases: [cumquat]
    artwork: tangerine
  lemon:
    level: low
    serving: juice of 1 lemon (45 ml)
    sources: [citrus]
    aliases: [lemon juice, lemon zest, lemony, limone]
    artwork: lemon
  lime:
    level: low
    serving: juice of 1 lime (30 ml)
    sources: [citrus]
    aliases: [lime juice, lime zest, key lime]
    artwork: lime
  longan:
    level: moderate
    groups: [sorbitol]
    serving: 10 fruits (30 g)
    small_serving: 5 fruits (15 g)
    swaps: [orange, kiwi, pineapple]
    artwork: cherries
  lychee:
    level: high
    groups: [sorbitol]
    serving: 10 fruits (100 g)
    small_serving: 3 fruits (30 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [litchi]
    artwork: cherries
  mandarin:
    level: low
    serving: 1 medium (90 g)
    sources: [citrus]
    aliases: [clementine, satsuma, tangerine, mandarin orange, easy peeler]
    artwork: tangerine
  mango:
    level: high
    groups: [fructose]
    serving: 1 cup (165 g)
    small_serving: a quarter of a cup (40 g)
    swaps: [orange, kiwi, pineapple]
    artwork: mango
  mangosteen:
    level: low
    serving: 2 fruits (50 g)
  melon:
    level: low
    serving: three quarters of a cup (90 g)
    artwork: melon
  nashi pear:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 medium (165 g)
    swaps: [orange, kiwi, pineapple]
    sources: [pear]
    aliases: [asian pear, nashi]
    artwork: pear
  nectarine:
    level: high
    groups: [fructans, sorbitol]
    swaps: [orange, kiwi, pineapple]
    artwork: peach
  orange:
    level: low
    serving: 1 medium (130 g)
    sources: [citrus]
    aliases: [navel orange]
    artwork: tangerine
  papaya:
    level: low
    serving: 1 cup (140 g)
    aliases: [pawpaw, paw paw]
    artwork: mango
  passion fruit:
    level: low
    serving: 2 fruits (46 g)
    aliases: [passionfruit, lilikoi]
    artwork: kiwi-fruit
  peach:
    level: high
    groups: [sorbitol]
    small_serving: 2 thin slices (30 g)
    swaps: [orange, kiwi, pineapple]
    artwork: peach
  pear:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 medium (165 g)
    swaps: [orange, kiwi, pineapple]
    artwork: pear
  persimmon:
    level: high
    groups: [fructans]
    small_serving: a third of a fruit (60 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [sharon fruit, kaki]
    artwork: tangerine
  pineapple:
    level: low
    serving: 1 cup (140 g)
    artwork: pineapple
  plum:
    level: high
    groups: [fructans, sorbitol]
    serving: 2 plums (130 g)
    swaps: [orange, kiwi, pineapple]
    artwork: peach
  pomegranate:
    level: moderate
    groups: [fructans]
    serving: half a cup of seeds (87 g)
    small_serving: a quarter of a cup (45 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [pomegranate seeds]
  pomelo:
    level: moderate
    groups: [fructans]
    swaps: [orange, kiwi, pineapple]
    sources: [citrus]
    artwork: tangerine
  prickly pear:
    level: low
    artwork: cactus
  quince:
    level: moderate
    groups: [fructose]
    swaps: [orange, kiwi, pineapple]
    aliases: [membrillo]
    artwork: pear
  rambutan:
    level: moderate
    groups: [fructans]
    serving: 4 fruits (62 g)
    small_serving: 2 fruits (31 g)
    swaps: [orange, kiwi, pineapple]
    artwork: cherries
  rhubarb:
    level: low
    serving: 1 cup (130 g)
    artwork: leafy-green
  ripe banana:
    level: high
    groups: [fructans]
    serving: 1 medium (100 g)
    small_serving: a third of a banana (35 g)
    swaps: [orange, kiwi, pineapple]
    sources: [banana]
    aliases: [overripe banana]
    artwork: banana
  starfruit:
    level: low
    serving: 1 medium (94 g)
    aliases: [star fruit, carambola]
  tamarind:
    level: low
    serving: half a tablespoon (11 g)
    aliases: [tamarind paste]
  watermelon:
    level: high
    groups: [fructans, fructose, mannitol]
    serving: 1 slice (150 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [water melon]
    artwork: watermelon
  yuzu:
    level: low
    serving: 1 tablespoon of juice (15 ml)
    sources: [citrus]
    artwork: lemon
