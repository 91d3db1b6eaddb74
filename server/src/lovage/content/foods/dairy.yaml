category: dairy
serving: 1 glass (250 ml)
artwork: glass-of-milk
entries:
  a2 milk:
    level: high
    groups: [lactose]
    small_serving: 1 tablespoon (20 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
  buffalo milk:
    level: high
    groups: [lactose]
    small_serving: 1 tablespoon (20 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
  butter:
    level: low
    serving: 1 tablespoon (15 g)
    tags: [dairy]
    aliases: [buttered, buttery]
    artwork: butter
  buttermilk:
    level: high
    groups: [lactose]
    small_serving: 1 tablespoon (20 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
  chocolate milk:
    level: high
    groups: [lactose]
    small_serving: 1 tablespoon (20 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
    aliases: [flavoured milk, strawberry milk, nesquik]
  clotted cream:
    level: low
    serving: 2 tablespoons (30 g)
    tags: [dairy, fatty]
    sources: [cream]
  condensed milk:
    level: high
    groups: [lactose]
    serving: 2 tablespoons (40 g)
    small_serving: 1 teaspoon (7 g)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
    artwork: canned-food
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
  crème fraîche:
    level: moderate
    groups: [lactose]
    serving: a quarter of a cup (60 ml)
    small_serving: 2 tablespoons (30 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy, fatty]
    sources: [cream]
  custard:
    level: high
    groups: [lactose]
    serving: half a cup (130 g)
    swaps: [lactose-free yoghurt]
    tags: [dairy]
    sources: [milk, egg]
    aliases: [crème anglaise, pastry cream, crème pâtissière, bavarian cream]
    artwork: custard
  evaporated milk:
    level: high
    groups: [lactose]
    serving: half a cup (125 ml)
    small_serving: 2 teaspoons (10 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
    artwork: canned-food
  frozen yoghurt:
    level: high
    groups: [lactose]
    serving: 1 pot (170 g)
    small_serving: 1 tablespoon (20 g)
    swaps: [lactose-free yoghurt, coconut yoghurt]
    tags: [dairy]
    sources: [yoghurt]
    aliases: [frozen yogurt, froyo]
    artwork: soft-ice-cream
  fruit yoghurt:
    level: high
    groups: [lactose]
    serving: 1 pot (170 g)
    small_serving: 1 tablespoon (20 g)
    swaps: [lactose-free yoghurt, coconut yoghurt]
    tags: [dairy]
    sources: [yoghurt]
    aliases: [fruit yogurt, flavoured yoghurt, activia]
    artwork: bowl-with-spoon
  ghee:
    level: low
    serving: 1 tablespoon (15 g)
    tags: [dairy]
    sources: [butter]
    aliases: [clarified butter]
    artwork: butter
  goat's milk:
    level: high
    groups: [lactose]
    small_serving: 1 tablespoon (20 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
    aliases: [goat milk]
  goat's yoghurt:
    level: moderate
    groups: [lactose]
    serving: 1 pot (170 g)
    swaps: [lactose-free yoghurt]
    tags: [dairy]
    sources: [yoghurt]
    aliases: [goat yogurt, goat yoghurt]
    artwork: bowl-with-spoon
  greek yoghurt:
    level: moderate
    groups: [lactose]
    serving: 1 pot (170 g)
    small_serving: 1 heaped tablespoon (23 g)
    swaps: [lactose-free yoghurt]
    tags: [dairy]
    sources: [yoghurt]
    aliases: [greek yogurt, skyr, strained yoghurt]
    artwork: bowl-with-spoon
  half and half:
    level: moderate
    groups: [lactose]
    serving: a quarter of a cup (60 ml)
    small_serving: 1 tablespoon (15 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [cream]
    aliases: [creamer, coffee creamer]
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
  kefir:
    level: high
    groups: [lactose]
    small_serving: 1 tablespoon (20 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
    aliases: [drinking yoghurt, ayran]
  labneh:
    level: moderate
    groups: [lactose]
    serving: a quarter of a cup (60 g)
    swaps: [feta]
    tags: [dairy]
    sources: [yoghurt]
    aliases: [labne, lebneh]
    artwork: bowl-with-spoon
  lactose-free cream:
    level: low
    serving: a quarter of a cup (60 ml)
    tags: [dairy, fatty]
    sources: [cream]
    replaces: [cream]
  lactose-free ice cream:
    level: low
    serving: 2 scoops (90 g)
    tags: [dairy, fatty]
    sources: [ice cream]
    replaces: [ice cream]
    artwork: ice-cream
  lactose-free kefir:
    level: low
    tags: [dairy]
    sources: [kefir]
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
  milk powder:
    level: high
    groups: [lactose]
    serving: 2 tablespoons (20 g)
    small_serving: half a teaspoon (2 g)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
    aliases: [powdered milk, milk solids, dried milk, khoya]
  probiotic drink:
    level: moderate
    groups: [lactose]
    serving: 1 bottle (100 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
    aliases: [yakult, actimel]
  sheep's milk:
    level: high
    groups: [lactose]
    small_serving: 1 tablespoon (20 ml)
    swaps: [lactose-free milk, almond milk]
    tags: [dairy]
    sources: [milk]
    aliases: [sheep milk]
  sour cream:
    level: moderate
    groups: [lactose]
    serving: a quarter of a cup (60 g)
    small_serving: 2 tablespoons (40 g)
    swaps: [lactose-free yoghurt]
    tags: [dairy]
    sources: [cream]
    aliases: [soured cream, crema]
  whipped cream:
    level: low
    serving: half a cup (60 g)
    tags: [dairy, fatty]
    sources: [cream]
    aliases: [chantilly, whipped topping, squirty cream]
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
