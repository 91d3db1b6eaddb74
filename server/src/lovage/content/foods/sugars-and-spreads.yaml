category: sugars and spreads
serving: 1 tablespoon (20 g)
artwork: honey-pot
entries:
  agave syrup:
    level: high
    groups: [fructans, fructose]
    small_serving: 1 teaspoon (5 g)
    swaps: [maple syrup, sugar]
    aliases: [agave, agave nectar]
  honey:
    level: high
    groups: [fructose]
    small_serving: 1 teaspoon (7 g)
    swaps: [maple syrup, sugar]
    aliases: [honeyed]
  maple syrup:
    level: low
    serving: 2 tablespoons (50 g)
    aliases: [maple]
    artwork: maple-leaf
  sugar:
    level: low
    serving: 1 tablespoon (12 g)
    aliases: [white sugar, caster sugar, cane sugar, icing sugar, powdered sugar, sucrose]
    artwork: spoon
