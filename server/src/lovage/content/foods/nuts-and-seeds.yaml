category: nuts and seeds
serving: 1 handful (30 g)
artwork: chestnut
entries:
  almonds:
    level: moderate
    groups: [gos]
    serving: 20 nuts (24 g)
    small_serving: 10 nuts (12 g)
    swaps: [walnuts, peanuts, pumpkin seeds]
    sources: [nuts]
  cashews:
    level: high
    groups: [fructans, gos]
    swaps: [walnuts, peanuts, pumpkin seeds]
    sources: [nuts]
    aliases: [cashew nuts, kaju]
  chia seeds:
    level: low
    serving: 2 tablespoons (24 g)
    aliases: [chia]
    artwork: seedling
  coconut:
    level: low
    serving: two thirds of a cup (64 g)
    artwork: coconut
  nuts:
    level: moderate
    groups: [fructans, gos]
    small_serving: 10 nuts, without cashews or pistachios
    swaps: [walnuts, peanuts, pumpkin seeds]
    aliases: [mixed nuts, tree nuts]
  peanut butter:
    level: low
    serving: 2 tablespoons (32 g)
    sources: [peanuts]
    aliases: [pb]
    artwork: peanuts
  peanuts:
    level: low
    sources: [nuts]
    aliases: [groundnuts, monkey nuts]
    artwork: peanuts
  pistachios:
    level: high
    groups: [fructans, gos]
    swaps: [walnuts, peanuts, pumpkin seeds]
    sources: [nuts]
    aliases: [pistachio nuts]
  pumpkin seeds:
    level: low
    serving: 2 tablespoons (23 g)
    aliases: [pepitas]
    artwork: seedling
  sesame seeds:
    level: low
    serving: 1 tablespoon (11 g)
    aliases: [sesame]
    artwork: seedling
  walnuts:
    level: low
    sources: [nuts]
