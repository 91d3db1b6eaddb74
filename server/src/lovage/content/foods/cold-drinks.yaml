category: drinks
serving: 1 glass (250 ml)
artwork: cup-with-straw
entries:
  cola:
    level: moderate
    groups: [fructans, fructose]
    serving: 1 can (330 ml)
    swaps: [water, sparkling water]
    tags: [caffeine, fizzy]
    aliases: [coke, coca-cola, pepsi, dr pepper]
  energy drink:
    level: moderate
    groups: [fructose]
    serving: 1 can (250 ml)
    swaps: [coffee]
    tags: [caffeine, fizzy]
    aliases: [red bull, monster energy, rockstar]
  lemonade:
    level: moderate
    groups: [fructose]
    swaps: [water, sparkling water]
    tags: [fizzy]
    aliases: [sprite, 7up, sierra mist, limeade]
  sparkling water:
    level: low
    tags: [fizzy]
    aliases:
      [soda water, club soda, seltzer, fizzy water, carbonated water, perrier, pellegrino,
       san pellegrino, la croix]
  water:
    level: low
    aliases: [ice, tap water, mineral water, dasani, aquafina, agua]
    artwork: pouring-liquid
