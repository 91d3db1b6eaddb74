category: sauces
serving: 1 portion (60 g)
artwork: jar
entries:
  aioli:
    ingredients: [mayonnaise, garlic, lemon]
    aliases: [alioli, garlic mayo, garlic mayonnaise]
  alfredo sauce:
    ingredients: [cream, butter, parmesan, garlic]
    aliases: [alfredo]
  arrabbiata:
    ingredients: [tomato sauce, chilli]
    aliases: [arrabbiata sauce, arrabiata, fra diavolo, diavolo]
  bagna cauda:
    ingredients: [garlic, anchovies, olive oil, butter]
  barbecue sauce:
    ingredients: [ketchup, onion powder, garlic powder, molasses, vinegar]
    aliases: [bbq sauce, bbq, barbecue, barbeque, barbecued]
  béarnaise:
    ingredients: [egg, butter, shallot, tarragon]
    tags: [fatty]
    aliases: [béarnaise sauce]
  beef stock:
    ingredients: [beef, stock]
    aliases: [beef broth, bone broth]
  black bean sauce:
    ingredients: [soybeans, garlic, soy sauce]
  bolognese:
    ingredients: [beef mince, tomato sauce, carrot, celery]
    aliases: [bolognese sauce, ragù, meat sauce, bolognaise]
  bread sauce:
    ingredients: [bread, milk, onion]
  buffalo sauce:
    ingredients: [hot sauce, butter, garlic powder]
    aliases: [buffalo]
  cheese sauce:
    ingredients: [white sauce, cheddar]
    aliases: [mornay, mornay sauce, nacho cheese, nacho cheese sauce]
  chicken stock:
    ingredients: [chicken, stock]
    aliases: [chicken broth, chicken bouillon]
  chimichurri:
    ingredients: [parsley, garlic, wine vinegar, olive oil, chilli flakes]
    aliases: [chermoula]
  cream sauce:
    ingredients: [cream, butter, garlic]
    aliases: [creamy sauce]
  curry paste:
    ingredients: [chilli, garlic, shallot, lemongrass, shrimp paste]
    aliases: [red curry paste, green curry paste, thai curry paste]
  enchilada sauce:
    ingredients: [chilli, tomato, onion, garlic]
    aliases: [ranchero sauce, ranchera sauce, ranchero, adobo sauce]
  florentine sauce:
    ingredients: [spinach, white sauce, garlic]
    aliases: [florentine]
  garlic butter:
    ingredients: [garlic, butter]
    aliases: [herb butter]
  garlic sauce:
    ingredients: [garlic, vegetable oil, lemon]
    aliases: [toum, mojo, mojo de ajo, garlic dip]
  gravy:
    ingredients: [stock, flour]
    aliases: [jus, au jus, demi-glace, pan sauce, brown gravy]
  gremolata:
    ingredients: [parsley, garlic, lemon]
    aliases: [persillade]
  harissa:
    ingredients: [chilli, red pepper, garlic, cumin]
    aliases: [harissa paste, zhoug]
  hoisin sauce:
    ingredients: [soybeans, garlic, sugar, five spice]
    aliases: [hoisin]
  hollandaise:
    ingredients: [egg, butter, lemon]
    tags: [fatty]
    aliases: [hollandaise sauce]
  house sauce:
    ingredients: [onion, garlic, vegetable oil]
    aliases: [special sauce, secret sauce, signature sauce, dipping sauce, savoury sauce]
  marinade:
    ingredients: [garlic, vegetable oil, lemon, herbs]
    aliases: [marinated]
  mignonette:
    ingredients: [shallot, wine vinegar, black pepper]
  mole:
    ingredients: [chilli, onion, garlic, dark chocolate, almonds, raisins]
    aliases: [mole sauce, mole poblano]
  mushroom sauce:
    ingredients: [mushroom, cream, onion, garlic]
  mustard sauce:
    ingredients: [mustard, cream, shallot]
  nuoc cham:
    ingredients: [fish sauce, lime, garlic, chilli, sugar]
    aliases: [nam jim]
  peanut sauce:
    ingredients: [peanut butter, coconut milk, garlic, soy sauce, chilli]
    aliases: [satay sauce, peanut dressing]
  peppercorn sauce:
    ingredients: [cream, shallot, black pepper, stock]
    aliases: [au poivre, diane sauce]
  peri-peri sauce:
    ingredients: [chilli, garlic, onion, lemon]
    aliases: [peri-peri, piri-piri]
  pesto:
    ingredients: [basil, garlic, parmesan, pine nuts, olive oil]
    aliases: [basil pesto, pesto sauce]
  plum sauce:
    ingredients: [plum, sugar, vinegar, garlic]
    aliases: [duck sauce]
  puttanesca:
    ingredients: [tomato sauce, olives, capers, anchovies]
  red pesto:
    ingredients: [sun-dried tomato, garlic, parmesan, pine nuts]
    sources: [pesto]
  red wine sauce:
    ingredients: [red wine, shallot, stock, butter]
    aliases: [bordelaise, wine sauce, red wine reduction]
  romesco:
    ingredients: [red pepper, almonds, garlic, tomato]
  sambal:
    ingredients: [chilli, garlic, shallot]
    aliases: [chilli paste, chili paste, chilli crisp, chili crisp, chilli jam]
  sausage gravy:
    ingredients: [sausage, milk, flour]
    sources: [gravy]
    aliases: [country gravy, white gravy, cream gravy]
  sofrito:
    ingredients: [onion, garlic, bell pepper, tomato]
    aliases: [soffritto, mirepoix]
  stir-fry sauce:
    ingredients: [soy sauce, garlic, ginger, cornflour]
    aliases: [ginger sauce]
  stock:
    ingredients: [onion, carrot, celery]
    aliases: [broth, bouillon, stock cube, vegetable stock, vegetable broth, consommé]
  sweet and sour sauce:
    ingredients: [pineapple, ketchup, vinegar, sugar, onion, bell pepper]
    aliases: [sweet and sour, sweet n sour, sweet sour]
  teriyaki sauce:
    ingredients: [soy sauce, mirin, sugar, garlic, ginger]
    aliases: [teriyaki]
  tomato sauce:
    ingredients: [canned tomato, onion, garlic, olive oil]
    aliases:
      [marinara, marinara sauce, pasta sauce, pizza sauce, red sauce, pomodoro, napoletana,
       napolitana, sugo, spaghetti sauce, dolmio, prego sauce]
  tonkatsu sauce:
    ingredients: [apple, onion, tomato, soy sauce]
    aliases: [katsu sauce, okonomiyaki sauce]
  vodka sauce:
    ingredients: [tomato sauce, cream]
    aliases: [pink sauce, rosé sauce, alla vodka]
  white sauce:
    ingredients: [milk, butter, flour]
    aliases: [béchamel, béchamel sauce, parsley sauce]
  white wine sauce:
    ingredients: [white wine, shallot, garlic, butter]
    aliases: [beurre blanc, lemon butter sauce]
  xo sauce:
    ingredients: [scallops, prawns, garlic, shallot, chilli]
