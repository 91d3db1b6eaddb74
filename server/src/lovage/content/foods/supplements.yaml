category: supplements
serving: 1 scoop (30 g)
artwork: spoon
entries:
  acacia fibre:
    level: low
    serving: 1 teaspoon (5 g)
    aliases: [acacia fiber, gum arabic]
  casein:
    level: moderate
    groups: [lactose]
    swaps: [whey protein isolate, rice protein]
    tags: [dairy]
    aliases: [casein protein]
  collagen:
    level: low
    serving: 1 scoop (10 g)
    aliases: [collagen peptides]
  creatine:
    level: low
    serving: 1 teaspoon (5 g)
  egg protein:
    level: low
    sources: [egg]
  hemp protein:
    level: moderate
    groups: [gos]
    swaps: [whey protein isolate, rice protein]
    sources: [hemp seeds]
  inulin:
    level: high
    groups: [fructans]
    serving: 1 teaspoon (5 g)
    swaps: [psyllium]
    aliases: [chicory root, chicory root fibre, chicory root fiber, oligofructose, prebiotic]
  maca:
    level: low
    serving: 1 teaspoon (5 g)
  meal replacement shake:
    level: moderate
    groups: [fructans, gos]
    serving: 1 bottle (400 ml)
    swaps: [whey protein isolate, rice protein]
    aliases: [huel, soylent, slimfast]
  pea protein:
    level: moderate
    groups: [gos]
    swaps: [whey protein isolate, rice protein]
    aliases: [vegan protein, plant protein]
  protein powder:
    level: moderate
    groups: [lactose]
    swaps: [whey protein isolate, rice protein]
    tags: [dairy]
  psyllium:
    level: low
    serving: 1 tablespoon (5 g)
    aliases: [psyllium husk, ispaghula, metamucil, fybogel]
  rice protein:
    level: low
  soy protein:
    level: moderate
    groups: [gos]
    swaps: [whey protein isolate, rice protein]
    sources: [soybeans]
    aliases: [soya protein]
  spirulina:
    level: low
    serving: 2 teaspoons (8 g)
    aliases: [chlorella, wheatgrass]
  vitamins:
    level: low
    serving: 1 tablet
    aliases: [multivitamin]
  whey protein:
    level: high
    groups: [lactose]
    swaps: [whey protein isolate, rice protein]
    tags: [dairy]
    sources: [milk]
    aliases: [whey, whey concentrate, whey protein concentrate]
  whey protein isolate:
    level: low
    tags: [dairy]
    aliases: [whey isolate]
