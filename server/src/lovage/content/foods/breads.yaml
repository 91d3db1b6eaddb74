category: bread
serving: 2 slices (70 g)
artwork: bread
entries:
  bread:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [toast, white bread, wheat bread, loaf]
  bread roll:
    level: high
    groups: [fructans]
    serving: 1 roll (70 g)
    small_serving: a third of a roll (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases:
      [bun, roll, bap, burger bun, hamburger bun, hot dog bun, dinner roll, kaiser roll,
       hoagie roll]
  breadcrumbs:
    level: high
    groups: [fructans]
    serving: half a cup (50 g)
    small_serving: 2 tablespoons (15 g)
    swaps: [polenta]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [bread crumbs, panko, breaded, crumbed, breading]
  corn tortilla:
    level: low
    serving: 2 tortillas (50 g)
    aliases: [taco shell]
    artwork: flatbread
  gluten-free bread:
    level: low
    replaces: [bread, bread roll]
    aliases:
      [gf bread, gluten-free toast, gf toast, gluten-free bun, gluten-free roll, wheat-free bread]
  pizza base:
    level: high
    groups: [fructans]
    serving: 1 small base (120 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [pizza dough, pizza crust, crust]
    artwork: pizza
  spelt sourdough:
    level: low
    serving: 2 slices (52 g)
    tags: [gluten]
    replaces: [bread]
    aliases: [spelt sourdough bread, sourdough spelt bread]
