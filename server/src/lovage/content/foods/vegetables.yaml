category: vegetables
serving: 75 g
artwork: broccoli
entries:
  alfalfa sprouts:
    level: low
    aliases: [alfalfa]
    artwork: seedling
  artichoke:
    level: high
    groups: [fructans]
    serving: 1 small (50 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [globe artichoke, artichoke hearts, carciofi]
  asparagus:
    level: high
    groups: [fructans, fructose]
    serving: 5 spears (75 g)
    small_serving: 1 spear (12 g)
    swaps: [carrot, green beans, aubergine]
    artwork: seedling
  aubergine:
    level: low
    aliases: [eggplant, egg plant, brinjal, baingan, melanzane]
    artwork: eggplant
  baby corn:
    level: low
    aliases: [babycorn, baby sweetcorn]
    artwork: ear-of-corn
  bamboo shoots:
    level: low
    aliases: [bamboo, menma]
    artwork: seedling
  bean sprouts:
    level: low
    aliases: [beansprouts, mung bean sprouts, bean shoots]
    artwork: seedling
  bitter melon:
    level: high
    groups: [gos]
    small_serving: 3 thin slices (15 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [karela, bitter gourd]
    artwork: cucumber
  bottle gourd:
    level: low
    aliases: [lauki, calabash]
    artwork: cucumber
  broccoli:
    level: low
    serving: three quarters of a cup of florets (75 g)
    aliases: [broccoli florets, calabrese]
  broccoli sprouts:
    level: low
    serving: half a cup (20 g)
    artwork: seedling
  broccoli stalks:
    level: moderate
    groups: [fructose]
    small_serving: a third of a cup (45 g)
    swaps: [carrot, green beans, aubergine]
    sources: [broccoli]
    aliases: [broccoli stems]
  broccolini:
    level: moderate
    groups: [fructose]
    small_serving: half a cup, mostly stalks (45 g)
    swaps: [carrot, green beans, aubergine]
    sources: [broccoli]
    aliases: [tenderstem, tenderstem broccoli, sprouting broccoli]
  canned artichoke:
    level: moderate
    groups: [fructans]
    serving: half a cup (90 g)
    small_serving: 1 heart, drained (30 g)
    swaps: [carrot, green beans, aubergine]
    sources: [artichoke]
    aliases: [tinned artichoke]
    artwork: canned-food
  canned sweetcorn:
    level: low
    sources: [sweetcorn]
    aliases: [canned corn, tinned sweetcorn, tinned corn]
    artwork: ear-of-corn
  capers:
    level: low
    serving: 1 tablespoon (8 g)
    artwork: olive
  cardoon:
    level: high
    groups: [fructans]
    swaps: [carrot, green beans, aubergine]
  cauliflower:
    level: high
    groups: [mannitol]
    swaps: [broccoli, parsnip]
    aliases: [cauliflower steak, cauli, gobi, gobhi]
  cauliflower rice:
    level: high
    groups: [mannitol]
    swaps: [rice, quinoa]
    sources: [cauliflower]
    aliases: [riced cauliflower]
  celery:
    level: high
    groups: [mannitol]
    serving: 2 sticks (75 g)
    small_serving: a quarter of a stick (10 g)
    swaps: [celeriac, carrot]
    artwork: leafy-green
  chayote:
    level: low
    aliases: [choko]
    artwork: cucumber
  courgette:
    level: low
    serving: a third of a cup (65 g)
    aliases: [zucchini, courgetti, zoodles, zucchini noodles, baby marrow]
    artwork: cucumber
  courgette flowers:
    level: low
    serving: 3 flowers (30 g)
    aliases: [zucchini flowers, squash blossoms, zucchini blossoms]
    artwork: blossom
  cucumber:
    level: low
    aliases: [cuke, lebanese cucumber]
    artwork: cucumber
  fennel:
    level: moderate
    groups: [fructans, mannitol]
    small_serving: half a cup (48 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [fennel bulb]
  gherkin:
    level: low
    serving: 2 small (30 g)
    sources: [cucumber]
    aliases: [pickle, dill pickle, cornichon, pickled cucumber, pickle chips, dill pickle chips]
    artwork: pickle
  giardiniera:
    level: moderate
    groups: [fructans, mannitol]
    serving: half a cup (70 g)
    swaps: [gherkin]
    sources: [cauliflower, celery]
    aliases: [pickled vegetables]
    artwork: jar
  green beans:
    level: low
    serving: 15 beans (75 g)
    aliases: [french beans, string beans, haricots verts, fine beans]
    artwork: pea-pod
  hearts of palm:
    level: low
    aliases: [palm hearts, heart of palm]
    artwork: palm-tree
  mangetout:
    level: high
    groups: [fructans, mannitol]
    small_serving: 5 pods (16 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [snow peas, mange tout, pea pods]
    artwork: pea-pod
  marrow:
    level: low
    serving: a third of a cup (65 g)
    sources: [courgette]
    artwork: cucumber
  mushroom:
    level: high
    groups: [mannitol]
    swaps: [oyster mushroom]
    aliases: [button mushroom, chestnut mushroom, cremini, crimini, champignon, funghi]
    artwork: brown-mushroom
  mushy peas:
    level: high
    groups: [fructans, gos]
    serving: half a cup (75 g)
    small_serving: 1 tablespoon (15 g)
    swaps: [green beans, edamame]
    sources: [peas]
    aliases: [marrowfat peas]
    artwork: pea-pod
  nopales:
    level: low
    aliases: [cactus, nopal]
    artwork: cactus
  okra:
    level: low
    aliases: [bhindi]
  olives:
    level: low
    serving: 15 small (60 g)
    aliases: [black olives, green olives, kalamata olives, kalamata]
    artwork: olive
  oyster mushroom:
    level: low
    sources: [mushroom]
    artwork: brown-mushroom
  peas:
    level: high
    groups: [fructans, gos]
    serving: half a cup (75 g)
    small_serving: 1 tablespoon (15 g)
    swaps: [green beans, edamame]
    aliases: [green peas, garden peas, petits pois, matar, mutter]
    artwork: pea-pod
  romanesco:
    level: moderate
    groups: [mannitol]
    swaps: [carrot, green beans, aubergine]
  runner beans:
    level: low
    artwork: pea-pod
  snake beans:
    level: low
    aliases: [yardlong beans, long beans]
    artwork: pea-pod
  sugar snap peas:
    level: high
    groups: [fructose]
    small_serving: 4 pods (14 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [snap peas, sugar snaps]
    artwork: pea-pod
  sweetcorn:
    level: moderate
    groups: [sorbitol]
    serving: 1 cob (85 g)
    small_serving: half a cob (38 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [corn, sweet corn, corn on the cob, corn kernels]
    artwork: ear-of-corn
  vegetables:
    level: moderate
    groups: [fructans, mannitol]
    serving: 1 cup, mixed (150 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [veg, veggies, mixed vegetables, mixed veg, veges, crudités, verduras, sabzi]
  water chestnuts:
    level: low
    artwork: chestnut
  winter melon:
    level: low
    aliases: [wax gourd]
    artwork: melon
