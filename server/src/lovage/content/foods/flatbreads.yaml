category: bread
serving: 2 slices (70 g)
artwork: flatbread
entries:
  arepa:
    level: low
    serving: 1 arepa (80 g)
    sources: [polenta]
  chapati:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten]
    sources: [flatbread]
    aliases: [roti, chapatti, phulka]
  corn tortilla:
    level: low
    serving: 2 tortillas (50 g)
    aliases: [taco shell]
  flatbread:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [flat bread, lavash, khobz]
  flour tortilla:
    level: high
    groups: [fructans]
    serving: 1 large (65 g)
    swaps: [corn tortilla]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [tortilla, wrap, tortilla wrap, wheat tortilla]
  focaccia:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
  gluten-free pizza base:
    level: low
    serving: 1 small base (100 g)
    replaces: [pizza base]
    aliases: [gluten-free crust, gluten-free pizza crust]
    artwork: pizza
  gluten-free wrap:
    level: low
    serving: 1 wrap (50 g)
    replaces: [flour tortilla]
    aliases: [gluten-free tortilla]
  injera:
    level: low
    serving: 1 piece, teff only (60 g)
    sources: [teff]
  naan:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten, dairy]
    sources: [flatbread]
    aliases: [naan bread, nan, nan bread, kulcha]
  paratha:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten, fatty]
    sources: [flatbread]
    aliases: [parantha, parotta, puri, poori, bhatura]
  pitta:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten]
    sources: [flatbread]
    aliases: [pita, pita bread, pitta bread]
  pizza base:
    level: high
    groups: [fructans]
    serving: 1 small base (120 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [pizza dough, pizza crust, crust]
    artwork: pizza
  turkish bread:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten]
    sources: [flatbread]
    aliases: [simit]
