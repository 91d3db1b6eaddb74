category: oils and vinegars
serving: 1 tablespoon (15 ml)
artwork: pouring-liquid
entries:
  avocado oil:
    level: low
    artwork: avocado
  balsamic vinegar:
    level: low
    serving: 1 tablespoon (21 g)
    aliases: [balsamic, balsamic glaze]
  black vinegar:
    level: low
    tags: [gluten]
    sources: [vinegar]
  chilli oil:
    level: low
    tags: [spicy]
    sources: [chilli]
    aliases: [chili oil]
    artwork: hot-pepper
  cider vinegar:
    level: low
    sources: [vinegar]
    aliases: [apple cider vinegar, acv]
  cocoa butter:
    level: low
    aliases: [cacao butter]
    artwork: butter
  coconut oil:
    level: low
    artwork: coconut
  fish oil:
    level: low
    serving: 1 teaspoon (5 ml)
    aliases: [cod liver oil]
  flaxseed oil:
    level: low
    aliases: [linseed oil, flax oil]
  frying oil:
    level: low
    tags: [fatty]
    aliases: [deep-fried, deep fry]
  garlic-infused oil:
    level: low
    aliases: [garlic-infused olive oil, garlic oil, garlic-flavoured oil, garlic-flavored oil]
  hemp oil:
    level: low
  lard:
    level: low
    tags: [fatty]
    aliases: [dripping, suet, tallow, shortening, duck fat, goose fat]
    artwork: butter
  malt vinegar:
    level: low
    tags: [gluten]
    sources: [vinegar]
  mct oil:
    level: low
  olive oil:
    level: low
    aliases: [extra virgin olive oil, evoo]
    artwork: olive
  onion-infused oil:
    level: low
    aliases: [shallot-infused oil, onion-infused olive oil, onion oil]
  peanut oil:
    level: low
    aliases: [groundnut oil]
  rapeseed oil:
    level: low
    aliases: [canola oil, canola]
  rice vinegar:
    level: low
    sources: [vinegar]
    aliases: [rice wine vinegar]
  sesame oil:
    level: low
  soybean oil:
    level: low
    aliases: [corn oil, rice bran oil]
  sunflower oil:
    level: low
    aliases: [safflower oil, grapeseed oil]
  truffle oil:
    level: low
  vegetable oil:
    level: low
    aliases: [oil, cooking oil]
  vinegar:
    level: low
    aliases: [white vinegar]
  walnut oil:
    level: low
  wine vinegar:
    level: low
    sources: [vinegar]
    aliases: [red wine vinegar, white wine vinegar, sherry vinegar]
