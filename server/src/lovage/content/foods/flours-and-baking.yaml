category: baking
serving: two thirds of a cup (100 g)
artwork: sheaf-of-rice
entries:
  buckwheat flour:
    level: low
    sources: [buckwheat]
    replaces: [flour]
  cornflour:
    level: low
    serving: 1 tablespoon (10 g)
    aliases: [cornstarch, corn starch, corn flour, maize starch]
  flour:
    level: high
    groups: [fructans]
    swaps: [gluten-free flour, rice flour]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases:
      [wheat flour, plain flour, all-purpose flour, self-raising flour, bread flour,
       wholemeal flour, atta, maida]
  gluten-free flour:
    level: low
    replaces: [flour]
    aliases: [gf flour]
  pastry:
    level: high
    groups: [fructans]
    serving: 1 portion (60 g)
    swaps: [gluten-free flour, rice flour]
    tags: [wheat, gluten, fatty]
    sources: [wheat]
    aliases: [puff pastry, shortcrust, shortcrust pastry, pie crust]
    artwork: pie
  rice flour:
    level: low
    sources: [rice]
    replaces: [flour]
