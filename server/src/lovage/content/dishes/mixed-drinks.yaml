category: drinks
serving: 1 glass
artwork: tropical-drink
entries:
  almond latte:
    ingredients: [coffee, almond milk]
    serving: 1 cup (300 ml)
    aliases: [almond flat white, almond cappuccino]
    artwork: hot-beverage
  bellini:
    ingredients: [sparkling wine, peach]
    sources: [cocktail]
    artwork: clinking-glasses
  bloody mary:
    ingredients: [vodka, tomato juice, celery, tabasco, worcestershire sauce]
    sources: [cocktail]
  bubble tea:
    ingredients: [tea, milk, tapioca, sugar]
    aliases: [boba tea, pearl milk tea]
    artwork: bubble-tea
  cappuccino:
    ingredients: [coffee, milk]
    serving: 1 cup (250 ml)
    artwork: hot-beverage
  chai latte:
    ingredients: [chai, milk, sugar]
    serving: 1 cup (300 ml)
    aliases: [masala chai, masala tea, chai tea latte]
    artwork: hot-beverage
  cocktail:
    ingredients: [spirits, liqueur, fruit juice]
  coconut latte:
    ingredients: [coffee, coconut milk]
    serving: 1 cup (300 ml)
    artwork: hot-beverage
  cosmopolitan:
    ingredients: [vodka, liqueur, cranberry juice, lime]
    sources: [cocktail]
    artwork: cocktail-glass
  daiquiri:
    ingredients: [rum, lime, sugar]
    sources: [cocktail]
    aliases: [caipirinha, mai tai]
    artwork: cocktail-glass
  eggnog:
    ingredients: [milk, cream, egg, rum]
    aliases: [egg nog]
    artwork: glass-of-milk
  espresso martini:
    ingredients: [vodka, espresso, liqueur]
    sources: [cocktail]
    artwork: cocktail-glass
  flat white:
    ingredients: [coffee, milk]
    serving: 1 cup (180 ml)
    aliases: [cortado, macchiato]
    artwork: hot-beverage
  gin and tonic:
    ingredients: [gin, tonic water, lime]
    aliases: [g&t]
    artwork: tumbler-glass
  green smoothie:
    ingredients: [spinach, ripe banana, apple]
    aliases: [green juice]
    artwork: cup-with-straw
  horchata:
    ingredients: [rice, milk, cinnamon, sugar]
    artwork: glass-of-milk
  hot chocolate:
    ingredients: [milk, cocoa powder, sugar]
    serving: 1 cup (250 ml)
    sources: [chocolate]
    aliases: [hot cocoa, drinking chocolate, hot choc]
    artwork: hot-beverage
  hot toddy:
    ingredients: [whisky, honey, lemon]
    artwork: hot-beverage
  iced coffee:
    ingredients: [coffee, milk, sugar]
    aliases: [frappé, frappuccino]
    artwork: cup-with-straw
  irish coffee:
    ingredients: [coffee, whisky, cream, sugar]
    artwork: hot-beverage
  lassi:
    ingredients: [yoghurt, milk, sugar]
    artwork: glass-of-milk
  latte:
    ingredients: [coffee, milk]
    serving: 1 cup (300 ml)
    aliases: [caffè latte, cafe latte, café au lait, white coffee, cafe con leche]
    artwork: hot-beverage
  long island iced tea:
    ingredients: [vodka, gin, rum, tequila, cola]
    sources: [cocktail]
  mango lassi:
    ingredients: [lassi, mango]
    artwork: glass-of-milk
  margarita:
    ingredients: [tequila, liqueur, lime]
    sources: [cocktail]
    artwork: cocktail-glass
  martini:
    ingredients: [gin, olives]
    sources: [cocktail]
    artwork: cocktail-glass
  matcha latte:
    ingredients: [matcha, milk]
    serving: 1 cup (300 ml)
    aliases: [green tea latte]
    artwork: teacup-without-handle
  milkshake:
    ingredients: [milk, ice cream]
    aliases: [shake, milk shake, thickshake]
    artwork: cup-with-straw
  mimosa:
    ingredients: [sparkling wine, orange juice]
    sources: [cocktail]
    aliases: [buck's fizz]
    artwork: clinking-glasses
  mocha:
    ingredients: [coffee, milk, chocolate sauce]
    serving: 1 cup (300 ml)
    artwork: hot-beverage
  mojito:
    ingredients: [rum, lime, mint, sugar, sparkling water]
    sources: [cocktail]
  moscow mule:
    ingredients: [vodka, ginger ale, lime]
    sources: [cocktail]
    artwork: tumbler-glass
  mulled wine:
    ingredients: [red wine, orange, sugar, cinnamon]
    aliases: [glühwein]
    artwork: wine-glass
  negroni:
    ingredients: [gin, liqueur, sherry]
    sources: [cocktail]
    artwork: tumbler-glass
  oat latte:
    ingredients: [coffee, oat milk]
    serving: 1 cup (300 ml)
    aliases: [oat flat white, oat cappuccino]
    artwork: hot-beverage
  piña colada:
    ingredients: [rum, pineapple juice, coconut cream]
    sources: [cocktail]
  protein shake:
    ingredients: [protein powder, milk]
    aliases: [protein drink, protein smoothie]
    artwork: cup-with-straw
  sangria:
    ingredients: [red wine, orange juice, apple, brandy]
    artwork: wine-glass
  shandy:
    ingredients: [beer, lemonade]
    aliases: [radler]
    artwork: beer-mug
  slushie:
    ingredients: [water, high-fructose corn syrup]
    aliases: [slush, slurpee, icee, slushy]
    artwork: cup-with-straw
  smoothie:
    ingredients: [ripe banana, berries, yoghurt, apple juice]
    aliases: [fruit smoothie]
    artwork: cup-with-straw
  soy latte:
    ingredients: [coffee, soy milk]
    serving: 1 cup (300 ml)
    aliases: [soya latte, soy flat white, soy cappuccino, soya cappuccino]
    artwork: hot-beverage
  spritz:
    ingredients: [sparkling wine, liqueur, sparkling water]
    sources: [cocktail]
    aliases: [aperol spritz]
    artwork: wine-glass
  thai iced tea:
    ingredients: [tea, condensed milk, sugar]
    aliases: [thai tea]
    artwork: bubble-tea
  turmeric latte:
    ingredients: [milk, turmeric, ginger, honey]
    serving: 1 cup (300 ml)
    aliases: [golden milk]
    artwork: hot-beverage
  vietnamese coffee:
    ingredients: [coffee, condensed milk]
    aliases: [thai iced coffee, ca phe sua da]
    artwork: hot-beverage
  whisky sour:
    ingredients: [whisky, lemon, sugar, egg]
    sources: [cocktail]
    aliases: [whiskey sour]
    artwork: tumbler-glass
