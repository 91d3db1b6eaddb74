category: snacks and biscuits
serving: 1 portion (40 g)
artwork: cookie
entries:
  biscotti:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit, almonds]
    aliases: [cantucci, amaretti]
  biscuit:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [cookie, bikkie, biccy]
  cereal bar:
    level: high
    groups: [fructans, fructose]
    serving: 1 bar (35 g)
    swaps: [rice cakes, popcorn]
    sources: [oats]
    aliases:
      [granola bar, muesli bar, oat bar, breakfast bar, snack bar, nut bar, kind bar, nature valley,
       belvita]
  chocolate biscuit:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten, dairy]
    sources: [biscuit, chocolate]
    aliases: [tim tam, bourbon biscuit, jaffa cake, chocolate digestive]
  chocolate chip cookie:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten, dairy]
    sources: [biscuit, chocolate, butter]
    aliases: [choc chip cookie]
  cream-filled biscuit:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit]
    aliases: [oreo, custard cream, sandwich cookie]
  date bar:
    level: high
    groups: [fructans, gos]
    serving: 1 bar (35 g)
    swaps: [rice cakes, popcorn]
    sources: [dates, cashews]
    aliases: [energy ball, bliss ball, protein ball, larabar, nakd bar, fruit bar]
  digestive biscuit:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit]
    aliases: [digestive, graham cracker, graham, rich tea, rich tea biscuit, hobnob]
  fig roll:
    level: high
    groups: [fructans, fructose]
    serving: 2 biscuits (35 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit, fig]
    aliases: [fig newton, fig bar]
  ginger biscuit:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit, ginger]
    aliases: [gingernut, ginger nut, gingersnap, gingerbread, biscoff, speculoos]
  protein bar:
    level: high
    groups: [fructans, sorbitol]
    serving: 1 bar (60 g)
    swaps: [rice cakes, popcorn]
    aliases: [energy bar, clif bar, quest bar, fibre bar, fiber bar]
  shortbread:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten, dairy]
    sources: [biscuit, butter]
  sponge fingers:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit, egg]
    aliases: [ladyfingers, savoiardi, lady fingers]
  stroopwafel:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten, dairy]
    sources: [biscuit, caramel]
  toaster pastry:
    level: high
    groups: [fructans, fructose]
    serving: 1 pastry (50 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [pop tart]
  wafer:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit]
    aliases: [waffle cone, ice cream wafer, cone, fortune cookie]
