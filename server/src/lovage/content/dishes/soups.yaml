category: soups
serving: 1 bowl (300 ml)
artwork: steaming-bowl
entries:
  avgolemono:
    ingredients: [chicken soup, rice, egg, lemon]
  bisque:
    ingredients: [soup, shellfish, cream, sherry]
  black bean soup:
    ingredients: [soup, black beans, cumin]
  borscht:
    ingredients: [soup, beetroot, cabbage, sour cream]
    aliases: [borsch]
  bouillabaisse:
    ingredients: [soup, fish, mussels, fennel, tomato]
    aliases: [cioppino]
  broccoli and cheese soup:
    ingredients: [soup, broccoli, cheese, milk, flour]
    aliases: [broccoli cheddar soup, broccoli and stilton soup]
  butternut squash soup:
    ingredients: [soup, butternut squash]
  caldo verde:
    ingredients: [soup, potato, kale, chorizo]
  carrot and coriander soup:
    ingredients: [soup, carrot, coriander]
  cauliflower soup:
    ingredients: [soup, cauliflower, cream]
  chicken and sweetcorn soup:
    ingredients: [chicken stock, sweetcorn, egg, spring onion]
    sources: [soup]
  chicken noodle soup:
    ingredients: [soup, chicken, egg noodles]
  chicken soup:
    ingredients: [soup, chicken, carrot]
  chowder:
    ingredients: [soup, potato, milk, cream, flour]
  clam chowder:
    ingredients: [chowder, clams, bacon]
  cock-a-leekie:
    ingredients: [chicken soup, leek, prunes]
  corn chowder:
    ingredients: [chowder, sweetcorn]
  cullen skink:
    ingredients: [haddock, potato, onion, milk]
    sources: [soup]
  egg drop soup:
    ingredients: [chicken stock, egg, spring onion]
    sources: [soup]
    aliases: [egg flower soup]
  french onion soup:
    ingredients: [onion, stock, butter, bread, cheese]
    sources: [soup]
    aliases: [onion soup]
  gazpacho:
    ingredients: [tomato, cucumber, bell pepper, onion, garlic, bread]
    sources: [soup]
    aliases: [salmorejo]
  goulash soup:
    ingredients: [goulash, potato]
    sources: [soup]
  harira:
    ingredients: [soup, lentils, chickpeas, tomato, lamb]
  hot and sour soup:
    ingredients: [stock, mushroom, firm tofu, bamboo shoots, egg, chilli]
    sources: [soup]
    aliases: [hot and sour]
  italian wedding soup:
    ingredients: [soup, meatballs, pasta, spinach]
    aliases: [wedding soup]
  leek and potato soup:
    ingredients: [soup, leek, potato, cream]
    aliases: [potato leek soup, vichyssoise]
  lentil soup:
    ingredients: [soup, lentils, cumin]
    aliases: [shorba]
  matzo ball soup:
    ingredients: [chicken soup, crackers, egg]
  minestrone:
    ingredients: [soup, cannellini beans, pasta, tomato]
    aliases: [pasta e fagioli, pasta fagioli, ribollita]
  miso soup:
    ingredients: [miso, dashi, silken tofu, wakame, spring onion]
    sources: [soup]
  mulligatawny:
    ingredients: [soup, red lentils, apple, curry powder]
  mushroom soup:
    ingredients: [soup, mushroom, cream, flour]
    aliases: [cream of mushroom soup]
  oxtail soup:
    ingredients: [soup, oxtail]
  pea and ham soup:
    ingredients: [soup, split peas, ham]
    aliases: [split pea soup]
  pozole:
    ingredients: [soup, pork, hominy, chilli]
    aliases: [posole, menudo]
  pumpkin soup:
    ingredients: [soup, pumpkin, cream]
  scotch broth:
    ingredients: [soup, lamb, barley, split peas, swede]
  soup:
    ingredients: [stock, onion, garlic]
    aliases: [potage, sopa, zuppa, caldo]
  tom kha:
    ingredients: [chicken, coconut milk, mushroom, galangal, shallot, chilli]
    sources: [soup]
    aliases: [tom kha gai, tom kha soup, tom ka]
  tom yum:
    ingredients: [prawns, mushroom, lemongrass, chilli, shallot, lime]
    sources: [soup]
    aliases: [tom yum soup, tom yam]
  tomato soup:
    ingredients: [soup, tomato, cream]
    aliases: [cream of tomato soup, tomato bisque]
  tortilla soup:
    ingredients: [soup, chicken, tomato, chilli, tortilla chips]
  vegetable soup:
    ingredients: [soup, carrot, potato, peas]
    aliases: [veg soup, veggie soup]
  wonton soup:
    ingredients: [chicken stock, wontons, spring onion]
    sources: [soup]
    aliases: [won ton soup]
