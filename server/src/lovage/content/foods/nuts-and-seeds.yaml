category: nuts and seeds
serving: 1 handful (30 g)
artwork: chestnut
entries:
  almond butter:
    level: moderate
    groups: [gos]
    serving: 2 tablespoons (32 g)
    small_serving: 1 tablespoon (16 g)
    swaps: [peanut butter]
    sources: [almonds]
    artwork: jar
  almonds:
    level: moderate
    groups: [gos]
    serving: 20 nuts (24 g)
    small_serving: 10 nuts (12 g)
    swaps: [walnuts, peanuts, pumpkin seeds]
    sources: [nuts]
  brazil nuts:
    level: low
    sources: [nuts]
    aliases: [brazils]
  candlenuts:
    level: low
    sources: [nuts]
  cashew butter:
    level: high
    groups: [fructans, gos]
    serving: 2 tablespoons (32 g)
    swaps: [peanut butter]
    sources: [cashews]
    aliases: [cashew cream, cashew cheese]
    artwork: jar
  cashews:
    level: high
    groups: [fructans, gos]
    swaps: [walnuts, peanuts, pumpkin seeds]
    sources: [nuts]
    aliases: [cashew nuts, kaju]
  chestnuts:
    level: low
    serving: 10 nuts (84 g)
    sources: [nuts]
  chia seeds:
    level: low
    serving: 2 tablespoons (24 g)
    sources: [seeds]
    aliases: [chia]
    artwork: seedling
  coconut:
    level: low
    serving: two thirds of a cup (64 g)
    artwork: coconut
  desiccated coconut:
    level: low
    serving: half a cup (30 g)
    sources: [coconut]
    aliases: [shredded coconut, coconut flakes]
    artwork: coconut
  hazelnuts:
    level: moderate
    groups: [gos]
    serving: 20 nuts (30 g)
    small_serving: 10 nuts (15 g)
    swaps: [walnuts, peanuts, pumpkin seeds]
    sources: [nuts]
    aliases: [filberts]
  hemp seeds:
    level: low
    serving: 2 tablespoons (20 g)
    sources: [seeds]
    aliases: [hemp hearts, hemp]
    artwork: seedling
  linseeds:
    level: low
    serving: 1 tablespoon (15 g)
    sources: [seeds]
    aliases: [flaxseeds, flax seeds, flax]
    artwork: seedling
  macadamias:
    level: low
    sources: [nuts]
    aliases: [macadamia nuts]
  nut butter:
    level: moderate
    groups: [gos]
    serving: 2 tablespoons (32 g)
    swaps: [peanut butter]
    sources: [nuts]
    artwork: jar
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
    aliases: [pb, creamy peanut butter]
    artwork: peanuts
  peanuts:
    level: low
    sources: [nuts]
    aliases: [groundnuts, monkey nuts]
    artwork: peanuts
  pecans:
    level: low
    sources: [nuts]
    aliases: [pecan nuts]
  pine nuts:
    level: low
    serving: 1 tablespoon (14 g)
    sources: [nuts]
    aliases: [pinenuts, pignoli]
  pistachios:
    level: high
    groups: [fructans, gos]
    swaps: [walnuts, peanuts, pumpkin seeds]
    sources: [nuts]
    aliases: [pistachio nuts]
  poppy seeds:
    level: low
    serving: 2 tablespoons (24 g)
    sources: [seeds]
    aliases: [poppyseeds]
    artwork: seedling
  pumpkin seeds:
    level: low
    serving: 2 tablespoons (23 g)
    sources: [seeds]
    aliases: [pepitas]
    artwork: seedling
  seeds:
    level: low
    serving: 2 tablespoons (20 g)
    aliases: [mixed seeds]
    artwork: seedling
  sesame seeds:
    level: low
    serving: 1 tablespoon (11 g)
    sources: [seeds]
    aliases: [sesame]
    artwork: seedling
  sunflower seed butter:
    level: low
    serving: 1 tablespoon (10 g)
    sources: [sunflower seeds]
    aliases: [sunflower butter, sunbutter]
    artwork: sunflower
  sunflower seeds:
    level: low
    serving: 1 tablespoon (10 g)
    sources: [seeds]
    aliases: [sunflower]
    artwork: sunflower
  tahini:
    level: low
    serving: 2 tablespoons (30 g)
    sources: [sesame seeds]
    aliases: [tahina, sesame paste]
    artwork: jar
  tiger nuts:
    level: low
  walnuts:
    level: low
    sources: [nuts]
  watermelon seeds:
    level: low
    serving: 2 tablespoons (20 g)
    sources: [seeds]
    aliases: [melon seeds]
    artwork: seedling
