category: desserts
serving: 1 portion
artwork: custard
entries:
  affogato:
    ingredients: [ice cream, espresso]
    artwork: ice-cream
  apple crumble:
    ingredients: [crumble, apple]
    aliases: [apple crisp]
    artwork: pie
  banana split:
    ingredients: [sundae, ripe banana]
    artwork: ice-cream
  bread and butter pudding:
    ingredients: [bread, custard, raisins, butter]
    aliases: [bread pudding]
  chocolate mousse:
    ingredients: [mousse, dark chocolate]
  crème brûlée:
    ingredients: [cream, egg, sugar, vanilla]
    aliases: [crema catalana]
  crème caramel:
    ingredients: [milk, egg, sugar]
    aliases: [flan]
  crumble:
    ingredients: [flour, butter, sugar]
    aliases: [cobbler, streusel]
    artwork: pie
  eton mess:
    ingredients: [meringue, whipped cream, strawberries]
    artwork: ice-cream
  gulab jamun:
    ingredients: [milk powder, flour, sugar]
    tags: [fatty]
    aliases: [gulab jamoon]
    artwork: dango
  jalebi:
    ingredients: [flour, sugar, yoghurt]
    tags: [fatty]
    artwork: pretzel
  kulfi:
    ingredients: [condensed milk, pistachios, cardamom]
    artwork: ice-cream
  ladoo:
    ingredients: [chickpea flour, ghee, sugar]
    aliases: [laddu]
    artwork: dango
  mango sticky rice:
    ingredients: [rice, mango, coconut milk, sugar]
    artwork: mango
  mochi:
    ingredients: [rice flour, sugar, adzuki beans]
    aliases: [daifuku]
    artwork: dango
  mousse:
    ingredients: [cream, egg, sugar]
    aliases: [fruit fool, posset]
  panna cotta:
    ingredients: [cream, milk, sugar, gelatine]
    aliases: [pannacotta]
  pavlova:
    ingredients: [meringue, whipped cream, strawberries, kiwi, passion fruit]
    artwork: shortcake
  pudding:
    ingredients: [milk, sugar, cornflour]
    aliases: [blancmange, angel delight]
  rasmalai:
    ingredients: [paneer, milk, sugar, pistachios]
    aliases: [ras malai, rasgulla, barfi, burfi]
  rice pudding:
    ingredients: [rice, milk, sugar]
    aliases: [kheer, arroz con leche]
  sticky toffee pudding:
    ingredients: [cake, dates, caramel]
    aliases: [sticky date pudding]
  sundae:
    ingredients: [ice cream, chocolate sauce, whipped cream]
    aliases: [mcflurry, blizzard, knickerbocker glory]
    artwork: ice-cream
  tiramisu:
    ingredients: [sponge fingers, mascarpone, espresso, egg, cocoa powder]
    artwork: shortcake
  trifle:
    ingredients: [cake, custard, jelly, cream]
