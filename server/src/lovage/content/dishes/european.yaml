category: european
serving: 1 plate
artwork: shallow-pan-of-food
entries:
  bacalhau:
    ingredients: [cod, potato, onion, garlic, egg]
    aliases: [brandade]
  beef bourguignon:
    ingredients: [beef, red wine, onion, garlic, mushroom, bacon]
    sources: [stew]
    aliases: [bourguignon, daube]
    artwork: pot-of-food
  bigos:
    ingredients: [sauerkraut, sausage, onion, mushroom, prunes]
    sources: [stew]
    artwork: pot-of-food
  blini:
    ingredients: [flour, buckwheat flour, milk, egg]
    aliases: [blintz]
    artwork: pancakes
  cabbage rolls:
    ingredients: [cabbage, beef mince, rice, tomato sauce]
    aliases: [stuffed cabbage, golabki, sarma]
    artwork: leafy-green
  carpaccio:
    ingredients: [beef, rocket, parmesan, olive oil, lemon]
    artwork: cut-of-meat
  cassoulet:
    ingredients: [haricot beans, sausage, duck, onion, garlic]
    sources: [stew]
    artwork: pot-of-food
  ćevapi:
    ingredients: [beef mince, onion, garlic, flatbread]
    aliases: [ćevapčići]
    artwork: oden
  choucroute:
    ingredients: [sauerkraut, sausage, pork, onion]
  coq au vin:
    ingredients: [chicken, red wine, onion, garlic, mushroom, bacon]
    sources: [stew]
    artwork: pot-of-food
  cordon bleu:
    ingredients: [chicken, ham, swiss cheese, breadcrumbs]
    tags: [fatty]
    artwork: poultry-leg
  currywurst:
    ingredients: [bratwurst, ketchup, curry powder]
    artwork: hot-dog
  duck confit:
    ingredients: [duck, garlic, thyme]
    aliases: [confit de canard, confit duck]
    artwork: poultry-leg
  escabeche:
    ingredients: [vinegar, onion, garlic, carrot]
  escargots:
    ingredients: [garlic butter, parsley]
    aliases: [snails]
  fabada:
    ingredients: [butter beans, chorizo, black pudding, onion]
    sources: [stew]
    artwork: pot-of-food
  fideuà:
    ingredients: [pasta, prawns, squid, sofrito]
  fondue:
    ingredients: [gruyère, white wine, garlic, bread]
    tags: [fatty]
    artwork: fondue
  garlic prawns:
    ingredients: [prawns, garlic, olive oil, chilli flakes]
    aliases: [gambas al ajillo, garlic shrimp]
    artwork: fried-shrimp
  goulash:
    ingredients: [beef, onion, garlic, paprika, bell pepper]
    sources: [stew]
    artwork: pot-of-food
  khachapuri:
    ingredients: [dough, cheese, egg, yoghurt]
    artwork: flatbread
  kugel:
    ingredients: [egg noodles, egg, cottage cheese, sour cream]
  moules marinière:
    ingredients: [mussels, white wine, shallot, garlic, cream]
    aliases: [moules frites]
  paella:
    ingredients: [rice, chicken, prawns, mussels, sofrito, peas, saffron]
  pan con tomate:
    ingredients: [bread, tomato, garlic, olive oil]
    artwork: bread
  paprikash:
    ingredients: [chicken, onion, paprika, sour cream]
    artwork: pot-of-food
  patatas bravas:
    ingredients: [potato, tomato sauce, aioli, chilli]
    tags: [fatty]
    aliases: [bravas]
    artwork: potato
  pelmeni:
    ingredients: [flour, pork, onion, sour cream]
    aliases: [khinkali, manti]
    artwork: dumpling
  pierogi:
    ingredients: [flour, potato, quark, onion]
    aliases: [perogies, pierogies, varenyky]
    artwork: dumpling
  pissaladière:
    ingredients: [pizza base, onion, anchovies, olives]
    artwork: pizza
  provençal sauce:
    ingredients: [tomato, garlic, onion, olives, herbs]
    aliases: [provençal, provençale]
  ratatouille:
    ingredients: [aubergine, courgette, bell pepper, tomato, onion, garlic]
    aliases: [pisto]
  sauerbraten:
    ingredients: [beef, vinegar, onion, gravy]
    aliases: [rouladen]
    artwork: cut-of-meat
  schnitzel:
    ingredients: [meat, breadcrumbs, egg, flour]
    tags: [fatty]
    aliases: [wiener schnitzel, milanese, milanesa, escalope, schnitty]
    artwork: cut-of-meat
  shashlik:
    ingredients: [meat, onion, bell pepper, marinade]
    sources: [kebab]
    aliases: [shashlick]
    artwork: oden
  sole meunière:
    ingredients: [sole, flour, butter, lemon]
    aliases: [meunière]
  soufflé:
    ingredients: [egg, white sauce]
    artwork: custard
  spanish omelette:
    ingredients: [egg, potato, onion, olive oil]
    aliases: [tortilla española, spanish tortilla, spanish omelet]
    artwork: cooking
  steak frites:
    ingredients: [steak, fries, garlic butter]
    artwork: cut-of-meat
  steak tartare:
    ingredients: [steak, shallot, capers, egg]
    aliases: [tartare]
    artwork: cut-of-meat
  stroganoff:
    ingredients: [beef, mushroom, onion, sour cream]
    artwork: pot-of-food
  swedish meatballs:
    ingredients: [meatballs, gravy, cream, lingonberries]
    artwork: falafel
  tartiflette:
    ingredients: [potato, cheese, bacon, onion, cream]
