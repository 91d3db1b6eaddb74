category: fruit
serving: 1 medium (150 g)
artwork: mango
entries:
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
    sources: [fruit]
    aliases: [unripe banana, firm banana, green banana]
    artwork: banana
  breadfruit:
    level: low
    serving: half a fruit (150 g)
    sources: [fruit]
    artwork: melon
  canned pineapple:
    level: moderate
    groups: [fructans]
    serving: 1 cup (180 g)
    small_serving: half a cup (90 g)
    swaps: [orange, kiwi, pineapple]
    sources: [pineapple]
    aliases: [tinned pineapple]
    artwork: canned-food
  custard apple:
    level: high
    groups: [fructans, gos]
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    aliases: [cherimoya]
    artwork: green-apple
  dragon fruit:
    level: low
    sources: [fruit]
    aliases: [dragonfruit, pitaya]
    artwork: kiwi-fruit
  durian:
    level: low
    serving: 2 segments (150 g)
    sources: [fruit]
    artwork: melon
  feijoa:
    level: high
    groups: [fructose]
    serving: 2 fruits (100 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    artwork: green-apple
  guava:
    level: low
    serving: 1 ripe (90 g)
    sources: [fruit]
    artwork: green-apple
  jackfruit:
    level: moderate
    groups: [fructose]
    serving: 1 cup (150 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    aliases: [jack fruit]
    artwork: melon
  longan:
    level: moderate
    groups: [sorbitol]
    serving: 10 fruits (30 g)
    small_serving: 5 fruits (15 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    artwork: cherries
  lychee:
    level: high
    groups: [sorbitol]
    serving: 10 fruits (100 g)
    small_serving: 3 fruits (30 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    aliases: [litchi]
    artwork: cherries
  mango:
    level: high
    groups: [fructose]
    serving: 1 cup (165 g)
    small_serving: a quarter of a cup (40 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
  mangosteen:
    level: low
    serving: 2 fruits (50 g)
    sources: [fruit]
  papaya:
    level: low
    serving: 1 cup (140 g)
    sources: [fruit]
    aliases: [pawpaw, paw paw]
  passion fruit:
    level: low
    serving: 2 fruits (46 g)
    sources: [fruit]
    aliases: [passionfruit, lilikoi]
    artwork: kiwi-fruit
  pineapple:
    level: low
    serving: 1 cup (140 g)
    sources: [fruit]
    artwork: pineapple
  prickly pear:
    level: low
    sources: [fruit]
    artwork: cactus
  rambutan:
    level: moderate
    groups: [fructans]
    serving: 4 fruits (62 g)
    small_serving: 2 fruits (31 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    artwork: cherries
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
    sources: [fruit]
    aliases: [star fruit, carambola]
  tamarillo:
    level: high
    groups: [fructose]
    serving: 2 fruits (120 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    artwork: tomato
  tamarind:
    level: low
    serving: half a tablespoon (11 g)
    aliases: [tamarind paste]
