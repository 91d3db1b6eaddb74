category: drinks
serving: 1 glass (250 ml)
artwork: cup-with-straw
entries:
  agua fresca:
    level: moderate
    groups: [fructose]
    swaps: [water, sparkling water]
    aliases: [aguas frescas]
  aloe vera juice:
    level: moderate
    groups: [fructans]
    swaps: [water, sparkling water]
    aliases: [aloe vera, aloe]
    artwork: beverage-box
  apple juice:
    level: high
    groups: [fructose, sorbitol]
    swaps: [water, sparkling water]
    sources: [apple]
    aliases: [apple cider]
    artwork: beverage-box
  beetroot juice:
    level: high
    groups: [fructans]
    swaps: [water, sparkling water]
    sources: [beetroot]
    aliases: [beet juice]
    artwork: beverage-box
  carrot juice:
    level: low
    serving: half a glass (125 ml)
    sources: [carrot]
    artwork: beverage-box
  celery juice:
    level: high
    groups: [mannitol]
    swaps: [water, sparkling water]
    sources: [celery]
    artwork: beverage-box
  cherry juice:
    level: high
    groups: [fructose, sorbitol]
    swaps: [water, sparkling water]
    sources: [cherries]
    artwork: beverage-box
  coconut water:
    level: high
    groups: [fructans, sorbitol]
    small_serving: a third of a glass (100 ml)
    swaps: [water, sparkling water]
    sources: [coconut]
    aliases: [coconut juice]
    artwork: coconut
  cola:
    level: moderate
    groups: [fructans, fructose]
    serving: 1 can (330 ml)
    swaps: [water, sparkling water]
    tags: [caffeine, fizzy]
    aliases: [coke, coca-cola, pepsi, dr pepper]
  cordial:
    level: moderate
    groups: [fructose]
    swaps: [water, sparkling water]
    aliases: [orange squash, fruit squash, ribena, elderflower, fruit punch, kool-aid, hi-c]
  cranberry juice:
    level: low
    serving: 1 small glass (200 ml)
    sources: [cranberries]
    artwork: beverage-box
  diet cola:
    level: low
    serving: 1 can (330 ml)
    tags: [caffeine, fizzy]
    sources: [cola]
    aliases: [diet coke, coke zero, pepsi max, diet pepsi, diet dr pepper, coca-cola zero]
  diet soft drink:
    level: low
    serving: 1 can (330 ml)
    tags: [fizzy]
    aliases: [diet soda, diet lemonade, sprite zero]
  energy drink:
    level: moderate
    groups: [fructose]
    serving: 1 can (250 ml)
    swaps: [coffee]
    tags: [caffeine, fizzy]
    aliases: [red bull, monster energy, rockstar, pre-workout drink, mountain dew, mtn dew]
  flavoured water:
    level: low
    aliases: [flavored water, infused water]
    artwork: pouring-liquid
  fruit juice:
    level: high
    groups: [fructose, sorbitol]
    swaps: [water, sparkling water]
    aliases: [juice, tropical juice, capri sun]
    artwork: beverage-box
  ginger ale:
    level: moderate
    groups: [fructose]
    serving: 1 can (330 ml)
    swaps: [water, sparkling water]
    tags: [fizzy]
    sources: [soft drink]
    aliases: [ginger beer]
  grape juice:
    level: high
    groups: [fructose]
    swaps: [water, sparkling water]
    sources: [grapes]
    artwork: beverage-box
  grapefruit juice:
    level: moderate
    groups: [fructans]
    swaps: [water, sparkling water]
    sources: [grapefruit]
    artwork: beverage-box
  iced tea:
    level: moderate
    groups: [fructose]
    swaps: [water, sparkling water]
    tags: [caffeine]
    sources: [tea]
    aliases: [ice tea, sweet tea, snapple, arnold palmer]
  kombucha:
    level: moderate
    groups: [fructans]
    small_serving: 1 small glass (180 ml)
    swaps: [water, sparkling water]
    tags: [fizzy]
  kvass:
    level: high
    groups: [fructans]
    swaps: [water, sparkling water]
    tags: [gluten, fizzy]
    sources: [rye]
  lemonade:
    level: moderate
    groups: [fructose]
    swaps: [water, sparkling water]
    tags: [fizzy]
    aliases: [sprite, 7up, sierra mist, limeade]
  mango juice:
    level: high
    groups: [fructose]
    swaps: [water, sparkling water]
    sources: [mango]
    aliases: [mango nectar]
    artwork: beverage-box
  orange juice:
    level: moderate
    groups: [fructose]
    small_serving: half a glass, freshly squeezed (125 ml)
    swaps: [water, sparkling water]
    sources: [orange]
    aliases: [oj]
    artwork: beverage-box
  pear juice:
    level: high
    groups: [fructose, sorbitol]
    swaps: [water, sparkling water]
    sources: [pear]
    artwork: beverage-box
  pineapple juice:
    level: moderate
    groups: [fructans]
    swaps: [water, sparkling water]
    sources: [pineapple]
    artwork: beverage-box
  pomegranate juice:
    level: high
    groups: [fructans, fructose]
    swaps: [water, sparkling water]
    sources: [pomegranate]
    artwork: beverage-box
  prebiotic soda:
    level: high
    groups: [fructans]
    serving: 1 can (330 ml)
    swaps: [water, sparkling water]
    tags: [fizzy]
    sources: [inulin]
    aliases: [olipop, poppi]
  prune juice:
    level: high
    groups: [fructans, sorbitol]
    swaps: [water, sparkling water]
    sources: [prunes]
    artwork: beverage-box
  root beer:
    level: moderate
    groups: [fructose]
    serving: 1 can (330 ml)
    swaps: [water, sparkling water]
    tags: [fizzy]
    sources: [soft drink]
    aliases: [cream soda]
  soft drink:
    level: moderate
    groups: [fructose]
    serving: 1 can (330 ml)
    swaps: [water, sparkling water]
    tags: [fizzy]
    aliases:
      [soda, fizzy drink, fanta, fountain drink, orange soda, irn-bru,
       jarritos, soda pop]
  sparkling water:
    level: low
    tags: [fizzy]
    aliases:
      [soda water, club soda, seltzer, fizzy water, carbonated water, perrier, pellegrino,
       san pellegrino, la croix, topo chico]
  sports drink:
    level: moderate
    groups: [fructose]
    serving: 1 bottle (500 ml)
    swaps: [water, sparkling water]
    aliases: [gatorade, powerade, lucozade, vitamin water, electrolyte drink]
  sugarcane juice:
    level: low
    sources: [sugar]
    artwork: beverage-box
  tomato juice:
    level: moderate
    groups: [fructose]
    small_serving: half a glass (100 ml)
    swaps: [water, sparkling water]
    sources: [tomato]
    artwork: beverage-box
  tonic water:
    level: low
    tags: [fizzy]
    aliases: [tonic]
  vegetable juice:
    level: moderate
    groups: [fructans, mannitol]
    swaps: [water, sparkling water]
    sources: [tomato, celery]
    aliases: [v8]
    artwork: beverage-box
  water:
    level: low
    aliases: [ice, tap water, mineral water, dasani, aquafina, agua]
    artwork: pouring-liquid
