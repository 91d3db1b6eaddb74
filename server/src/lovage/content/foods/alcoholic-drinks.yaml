category: drinks
serving: 1 measure (30 ml)
artwork: tumbler-glass
entries:
  beer:
    level: low
    serving: 1 bottle (330 ml)
    tags: [gluten, alcohol, fizzy]
    aliases: [cerveza]
    artwork: beer-mug
  cider:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 bottle (500 ml)
    swaps: [wine, gin]
    tags: [alcohol, fizzy]
    sources: [apple]
    aliases: [hard cider]
    artwork: beer-mug
  gin:
    level: low
    tags: [alcohol]
    sources: [spirits]
  red wine:
    level: low
    serving: 1 glass (150 ml)
    tags: [alcohol]
    sources: [wine]
    aliases:
      [merlot, shiraz, cabernet, cabernet sauvignon, pinot noir, malbec, rioja, chianti, burgundy]
    artwork: wine-glass
  spirits:
    level: low
    tags: [alcohol]
    aliases: [liquor]
  white wine:
    level: low
    serving: 1 glass (150 ml)
    tags: [alcohol]
    sources: [wine]
    aliases: [chardonnay, sauvignon blanc, pinot grigio, pinot gris, riesling]
    artwork: wine-glass
  wine:
    level: low
    serving: 1 glass (150 ml)
    tags: [alcohol]
    aliases: [vino]
    artwork: wine-glass
