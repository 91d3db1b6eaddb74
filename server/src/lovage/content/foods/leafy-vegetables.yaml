category: vegetables
serving: 75 g
artwork: leafy-green
entries:
  broccoli rabe:
    level: moderate
    groups: [fructose]
    swaps: [spinach, kale, lettuce]
    aliases: [rapini]
  brussels sprouts:
    level: moderate
    groups: [fructans]
    serving: 4 sprouts (75 g)
    small_serving: 2 sprouts (38 g)
    swaps: [spinach, kale, lettuce]
    aliases: [brussel sprouts, sprouts, brussels]
  cabbage:
    level: low
    aliases: [white cabbage, green cabbage]
  chard:
    level: low
    aliases: [swiss chard, silverbeet, rainbow chard]
  chinese broccoli:
    level: low
    aliases: [gai lan, kai lan]
  chinese cabbage:
    level: low
    sources: [cabbage]
    aliases: [napa cabbage, wombok, chinese leaf, napa]
  choy sum:
    level: low
    aliases: [choi sum, yu choy, tatsoi]
  collard greens:
    level: low
    aliases: [collards, spring greens]
  dandelion greens:
    level: moderate
    groups: [fructans]
    swaps: [spinach, kale, lettuce]
  endive:
    level: low
    aliases: [chicory, witlof, frisée, escarole, chicory leaves]
  kale:
    level: low
    aliases: [cavolo nero, curly kale]
  lamb's lettuce:
    level: low
    aliases: [mâche]
  lettuce:
    level: low
    aliases:
      [romaine, cos, iceberg, little gem, butter lettuce, butterhead, romaine lettuce,
       iceberg lettuce, bibb]
  mustard greens:
    level: low
    aliases: [mizuna, turnip greens, beet greens]
  pak choi:
    level: low
    aliases: [bok choy, bok choi, pak choy, buk choy]
  pea shoots:
    level: low
    serving: 1 handful (30 g)
    aliases: [microgreens, micro greens]
    artwork: seedling
  radicchio:
    level: low
  red cabbage:
    level: low
    sources: [cabbage]
    aliases: [purple cabbage]
  rocket:
    level: low
    serving: 1 handful (35 g)
    aliases: [arugula, roquette, rucola]
  salad leaves:
    level: low
    sources: [lettuce]
    aliases:
      [mixed greens, mixed leaves, salad greens, greens, mesclun, spring mix, field greens,
       leafy greens]
  sauerkraut:
    level: high
    groups: [mannitol]
    small_serving: 1 tablespoon (20 g)
    swaps: [cabbage, gherkin]
    sources: [cabbage]
    aliases: [kraut]
    artwork: jar
  savoy cabbage:
    level: moderate
    groups: [fructans]
    small_serving: half a cup (40 g)
    swaps: [spinach, kale, lettuce]
    sources: [cabbage]
    aliases: [savoy]
  spinach:
    level: low
    aliases: [baby spinach, english spinach, palak]
  vine leaves:
    level: low
    serving: 5 leaves (20 g)
    aliases: [grape leaves]
  water spinach:
    level: low
    aliases: [kangkong, morning glory, ong choy]
  watercress:
    level: low
    aliases: [cress]
