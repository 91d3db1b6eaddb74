category: dairy alternatives
serving: 1 glass (250 ml)
artwork: glass-of-milk
entries:
  almond milk:
    level: low
    sources: [almonds]
    replaces: [milk]
  coconut milk:
    level: moderate
    groups: [sorbitol]
    serving: half a cup (120 ml)
    small_serving: a quarter of a cup (60 ml)
    swaps: [almond milk, rice milk]
    sources: [coconut]
    replaces: [milk]
    artwork: coconut
  coconut yoghurt:
    level: low
    serving: 1 pot (125 g)
    sources: [coconut]
    replaces: [yoghurt]
    aliases: [coconut yogurt]
    artwork: coconut
  oat milk:
    level: moderate
    groups: [fructans, gos]
    small_serving: half a glass (100 ml)
    swaps: [almond milk, rice milk]
    sources: [oats]
    replaces: [milk]
    aliases: [oatmilk, oatly]
  rice milk:
    level: low
    serving: 1 small glass (200 ml)
    replaces: [milk]
  soy milk:
    level: high
    groups: [gos]
    small_serving: 2 tablespoons (30 ml)
    swaps: [almond milk, rice milk]
    sources: [soybeans]
    replaces: [milk]
    aliases: [soya milk, soymilk]
