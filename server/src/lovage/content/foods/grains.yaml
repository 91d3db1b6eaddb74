category: grains
serving: 1 cup cooked (160 g)
artwork: sheaf-of-rice
entries:
  amaranth:
    level: moderate
    groups: [fructans, gos]
    small_serving: a quarter of a cup, puffed (10 g)
    swaps: [rice, quinoa, polenta]
  barley:
    level: high
    groups: [fructans, gos]
    swaps: [rice, quinoa, polenta]
    tags: [gluten]
    aliases: [pearl barley]
  brown rice:
    level: low
    serving: 1 cup cooked (190 g)
    sources: [rice]
    aliases: [wholegrain rice]
    artwork: cooked-rice
  buckwheat:
    level: low
    aliases: [buckwheat groats, kasha]
  bulgur:
    level: high
    groups: [fructans]
    small_serving: a quarter of a cup cooked (44 g)
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [bulgur wheat, bulghur, burghul, cracked wheat, bulgar]
  couscous:
    level: high
    groups: [fructans]
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [cous cous]
  farro:
    level: high
    groups: [fructans]
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [emmer, einkorn, kamut]
  fonio:
    level: low
  freekeh:
    level: high
    groups: [fructans, gos]
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    sources: [wheat]
  grains:
    level: moderate
    groups: [fructans]
    small_serving: half a cup cooked (70 g)
    swaps: [rice, quinoa, polenta]
    tags: [gluten]
    aliases: [whole grains, mixed grains, ancient grains]
  hominy:
    level: low
    artwork: ear-of-corn
  millet:
    level: low
    aliases: [bajra, ragi]
  oat bran:
    level: low
    serving: 2 tablespoons (22 g)
    sources: [oats]
    aliases: [oatbran]
  oats:
    level: low
    serving: half a cup (50 g)
    aliases: [rolled oats, porridge oats, oat flakes, steel-cut oats]
  pearl couscous:
    level: high
    groups: [fructans]
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    sources: [couscous]
    aliases: [israeli couscous, giant couscous, fregola]
  polenta:
    level: low
    aliases: [cornmeal, corn meal, maize, grits, masa, masa harina]
  quinoa:
    level: low
  rice:
    level: low
    serving: 1 cup cooked (190 g)
    aliases:
      [white rice, basmati, basmati rice, jasmine rice, sticky rice, sushi rice, arborio rice,
       risotto rice, arroz, chawal]
    artwork: cooked-rice
  rice bran:
    level: low
    serving: 2 tablespoons (16 g)
    sources: [rice]
  rye:
    level: high
    groups: [fructans, gos]
    swaps: [rice, quinoa, polenta]
    tags: [gluten]
  semolina:
    level: high
    groups: [fructans]
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [sooji, rava, farina, cream of wheat]
  sorghum:
    level: low
    aliases: [jowar]
  spelt:
    level: high
    groups: [fructans]
    swaps: [rice, quinoa, polenta]
    tags: [gluten]
    aliases: [spelt berries]
  tapioca:
    level: low
    aliases: [sago, tapioca pearls, boba]
  teff:
    level: low
  wheat:
    level: high
    groups: [fructans]
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    aliases: [whole wheat, wholewheat, wheat berries, durum, durum wheat]
  wheat bran:
    level: high
    groups: [fructans]
    serving: 2 tablespoons (12 g)
    small_serving: half a tablespoon (5 g)
    swaps: [oat bran]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [bran]
  wheatgerm:
    level: high
    groups: [fructans, gos]
    serving: 2 tablespoons (15 g)
    swaps: [oat bran]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [wheat germ]
  wild rice:
    level: low
    aliases: [black rice, red rice]
    artwork: cooked-rice
