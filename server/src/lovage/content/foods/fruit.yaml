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
  kiwi:
    level: low
    serving: 2 small (150 g)
    aliases: [kiwifruit, kiwi fruit]
    artwork: kiwi-fruit
  lemon:
    level: low
    serving: juice of 1 lemon (45 ml)
    aliases: [lemon juice, lemon zest, lemony, limone]
    artwork: lemon
  lime:
    level: low
    serving: juice of 1 lime (30 ml)
    aliases: [lime juice, lime zest, key lime]
    artwork: lime
  mango:
    level: high
    groups: [fructose]
    serving: 1 cup (165 g)
    small_serving: a quarter of a cup (40 g)
    swaps: [orange, kiwi, pineapple]
    artwork: mango
  orange:
    level: low
    serving: 1 medium (130 g)
    aliases: [navel orange]
    artwork: tangerine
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
  ripe banana:
    level: high
    groups: [fructans]
    serving: 1 medium (100 g)
    small_serving: a third of a banana (35 g)
    swaps: [orange, kiwi, pineapple]
    sources: [banana]
    aliases: [overripe banana]
    artwork: banana
  watermelon:
    level: high
    groups: [fructans, fructose, mannitol]
    serving: 1 slice (150 g)
    swaps: [orange, kiwi, pineapple]
    aliases: [water melon]
    artwork: watermelon
