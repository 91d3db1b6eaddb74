category: herbs and spices
serving: 1 teaspoon (2 g)
artwork: herb
entries:
  ajwain:
    level: low
  allspice:
    level: low
  amchur:
    level: low
    sources: [mango]
    aliases: [amchoor, mango powder]
  annatto:
    level: low
    aliases: [achiote]
  asafoetida:
    level: low
    serving: 1 pinch
    aliases: [hing, asafetida]
  basil:
    level: low
    serving: 1 handful (16 g)
    aliases: [thai basil, holy basil]
  bay leaf:
    level: low
    serving: 2 leaves
  black pepper:
    level: low
    serving: 1 pinch
    aliases: [pepper, peppercorn, white pepper]
    artwork: salt
  cajun seasoning:
    level: high
    groups: [fructans]
    serving: 2 teaspoons (6 g)
    swaps: [cumin, paprika, asafoetida]
    tags: [spicy]
    sources: [seasoning mix]
    aliases: [cajun, creole, blackened, berbere]
    artwork: salt
  caraway:
    level: low
    aliases: [caraway seeds]
  cardamom:
    level: low
  cayenne:
    level: low
    serving: half a teaspoon (1 g)
    tags: [spicy]
    sources: [chilli]
    aliases: [cayenne pepper, gochugaru, aleppo pepper]
    artwork: hot-pepper
  celery seed:
    level: low
    aliases: [celery salt]
  chervil:
    level: low
  chilli:
    level: low
    serving: 1 small (11 g)
    tags: [spicy]
    aliases:
      [chili, chile, chilli pepper, chili pepper, chile pepper, hot pepper, red chilli,
       green chilli, bird's eye chilli]
    artwork: hot-pepper
  chilli flakes:
    level: low
    serving: half a teaspoon (1 g)
    tags: [spicy]
    sources: [chilli]
    aliases: [chili flakes, red pepper flakes, crushed red pepper]
    artwork: hot-pepper
  chilli powder:
    level: low
    serving: 1 teaspoon, with no garlic (2 g)
    tags: [spicy]
    sources: [chilli]
    aliases: [chili powder]
    artwork: hot-pepper
  chipotle:
    level: moderate
    groups: [fructose]
    serving: 1 chilli (15 g)
    swaps: [paprika, chilli]
    tags: [spicy]
    sources: [chilli]
    aliases: [ancho, guajillo, chipotle pepper]
    artwork: hot-pepper
  cinnamon:
    level: low
  cloves:
    level: low
  coriander:
    level: low
    serving: 1 handful (16 g)
    aliases: [cilantro, dhania]
  coriander seeds:
    level: low
    aliases: [ground coriander]
  cumin:
    level: low
    aliases: [jeera, cumin seeds]
  curry leaves:
    level: low
    serving: 10 leaves
  curry powder:
    level: low
    serving: 1 teaspoon, with no onion or garlic (2 g)
    tags: [spicy]
  dill:
    level: low
  dukkah:
    level: low
    sources: [hazelnuts, sesame seeds]
    artwork: salt
  epazote:
    level: low
  everything seasoning:
    level: high
    groups: [fructans]
    serving: 2 teaspoons (6 g)
    swaps: [cumin, paprika, asafoetida]
    sources: [seasoning mix, sesame seeds]
    aliases: [everything bagel seasoning]
    artwork: salt
  fennel seeds:
    level: low
  fenugreek:
    level: low
    aliases: [methi]
  five spice:
    level: low
    aliases: [chinese five spice]
  furikake:
    level: low
    sources: [nori, sesame seeds]
    artwork: salt
  galangal:
    level: low
    aliases: [galanga]
    artwork: ginger-root
  garam masala:
    level: low
    aliases: [ras el hanout, baharat]
  ginger:
    level: low
    serving: 1 teaspoon (5 g)
    aliases: [ginger root]
    artwork: ginger-root
  habanero:
    level: low
    serving: 1 small (11 g)
    tags: [spicy]
    sources: [chilli]
    aliases: [scotch bonnet, ghost pepper, serrano]
    artwork: hot-pepper
  herbs:
    level: low
    aliases: [mixed herbs, herbes de provence, herbed, bouquet garni]
  italian seasoning:
    level: low
    serving: 1 teaspoon, with no garlic (2 g)
    aliases: [italian herbs]
  jalapeño:
    level: low
    serving: 1 small (11 g)
    tags: [spicy]
    sources: [chilli]
    aliases: [jalapeño pepper]
    artwork: hot-pepper
  juniper berries:
    level: low
    aliases: [juniper]
  lavender:
    level: low
  lemon balm:
    level: low
    aliases: [lemon verbena]
  lemon pepper:
    level: high
    groups: [fructans]
    serving: 2 teaspoons (6 g)
    swaps: [cumin, paprika, asafoetida]
    sources: [seasoning mix]
    artwork: salt
  lemongrass:
    level: low
    serving: 1 stalk (10 g)
    aliases: [lemon grass]
  lime leaves:
    level: low
    serving: 3 leaves
    aliases: [makrut lime leaves, kaffir lime leaves]
  lovage:
    level: low
  marjoram:
    level: low
  mint:
    level: low
    serving: 1 handful (16 g)
    aliases: [peppermint, spearmint]
  mixed spice:
    level: low
    aliases: [pumpkin spice, pumpkin pie spice]
  msg:
    level: low
    serving: 1 pinch
    aliases: [monosodium glutamate]
    artwork: salt
  mustard seeds:
    level: low
  nettle:
    level: low
  nigella seeds:
    level: low
    aliases: [kalonji]
  nutmeg:
    level: low
    aliases: [mace]
  oregano:
    level: low
  pandan:
    level: low
    serving: 1 leaf
  paprika:
    level: low
    aliases: [smoked paprika, pimentón]
  parsley:
    level: low
    serving: 1 handful (16 g)
  rosemary:
    level: low
  saffron:
    level: low
    serving: 1 pinch
  sage:
    level: low
  salt:
    level: low
    serving: 1 pinch
    aliases: [sea salt]
    artwork: salt
  seasoning mix:
    level: high
    groups: [fructans]
    serving: 2 teaspoons (6 g)
    swaps: [cumin, paprika, asafoetida]
    sources: [salt, onion powder, garlic powder]
    aliases:
      [taco seasoning, fajita seasoning, spice rub, dry rub, seasoned salt, chicken salt, old bay,
       rub, rubbed]
    artwork: salt
  shiso:
    level: low
    aliases: [perilla]
  sichuan pepper:
    level: low
    tags: [spicy]
    aliases: [szechuan pepper, sichuan peppercorn, togarashi]
  sorrel:
    level: low
  star anise:
    level: low
    aliases: [anise, aniseed]
  sumac:
    level: low
  tarragon:
    level: low
  thyme:
    level: low
  turmeric:
    level: low
    aliases: [haldi]
  za'atar:
    level: low
    aliases: [zatar]
