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
  bombay mix:
    level: high
    groups: [gos]
    swaps: [rice cakes, popcorn]
    tags: [spicy]
    sources: [chickpea flour, lentils]
    aliases: [sev, bhujia, namkeen]
    artwork: peanuts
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
  corn cakes:
    level: low
    serving: 1 cake (12 g)
    aliases: [corn thins]
    artwork: rice-cracker
  crackers:
    level: moderate
    groups: [fructans]
    serving: 6 crackers (36 g)
    small_serving: 3 crackers (18 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases:
      [saltines, cream crackers, water biscuits, ritz, matzo, triscuits, wheat thins, cheez-its,
       goldfish]
    artwork: rice-cracker
  cream-filled biscuit:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit]
    aliases: [oreo, custard cream, sandwich cookie]
  crisps:
    level: low
    serving: 1 small bag (30 g)
    tags: [fatty]
    sources: [potato]
    aliases: [potato chips, potato crisps, kettle chips, lay's, pringles, hula hoops]
    artwork: potato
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
  flavoured crisps:
    level: moderate
    groups: [fructans]
    serving: 1 small bag (30 g)
    swaps: [crisps]
    tags: [fatty]
    sources: [crisps, onion powder]
    aliases:
      [cheese and onion crisps, doritos, cheetos, cheese puffs, wotsits, quavers, sun chips,
       sunchips]
    artwork: potato
  ginger biscuit:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit, ginger]
    aliases: [gingernut, ginger nut, gingersnap, gingerbread, biscoff, speculoos]
  oatcakes:
    level: low
    serving: 4 oatcakes (36 g)
    sources: [oats]
    aliases: [oat cakes]
  pitta chips:
    level: high
    groups: [fructans]
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [pita chips, bagel chips]
    artwork: flatbread
  popcorn:
    level: low
    aliases: [pop corn, kettle corn]
    artwork: popcorn
  poppadom:
    level: moderate
    groups: [gos]
    serving: 2 poppadoms (25 g)
    swaps: [rice cakes, popcorn]
    sources: [lentils]
    aliases: [papadum, papad, pappadam, papadam, poppadum]
    artwork: flatbread
  pork scratchings:
    level: low
    tags: [fatty]
    sources: [pork]
    aliases: [pork rinds, crackling, chicharrón]
    artwork: bacon
  prawn crackers:
    level: low
    tags: [fatty]
    sources: [prawns]
    aliases: [shrimp chips]
    artwork: rice-cracker
  pretzels:
    level: moderate
    groups: [fructans]
    small_serving: half a cup (21 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [wheat]
    artwork: pretzel
  protein bar:
    level: high
    groups: [fructans, sorbitol]
    serving: 1 bar (60 g)
    swaps: [rice cakes, popcorn]
    aliases: [energy bar, clif bar, quest bar, fibre bar, fiber bar]
  rice cakes:
    level: low
    serving: 2 cakes (20 g)
    sources: [rice]
    artwork: rice-cracker
  rice crackers:
    level: low
    sources: [rice]
    artwork: rice-cracker
  rye crispbread:
    level: high
    groups: [fructans]
    serving: 2 slices (20 g)
    swaps: [rice cakes, popcorn]
    tags: [gluten]
    sources: [rye]
    aliases: [ryvita, crispbread]
    artwork: rice-cracker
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
  tortilla chips:
    level: low
    serving: 1 small bag (50 g)
    aliases: [corn chips, fritos, tortilla strips, totopos]
    artwork: ear-of-corn
  trail mix:
    level: high
    groups: [fructans, gos]
    swaps: [rice cakes, popcorn]
    sources: [nuts, dried fruit]
    aliases: [fruit and nut mix, scroggin]
    artwork: peanuts
  wafer:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [biscuit]
    aliases: [waffle cone, ice cream wafer, cone, fortune cookie]
