category: drinks
serving: 1 cup (250 ml)
artwork: hot-beverage
entries:
  coffee:
    level: low
    tags: [caffeine]
    aliases:
      [black coffee, americano, long black, filter coffee, instant coffee, cold brew, nescafe,
       caffè]
  green tea:
    level: low
    tags: [caffeine]
    sources: [tea]
    aliases: [sencha, jasmine tea]
    artwork: teacup-without-handle
  peppermint tea:
    level: low
    aliases: [mint tea]
    artwork: teacup-without-handle
  tea:
    level: low
    tags: [caffeine]
    aliases: [black tea, english breakfast tea, earl grey, cuppa, assam, darjeeling]
    artwork: teapot
