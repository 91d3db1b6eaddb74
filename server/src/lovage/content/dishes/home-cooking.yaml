category: home cooking
serving: 1 plate
artwork: pot-of-food
entries:
  bean stew:
    ingredients: [beans, stew, canned tomato]
  beef stew:
    ingredients: [beef, stew, flour]
  casserole:
    ingredients: [onion, garlic, stock, flour]
    aliases: [hotdish]
  chicken and dumplings:
    ingredients: [chicken, stock, onion, flour, milk]
  chicken casserole:
    ingredients: [chicken, casserole, mushroom]
  chicken kyiv:
    ingredients: [chicken, garlic butter, breadcrumbs]
    tags: [fatty]
    aliases: [chicken kiev]
    artwork: poultry-leg
  chicken stew:
    ingredients: [chicken, stew]
  chicken stir-fry:
    ingredients: [chicken, stir-fry]
    artwork: shallow-pan-of-food
  corned beef hash:
    ingredients: [corned beef, hash]
    artwork: shallow-pan-of-food
  fish stew:
    ingredients: [fish, stew, canned tomato]
  hash:
    ingredients: [potato, onion, vegetable oil]
    artwork: shallow-pan-of-food
  instant noodles:
    ingredients: [ramen noodles, seasoning mix]
    aliases: [pot noodle, cup noodles, maggi, two minute noodles]
    artwork: steaming-bowl
  quiche:
    ingredients: [pastry, egg, cream, milk, cheese, onion]
    aliases: [savoury tart]
    artwork: pie
  quiche lorraine:
    ingredients: [quiche, bacon]
    artwork: pie
  roulade:
    ingredients: [meat, stuffing]
    aliases: [braciole, involtini]
    artwork: cut-of-meat
  sausage casserole:
    ingredients: [sausage, casserole, cannellini beans]
  savoury mince:
    ingredients: [beef mince, onion, carrot, peas, gravy]
    aliases: [mince and tatties]
  seafood boil:
    ingredients: [prawns, sausage, sweetcorn, potato, seasoning mix]
    aliases: [shrimp boil, crawfish boil, clambake]
  stew:
    ingredients: [onion, garlic, carrot, potato, stock]
    aliases: [ragout, braise, braised, guisado, fricassée]
  stir-fry:
    ingredients: [onion, bell pepper, carrot, stir-fry sauce]
    aliases: [stirfry, stir-fried, stir fries, wok-fried]
    artwork: shallow-pan-of-food
  stuffed peppers:
    ingredients: [bell pepper, rice, beef mince, tomato sauce]
    aliases: [stuffed bell peppers]
    artwork: bell-pepper
  tetrazzini:
    ingredients: [spaghetti, turkey, mushroom sauce]
    aliases: [à la king]
    artwork: spaghetti
  traybake:
    ingredients: [potato, red onion, bell pepper, garlic, olive oil]
    aliases: [tray bake, sheet pan dinner]
    artwork: shallow-pan-of-food
  vegetable stir-fry:
    ingredients: [broccoli, mushroom, mangetout, stir-fry]
    aliases: [veggie stir-fry, veg stir-fry]
    artwork: shallow-pan-of-food
