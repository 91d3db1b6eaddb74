category: cereals
serving: 1 bowl (45 g)
artwork: bowl-with-spoon
entries:
  barley flakes:
    level: high
    groups: [fructans, gos]
    swaps: [oats, quinoa flakes]
    tags: [gluten]
    sources: [barley]
  bran flakes:
    level: high
    groups: [fructans]
    swaps: [oats, quinoa flakes]
    tags: [wheat, gluten]
    sources: [wheat bran]
    aliases: [all-bran, raisin bran, branflakes, sultana bran, fruit and fibre]
  breakfast cereal:
    level: high
    groups: [fructans]
    swaps: [oats, quinoa flakes]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [cereal, special k, froot loops, fruit loops, lucky charms, cinnamon toast crunch]
  buckwheat flakes:
    level: low
    sources: [buckwheat]
  cornflakes:
    level: moderate
    groups: [fructans]
    small_serving: half a cup (15 g)
    swaps: [oats, quinoa flakes]
    tags: [gluten]
    aliases: [corn flakes, frosties, frosted flakes, crunchy nut]
  flattened rice:
    level: low
    sources: [rice]
    aliases: [rice flakes]
  granola:
    level: high
    groups: [fructans, fructose]
    small_serving: 2 tablespoons (15 g)
    swaps: [oats, quinoa flakes]
    sources: [oats, honey]
  instant oats:
    level: moderate
    groups: [fructans, gos]
    small_serving: a quarter of a cup (23 g)
    swaps: [oats, quinoa flakes]
    sources: [oats]
    aliases: [quick oats, ready brek]
  muesli:
    level: high
    groups: [fructans, gos]
    swaps: [oats, quinoa flakes]
    tags: [wheat, gluten]
    sources: [oats, wheat, dried fruit]
    aliases: [alpen]
  oat hoops:
    level: moderate
    groups: [fructans]
    swaps: [oats, quinoa flakes]
    sources: [oats]
    aliases: [cheerios]
  puffed rice:
    level: moderate
    groups: [fructans]
    small_serving: half a cup (15 g)
    swaps: [oats, quinoa flakes]
    sources: [rice]
    aliases: [rice krispies, rice bubbles, rice crispies, coco pops]
  puffed wheat:
    level: high
    groups: [fructans]
    swaps: [oats, quinoa flakes]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [sugar puffs]
  quinoa flakes:
    level: low
    sources: [quinoa]
  shredded wheat:
    level: high
    groups: [fructans]
    swaps: [oats, quinoa flakes]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [shreddies, mini wheats, grape nuts]
  spelt flakes:
    level: high
    groups: [fructans]
    swaps: [oats, quinoa flakes]
    tags: [gluten]
    sources: [spelt]
  wheat biscuits:
    level: high
    groups: [fructans]
    serving: 2 biscuits (38 g)
    swaps: [oats, quinoa flakes]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [weetabix, weet-bix, weetbix]
