category: drinks
serving: 1 cup (250 ml)
artwork: hot-beverage
entries:
  barley tea:
    level: moderate
    groups: [fructans]
    swaps: [peppermint tea, green tea]
    tags: [gluten]
    sources: [barley]
    artwork: teacup-without-handle
  buckwheat tea:
    level: low
    artwork: teacup-without-handle
  chai:
    level: moderate
    groups: [fructans]
    small_serving: 1 cup, brewed weak (250 ml)
    swaps: [peppermint tea, green tea]
    tags: [caffeine]
    sources: [tea]
    aliases: [chai tea]
    artwork: teapot
  chamomile tea:
    level: high
    groups: [fructans]
    swaps: [peppermint tea, green tea]
    aliases: [chamomile, camomile, camomile tea]
    artwork: teacup-without-handle
  chicory coffee:
    level: high
    groups: [fructans]
    swaps: [decaf coffee]
    aliases: [barley coffee, dandelion coffee]
  coffee:
    level: low
    tags: [caffeine]
    aliases:
      [black coffee, coffee beans, americano, long black, filter coffee, instant coffee, cold brew,
       nescafe, caffè]
  dandelion tea:
    level: moderate
    groups: [fructans]
    small_serving: 1 cup, brewed weak (250 ml)
    swaps: [peppermint tea, green tea]
    artwork: teacup-without-handle
  decaf coffee:
    level: low
    sources: [coffee]
    replaces: [coffee, espresso]
    aliases:
      [decaf, decaffeinated coffee, decaff, decaff coffee, coffee decaf, decaf espresso,
       decaf americano]
  decaf tea:
    level: low
    sources: [tea]
    replaces: [tea]
    aliases: [decaffeinated tea, decaf green tea, decaf black tea, decaf earl grey, decaff tea]
    artwork: teapot
  espresso:
    level: low
    serving: 1 shot (30 ml)
    tags: [caffeine]
    sources: [coffee]
    aliases: [expresso, ristretto, short black, doppio]
  fennel tea:
    level: high
    groups: [fructans]
    swaps: [peppermint tea, green tea]
    artwork: teacup-without-handle
  ginger tea:
    level: low
    sources: [ginger]
    aliases: [lemon and ginger tea, lemon ginger tea]
    artwork: teacup-without-handle
  green tea:
    level: low
    tags: [caffeine]
    sources: [tea]
    aliases: [sencha, jasmine tea]
    artwork: teacup-without-handle
  herbal tea:
    level: moderate
    groups: [fructans]
    small_serving: 1 small cup, brewed weak (180 ml)
    swaps: [peppermint tea, green tea]
    aliases: [fruit tea, herb tea, tisane, hibiscus tea, hibiscus, nettle tea]
    artwork: teacup-without-handle
  hojicha:
    level: low
    tags: [caffeine]
    sources: [green tea]
    aliases: [genmaicha]
    artwork: teacup-without-handle
  lemongrass tea:
    level: low
    sources: [lemongrass]
    artwork: teacup-without-handle
  liquorice tea:
    level: low
    aliases: [licorice tea]
    artwork: teacup-without-handle
  malted drink:
    level: high
    groups: [fructans, lactose]
    swaps: [peppermint tea, green tea]
    tags: [gluten, dairy]
    sources: [milk, barley]
    aliases: [horlicks, ovaltine, milo]
  matcha:
    level: low
    tags: [caffeine]
    sources: [green tea]
    aliases: [matcha tea, matcha green tea]
    artwork: teacup-without-handle
  oolong tea:
    level: high
    groups: [fructans]
    swaps: [peppermint tea, green tea]
    tags: [caffeine]
    sources: [tea]
    aliases: [oolong]
    artwork: teacup-without-handle
  peppermint tea:
    level: low
    aliases: [mint tea]
    artwork: teacup-without-handle
  pu-erh tea:
    level: low
    tags: [caffeine]
    sources: [tea]
    aliases: [puerh]
    artwork: teapot
  rooibos:
    level: low
    aliases: [rooibos tea, redbush tea, redbush, honeybush tea]
    artwork: teacup-without-handle
  rosehip tea:
    level: moderate
    groups: [fructans]
    small_serving: 1 small cup, brewed weak (180 ml)
    swaps: [peppermint tea, green tea]
    sources: [herbal tea]
    artwork: teacup-without-handle
  tea:
    level: low
    tags: [caffeine]
    aliases: [black tea, english breakfast tea, earl grey, cuppa, assam, darjeeling]
    artwork: teapot
  turmeric tea:
    level: low
    sources: [turmeric]
    artwork: teacup-without-handle
  white tea:
    level: low
    tags: [caffeine]
    sources: [tea]
    artwork: teapot
  yerba mate:
    level: low
    tags: [caffeine]
    aliases: [mate tea]
    artwork: mate
