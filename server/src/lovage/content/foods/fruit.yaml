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
    sources: [fruit]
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
    sources: [fruit]
    artwork: peach
  blood orange:
    level: low
    serving: 1 medium (130 g)
    sources: [orange]
    artwork: tangerine
  canned peach:
    level: high
    groups: [sorbitol]
    serving: half a cup (120 g)
    small_serving: 2 thin slices (30 g)
    swaps: [orange, kiwi, pineapple]
    sources: [peach]
    aliases: [tinned peach]
    artwork: canned-food
  canned pear:
    level: high
    groups: [fructose, sorbitol]
    serving: half a cup (120 g)
    swaps: [orange, kiwi, pineapple]
    sources: [pear]
    aliases: [tinned pear]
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
  fig:
    level: high
    groups: [fructose]
    serving: 2 figs (100 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
  fruit:
    level: moderate
    groups: [fructose, sorbitol]
    serving: 1 cup, mixed (150 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [mixed fruit, fruity]
  galia melon:
    level: moderate
    groups: [fructans]
    serving: 1 cup (160 g)
    small_serving: half a cup (90 g)
    swaps: [cantaloupe]
    sources: [melon]
    artwork: melon
  grapefruit:
    level: moderate
    groups: [fructans]
    serving: half a grapefruit (130 g)
    small_serving: a third of a cup (80 g)
    swaps: [orange, kiwi, pineapple]
    sources: [citrus, fruit]
    artwork: tangerine
  greengage:
    level: high
    groups: [fructans, sorbitol]
    serving: 2 plums (130 g)
    swaps: [orange, kiwi, pineapple]
    sources: [plum]
    aliases: [damson, mirabelle]
    artwork: peach
  honeydew melon:
    level: moderate
    groups: [fructans]
    serving: 1 cup (160 g)
    small_serving: half a cup (90 g)
    swaps: [cantaloupe]
    sources: [melon]
    aliases: [honeydew, honey dew]
    artwork: melon
  kiwi:
    level: low
    serving: 2 small (150 g)
    sources: [fruit]
    aliases: [kiwifruit, kiwi fruit]
    artwork: kiwi-fruit
  kumquat:
    level: low
    serving: 4 fruits (75 g)
    sources: [citrus, fruit]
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
  loquat:
    level: moderate
    groups: [sorbitol]
    serving: 5 fruits (80 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    artwork: peach
  mandarin:
    level: low
    serving: 1 medium (90 g)
    sources: [citrus, fruit]
    aliases: [clementine, satsuma, tangerine, mandarin orange, easy peeler]
    artwork: tangerine
  melon:
    level: low
    serving: half a cup (90 g)
    sources: [fruit]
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
    sources: [fruit]
    artwork: peach
  orange:
    level: low
    serving: 1 medium (130 g)
    sources: [citrus, fruit]
    aliases: [navel orange]
    artwork: tangerine
  peach:
    level: high
    groups: [sorbitol]
    small_serving: 2 thin slices (30 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    artwork: peach
  pear:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 medium (165 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    artwork: pear
  persimmon:
    level: high
    groups: [fructans]
    small_serving: a third of a fruit (60 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    aliases: [sharon fruit, kaki]
    artwork: tangerine
  plum:
    level: high
    groups: [fructans, sorbitol]
    serving: 2 plums (130 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    artwork: peach
  pomegranate:
    level: moderate
    groups: [fructans]
    serving: half a cup of seeds (87 g)
    small_serving: a quarter of a cup (45 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    aliases: [pomegranate seeds]
  pomelo:
    level: moderate
    groups: [fructans]
    swaps: [orange, kiwi, pineapple]
    sources: [citrus, fruit]
    artwork: tangerine
  quince:
    level: moderate
    groups: [fructose]
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    aliases: [membrillo]
    artwork: pear
  rhubarb:
    level: low
    serving: 1 cup (130 g)
    artwork: leafy-green
  tangelo:
    level: low
    serving: 1 medium (90 g)
    sources: [mandarin]
    aliases: [minneola]
    artwork: tangerine
  watermelon:
    level: high
    groups: [fructans, fructose, mannitol]
    serving: 1 slice (150 g)
    swaps: [orange, kiwi, pineapple]
    sources: [fruit]
    aliases: [water melon]
    artwork: watermelon
  yuzu:
    level: low
    serving: 1 tablespoon of juice (15 ml)
    sources: [citrus]
    artwork: lemon
