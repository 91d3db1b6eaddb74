category: pulses and soy
serving: half a cup cooked (90 g)
artwork: beans
entries:
  adzuki beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [azuki beans, aduki beans, red bean paste]
  aquafaba:
    level: high
    groups: [gos]
    serving: a quarter of a cup (60 ml)
    swaps: [egg]
    sources: [chickpeas]
  beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [pulses]
    aliases: [mixed beans, frijoles]
  black beans:
    level: high
    groups: [fructans, gos]
    small_serving: 2 tablespoons, canned and rinsed (40 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [turtle beans]
  black-eyed peas:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [black-eyed beans, cowpeas]
  black lentils:
    level: high
    groups: [gos]
    small_serving: 2 tablespoons (23 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [lentils]
    aliases: [urad dal, urad, black gram]
  borlotti beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [cranberry beans]
  broad beans:
    level: high
    groups: [gos, fructose]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [fava beans, fava, faba beans]
  butter beans:
    level: high
    groups: [fructans, gos]
    small_serving: a quarter of a cup, canned and rinsed (35 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [lima beans, butterbeans]
  canned chickpeas:
    level: moderate
    groups: [gos]
    serving: half a cup, rinsed (84 g)
    small_serving: a quarter of a cup, rinsed (42 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [chickpeas]
    aliases: [tinned chickpeas]
    artwork: canned-food
  canned lentils:
    level: low
    serving: a quarter of a cup, rinsed (46 g)
    sources: [lentils]
    aliases: [tinned lentils]
    artwork: canned-food
  cannellini beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [cannellini, white beans, great northern beans]
  chickpeas:
    level: high
    groups: [gos]
    serving: half a can (120 g)
    small_serving: a quarter of a cup, canned and rinsed (42 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [pulses]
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
  flageolet beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
  green lentils:
    level: high
    groups: [gos]
    small_serving: 2 tablespoons (23 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [lentils]
    aliases: [puy lentils, brown lentils]
  haricot beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [navy beans]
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
    sources: [pulses]
  lupini beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
  mung beans:
    level: moderate
    groups: [gos]
    small_serving: a quarter of a cup (45 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [moong, mung]
  mycoprotein:
    level: low
    serving: 75 g, without onion
    replaces: [beef mince, chicken]
    aliases: [quorn, quorn mince]
    artwork: brown-mushroom
  natto:
    level: moderate
    groups: [gos]
    serving: 1 pack (45 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [soybeans]
  pinto beans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [beans]
    aliases: [pintos]
  plant-based meat:
    level: moderate
    groups: [fructans, gos]
    serving: 100 g
    swaps: [firm tofu, canned lentils, edamame]
    sources: [soybeans, onion powder]
    replaces: [beef mince, chicken]
    aliases: [beyond meat, impossible meat, meat substitute, fake meat, vegan chicken]
  pulses:
    level: high
    groups: [gos]
    swaps: [firm tofu, canned lentils, edamame]
    aliases: [legumes]
  red lentils:
    level: high
    groups: [gos]
    small_serving: 2 tablespoons (23 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [lentils]
    aliases: [masoor]
  roasted chickpeas:
    level: high
    groups: [gos]
    serving: 1 small bag (40 g)
    small_serving: 1 tablespoon (10 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [chickpeas]
  seitan:
    level: moderate
    groups: [fructans]
    serving: 100 g
    swaps: [firm tofu, canned lentils, edamame]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [wheat gluten, mock duck]
    artwork: sheaf-of-rice
  silken tofu:
    level: high
    groups: [fructans, gos]
    serving: 1 cup (170 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [soybeans]
    aliases: [soft tofu]
    artwork: oden
  soy mince:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [soybeans]
    replaces: [beef mince]
    aliases: [soya mince, textured vegetable protein, tvp, soy curls, veggie mince, vegan mince]
  soybeans:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    aliases: [soya beans, soy beans, soy, soya]
  split peas:
    level: high
    groups: [fructans, gos]
    swaps: [firm tofu, canned lentils, edamame]
    sources: [pulses]
    aliases: [yellow split peas, pigeon peas, toor dal]
  tempeh:
    level: low
    serving: 1 slice (100 g)
    sources: [soybeans]
  tofu skin:
    level: moderate
    groups: [gos]
    serving: 30 g
    swaps: [firm tofu, canned lentils, edamame]
    sources: [soybeans]
    aliases: [yuba]
  vegetarian sausage:
    level: high
    groups: [fructans, gos]
    serving: 2 sausages (100 g)
    swaps: [firm tofu, canned lentils, edamame]
    sources: [soybeans, onion]
    replaces: [sausage]
    aliases: [veggie sausage, vegan sausage]
    artwork: hot-dog
