category: snacks and biscuits
serving: 1 portion (40 g)
artwork: cookie
entries:
  bombay mix:
    level: high
    groups: [gos]
    swaps: [rice cakes, popcorn]
    tags: [spicy]
    sources: [chickpea flour, lentils]
    aliases: [sev, bhujia, namkeen]
    artwork: peanuts
  cheese straws:
    level: high
    groups: [fructans]
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten, dairy, fatty]
    sources: [pastry, cheese]
    aliases: [cheese twists]
    artwork: baguette-bread
  corn cakes:
    level: low
    serving: 1 cake (12 g)
    aliases: [corn thins]
    artwork: rice-cracker
  corn nuts:
    level: low
    artwork: ear-of-corn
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
  crisps:
    level: low
    serving: 1 small bag (30 g)
    tags: [fatty]
    sources: [potato]
    aliases: [potato chips, potato crisps, kettle chips, lay's, pringles, hula hoops]
    artwork: potato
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
  gluten-free crackers:
    level: low
    artwork: rice-cracker
  kale chips:
    level: low
    serving: 1 small bag (20 g)
    sources: [kale]
    aliases: [kale crisps]
    artwork: leafy-green
  lentil crisps:
    level: high
    groups: [gos]
    serving: 1 small bag (30 g)
    swaps: [crisps]
    sources: [lentils]
    aliases: [lentil chips]
    artwork: beans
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
  vegetable crisps:
    level: moderate
    groups: [fructans, mannitol]
    serving: 1 small bag (40 g)
    swaps: [crisps]
    tags: [fatty]
    aliases: [veggie chips, vegetable chips, veggie straws]
    artwork: root-vegetable
  wasabi peas:
    level: high
    groups: [fructans, gos]
    swaps: [rice cakes, popcorn]
    sources: [peas]
    artwork: pea-pod
