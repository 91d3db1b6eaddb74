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
  beef sausage:
    level: high
    groups: [fructans]
    serving: 2 sausages (110 g)
    swaps: [chicken, pork, egg]
    tags: [fatty]
    sources: [beef, onion, garlic]
    aliases: [boerewors, sucuk]
    artwork: hot-dog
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
  chicken sausage:
    level: high
    groups: [fructans]
    serving: 2 sausages (110 g)
    swaps: [chicken, pork, egg]
    sources: [chicken, onion, garlic]
    artwork: hot-dog
  chinese sausage:
    level: moderate
    groups: [fructans]
    serving: 1 sausage (40 g)
    swaps: [chicken, pork, egg]
    tags: [fatty]
    sources: [pork]
    aliases: [lap cheong]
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
  prosciutto:
    level: low
    serving: 2 slices (50 g)
    sources: [ham]
    aliases: [parma ham, serrano ham, speck]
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
    tags: [wheat, gluten, fatty]
    sources: [pork, onion, garlic]
    aliases: [banger, snag, chipolata, pork sausage, italian sausage, salsiccia]
    artwork: hot-dog
  turkey bacon:
    level: low
    serving: 2 rashers (50 g)
    sources: [turkey]
    replaces: [bacon]
    artwork: bacon
  turkey sausage:
    level: high
    groups: [fructans]
    serving: 2 sausages (110 g)
    swaps: [chicken, pork, egg]
    sources: [turkey, onion, garlic]
    artwork: hot-dog
