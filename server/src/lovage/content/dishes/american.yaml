category: american
serving: 1 plate
artwork: hamburger
entries:
  buffalo wings:
    ingredients: [chicken wings, buffalo sauce]
    aliases: [hot wings]
    artwork: poultry-leg
  calamari:
    ingredients: [squid, batter, lemon]
    aliases: [salt and pepper squid]
    artwork: fried-shrimp
  chicken and waffles:
    ingredients: [fried chicken, waffle, maple syrup]
    artwork: waffle
  chicken-fried steak:
    ingredients: [steak, batter, sausage gravy]
    aliases: [country-fried steak]
    artwork: cut-of-meat
  chicken nuggets:
    ingredients: [chicken, breadcrumbs, seasoning mix]
    tags: [fatty]
    aliases: [nuggets, mcnuggets, popcorn chicken, boneless wings]
    artwork: poultry-leg
  chicken tenders:
    ingredients: [chicken, breadcrumbs, seasoning mix]
    tags: [fatty]
    aliases: [tenders, chicken strips, chicken fingers, goujons, chicken dippers]
    artwork: poultry-leg
  chicken wings:
    ingredients: [chicken, seasoning mix, vegetable oil]
    tags: [fatty]
    aliases: [wings]
    artwork: poultry-leg
  chilli con carne:
    ingredients: [beef mince, kidney beans, canned tomato, onion, garlic, chilli]
    aliases: [chili con carne, beef chili, beef chilli, bowl of chili, cup of chili, texas chili]
    artwork: pot-of-food
  chilli dog:
    ingredients: [hot dog, chilli con carne]
    aliases: [chili dog, coney dog, chili cheese dog]
    artwork: hot-dog
  corn dog:
    ingredients: [frankfurter, polenta, batter]
    aliases: [corndog, dagwood dog]
    artwork: hot-dog
  crab cakes:
    ingredients: [crab, breadcrumbs, mayonnaise, spring onion, egg]
    aliases: [crabcakes]
    artwork: falafel
  étouffée:
    ingredients: [crayfish, onion, celery, garlic, flour, rice]
    artwork: pot-of-food
  fried chicken:
    ingredients: [chicken, flour, buttermilk, garlic powder, onion powder, vegetable oil]
    tags: [fatty]
    aliases: [crispy chicken, southern fried chicken, kfc]
    artwork: poultry-leg
  fried shrimp:
    ingredients: [prawns, breadcrumbs]
    tags: [fatty]
    aliases: [popcorn shrimp, coconut shrimp, scampi]
    artwork: fried-shrimp
  green bean casserole:
    ingredients: [green beans, mushroom soup, crispy onions]
    artwork: shallow-pan-of-food
  gumbo:
    ingredients: [chicken, sausage, okra, onion, celery, green pepper, flour]
    artwork: pot-of-food
  hot dog:
    ingredients: [frankfurter, bread roll, mustard, ketchup]
    aliases: [hotdog, sausage sizzle]
    artwork: hot-dog
  jambalaya:
    ingredients: [rice, chicken, chorizo, prawns, onion, celery, cajun seasoning]
    aliases: [dirty rice]
    artwork: shallow-pan-of-food
  loco moco:
    ingredients: [rice, beef mince, egg, gravy]
    artwork: cooking
  macaroni cheese:
    ingredients: [macaroni, cheese sauce]
    aliases: [mac and cheese, macaroni and cheese, mac n cheese, mac cheese]
    artwork: spaghetti
  meatloaf:
    ingredients: [beef mince, breadcrumbs, onion, egg, ketchup]
    aliases: [meat loaf]
    artwork: cut-of-meat
  pot roast:
    ingredients: [beef, onion, carrot, potato, gravy]
    artwork: pot-of-food
  prime rib:
    ingredients: [beef, garlic, gravy]
    tags: [fatty]
    aliases: [rib roast]
    artwork: cut-of-meat
  pulled pork:
    ingredients: [pork, barbecue sauce, seasoning mix]
    artwork: cut-of-meat
  red beans and rice:
    ingredients: [kidney beans, rice, sausage, onion, celery]
    aliases: [hoppin john]
    artwork: beans
  ribs:
    ingredients: [pork, barbecue sauce]
    tags: [fatty]
    aliases: [spare ribs, spareribs, baby back ribs, pork ribs, bbq ribs, riblets]
    artwork: meat-on-bone
  rotisserie chicken:
    ingredients: [chicken, seasoning mix]
    artwork: poultry-leg
  salisbury steak:
    ingredients: [beef mince, breadcrumbs, onion, mushroom, gravy]
    aliases: [hamburger steak, swiss steak]
    artwork: cut-of-meat
  short ribs:
    ingredients: [beef, onion, garlic, red wine, stock]
    tags: [fatty]
    aliases: [beef ribs]
    artwork: meat-on-bone
  shrimp and grits:
    ingredients: [prawns, polenta, cheddar, bacon, garlic, spring onion]
    artwork: fried-shrimp
  smoked brisket:
    ingredients: [brisket, seasoning mix]
    aliases: [burnt ends, tri-tip]
    artwork: cut-of-meat
  succotash:
    ingredients: [sweetcorn, butter beans, onion, bell pepper]
    artwork: ear-of-corn
  tuna casserole:
    ingredients: [canned tuna, pasta, mushroom soup, peas, cheese]
    aliases: [tuna bake, tuna pasta bake, tuna mornay]
    artwork: shallow-pan-of-food
  turkey chilli:
    ingredients: [turkey, beans, canned tomato, onion, garlic, chilli]
    aliases: [turkey chili]
    artwork: pot-of-food
  vegetable chilli:
    ingredients: [beans, canned tomato, bell pepper, onion, garlic, chilli]
    aliases:
      [veggie chilli, vegetarian chili, veggie chili, bean chilli, bean chili, chilli sin carne]
    artwork: pot-of-food
  white chicken chilli:
    ingredients: [chicken, cannellini beans, onion, garlic, chilli]
    aliases: [chicken chili, white chili]
    artwork: pot-of-food
