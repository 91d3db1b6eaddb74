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
  burdock:
    level: high
    groups: [fructans]
    swaps: [carrot, parsnip, potato]
    aliases: [burdock root, gobo]
  butternut squash:
    level: high
    groups: [gos, mannitol]
    serving: 1 cup (140 g)
    small_serving: a third of a cup (45 g)
    swaps: [carrot, parsnip, potato]
    aliases: [butternut, butternut pumpkin]
  canned pumpkin:
    level: moderate
    groups: [fructans, gos]
    serving: half a cup (120 g)
    small_serving: a third of a cup (75 g)
    swaps: [carrot, parsnip, potato]
    sources: [pumpkin]
    aliases: [pumpkin purée]
    artwork: canned-food
  carrot:
    level: low
    serving: 1 medium (75 g)
    artwork: carrot
  cassava:
    level: low
    aliases: [yuca, manioc]
  celeriac:
    level: low
    aliases: [celery root]
  daikon:
    level: low
    sources: [radish]
    aliases: [mooli, white radish, daikon radish]
  jerusalem artichoke:
    level: high
    groups: [fructans]
    swaps: [carrot, parsnip, potato]
    aliases: [sunchoke]
  jicama:
    level: low
    aliases: [yam bean]
  kohlrabi:
    level: low
  lotus root:
    level: moderate
    groups: [fructans]
    serving: 1 cup (150 g)
    small_serving: half a cup (75 g)
    swaps: [carrot, parsnip, potato]
    aliases: [renkon]
  parsnip:
    level: low
    serving: 1 medium (75 g)
  pattypan squash:
    level: low
    aliases: [summer squash, yellow squash, button squash]
  pickled beetroot:
    level: low
    sources: [beetroot]
    aliases: [pickled beet, canned beetroot]
  plantain:
    level: low
    serving: 1 medium (150 g)
    aliases: [plátano, tostones, maduros]
    artwork: banana
  potato:
    level: low
    serving: 1 medium (150 g)
    aliases: [spud, new potato, russet, yukon gold, aloo, tatties, papas, patatas, fingerling]
    artwork: potato
  pumpkin:
    level: low
    aliases: [kent pumpkin, japanese pumpkin, kabocha, kabocha squash]
  purple yam:
    level: low
    sources: [yam]
    aliases: [ube]
    artwork: roasted-sweet-potato
  radish:
    level: low
    serving: 4 radishes (75 g)
  salsify:
    level: high
    groups: [fructans]
    swaps: [carrot, parsnip, potato]
    aliases: [scorzonera]
  spaghetti squash:
    level: low
  squash:
    level: moderate
    groups: [gos, mannitol]
    serving: 1 cup (140 g)
    small_serving: a third of a cup (45 g)
    swaps: [carrot, parsnip, potato]
    aliases: [winter squash, acorn squash, delicata squash]
  swede:
    level: low
    aliases: [rutabaga, neeps]
  sweet potato:
    level: moderate
    groups: [mannitol]
    serving: 1 medium (150 g)
    small_serving: half a cup (75 g)
    swaps: [carrot, parsnip, potato]
    aliases: [kumara]
    artwork: roasted-sweet-potato
  taro:
    level: moderate
    groups: [gos]
    serving: 1 cup (160 g)
    small_serving: half a cup (75 g)
    swaps: [carrot, parsnip, potato]
    aliases: [dasheen]
  turnip:
    level: low
  yam:
    level: low
    artwork: roasted-sweet-potato
