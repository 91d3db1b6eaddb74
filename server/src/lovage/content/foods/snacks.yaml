category: snacks and biscuits
serving: 1 portion (40 g)
artwork: cookie
entries:
  biscuit:
    level: moderate
    groups: [fructans]
    serving: 2 biscuits (30 g)
    small_serving: 1 biscuit (15 g)
    swaps: [rice cakes, popcorn]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [cookie, bikkie, biccy]
  popcorn:
    level: low
    aliases: [pop corn, kettle corn]
    artwork: popcorn
  rice cakes:
    level: low
    serving: 2 cakes (20 g)
    sources: [rice]
    artwork: rice-cracker
