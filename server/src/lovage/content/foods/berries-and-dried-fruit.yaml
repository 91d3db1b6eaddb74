category: fruit
serving: 1 cup (140 g)
artwork: blueberries
entries:
  açaí:
    level: low
    serving: 1 tablespoon of powder (20 g)
    sources: [fruit]
    aliases: [açaí berries]
  banana chips:
    level: low
    serving: 15 chips (30 g)
    sources: [banana]
    aliases: [dried banana, plantain chips]
    artwork: banana
  berries:
    level: moderate
    groups: [fructose, sorbitol]
    small_serving: a third of a cup (50 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [fruit]
    aliases: [mixed berries, summer fruits, forest fruits]
  blackberries:
    level: high
    groups: [sorbitol]
    swaps: [blueberries, strawberries, kiwi]
    sources: [berries]
    aliases: [brambles, marionberries]
  blackcurrants:
    level: moderate
    groups: [fructans]
    swaps: [blueberries, strawberries, kiwi]
    sources: [berries]
    aliases: [black currants, cassis]
  blueberries:
    level: low
    serving: 1 cup (125 g)
    sources: [berries]
  boysenberries:
    level: high
    groups: [fructose]
    small_serving: 5 berries (12 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [berries]
    aliases: [loganberries]
  cherries:
    level: high
    groups: [fructose, sorbitol]
    small_serving: 2 cherries (20 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [fruit]
    artwork: cherries
  cranberries:
    level: low
    serving: half a cup (50 g)
    sources: [berries]
  currants:
    level: high
    groups: [fructans]
    serving: 1 small box (40 g)
    small_serving: 1 tablespoon (13 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [raisins]
    artwork: grapes
  dates:
    level: high
    groups: [fructans]
    serving: 4 large (80 g)
    small_serving: 1 large (20 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [fruit]
    aliases: [medjool dates, medjool]
    artwork: palm-tree
  dried apple:
    level: high
    groups: [fructose, sorbitol]
    serving: 5 rings (30 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [apple]
    aliases: [apple chips]
    artwork: red-apple
  dried apricots:
    level: high
    groups: [fructans, sorbitol]
    serving: 5 halves (30 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [apricot]
    artwork: peach
  dried cherries:
    level: high
    groups: [fructose, sorbitol]
    serving: 2 tablespoons (30 g)
    small_serving: 2 cherries (3 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [cherries]
    artwork: cherries
  dried cranberries:
    level: moderate
    groups: [fructans]
    serving: 2 tablespoons (30 g)
    small_serving: 1 tablespoon (15 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [cranberries]
    aliases: [craisins]
  dried figs:
    level: high
    groups: [fructans]
    serving: 3 figs (55 g)
    small_serving: 1 fig (19 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [fig]
  dried fruit:
    level: high
    groups: [fructans, sorbitol]
    serving: 1 handful (40 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [fruit]
    aliases: [mixed dried fruit, candied peel, mincemeat]
    artwork: grapes
  dried mango:
    level: high
    groups: [fructans]
    serving: 4 pieces (30 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [mango]
    artwork: mango
  dried papaya:
    level: high
    groups: [fructans]
    serving: 4 pieces (25 g)
    small_serving: 1 piece (5 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [papaya]
    artwork: mango
  dried pear:
    level: high
    groups: [fructose, sorbitol]
    serving: 2 halves (30 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [pear]
    artwork: pear
  dried pineapple:
    level: high
    groups: [fructans]
    serving: 1 ring (25 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [pineapple]
    artwork: pineapple
  elderberries:
    level: moderate
    groups: [fructose]
    serving: half a cup (75 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [berries]
  glacé cherries:
    level: moderate
    groups: [fructose]
    serving: 5 cherries (25 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [cherries]
    aliases: [maraschino cherries]
    artwork: cherries
  goji berries:
    level: moderate
    groups: [fructans]
    serving: 2 tablespoons (20 g)
    small_serving: 1 tablespoon (10 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [fruit]
    aliases: [goji]
  gooseberries:
    level: moderate
    groups: [fructose]
    swaps: [blueberries, strawberries, kiwi]
    sources: [berries]
  grapes:
    level: moderate
    groups: [fructose]
    serving: 1 small bunch (75 g)
    small_serving: 6 grapes (30 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [fruit]
    artwork: grapes
  huckleberries:
    level: low
    serving: 1 cup (125 g)
    sources: [blueberries]
    aliases: [bilberries]
  lingonberries:
    level: low
    serving: half a cup (75 g)
    sources: [berries]
  mulberries:
    level: moderate
    groups: [fructose]
    swaps: [blueberries, strawberries, kiwi]
    sources: [berries]
  prunes:
    level: high
    groups: [fructans, sorbitol]
    serving: 4 prunes (30 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [plum]
    aliases: [dried plums]
    artwork: peach
  raisins:
    level: high
    groups: [fructans]
    serving: 1 small box (40 g)
    small_serving: 1 tablespoon (13 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [fruit]
    artwork: grapes
  raspberries:
    level: low
    serving: a third of a cup (58 g)
    sources: [berries]
    artwork: strawberry
  redcurrants:
    level: moderate
    groups: [fructose]
    swaps: [blueberries, strawberries, kiwi]
    sources: [berries]
    aliases: [red currants]
  strawberries:
    level: low
    serving: 5 medium (65 g)
    sources: [berries]
    artwork: strawberry
  sultanas:
    level: high
    groups: [fructans]
    serving: 1 small box (40 g)
    small_serving: 1 tablespoon (13 g)
    swaps: [blueberries, strawberries, kiwi]
    sources: [raisins]
    aliases: [golden raisins]
    artwork: grapes
