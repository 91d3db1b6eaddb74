category: sandwiches and burgers
serving: 1 sandwich
artwork: sandwich
entries:
  bacon sandwich:
    ingredients: [bread, bacon, butter]
    sources: [sandwich]
    aliases: [bacon butty, bacon roll]
  bánh mì:
    ingredients: [baguette, pork, pâté, carrot, daikon, coriander, chilli]
    sources: [sandwich]
    artwork: baguette-bread
  blt:
    ingredients: [bread, bacon, lettuce, tomato, mayonnaise]
    sources: [sandwich]
  burger:
    ingredients: [bread roll, beef mince, onion, lettuce, tomato, ketchup]
    tags: [fatty]
    aliases: [hamburger, beef burger, beefburger, whopper, sliders]
    artwork: hamburger
  cheese toastie:
    ingredients: [bread, cheddar, butter]
    sources: [sandwich]
    aliases: [grilled cheese, toastie, cheese on toast, jaffle, grilled cheese sandwich, melt]
  cheeseburger:
    ingredients: [burger, processed cheese, gherkin]
    aliases: [cheese burger, big mac, quarter pounder]
    artwork: hamburger
  cheesesteak:
    ingredients: [bread roll, steak, onion, green pepper, provolone]
    tags: [fatty]
    sources: [sandwich]
    aliases: [philly cheesesteak, cheese steak, philly]
  chicken burger:
    ingredients: [bread roll, fried chicken, lettuce, mayonnaise]
    sources: [burger]
    aliases: [mcchicken, zinger]
    artwork: hamburger
  chicken wrap:
    ingredients: [flour tortilla, chicken, lettuce, mayonnaise]
    artwork: burrito
  club sandwich:
    ingredients: [bread, turkey, bacon, lettuce, tomato, mayonnaise]
    sources: [sandwich]
    aliases: [club]
  croque monsieur:
    ingredients: [bread, ham, gruyère, white sauce]
    sources: [sandwich]
    aliases: [croque madame, monte cristo]
  cuban sandwich:
    ingredients: [bread roll, pork, ham, swiss cheese, gherkin, garlic]
    sources: [sandwich]
    aliases: [cubano]
  fish burger:
    ingredients: [bread roll, fish, breadcrumbs, tartare sauce]
    sources: [burger]
    aliases: [filet-o-fish, fish sandwich]
    artwork: hamburger
  french dip:
    ingredients: [baguette, beef, gravy, provolone]
    sources: [sandwich]
  halloumi burger:
    ingredients: [bread roll, halloumi, red onion, lettuce]
    sources: [burger]
    artwork: hamburger
  lamb burger:
    ingredients: [bread roll, lamb, onion, garlic]
    sources: [burger]
    artwork: hamburger
  lettuce wraps:
    ingredients: [lettuce, chicken, water chestnuts, hoisin sauce, spring onion]
    aliases: [san choy bow]
    artwork: leafy-green
  lobster roll:
    ingredients: [bread roll, lobster, mayonnaise, celery]
    sources: [sandwich]
  meatball sub:
    ingredients: [bread roll, meatballs, tomato sauce, provolone]
    sources: [sandwich]
  muffuletta:
    ingredients: [bread, salami, mortadella, provolone, tapenade]
    sources: [sandwich]
  mushroom burger:
    ingredients: [bread roll, portobello mushroom, onion, lettuce]
    sources: [burger]
    aliases: [portobello burger]
    artwork: hamburger
  panini:
    ingredients: [ciabatta, mozzarella]
    sources: [sandwich]
    aliases: [panino]
  patty melt:
    ingredients: [rye bread, beef mince, onion, swiss cheese]
    tags: [fatty]
  peanut butter and jelly sandwich:
    ingredients: [bread, peanut butter, jam]
    sources: [sandwich]
    aliases: [pb&j, pbj]
  po' boy:
    ingredients: [baguette, fried shrimp, lettuce, tartare sauce]
    sources: [sandwich]
    aliases: [poboy]
  reuben:
    ingredients: [rye bread, corned beef, sauerkraut, swiss cheese, thousand island dressing]
    sources: [sandwich]
  salmon burger:
    ingredients: [bread roll, salmon, spring onion, breadcrumbs]
    sources: [burger]
    artwork: hamburger
  sandwich:
    ingredients: [bread, butter]
    aliases: [sarnie, butty, sanga, sando]
  sloppy joe:
    ingredients: [bread roll, beef mince, onion, green pepper, ketchup]
    artwork: hamburger
  sub:
    ingredients: [bread roll, lettuce, tomato, onion]
    sources: [sandwich]
    aliases: [hoagie, grinder, footlong, submarine sandwich]
  tuna melt:
    ingredients: [bread, tuna salad, cheddar]
    sources: [sandwich]
  turkey burger:
    ingredients: [bread roll, turkey, onion, lettuce]
    sources: [burger]
    artwork: hamburger
  veggie burger:
    ingredients: [bread roll, beans, onion, garlic, lettuce]
    sources: [burger]
    aliases:
      [vegan burger, bean burger, black bean burger, vegetarian burger, garden burger, gardenburger,
       impossible burger, beyond burger]
    artwork: hamburger
