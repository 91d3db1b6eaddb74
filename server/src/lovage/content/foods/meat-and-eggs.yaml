category: meat and eggs
serving: 1 portion cooked (125 g)
artwork: cut-of-meat
entries:
  bacon:
    level: low
    serving: 2 rashers (60 g)
    tags: [fatty]
    sources: [pork]
    aliases: [rasher, lardons]
    artwork: bacon
  beef:
    level: low
    sources: [red meat]
    aliases: [angus, wagyu, boeuf, chuck]
  beef mince:
    level: low
    sources: [beef]
    aliases: [ground beef, minced beef, mince, beef patty, hamburger patty, burger patty]
  bison:
    level: low
    sources: [red meat]
  black pudding:
    level: high
    groups: [fructans]
    serving: 2 slices (60 g)
    swaps: [chicken, pork, egg]
    tags: [gluten, fatty]
    sources: [pork, onion, barley]
    aliases: [blood sausage, morcilla, white pudding]
  bratwurst:
    level: high
    groups: [fructans]
    serving: 2 sausages (110 g)
    swaps: [chicken, pork, egg]
    tags: [fatty]
    sources: [sausage]
    aliases: [kielbasa, brat, wurst, linguiça]
    artwork: hot-dog
  brisket:
    level: low
    tags: [fatty]
    sources: [beef]
  chicken:
    level: low
    sources: [meat]
    aliases:
      [chicken breast, chicken thigh, drumstick, pollo, chook, murgh, poulet, poultry, hen, gai]
    artwork: poultry-leg
  chicken mince:
    level: low
    sources: [chicken]
    aliases: [ground chicken, minced chicken]
    artwork: poultry-leg
  chicken sausage:
    level: high
    groups: [fructans]
    serving: 2 sausages (110 g)
    swaps: [chicken, pork, egg]
    sources: [chicken, onion, garlic]
    artwork: hot-dog
  chorizo:
    level: high
    groups: [fructans]
    serving: 60 g
    swaps: [chicken, pork, egg]
    tags: [spicy, fatty]
    sources: [pork, garlic]
    aliases: [andouille, nduja]
    artwork: hot-dog
  corned beef:
    level: low
    sources: [beef]
    aliases: [salt beef, bresaola]
  deli meat:
    level: moderate
    groups: [fructans]
    serving: 3 slices (60 g)
    swaps: [ham]
    sources: [meat, garlic]
    aliases: [cold cuts, lunch meat, cured meat, charcuterie, processed meat]
  duck:
    level: low
    tags: [fatty]
    sources: [meat]
    aliases: [canard]
    artwork: poultry-leg
  egg:
    level: low
    serving: 2 eggs (110 g)
    aliases: [egg white, egg yolk, yolk, huevo]
    artwork: egg
  frankfurter:
    level: high
    groups: [fructans]
    serving: 2 sausages (110 g)
    swaps: [chicken, pork, egg]
    tags: [fatty]
    sources: [sausage]
    aliases: [wiener, saveloy, frank]
    artwork: hot-dog
  gammon:
    level: low
    serving: 1 steak (125 g)
    sources: [ham]
    aliases: [ham hock, gammon steak, ham steak]
  goat:
    level: low
    sources: [red meat]
    aliases: [cabrito]
  goose:
    level: low
    tags: [fatty]
    sources: [meat]
    artwork: poultry-leg
  ham:
    level: low
    serving: 2 slices (50 g)
    sources: [pork]
    aliases: [black forest ham, jamón, canadian bacon]
  jerky:
    level: moderate
    groups: [fructans]
    serving: 1 small bag (30 g)
    swaps: [chicken, pork, egg]
    sources: [beef, garlic]
    aliases: [beef jerky, biltong]
  kangaroo:
    level: low
    sources: [red meat]
  lamb:
    level: low
    sources: [red meat]
    aliases: [lamb chop, lamb mince, mutton, lamb steak, gosht]
  liver:
    level: low
    sources: [meat]
    aliases: [foie gras]
  meat:
    level: low
    aliases: [carne]
  merguez:
    level: high
    groups: [fructans]
    serving: 2 sausages (100 g)
    swaps: [chicken, pork, egg]
    tags: [spicy, fatty]
    sources: [lamb, garlic]
    artwork: hot-dog
  mortadella:
    level: moderate
    groups: [fructans]
    serving: 2 slices (50 g)
    swaps: [ham]
    tags: [fatty]
    sources: [pork, garlic]
    aliases: [bologna, polony, luncheon meat, spam]
  offal:
    level: low
    sources: [meat]
    aliases: [kidney, tripe, tongue, lengua, sweetbreads, gizzard, tendon, giblets]
  oxtail:
    level: low
    sources: [beef]
  pancetta:
    level: low
    serving: 2 rashers (60 g)
    tags: [fatty]
    sources: [bacon]
    aliases: [guanciale]
    artwork: bacon
  pastrami:
    level: moderate
    groups: [fructans]
    serving: 3 slices (60 g)
    swaps: [chicken, pork, egg]
    sources: [beef, garlic]
  pepperoni:
    level: moderate
    groups: [fructans]
    serving: 12 slices (30 g)
    swaps: [ham, bacon]
    tags: [spicy, fatty]
    sources: [pork, garlic]
  pheasant:
    level: low
    sources: [meat]
    aliases: [partridge, guinea fowl, pigeon, squab]
    artwork: poultry-leg
  pork:
    level: low
    sources: [red meat]
    aliases: [pork chop, pork loin, pork mince, ground pork, pork steak, puerco]
  pork belly:
    level: low
    tags: [fatty]
    sources: [pork]
    aliases: [chashu]
  prosciutto:
    level: low
    serving: 2 slices (50 g)
    sources: [ham]
    aliases: [parma ham, serrano ham, speck]
  quail:
    level: low
    sources: [meat]
    artwork: poultry-leg
  rabbit:
    level: low
    sources: [meat]
  red meat:
    level: low
    sources: [meat]
  salami:
    level: moderate
    groups: [fructans]
    serving: 6 slices (40 g)
    swaps: [ham, prosciutto]
    tags: [fatty]
    sources: [pork, garlic]
    aliases: [soppressata, genoa salami, capicola, coppa, saucisson, salame]
  sausage:
    level: high
    groups: [fructans]
    serving: 2 sausages (110 g)
    swaps: [chicken, pork, egg]
    tags: [fatty]
    sources: [pork, onion, garlic]
    aliases: [banger, snag, chipolata, pork sausage, italian sausage, salsiccia]
    artwork: hot-dog
  steak:
    level: low
    sources: [beef]
    aliases:
      [sirloin, ribeye, rib eye, filet mignon, t-bone, rump steak, porterhouse, flank steak,
       skirt steak, bistec, new york strip]
  turkey:
    level: low
    sources: [meat]
    aliases: [turkey mince, ground turkey]
    artwork: poultry-leg
  turkey bacon:
    level: low
    serving: 2 rashers (50 g)
    sources: [turkey]
    replaces: [bacon]
    artwork: bacon
  veal:
    level: low
    sources: [beef]
    aliases: [vitello]
  venison:
    level: low
    sources: [red meat]
    aliases: [elk]
