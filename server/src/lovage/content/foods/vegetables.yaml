category: vegetables
serving: 75 g
artwork: broccoli
entries:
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
  broccoli:
    level: low
    serving: three quarters of a cup of florets (75 g)
    aliases: [broccoli florets, calabrese]
  canned tomato:
    level: low
    serving: half a cup (100 g)
    sources: [tomato]
    aliases: [tinned tomato, crushed tomato]
    artwork: canned-food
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
  mushroom:
    level: high
    groups: [mannitol]
    swaps: [oyster mushroom]
    aliases: [button mushroom, chestnut mushroom, cremini, crimini, champignon, funghi]
    artwork: brown-mushroom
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
  red pepper:
    level: moderate
    groups: [fructose]
    small_serving: a third of a cup (43 g)
    swaps: [green pepper, carrot]
    sources: [bell pepper]
    aliases: [red bell pepper, red capsicum, pimento, piquillo pepper]
    artwork: bell-pepper
  sweetcorn:
    level: moderate
    groups: [sorbitol]
    serving: 1 cob (85 g)
    small_serving: half a cob (38 g)
    swaps: [carrot, green beans, aubergine]
    aliases: [corn, sweet corn, corn on the cob, corn kernels]
    artwork: ear-of-corn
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
