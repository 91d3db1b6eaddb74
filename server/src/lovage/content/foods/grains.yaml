category: grains
serving: 1 cup cooked (160 g)
artwork: sheaf-of-rice
entries:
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
  couscous:
    level: high
    groups: [fructans]
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [cous cous]
  oats:
    level: low
    serving: half a cup (50 g)
    aliases: [rolled oats, porridge oats, oat flakes, steel-cut oats]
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
  rye:
    level: high
    groups: [fructans, gos]
    swaps: [rice, quinoa, polenta]
    tags: [gluten]
  wheat:
    level: high
    groups: [fructans]
    swaps: [rice, quinoa, polenta]
    tags: [wheat, gluten]
    aliases: [whole wheat, wholewheat, wheat berries, durum, durum wheat]
