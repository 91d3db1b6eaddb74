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
  banana pepper:
    level: low
    serving: 2 tablespoons (30 g)
    aliases: [pepperoncini, peperoncini]
    artwork: bell-pepper
  bean sprouts:
    level: low
    aliases: [beansprouts, mung bean sprouts, bean shoots]
    artwork: seedling
  bell pepper:
    level: moderate
    groups: [fructose]
    small_serving: a third of a cup (43 g)
    swaps: [green pepper, carrot]
    aliases: [capsicum, peppers, sweet pepper, mixed peppers]
    artwork: bell-pepper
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
  canned sweetcorn:
    level: low
    sources: [sweetcorn]
    aliases: [canned corn, tinned sweetcorn, tinned corn]
    artwork: ear-of-corn
  canned tomato:
    level: low
    serving: half a cup (100 g)
    sources: [tomato]
    aliases: [tinned tomato, crushed tomato]
    artwork: canned-food
  capers:
    level: low
    serving: 1 tablespoon (8 g)
    artwork: olive
  cauliflower:
    level: high
    groups: [mannitol]
    swaps: [broccoli, parsnip]
    aliases: [cauli, gobi, gobhi]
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
  cherry tomato:
    level: moderate
    groups: [fructose]
    serving: 5 tomatoes (75 g)
    small_serving: 3 tomatoes (45 g)
    swaps: [tomato, cucumber]
    sources: [tomato]
    aliases: [grape tomato, baby tomato]
    artwork: tomato
  courgette:
    level: low
    serving: a third of a cup (65 g)
    aliases: [zucchini, courgetti, zoodles, zucchini noodles, baby marrow]
    artwork: cucumber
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
  green beans:
    level: low
    serving: 15 beans (75 g)
    aliases: [french beans, string beans, haricots verts, fine beans]
    artwork: pea-pod
  green pepper:
    level: low
    sources: [bell pepper]
    aliases: [green bell pepper, green capsicum]
    artwork: bell-pepper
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
  passata:
    level: low
    serving: a quarter of a cup (72 g)
    sources: [tomato]
    aliases: [tomato passata]
    artwork: tomato
  peas:
    level: high
    groups: [fructans, gos]
    serving: half a cup (75 g)
    small_serving: 1 tablespoon (15 g)
    swaps: [green beans, edamame]
    aliases: [green peas, garden peas, petits pois, matar, mutter]
    artwork: pea-pod
  poblano:
    level: low
    serving: 1 pepper (45 g)
    aliases: [poblano pepper, anaheim pepper, padrón pepper, shishito, shishito pepper]
    artwork: bell-pepper
  red pepper:
    level: moderate
    groups: [fructose]
    small_serving: a third of a cup (43 g)
    swaps: [green pepper, carrot]
    sources: [bell pepper]
    aliases: [red bell pepper, red capsicum, pimento, piquillo pepper]
    artwork: bell-pepper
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
  sun-dried tomato:
    level: high
    groups: [fructose]
    serving: 6 pieces (25 g)
    small_serving: 2 pieces (8 g)
    swaps: [tomato]
    sources: [tomato]
    aliases: [sundried tomato, semi-dried tomato]
    artwork: tomato
  sweetcorn:
    level: moderate
    groups: [sorbitol]
    serving: 1 cob (85 g)
    small_serving: half a cob (38 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [corn, sweet corn, corn on the cob, corn kernels]
    artwork: ear-of-corn
  tomatillo:
    level: low
    artwork: tomato
  tomato:
    level: low
    serving: 1 small (65 g)
    aliases: [roma tomato, plum tomato, beef tomato, beefsteak tomato, vine tomato]
    artwork: tomato
  tomato paste:
    level: low
    serving: 2 tablespoons (28 g)
    sources: [tomato]
    aliases: [tomato purée, tomato concentrate]
    artwork: tomato
  vegetables:
    level: moderate
    groups: [fructans, mannitol]
    serving: 1 cup, mixed (150 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [veg, veggies, mixed vegetables, mixed veg, veges, crudités, verduras, sabzi]
  water chestnuts:
    level: low
    artwork: chestnut
  yellow pepper:
    level: moderate
    groups: [fructose]
    small_serving: a third of a cup (43 g)
    swaps: [green pepper, carrot]
    sources: [bell pepper]
    aliases: [yellow bell pepper, yellow capsicum, orange bell pepper]
    artwork: bell-pepper
