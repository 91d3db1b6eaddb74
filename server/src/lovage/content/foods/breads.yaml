category: bread
serving: 2 slices (70 g)
artwork: bread
entries:
  arepa:
    level: low
    serving: 1 arepa (80 g)
    sources: [polenta]
    artwork: flatbread
  bagel:
    level: high
    groups: [fructans]
    serving: 1 bagel (90 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    artwork: bagel
  baguette:
    level: high
    groups: [fructans]
    serving: a third of a baguette (80 g)
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [french bread, french stick, french roll]
    artwork: baguette-bread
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
  breadstick:
    level: high
    groups: [fructans]
    serving: 2 sticks (60 g)
    small_serving: 1 thin stick (10 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [bread stick, grissini]
    artwork: baguette-bread
  brioche:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten, dairy]
    sources: [bread, egg, butter]
    aliases: [brioche bun, challah]
  chapati:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten]
    sources: [flatbread]
    aliases: [roti, chapatti, phulka]
    artwork: flatbread
  ciabatta:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    artwork: baguette-bread
  corn tortilla:
    level: low
    serving: 2 tortillas (50 g)
    aliases: [taco shell]
    artwork: flatbread
  cornbread:
    level: moderate
    groups: [fructans]
    serving: 1 piece (60 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [polenta, wheat]
    aliases: [corn bread, corn muffin]
  croissant:
    level: high
    groups: [fructans]
    serving: 1 croissant (65 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten, dairy, fatty]
    sources: [pastry, butter]
    artwork: croissant
  croutons:
    level: moderate
    groups: [fructans]
    serving: half a cup (20 g)
    small_serving: 1 tablespoon (5 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [crostini]
  crumpet:
    level: high
    groups: [fructans]
    serving: 2 crumpets (100 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [pikelet]
  english muffin:
    level: high
    groups: [fructans]
    serving: 1 muffin (65 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
  flatbread:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [flat bread, lavash, khobz]
    artwork: flatbread
  flour tortilla:
    level: high
    groups: [fructans]
    serving: 1 large (65 g)
    swaps: [corn tortilla]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [tortilla, wrap, tortilla wrap, wheat tortilla]
    artwork: flatbread
  focaccia:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    artwork: flatbread
  fruit bread:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread, raisins]
    aliases: [raisin toast, raisin bread, malt loaf, teacake, fruit loaf]
  gluten-free bread:
    level: low
    replaces: [bread, bread roll]
    aliases:
      [gf bread, gluten-free toast, gf toast, gluten-free bun, gluten-free roll, wheat-free bread]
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
    aliases: [gluten-free tortilla, gf wrap]
    artwork: flatbread
  injera:
    level: low
    serving: 1 piece, teff only (60 g)
    sources: [teff]
    artwork: flatbread
  multigrain bread:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [granary bread, seeded bread, multigrain, granary]
  naan:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten, dairy]
    sources: [flatbread]
    aliases: [naan bread, nan, nan bread, kulcha]
    artwork: flatbread
  paratha:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten, fatty]
    sources: [flatbread]
    aliases: [parantha, parotta, puri, poori, bhatura]
    artwork: flatbread
  pitta:
    level: high
    groups: [fructans]
    serving: 1 flatbread (80 g)
    swaps: [corn tortilla, gluten-free bread]
    tags: [wheat, gluten]
    sources: [flatbread]
    aliases: [pita, pita bread, pitta bread]
    artwork: flatbread
  pizza base:
    level: high
    groups: [fructans]
    serving: 1 small base (120 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [pizza dough, pizza crust, crust]
    artwork: pizza
  rye bread:
    level: high
    groups: [fructans, gos]
    swaps: [spelt sourdough, gluten-free bread]
    tags: [gluten]
    sources: [rye]
    replaces: [bread]
    aliases: [pumpernickel, rye toast, pumpernickel bread]
  soda bread:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [damper]
  sourdough:
    level: moderate
    groups: [fructans]
    serving: 2 thick slices (130 g)
    small_serving: 2 thin slices, slowly fermented (70 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    replaces: [bread]
    aliases: [sourdough bread, sourdough toast, sour dough]
  spelt bread:
    level: moderate
    groups: [fructans]
    small_serving: 1 slice (26 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [gluten]
    sources: [spelt]
    replaces: [bread]
  spelt sourdough:
    level: low
    serving: 2 slices (52 g)
    tags: [gluten]
    replaces: [bread]
    aliases: [spelt sourdough bread, sourdough spelt bread]
  wholemeal bread:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [whole wheat bread, brown bread, wholegrain bread, whole wheat toast, wholewheat bread]
