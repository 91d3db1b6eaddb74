category: bread
serving: 2 slices (70 g)
artwork: bread
entries:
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
  ciabatta:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    artwork: baguette-bread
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
    aliases: [gluten-free toast, gluten-free bun, gluten-free roll, wheat-free bread]
  millet bread:
    level: low
    sources: [millet]
    replaces: [bread]
  multigrain bread:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [granary bread, seeded bread, multigrain, granary]
  oat bread:
    level: moderate
    groups: [fructans]
    small_serving: 1 slice (26 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread, oats]
  potato bread:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread, potato]
    aliases: [potato farl, potato scone]
  rusk:
    level: moderate
    groups: [fructans]
    serving: 2 rusks (20 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [melba toast]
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
  soft pretzel:
    level: high
    groups: [fructans]
    serving: 1 pretzel (110 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [pretzel bun]
    artwork: pretzel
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
  sprouted bread:
    level: moderate
    groups: [fructans]
    small_serving: 1 slice (38 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [ezekiel bread]
  wholemeal bread:
    level: high
    groups: [fructans]
    small_serving: 1 thin slice (24 g)
    swaps: [spelt sourdough, gluten-free bread]
    tags: [wheat, gluten]
    sources: [bread]
    aliases: [whole wheat bread, brown bread, wholegrain bread, whole wheat toast, wholewheat bread]
