category: baking
serving: two thirds of a cup (100 g)
artwork: sheaf-of-rice
entries:
  agar:
    level: low
    serving: 1 teaspoon (3 g)
    aliases: [agar agar]
    artwork: jar
  almond flour:
    level: moderate
    groups: [gos]
    serving: half a cup (48 g)
    small_serving: a quarter of a cup (24 g)
    swaps: [gluten-free flour, rice flour]
    sources: [almonds]
    replaces: [flour]
    aliases: [ground almonds, almond meal]
  baking powder:
    level: low
    serving: 1 teaspoon (4 g)
    aliases: [baking soda, bicarbonate of soda, bicarb, cream of tartar]
    artwork: jar
  barley flour:
    level: high
    groups: [fructans, gos]
    swaps: [gluten-free flour, rice flour]
    tags: [gluten]
    sources: [barley]
  batter:
    level: high
    groups: [fructans]
    serving: 1 coating (50 g)
    swaps: [gluten-free flour, rice flour]
    tags: [wheat, gluten, fatty]
    sources: [wheat]
    aliases: [battered, beer batter, beer battered, tempura batter]
  buckwheat flour:
    level: low
    sources: [buckwheat]
    replaces: [flour]
  carob:
    level: high
    groups: [fructans]
    serving: 1 tablespoon (20 g)
    small_serving: 1 teaspoon (6 g)
    swaps: [cocoa powder]
    artwork: chocolate-bar
  chestnut flour:
    level: high
    groups: [fructans]
    swaps: [gluten-free flour, rice flour]
    sources: [chestnuts]
  chickpea flour:
    level: high
    groups: [gos]
    swaps: [gluten-free flour, rice flour]
    sources: [chickpeas]
    aliases: [gram flour, besan, garbanzo flour]
  cocoa powder:
    level: low
    serving: 2 heaped teaspoons (8 g)
    aliases: [cocoa, cocoa beans, cacao, cacao powder, cacao nibs]
    artwork: chocolate-bar
  coconut flour:
    level: high
    groups: [fructans, fructose, sorbitol]
    swaps: [gluten-free flour, rice flour]
    sources: [coconut]
    replaces: [flour]
  cornflour:
    level: low
    serving: 1 tablespoon (10 g)
    aliases: [cornstarch, corn starch, corn flour, maize starch]
  custard powder:
    level: low
    serving: 1 tablespoon (10 g)
    artwork: custard
  dough:
    level: high
    groups: [fructans]
    swaps: [gluten-free flour, rice flour]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [cookie dough]
  dumpling wrapper:
    level: high
    groups: [fructans]
    serving: 6 wrappers (50 g)
    swaps: [rice paper]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [wonton wrapper, wonton skin, wonton strips, spring roll wrapper]
    artwork: dumpling
  filo pastry:
    level: moderate
    groups: [fructans]
    serving: 2 sheets (40 g)
    small_serving: 1 sheet (20 g)
    swaps: [gluten-free flour, rice flour]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [filo, phyllo, phyllo dough, fillo, filo dough]
  flour:
    level: high
    groups: [fructans]
    swaps: [gluten-free flour, rice flour]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases:
      [wheat flour, plain flour, all-purpose flour, self-raising flour, bread flour,
       wholemeal flour, atta, maida]
  gelatine:
    level: low
    serving: 1 tablespoon (10 g)
    aliases: [gelatin]
    artwork: jar
  gluten-free flour:
    level: low
    replaces: [flour]
  guar gum:
    level: low
    serving: 1 teaspoon (3 g)
    artwork: jar
  icing:
    level: low
    serving: 2 tablespoons (30 g)
    sources: [sugar]
    aliases: [frosting, buttercream, fondant, sprinkles, frosted]
    artwork: cupcake
  lupin flour:
    level: high
    groups: [gos]
    swaps: [gluten-free flour, rice flour]
    aliases: [lupin]
  malt:
    level: moderate
    groups: [fructans]
    serving: 1 tablespoon (20 g)
    swaps: [maple syrup]
    tags: [gluten]
    sources: [barley]
    aliases: [malt extract, malted]
  marzipan:
    level: moderate
    groups: [gos]
    serving: 40 g
    swaps: [dark chocolate]
    sources: [almonds]
    aliases: [almond paste, frangipane]
    artwork: candy
  millet flour:
    level: low
    sources: [millet]
    replaces: [flour]
  oat flour:
    level: low
    serving: half a cup (50 g)
    sources: [oats]
    replaces: [flour]
  pastry:
    level: high
    groups: [fructans]
    serving: 1 portion (60 g)
    swaps: [gluten-free flour, rice flour]
    tags: [wheat, gluten, fatty]
    sources: [wheat]
    aliases: [puff pastry, shortcrust, shortcrust pastry, pie crust]
    artwork: pie
  pectin:
    level: low
    serving: 1 teaspoon (3 g)
    artwork: jar
  potato starch:
    level: low
    sources: [potato]
    aliases: [potato flour]
  quinoa flour:
    level: low
    sources: [quinoa]
    replaces: [flour]
  rice flour:
    level: low
    sources: [rice]
    replaces: [flour]
  rice paper:
    level: low
    serving: 3 sheets (30 g)
    sources: [rice]
    artwork: flatbread
  rose water:
    level: low
    serving: 1 teaspoon (5 ml)
    aliases: [rosewater, orange blossom water]
    artwork: blossom
  rye flour:
    level: high
    groups: [fructans, gos]
    swaps: [gluten-free flour, rice flour]
    tags: [gluten]
    sources: [rye]
  sorghum flour:
    level: low
    sources: [sorghum]
    replaces: [flour]
  soy flour:
    level: high
    groups: [fructans, gos]
    swaps: [gluten-free flour, rice flour]
    sources: [soybeans]
    aliases: [soya flour]
  spelt flour:
    level: high
    groups: [fructans]
    swaps: [gluten-free flour, rice flour]
    tags: [gluten]
    sources: [spelt]
  tapioca flour:
    level: low
    aliases: [tapioca starch, cassava flour, arrowroot]
  teff flour:
    level: low
    sources: [teff]
    replaces: [flour]
  vanilla:
    level: low
    serving: 1 teaspoon (5 ml)
    aliases: [vanilla extract, vanilla bean, vanilla essence, vanilla pod]
    artwork: blossom
  xanthan gum:
    level: low
    serving: 1 teaspoon (3 g)
    artwork: jar
  yeast:
    level: low
    serving: 1 teaspoon (3 g)
    artwork: jar
