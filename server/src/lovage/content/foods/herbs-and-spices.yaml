category: herbs and spices
serving: 1 teaspoon (2 g)
artwork: herb
entries:
  asafoetida:
    level: low
    serving: 1 pinch
    aliases: [hing, asafetida]
  basil:
    level: low
    serving: 1 handful (16 g)
    aliases: [thai basil, holy basil]
  black pepper:
    level: low
    serving: 1 pinch
    aliases: [pepper, peppercorn, white pepper]
    artwork: salt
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
  cinnamon:
    level: low
  coriander:
    level: low
    serving: 1 handful (16 g)
    aliases: [cilantro, dhania]
  cumin:
    level: low
    aliases: [jeera, cumin seeds]
  ginger:
    level: low
    serving: 1 teaspoon (5 g)
    aliases: [ginger root]
    artwork: ginger-root
  jalapeño:
    level: low
    serving: 1 small (11 g)
    tags: [spicy]
    sources: [chilli]
    aliases: [jalapeño pepper]
    artwork: hot-pepper
  oregano:
    level: low
  paprika:
    level: low
    aliases: [smoked paprika, pimentón]
  parsley:
    level: low
    serving: 1 handful (16 g)
  rosemary:
    level: low
  salt:
    level: low
    serving: 1 pinch
    aliases: [sea salt]
    artwork: salt
  thyme:
    level: low
  turmeric:
    level: low
    aliases: [haldi]
