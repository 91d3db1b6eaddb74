category: side dishes
serving: 1 portion
artwork: potato
entries:
  baked beans:
    ingredients: [haricot beans, tomato paste, sugar, onion powder]
    aliases: [pork and beans]
    artwork: beans
  baked potato:
    ingredients: [potato, butter]
    aliases: [jacket potato]
  braised red cabbage:
    ingredients: [red cabbage, apple, onion, vinegar]
    artwork: leafy-green
  cauliflower cheese:
    ingredients: [cauliflower, cheese sauce]
    artwork: broccoli
  coconut rice:
    ingredients: [rice, coconut milk]
    artwork: cooked-rice
  colcannon:
    ingredients: [mashed potato, cabbage, spring onion]
    aliases: [champ, bubble and squeak]
  creamed corn:
    ingredients: [sweetcorn, cream, butter]
    artwork: ear-of-corn
  creamed spinach:
    ingredients: [spinach, cream, onion, garlic]
    artwork: leafy-green
  croquettes:
    ingredients: [potato, white sauce, onion, breadcrumbs]
    tags: [fatty]
    aliases: [croquetas, korokke]
  devilled eggs:
    ingredients: [egg, mayonnaise, mustard, paprika]
    aliases: [deviled eggs]
    artwork: egg
  fried green tomatoes:
    ingredients: [green tomato, polenta, flour, buttermilk]
    tags: [fatty]
    artwork: tomato
  fried pickles:
    ingredients: [gherkin, batter, garlic powder]
    artwork: pickle
  fries:
    ingredients: [potato, vegetable oil, salt]
    tags: [fatty]
    aliases:
      [chips, french fries, hot chips, frites, oven chips, steak fries, waffle fries,
       waffle potato fries]
    artwork: french-fries
  fritters:
    ingredients: [flour, egg, spring onion, vegetable oil]
    tags: [fatty]
    artwork: falafel
  gratin:
    ingredients: [white sauce, cheese, breadcrumbs, garlic]
    aliases: [au gratin]
  hash browns:
    ingredients: [potato, vegetable oil, onion powder]
    tags: [fatty]
    aliases: [hashbrowns, tater tots, tots, rösti, potato gems]
  home fries:
    ingredients: [potato, onion, bell pepper, vegetable oil]
    aliases: [breakfast potatoes, country potatoes, lyonnaise potatoes]
  hush puppies:
    ingredients: [polenta, flour, onion, buttermilk]
    tags: [fatty]
    artwork: falafel
  jalapeño poppers:
    ingredients: [jalapeño, cream cheese, breadcrumbs]
    tags: [fatty]
    aliases: [poppers]
    artwork: hot-pepper
  latkes:
    ingredients: [potato, onion, egg, flour]
    tags: [fatty]
    aliases: [potato pancakes, potato cakes, boxty]
  loaded fries:
    ingredients: [fries, cheese sauce, bacon, spring onion]
    aliases: [cheese fries, dirty fries]
    artwork: french-fries
  mashed potato:
    ingredients: [potato, milk, butter]
    aliases: [mash, potato mash, potato purée]
  mozzarella sticks:
    ingredients: [mozzarella, breadcrumbs, garlic powder]
    tags: [fatty]
    aliases: [cheese sticks]
    artwork: cheese-wedge
  onion rings:
    ingredients: [onion, batter]
    artwork: onion
  pease pudding:
    ingredients: [split peas, onion]
    artwork: beans
  pilaf:
    ingredients: [rice, onion, stock, butter]
    aliases: [rice pilaf, pilau, pilau rice, pulao, plov, savoury rice, yellow rice]
    artwork: cooked-rice
  potato gratin:
    ingredients: [potato, cream, milk, garlic, gruyère]
    aliases: [dauphinoise, scalloped potatoes]
  potato skins:
    ingredients: [potato, cheddar, bacon, sour cream, spring onion]
  potato wedges:
    ingredients: [potato, vegetable oil, seasoning mix]
    tags: [fatty]
    aliases: [jojos]
  poutine:
    ingredients: [fries, gravy, cottage cheese]
    artwork: french-fries
  refried beans:
    ingredients: [pinto beans, onion, garlic, lard]
    aliases: [refritos]
    artwork: beans
  roast potatoes:
    ingredients: [potato, vegetable oil, salt]
    aliases: [roasties]
  roasted vegetables:
    ingredients: [bell pepper, courgette, red onion, garlic, olive oil]
    aliases:
      [roast vegetables, roasted veg, roast veg, grilled vegetables, roasted veggies,
       mediterranean vegetables]
    artwork: bell-pepper
  seasoned fries:
    ingredients: [fries, seasoning mix, flour]
    aliases: [curly fries, cajun fries]
    artwork: french-fries
  stuffed mushrooms:
    ingredients: [mushroom, breadcrumbs, garlic, cream cheese]
    artwork: brown-mushroom
  stuffing:
    ingredients: [bread, onion, celery, sage, butter]
    artwork: bread
  sweet potato fries:
    ingredients: [sweet potato, vegetable oil]
    tags: [fatty]
    aliases: [sweet potato chips, sweet potato wedges]
    artwork: french-fries
  yorkshire pudding:
    ingredients: [flour, egg, milk]
    aliases: [yorkshires, popover]
    artwork: bread
