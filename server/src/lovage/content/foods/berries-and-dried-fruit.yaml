category: fruit
serving: 1 cup (140 g)
artwork: blueberries
entries:
  blackberries:
    level: high
    groups: [sorbitol]
    swaps: [blueberries, strawberries, kiwi]
    aliases: [brambles, marionberries]
  blueberries:
    level: low
    serving: 1 cup (125 g)
  cherries:
    level: high
    groups: [fructose, sorbitol]
    small_serving: 2 cherries (20 g)
    swaps: [blueberries, strawberries, kiwi]
    artwork: cherries
  dates:
    level: high
    groups: [fructans]
    serving: 4 large (80 g)
    small_serving: 1 large (20 g)
    swaps: [blueberries, strawberries, kiwi]
    aliases: [medjool dates, medjool]
    artwork: palm-tree
  grapes:
    level: moderate
    groups: [fructose]
    serving: 1 small bunch (75 g)
    small_serving: 6 grapes (30 g)
    swaps: [blueberries, strawberries, kiwi]
    artwork: grapes
  raisins:
    level: high
    groups: [fructans]
    serving: 1 small box (40 g)
    small_serving: 1 tablespoon (13 g)
    swaps: [blueberries, strawberries, kiwi]
    artwork: grapes
  raspberries:
    level: low
    serving: a third of a cup (58 g)
    artwork: strawberry
  strawberries:
    level: low
    serving: 5 medium (65 g)
    artwork: strawberry
