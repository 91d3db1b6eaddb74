category: cakes and pastries
serving: 1 piece
artwork: shortcake
entries:
  almond croissant:
    ingredients: [croissant, marzipan]
    artwork: croissant
  anzac biscuit:
    ingredients: [oats, flour, golden syrup, coconut, butter]
    aliases: [oatmeal cookie, oat biscuit]
    artwork: cookie
  apple fritter:
    ingredients: [doughnut, apple]
    artwork: doughnut
  apple pie:
    ingredients: [pastry, apple, sugar, cinnamon]
    sources: [pie]
    aliases: [apple strudel, strudel, tarte tatin, apple tart]
    artwork: pie
  bakewell tart:
    ingredients: [pastry, marzipan, raspberry jam]
    aliases: [bakewell]
    artwork: pie
  baklava:
    ingredients: [filo pastry, pistachios, honey, butter]
    aliases: [baklawa]
  banana bread:
    ingredients: [cake, ripe banana]
    aliases: [banana cake, banana loaf]
    artwork: bread
  banoffee pie:
    ingredients: [digestive biscuit, dulce de leche, ripe banana, cream]
    sources: [pie]
    aliases: [banoffee]
    artwork: pie
  black forest gateau:
    ingredients: [chocolate cake, cherries, cream]
    aliases: [black forest cake]
  blueberry muffin:
    ingredients: [muffin, blueberries]
    artwork: cupcake
  brownie:
    ingredients: [flour, chocolate, butter, sugar, egg]
    aliases: [blondie]
    artwork: chocolate-bar
  cake:
    ingredients: [flour, sugar, butter, egg]
    aliases: [sponge, sponge cake, gateau, torte, pound cake, birthday cake, bundt]
  cannoli:
    ingredients: [pastry, ricotta, chocolate chips]
  carrot cake:
    ingredients: [cake, carrot, walnuts, cream cheese]
  cheesecake:
    ingredients: [cream cheese, digestive biscuit, sugar, cream]
    aliases: [cheese cake]
  cherry pie:
    ingredients: [pastry, cherries, sugar]
    sources: [pie]
    artwork: pie
  chocolate cake:
    ingredients: [cake, chocolate, milk]
    aliases: [fudge cake, lava cake, chocolate fondant, mud cake, devil's food]
  churros:
    ingredients: [flour, sugar, cinnamon]
    tags: [fatty]
    aliases: [sopapilla, funnel cake]
    artwork: doughnut
  cinnamon roll:
    ingredients: [flour, milk, butter, cinnamon, icing]
    aliases: [cinnamon bun, cinnamon swirl, sticky bun, cinnabon, chelsea bun]
    artwork: croissant
  coffee cake:
    ingredients: [cake, cinnamon, walnuts]
  cupcake:
    ingredients: [cake, icing]
    aliases: [fairy cake, cake pop]
    artwork: cupcake
  custard tart:
    ingredients: [pastry, custard]
    aliases: [pastel de nata, egg tart]
    artwork: pie
  danish pastry:
    ingredients: [pastry, custard, icing]
    aliases: [danish, bear claw, pain aux raisins]
    artwork: croissant
  doughnut:
    ingredients: [flour, sugar, milk, egg]
    tags: [fatty]
    aliases: [donut, cruller, beignet, donut hole, long john, bismark, maple bar, zeppole]
    artwork: doughnut
  éclair:
    ingredients: [pastry, custard, chocolate]
    aliases: [profiterole, cream puff, choux]
  flapjack:
    ingredients: [oats, golden syrup, butter]
    artwork: cookie
  fruit cake:
    ingredients: [cake, dried fruit]
    aliases: [fruitcake, christmas cake, christmas pudding, panettone, stollen]
  hot cross bun:
    ingredients: [flour, milk, raisins, cinnamon]
    artwork: bread
  key lime pie:
    ingredients: [digestive biscuit, condensed milk, lime, egg]
    sources: [pie]
    artwork: pie
  knafeh:
    ingredients: [filo pastry, cheese, syrup, pistachios]
    aliases: [kunafa, kanafeh]
  lamington:
    ingredients: [cake, chocolate, desiccated coconut]
  lemon drizzle cake:
    ingredients: [cake, lemon]
    aliases: [lemon cake, lemon drizzle, lemon bar, lemon loaf]
  lemon meringue pie:
    ingredients: [pastry, lemon curd, meringue]
    sources: [pie]
    aliases: [lemon tart, tarte au citron]
    artwork: pie
  macaron:
    ingredients: [almond flour, egg, sugar]
    artwork: cookie
  macaroon:
    ingredients: [desiccated coconut, egg, condensed milk]
    artwork: cookie
  millionaire's shortbread:
    ingredients: [shortbread, condensed milk, chocolate]
    aliases: [caramel slice]
    artwork: cookie
  mince pie:
    ingredients: [pastry, dried fruit, apple]
    sources: [pie]
    artwork: pie
  mooncake:
    ingredients: [flour, adzuki beans, golden syrup, egg]
    artwork: moon-cake
  muffin:
    ingredients: [flour, sugar, milk, egg, vegetable oil]
    artwork: cupcake
  pain au chocolat:
    ingredients: [croissant, dark chocolate]
    aliases: [chocolate croissant]
    artwork: croissant
  pecan pie:
    ingredients: [pastry, pecans, golden syrup, egg]
    sources: [pie]
    artwork: pie
  pie:
    ingredients: [pastry]
    aliases: [tart, turnover, tartlet]
    artwork: pie
  pumpkin pie:
    ingredients: [pastry, canned pumpkin, evaporated milk, egg]
    sources: [pie]
    artwork: pie
  red velvet cake:
    ingredients: [cake, buttermilk, cocoa powder, cream cheese]
    aliases: [red velvet]
  rocky road:
    ingredients: [chocolate, marshmallows, biscuit]
    aliases: [tiffin]
    artwork: chocolate-bar
  scone:
    ingredients: [flour, butter, milk]
    aliases: [buttermilk biscuit]
    artwork: bread
  treacle tart:
    ingredients: [pastry, golden syrup, breadcrumbs]
    artwork: pie
  tres leches cake:
    ingredients: [cake, condensed milk, evaporated milk, cream]
    aliases: [tres leches]
  vanilla slice:
    ingredients: [pastry, custard, icing]
    aliases: [mille-feuille, custard slice, napoleon]
  victoria sponge:
    ingredients: [cake, strawberry jam, cream]
    aliases: [swiss roll]
