category: drinks
serving: 1 measure (30 ml)
artwork: tumbler-glass
entries:
  alcohol-free beer:
    level: low
    serving: 1 bottle (330 ml)
    tags: [gluten, fizzy]
    sources: [beer]
    aliases: [non-alcoholic beer, zero alcohol beer, heineken zero]
    artwork: beer-mug
  alcopop:
    level: moderate
    groups: [fructose]
    serving: 1 bottle (275 ml)
    swaps: [wine, gin]
    tags: [alcohol, fizzy]
    aliases: [wine cooler]
  ale:
    level: low
    serving: 1 bottle (330 ml)
    tags: [gluten, alcohol, fizzy]
    sources: [beer]
    aliases: [ipa, pale ale, real ale]
    artwork: beer-mug
  beer:
    level: low
    serving: 1 bottle (330 ml)
    tags: [gluten, alcohol, fizzy]
    aliases:
      [cerveza, stella artois, stella, bud light, coors, miller lite, carling, carlsberg,
       modelo, vb, tooheys, asahi, san miguel]
    artwork: beer-mug
  brandy:
    level: low
    tags: [alcohol]
    sources: [spirits]
    aliases: [cognac]
  cider:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 bottle (500 ml)
    swaps: [wine, gin]
    tags: [alcohol, fizzy]
    sources: [apple]
    aliases: [hard cider]
    artwork: beer-mug
  cream liqueur:
    level: moderate
    groups: [lactose]
    serving: 1 glass (50 ml)
    swaps: [wine, gin]
    tags: [dairy, alcohol]
    sources: [cream]
    aliases: [baileys, irish cream]
  dessert wine:
    level: high
    groups: [fructose]
    serving: 1 small glass (90 ml)
    swaps: [wine, gin]
    tags: [alcohol]
    sources: [wine]
    aliases: [sweet wine, moscato, sauternes]
    artwork: wine-glass
  gin:
    level: low
    tags: [alcohol]
    sources: [spirits]
  gluten-free beer:
    level: low
    serving: 1 bottle (330 ml)
    tags: [alcohol, fizzy]
    sources: [beer]
    artwork: beer-mug
  grappa:
    level: low
    tags: [alcohol]
    sources: [spirits]
    aliases: [pisco]
  hard seltzer:
    level: low
    serving: 1 can (330 ml)
    tags: [alcohol, fizzy]
    aliases: [white claw]
    artwork: cup-with-straw
  lager:
    level: low
    serving: 1 bottle (330 ml)
    tags: [gluten, alcohol, fizzy]
    sources: [beer]
    aliases: [pilsner, corona, budweiser, heineken, peroni]
    artwork: beer-mug
  liqueur:
    level: moderate
    groups: [fructose]
    swaps: [wine, gin]
    tags: [alcohol]
    aliases:
      [amaretto, triple sec, cointreau, kahlúa, limoncello, aperol, campari, schnapps,
       grand marnier, pimm's]
  mead:
    level: high
    groups: [fructose]
    serving: 1 glass (150 ml)
    swaps: [wine, gin]
    tags: [alcohol]
    sources: [honey]
    artwork: wine-glass
  ouzo:
    level: low
    tags: [alcohol]
    sources: [spirits]
    aliases: [raki, pastis, sambuca, arak]
  perry:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 bottle (500 ml)
    swaps: [wine, gin]
    tags: [alcohol, fizzy]
    sources: [pear]
    aliases: [pear cider]
    artwork: beer-mug
  plum wine:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 small glass (90 ml)
    swaps: [wine, gin]
    tags: [alcohol]
    sources: [plum]
    aliases: [umeshu]
    artwork: wine-glass
  port:
    level: high
    groups: [fructose]
    serving: 1 small glass (90 ml)
    swaps: [wine, gin]
    tags: [alcohol]
    sources: [dessert wine]
    aliases: [madeira, port wine, marsala wine]
    artwork: wine-glass
  red wine:
    level: low
    serving: 1 glass (150 ml)
    tags: [alcohol]
    sources: [wine]
    aliases:
      [merlot, shiraz, cabernet, cabernet sauvignon, pinot noir, malbec, rioja, chianti, burgundy]
    artwork: wine-glass
  rosé wine:
    level: low
    serving: 1 glass (150 ml)
    tags: [alcohol]
    sources: [wine]
    aliases: [rosé]
    artwork: wine-glass
  rum:
    level: high
    groups: [fructose]
    swaps: [wine, gin]
    tags: [alcohol]
    sources: [spirits]
    aliases: [bacardi, cachaça]
  sake:
    level: low
    serving: 1 small glass (90 ml)
    tags: [alcohol]
    aliases: [soju]
    artwork: sake
  sherry:
    level: high
    groups: [fructose]
    serving: 1 small glass (90 ml)
    swaps: [wine, gin]
    tags: [alcohol]
    sources: [dessert wine]
    aliases: [vermouth]
    artwork: wine-glass
  sparkling wine:
    level: low
    serving: 1 glass (150 ml)
    tags: [alcohol, fizzy]
    sources: [wine]
    aliases: [prosecco, champagne, cava]
    artwork: bottle-with-popping-cork
  spirits:
    level: low
    tags: [alcohol]
    aliases: [liquor]
  stout:
    level: low
    serving: 1 bottle (330 ml)
    tags: [gluten, alcohol, fizzy]
    sources: [beer]
    aliases: [guinness, porter]
    artwork: beer-mug
  tequila:
    level: low
    tags: [alcohol]
    sources: [spirits]
    aliases: [mezcal]
  vodka:
    level: low
    tags: [alcohol]
    sources: [spirits]
  wheat beer:
    level: low
    serving: 1 bottle (330 ml)
    tags: [gluten, alcohol, fizzy]
    sources: [beer]
    aliases: [hefeweizen]
    artwork: beer-mug
  whisky:
    level: low
    tags: [alcohol]
    sources: [spirits]
    aliases: [whiskey, bourbon, scotch, jack daniel's, jameson, jim beam]
  white wine:
    level: low
    serving: 1 glass (150 ml)
    tags: [alcohol]
    sources: [wine]
    aliases:
      [chardonnay, sauvignon blanc, pinot grigio, pinot gris, riesling, sav blanc, sauv blanc,
       savvy b]
    artwork: wine-glass
  wine:
    level: low
    serving: 1 glass (150 ml)
    tags: [alcohol]
    aliases: [vino]
    artwork: wine-glass
