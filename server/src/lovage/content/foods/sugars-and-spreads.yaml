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
  apple syrup:
    level: high
    groups: [fructose, sorbitol]
    swaps: [maple syrup, sugar]
    sources: [apple]
    aliases: [fruit juice concentrate]
  apricot jam:
    level: high
    groups: [sorbitol]
    serving: 2 tablespoons (40 g)
    swaps: [strawberry jam, marmalade]
    sources: [apricot, jam]
    artwork: jar
  blackberry jam:
    level: high
    groups: [sorbitol]
    serving: 2 tablespoons (40 g)
    swaps: [strawberry jam, marmalade]
    sources: [blackberries, jam]
    artwork: jar
  blueberry jam:
    level: low
    sources: [blueberries, jam]
    artwork: jar
  brown sugar:
    level: low
    serving: 1 tablespoon (12 g)
    sources: [sugar]
    aliases: [demerara, muscovado, palm sugar, jaggery]
    artwork: spoon
  caramel:
    level: moderate
    groups: [lactose]
    serving: 2 tablespoons (40 g)
    swaps: [maple syrup, sugar]
    tags: [dairy]
    sources: [milk, sugar]
    aliases: [caramel sauce, butterscotch, toffee sauce]
    artwork: candy
  cherry jam:
    level: high
    groups: [fructose, sorbitol]
    serving: 2 tablespoons (40 g)
    swaps: [strawberry jam, marmalade]
    sources: [cherries, jam]
    artwork: jar
  chocolate sauce:
    level: moderate
    groups: [lactose]
    serving: 2 tablespoons (40 g)
    swaps: [maple syrup, sugar]
    tags: [dairy]
    sources: [chocolate, milk]
    aliases: [hot fudge, chocolate syrup, ganache, fudge sauce]
    artwork: chocolate-bar
  chocolate spread:
    level: moderate
    groups: [lactose]
    serving: 2 tablespoons (40 g)
    small_serving: 1 tablespoon (20 g)
    swaps: [peanut butter]
    tags: [dairy]
    sources: [chocolate, hazelnuts, milk]
    aliases: [nutella, hazelnut spread]
    artwork: jar
  coconut nectar:
    level: moderate
    groups: [fructans]
    small_serving: 1 teaspoon (5 g)
    swaps: [maple syrup, sugar]
    aliases: [coconut syrup]
  coconut sugar:
    level: moderate
    groups: [fructans]
    small_serving: 1 teaspoon (4 g)
    swaps: [maple syrup, sugar]
    artwork: spoon
  date syrup:
    level: high
    groups: [fructans]
    swaps: [maple syrup, sugar]
    sources: [dates]
  dulce de leche:
    level: high
    groups: [lactose]
    serving: 2 tablespoons (40 g)
    swaps: [maple syrup, sugar]
    tags: [dairy]
    sources: [milk]
    aliases: [cajeta]
    artwork: jar
  erythritol:
    level: low
    serving: 1 teaspoon (4 g)
    artwork: spoon
  fig jam:
    level: high
    groups: [fructose]
    serving: 2 tablespoons (40 g)
    swaps: [strawberry jam, marmalade]
    sources: [fig, jam]
    artwork: jar
  glucose syrup:
    level: low
    aliases: [glucose, dextrose, corn syrup, simple syrup, sugar syrup]
  golden syrup:
    level: moderate
    groups: [fructans]
    small_serving: 1 teaspoon (7 g)
    swaps: [maple syrup, sugar]
  grape jelly:
    level: high
    groups: [fructose]
    serving: 2 tablespoons (40 g)
    swaps: [strawberry jam, marmalade]
    sources: [grapes, jam]
    artwork: jar
  grenadine:
    level: moderate
    groups: [fructose]
    swaps: [maple syrup, sugar]
  high-fructose corn syrup:
    level: high
    groups: [fructose]
    swaps: [maple syrup, sugar]
    aliases: [hfcs, glucose-fructose syrup, fructose syrup]
  honey:
    level: high
    groups: [fructose]
    small_serving: 1 teaspoon (7 g)
    swaps: [maple syrup, sugar]
    aliases: [honeyed]
  jam:
    level: moderate
    groups: [fructose]
    serving: 2 tablespoons (40 g)
    small_serving: 2 teaspoons (13 g)
    swaps: [strawberry jam, marmalade]
    aliases: [preserves, conserve, compote, coulis]
    artwork: jar
  lemon curd:
    level: low
    tags: [dairy]
    sources: [lemon, egg, butter]
    artwork: jar
  maple syrup:
    level: low
    serving: 2 tablespoons (50 g)
    aliases: [maple]
    artwork: maple-leaf
  marmalade:
    level: low
    serving: 2 tablespoons (40 g)
    sources: [orange]
    artwork: jar
  molasses:
    level: high
    groups: [fructans, fructose]
    small_serving: 1 teaspoon (5 g)
    swaps: [maple syrup, sugar]
    aliases: [treacle, black treacle]
  polyol sweetener:
    level: high
    groups: [sorbitol, mannitol]
    serving: 2 teaspoons (8 g)
    swaps: [stevia, sugar]
    aliases: [xylitol, maltitol, isomalt, sugar alcohol, polyol]
    artwork: spoon
  raspberry jam:
    level: low
    serving: 2 tablespoons (40 g)
    sources: [raspberries, jam]
    artwork: jar
  rice syrup:
    level: low
    aliases: [rice malt syrup, brown rice syrup]
  stevia:
    level: low
    serving: 2 sachets (2 g)
    aliases: [monk fruit, truvia]
    artwork: spoon
  strawberry jam:
    level: low
    serving: 2 tablespoons (40 g)
    sources: [strawberries, jam]
    artwork: jar
  sugar:
    level: low
    serving: 1 tablespoon (12 g)
    aliases: [white sugar, caster sugar, cane sugar, icing sugar, powdered sugar, sucrose]
    artwork: spoon
  sweetener:
    level: low
    serving: 2 sachets (2 g)
    aliases: [aspartame, sucralose, saccharin, splenda, artificial sweetener]
    artwork: spoon
  syrup:
    level: moderate
    groups: [fructose]
    small_serving: 1 teaspoon (7 g)
    swaps: [maple syrup, sugar]
    aliases: [pancake syrup, flavoured syrup]
  yacon syrup:
    level: high
    groups: [fructans]
    swaps: [maple syrup, sugar]
    aliases: [yacon]
