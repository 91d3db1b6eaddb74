category: dairy alternatives
serving: 1 glass (250 ml)
artwork: glass-of-milk
entries:
  almond milk:
    level: low
    sources: [almonds]
    replaces: [milk]
  almond yoghurt:
    level: moderate
    groups: [gos]
    serving: 1 pot (150 g)
    swaps: [coconut yoghurt]
    sources: [almonds]
    replaces: [yoghurt]
    aliases: [almond yogurt]
    artwork: bowl-with-spoon
  cashew milk:
    level: moderate
    groups: [gos]
    small_serving: half a glass (100 ml)
    swaps: [almond milk, rice milk]
    sources: [cashews]
    replaces: [milk]
  coconut cream:
    level: moderate
    groups: [sorbitol]
    serving: half a cup (120 ml)
    small_serving: a quarter of a cup (60 ml)
    swaps: [almond milk, rice milk]
    tags: [fatty]
    sources: [coconut]
    replaces: [cream]
    aliases: [creamed coconut, cream of coconut]
    artwork: coconut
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
  flax milk:
    level: low
    sources: [linseeds]
    replaces: [milk]
  hazelnut milk:
    level: moderate
    groups: [gos]
    small_serving: half a glass (100 ml)
    swaps: [almond milk, rice milk]
    sources: [hazelnuts]
    replaces: [milk]
  hemp milk:
    level: low
    replaces: [milk]
  macadamia milk:
    level: low
    sources: [macadamias]
    replaces: [milk]
  margarine:
    level: low
    serving: 1 tablespoon (15 g)
    replaces: [butter]
    aliases: [marg, vegan butter, flora]
    artwork: butter
  oat cream:
    level: moderate
    groups: [fructans]
    serving: a quarter of a cup (60 ml)
    swaps: [almond milk, rice milk]
    sources: [oats]
    replaces: [cream]
  oat milk:
    level: moderate
    groups: [fructans, gos]
    small_serving: half a glass (100 ml)
    swaps: [almond milk, rice milk]
    sources: [oats]
    replaces: [milk]
    aliases: [oatmilk, oatly]
  oat yoghurt:
    level: moderate
    groups: [fructans, gos]
    serving: 1 pot (150 g)
    swaps: [coconut yoghurt]
    sources: [oats]
    replaces: [yoghurt]
    aliases: [oat yogurt]
    artwork: bowl-with-spoon
  pea milk:
    level: moderate
    groups: [gos]
    swaps: [almond milk, rice milk]
    replaces: [milk]
  plant milk:
    level: moderate
    groups: [gos]
    small_serving: 2 tablespoons (30 ml)
    swaps: [almond milk, rice milk]
    replaces: [milk]
    aliases: [dairy-free milk, non-dairy milk, plant-based milk, vegan milk, nut milk, mylk]
  quinoa milk:
    level: low
    replaces: [milk]
  rice milk:
    level: low
    serving: 1 small glass (200 ml)
    replaces: [milk]
  soy cream:
    level: moderate
    groups: [gos]
    serving: a quarter of a cup (60 ml)
    swaps: [almond milk, rice milk]
    sources: [soybeans]
    replaces: [cream]
    aliases: [soya cream]
  soy milk:
    level: high
    groups: [gos]
    small_serving: 2 tablespoons (30 ml)
    swaps: [almond milk, rice milk]
    sources: [soybeans]
    replaces: [milk]
    aliases: [soya milk, soymilk]
  soy protein milk:
    level: low
    sources: [soybeans]
    replaces: [milk]
  soy yoghurt:
    level: moderate
    groups: [gos]
    serving: 1 pot (150 g)
    swaps: [coconut yoghurt]
    sources: [soybeans]
    replaces: [yoghurt]
    aliases: [soya yoghurt, soy yogurt, soya yogurt, alpro]
    artwork: bowl-with-spoon
  vegan cheese:
    level: moderate
    groups: [gos]
    serving: 40 g
    swaps: [nutritional yeast]
    replaces: [cheese, cheddar, mozzarella, parmesan, processed cheese]
    aliases: [dairy-free cheese, daiya]
    artwork: cheese-wedge
  vegan ice cream:
    level: moderate
    groups: [fructans, gos]
    serving: 2 scoops (90 g)
    swaps: [coconut yoghurt]
    replaces: [ice cream]
    aliases: [dairy-free ice cream, non-dairy ice cream]
    artwork: ice-cream
