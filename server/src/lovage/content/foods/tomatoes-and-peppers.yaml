category: vegetables
serving: 75 g
artwork: tomato
entries:
  banana pepper:
    level: low
    serving: 2 tablespoons (30 g)
    aliases: [pepperoncini, peperoncini]
    artwork: bell-pepper
  bell pepper:
    level: moderate
    groups: [fructose]
    small_serving: a third of a cup (43 g)
    swaps: [green pepper, carrot]
    aliases: [capsicum, peppers, sweet pepper, mixed peppers]
    artwork: bell-pepper
  canned tomato:
    level: low
    serving: half a cup (100 g)
    sources: [tomato]
    aliases: [tinned tomato, crushed tomato]
    artwork: canned-food
  cherry tomato:
    level: moderate
    groups: [fructose]
    serving: 5 tomatoes (75 g)
    small_serving: 3 tomatoes (45 g)
    swaps: [tomato, cucumber]
    sources: [tomato]
    aliases: [grape tomato, baby tomato]
  green pepper:
    level: low
    sources: [bell pepper]
    aliases: [green bell pepper, green capsicum]
    artwork: bell-pepper
  green tomato:
    level: low
    serving: 1 small (65 g)
    sources: [tomato]
  heirloom tomato:
    level: low
    serving: 1 small (65 g)
    sources: [tomato]
    aliases: [heritage tomato]
  passata:
    level: low
    serving: a quarter of a cup (72 g)
    sources: [tomato]
    aliases: [tomato passata]
  poblano:
    level: low
    serving: 1 pepper (45 g)
    aliases: [poblano pepper, anaheim pepper, padrón pepper, shishito, shishito pepper]
    artwork: bell-pepper
  red pepper:
    level: moderate
    groups: [fructose]
    small_serving: a third of a cup (43 g)
    swaps: [green pepper, carrot]
    sources: [bell pepper]
    aliases: [red bell pepper, red capsicum, pimento, piquillo pepper]
    artwork: bell-pepper
  sun-dried tomato:
    level: high
    groups: [fructose]
    serving: 6 pieces (25 g)
    small_serving: 2 pieces (8 g)
    swaps: [tomato]
    sources: [tomato]
    aliases: [sundried tomato, semi-dried tomato]
  tomatillo:
    level: low
  tomato:
    level: low
    serving: 1 small (65 g)
    aliases: [roma tomato, plum tomato, beef tomato, beefsteak tomato, vine tomato]
  tomato paste:
    level: low
    serving: 2 tablespoons (28 g)
    sources: [tomato]
    aliases: [tomato purée, tomato concentrate]
  yellow pepper:
    level: moderate
    groups: [fructose]
    small_serving: a third of a cup (43 g)
    swaps: [green pepper, carrot]
    sources: [bell pepper]
    aliases: [yellow bell pepper, yellow capsicum, orange bell pepper]
    artwork: bell-pepper
