category: supplements
serving: 1 scoop (30 g)
artwork: spoon
entries:
  collagen:
    level: low
    serving: 1 scoop (10 g)
    aliases: [collagen peptides]
  creatine:
    level: low
    serving: 1 teaspoon (5 g)
  inulin:
    level: high
    groups: [fructans]
    serving: 1 teaspoon (5 g)
    swaps: [psyllium]
    aliases: [chicory root, chicory root fibre, chicory root fiber, oligofructose, prebiotic]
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
