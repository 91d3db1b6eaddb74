category: pulses and soy
serving: half a cup cooked (90 g)
artwork: beans
entries:
  beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    aliases: [mixed beans, frijoles, legumes, pulses]
  black beans:
    level: high
    groups: [fructans, gos]
    small_serving: 2 tablespoons, canned and rinsed (40 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [turtle beans]
  canned lentils:
    level: low
    serving: a quarter of a cup, rinsed (46 g)
    sources: [lentils]
    aliases: [tinned lentils]
    artwork: canned-food
  chickpeas:
    level: high
    groups: [gos]
    serving: half a can (120 g)
    small_serving: a quarter of a cup, canned and rinsed (42 g)
    swaps: [firm tofu, canned lentils, edamame]
    aliases: [garbanzo beans, garbanzos, chick peas, chana, channa, ceci]
  edamame:
    level: low
    serving: half a cup, shelled (75 g)
    sources: [soybeans]
    aliases: [edamame beans]
    artwork: pea-pod
  firm tofu:
    level: low
    serving: 1 cup (170 g)
    sources: [soybeans]
    aliases: [tofu, bean curd, beancurd]
    artwork: oden
  kidney beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [red beans, red kidney beans]
  lentils:
    level: high
    groups: [gos]
    small_serving: 2 tablespoons (23 g)
    swaps: [firm tofu, canned lentils, edamame]
  soybeans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    aliases: [soya beans, soy beans, soy, soya]
  tempeh:
    level: low
    serving: 1 slice (100 g)
    sources: [soybeans]
