category: greek and middle eastern
serving: 1 plate
artwork: stuffed-flatbread
entries:
  börek:
    ingredients: [filo pastry, feta, egg, yoghurt]
    aliases: [burek, tiropita]
    artwork: pie
  dolmades:
    ingredients: [vine leaves, rice, onion, dill, lemon]
    aliases: [dolma, stuffed grape leaves, stuffed vine leaves]
    artwork: leafy-green
  doner kebab:
    ingredients: [lamb, pitta, onion, garlic sauce, lettuce]
    tags: [fatty]
    sources: [kebab]
    aliases: [doner, donner kebab, donair]
  falafel:
    ingredients: [chickpeas, onion, garlic, parsley, cumin]
    tags: [fatty]
    aliases: [felafel]
    artwork: falafel
  falafel wrap:
    ingredients: [falafel, flatbread, hummus, salad]
  fesenjan:
    ingredients: [chicken, walnuts, pomegranate molasses, onion]
    sources: [stew]
    artwork: pot-of-food
  ful medames:
    ingredients: [broad beans, garlic, lemon, cumin]
    aliases: [foul mudammas, ful]
    artwork: beans
  ghormeh sabzi:
    ingredients: [lamb, herbs, kidney beans, onion, leek]
    sources: [stew]
    artwork: pot-of-food
  gigantes:
    ingredients: [butter beans, tomato sauce]
    artwork: beans
  gözleme:
    ingredients: [flatbread, spinach, feta, onion]
    artwork: flatbread
  gyro:
    ingredients: [meat, pitta, tzatziki, onion, tomato]
    aliases: [yiros]
  imam bayildi:
    ingredients: [aubergine, onion, garlic, tomato]
    aliases: [stuffed aubergine, stuffed eggplant]
    artwork: eggplant
  kabsa:
    ingredients: [rice, chicken, onion, garlic, raisins]
    aliases: [mandi, machboos]
    artwork: cooked-rice
  kebab:
    ingredients: [meat, onion, marinade]
    aliases: [kabob, kabab, shish kebab, shish, kebob, skewers, brochette]
    artwork: oden
  kibbeh:
    ingredients: [bulgur, lamb, onion, pine nuts]
    aliases: [kibbe, kibbi]
    artwork: falafel
  kleftiko:
    ingredients: [lamb, potato, garlic, onion, lemon]
    artwork: meat-on-bone
  kofta:
    ingredients: [lamb, onion, garlic, parsley, cumin]
    aliases: [kofte, kafta, kefta, koobideh, keftedes, adana]
    artwork: oden
  koshari:
    ingredients: [rice, lentils, macaroni, chickpeas, tomato sauce]
    aliases: [kushari]
    artwork: cooked-rice
  lahmacun:
    ingredients: [flatbread, lamb, onion, garlic, tomato]
    aliases: [pide, sfiha]
    artwork: flatbread
  manakish:
    ingredients: [flatbread, za'atar, olive oil]
    aliases: [manoushe]
    artwork: flatbread
  mansaf:
    ingredients: [lamb, yoghurt, rice, onion, flatbread]
    artwork: cooked-rice
  maqluba:
    ingredients: [rice, chicken, aubergine, cauliflower, onion]
    aliases: [maklouba]
    artwork: cooked-rice
  mezze:
    ingredients: [hummus, baba ganoush, falafel, tabbouleh, pitta]
    aliases: [meze, mezza]
  moussaka:
    ingredients: [aubergine, lamb, tomato sauce, white sauce]
    aliases: [mousaka]
    artwork: shallow-pan-of-food
  mujaddara:
    ingredients: [lentils, rice, onion]
    aliases: [mujadara, mjadra]
    artwork: cooked-rice
  pastitsio:
    ingredients: [macaroni, bolognese, white sauce]
    artwork: shallow-pan-of-food
  sabich:
    ingredients: [pitta, aubergine, egg, hummus]
  saganaki:
    ingredients: [cheese, flour, olive oil]
    tags: [fatty]
    artwork: cheese-wedge
  shawarma:
    ingredients: [meat, marinade, flatbread, garlic sauce, onion]
    aliases: [shwarma, schwarma]
  shish taouk:
    ingredients: [chicken, yoghurt, garlic, lemon]
    aliases: [shish tawook, tawook, tawouk]
    artwork: oden
  souvlaki:
    ingredients: [meat, marinade, pitta, tzatziki]
    artwork: oden
  spanakopita:
    ingredients: [filo pastry, spinach, feta, onion, egg]
    aliases: [spinach pie, fatayer]
    artwork: pie
  stifado:
    ingredients: [beef, shallot, red wine, tomato]
    sources: [stew]
    artwork: pot-of-food
