category: dairy
serving: 1 glass (250 ml)
artwork: glass-of-milk
entries:
  butter:
    level: low
    serving: 1 tablespoon (15 g)
    tags: [dairy]
    aliases: [buttered, buttery]
    artwork: butter
  cream:
    level: moderate
    groups: [lactose]
    serving: a quarter of a cup (60 ml)
    small_serving: 2 tablespoons (30 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy, fatty]
    sources: [milk]
    aliases:
      [double cream, single cream, heavy cream, thickened cream, whipping cream, creamy, creamed,
       creme]
  custard:
    level: high
    groups: [lactose]
    serving: half a cup (130 g)
    swaps: [lactose-free yoghurt]
    tags: [dairy]
    sources: [milk, egg]
    aliases: [crème anglaise, pastry cream, crème pâtissière, bavarian cream]
    artwork: custard
  ice cream:
    level: high
    groups: [lactose]
    serving: 2 scoops (90 g)
    small_serving: 1 small scoop (30 g)
    swaps: [lactose-free yoghurt]
    tags: [dairy, fatty]
    sources: [milk]
    aliases: [icecream, gelato, soft serve]
    artwork: ice-cream
  lactose-free milk:
    level: low
    tags: [dairy]
    sources: [milk]
    replaces: [milk]
    aliases: [lactaid, lactofree milk, lactofree]
  lactose-free yoghurt:
    level: low
    serving: 1 pot (170 g)
    tags: [dairy]
    sources: [yoghurt]
    replaces: [yoghurt]
    aliases: [lactose-free yogurt]
    artwork: bowl-with-spoon
  milk:
    level: high
    groups: [lactose]
    small_serving: 1 tablespoon (20 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    aliases:
      [cow's milk, whole milk, skim milk, skimmed milk, semi-skimmed milk, full cream milk,
       dairy milk, leche, milky]
  yoghurt:
    level: high
    groups: [lactose]
    serving: 1 pot (170 g)
    small_serving: 1 tablespoon (20 g)
    swaps: [lactose-free yoghurt, coconut yoghurt]
    tags: [dairy]
    sources: [milk]
    aliases: [yogurt, yogourt, natural yoghurt, dahi]
    artwork: bowl-with-spoon
