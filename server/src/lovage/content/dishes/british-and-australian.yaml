category: british and australian
serving: 1 plate
artwork: pie
entries:
  bangers and mash:
    ingredients: [sausage, mashed potato, gravy]
    aliases: [sausage and mash]
    artwork: hot-dog
  beans on toast:
    ingredients: [baked beans, bread, butter]
    artwork: beans
  beef wellington:
    ingredients: [beef, pastry, mushroom, shallot]
    aliases: [wellington]
  chicken pie:
    ingredients: [pastry, chicken, onion, white sauce, peas]
    sources: [pie]
    aliases: [chicken pot pie, pot pie, potpie]
  cottage pie:
    ingredients: [beef mince, onion, carrot, peas, gravy, mashed potato]
    sources: [pie]
  fish and chips:
    ingredients: [fish, batter, fries]
    aliases: [fish n chips, fish supper]
    artwork: french-fries
  fish fingers:
    ingredients: [fish, breadcrumbs]
    aliases: [fish sticks]
    artwork: fried-shrimp
  fish pie:
    ingredients: [fish, prawns, white sauce, mashed potato, leek]
    sources: [pie]
  fishcakes:
    ingredients: [fish, potato, breadcrumbs, spring onion]
    aliases: [fish cakes, salmon cakes, salmon patties]
    artwork: falafel
  haggis:
    ingredients: [offal, oats, onion, lard]
    artwork: cut-of-meat
  hunter's chicken:
    ingredients: [chicken, bacon, barbecue sauce, cheddar]
    artwork: poultry-leg
  irish stew:
    ingredients: [lamb, potato, carrot, onion, stock]
    sources: [stew]
    artwork: pot-of-food
  lancashire hotpot:
    ingredients: [lamb, potato, onion, stock]
    aliases: [hotpot, scouse]
    artwork: pot-of-food
  meat pie:
    ingredients: [pastry, beef, onion, gravy]
    sources: [pie]
    aliases: [steak pie, steak and ale pie, steak and kidney pie, beef pie, tourtière]
  nut roast:
    ingredients: [cashews, lentils, onion, mushroom, breadcrumbs]
    artwork: chestnut
  pasty:
    ingredients: [pastry, beef, potato, swede, onion]
    aliases: [cornish pasty, pastie]
  pigs in blankets:
    ingredients: [sausage, bacon]
    aliases: [pigs in a blanket]
    artwork: hot-dog
  ploughman's lunch:
    ingredients: [bread, cheddar, pickled onion, chutney, apple]
    aliases: [ploughman's]
    artwork: cheese-wedge
  pork pie:
    ingredients: [pastry, pork, lard]
    sources: [pie]
  roast dinner:
    ingredients: [meat, roast potatoes, carrot, peas, gravy, yorkshire pudding]
    aliases: [sunday roast, sunday dinner, sunday lunch, carvery]
    artwork: poultry-leg
  sausage roll:
    ingredients: [pastry, sausage]
  scotch egg:
    ingredients: [egg, sausage, breadcrumbs]
    artwork: egg
  shepherd's pie:
    ingredients: [lamb, onion, carrot, peas, gravy, mashed potato]
    sources: [pie]
  toad in the hole:
    ingredients: [sausage, yorkshire pudding, gravy]
    artwork: hot-dog
  turkey dinner:
    ingredients: [turkey, roast potatoes, stuffing, brussels sprouts, gravy]
    aliases: [christmas dinner, thanksgiving dinner]
    artwork: poultry-leg
  welsh rarebit:
    ingredients: [bread, cheese sauce, mustard]
    aliases: [rarebit]
    artwork: bread
