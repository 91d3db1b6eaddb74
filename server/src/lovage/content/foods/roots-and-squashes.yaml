category: vegetables
serving: 75 g
artwork: root-vegetable
entries:
  beetroot:
    level: high
    groups: [fructans, gos]
    small_serving: 2 thin slices (20 g)
    swaps: [carrot, parsnip, potato]
    aliases: [beet]
  butternut squash:
    level: high
    groups: [gos, mannitol]
    serving: 1 cup (140 g)
    small_serving: a third of a cup (45 g)
    swaps: [carrot, parsnip, potato]
    aliases: [butternut, butternut pumpkin]
  carrot:
    level: low
    serving: 1 medium (75 g)
    artwork: carrot
  celeriac:
    level: low
    aliases: [celery root]
  parsnip:
    level: low
    serving: 1 medium (75 g)
  potato:
    level: low
    serving: 1 medium (150 g)
    aliases: [spud, new potato, russet, yukon gold, aloo, tatties, papas, patatas, fingerling]
    artwork: potato
  radish:
    level: low
    serving: 4 radishes (75 g)
  sweet potato:
    level: moderate
    groups: [mannitol]
    serving: 1 medium (150 g)
    small_serving: half a cup (75 g)
    swaps: [carrot, parsnip, potato]
    aliases: [kumara]
    artwork: roasted-sweet-potato
