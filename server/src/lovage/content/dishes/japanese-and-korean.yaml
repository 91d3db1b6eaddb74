category: japanese and korean
serving: 1 plate
artwork: bento-box
entries:
  agedashi tofu:
    ingredients: [silken tofu, potato starch, dashi, spring onion]
    aliases: [agedashi]
  avocado roll:
    ingredients: [rice, nori, avocado]
    sources: [sushi]
    artwork: sushi
  bento:
    ingredients: [rice, teriyaki sauce, gyoza, salad]
    aliases: [bento box]
  bibimbap:
    ingredients: [rice, beef, egg, spinach, shiitake mushroom, garlic, gochujang]
    aliases: [bi bim bap]
    artwork: cooked-rice
  bulgogi:
    ingredients: [beef, pear, onion, garlic, soy sauce]
    aliases: [korean bbq]
    artwork: cut-of-meat
  california roll:
    ingredients: [rice, nori, crab sticks, avocado, cucumber]
    sources: [sushi]
    aliases: [rainbow roll]
    artwork: sushi
  chawanmushi:
    ingredients: [egg, dashi, shiitake mushroom]
    artwork: custard
  chicken teriyaki:
    ingredients: [chicken, teriyaki sauce]
    aliases: [teriyaki chicken]
  cucumber roll:
    ingredients: [rice, nori, cucumber]
    sources: [sushi]
    aliases: [kappa maki]
    artwork: sushi
  dragon roll:
    ingredients: [rice, nori, eel, avocado, tempura]
    sources: [sushi]
    aliases: [caterpillar roll, spider roll]
    artwork: sushi
  galbi:
    ingredients: [beef, pear, garlic, spring onion, soy sauce]
    tags: [fatty]
    aliases: [kalbi]
    artwork: meat-on-bone
  gyoza:
    ingredients: [dumpling wrapper, pork, cabbage, garlic, spring onion]
    sources: [dumplings]
    aliases: [mandu]
    artwork: dumpling
  gyudon:
    ingredients: [rice, beef, onion, soy sauce]
    aliases: [donburi]
  inari:
    ingredients: [rice, firm tofu, soy sauce, sugar]
    sources: [sushi]
    artwork: sushi
  japanese curry:
    ingredients: [onion, garlic, carrot, potato, apple, flour, curry powder, rice]
    sources: [curry]
    artwork: curry-rice
  japchae:
    ingredients: [glass noodles, spinach, onion, shiitake mushroom, garlic]
    aliases: [chap chae]
    artwork: steaming-bowl
  karaage:
    ingredients: [chicken, soy sauce, garlic, ginger, potato starch]
    tags: [fatty]
    artwork: poultry-leg
  katsu:
    ingredients: [meat, breadcrumbs, egg, tonkatsu sauce]
    tags: [fatty]
    aliases: [tonkatsu, katsudon]
  katsu curry:
    ingredients: [chicken, breadcrumbs, japanese curry]
    tags: [fatty]
    sources: [curry]
    artwork: curry-rice
  kimbap:
    ingredients: [rice, nori, egg, carrot, daikon, spinach]
    aliases: [gimbap]
    artwork: sushi
  kimchi stew:
    ingredients: [kimchi, pork belly, firm tofu, onion]
    sources: [stew]
    aliases: [kimchi jjigae, jjigae]
    artwork: pot-of-food
  korean fried chicken:
    ingredients: [fried chicken, gochujang, honey]
    artwork: poultry-leg
  nigiri:
    ingredients: [rice, fish, wasabi]
    sources: [sushi]
    aliases: [chirashi]
    artwork: sushi
  okonomiyaki:
    ingredients: [flour, cabbage, egg, spring onion, tonkatsu sauce]
    artwork: pancakes
  omurice:
    ingredients: [rice, egg, chicken, onion, ketchup]
    artwork: cooking
  onigiri:
    ingredients: [rice, nori, salmon]
    aliases: [rice ball, musubi]
    artwork: rice-ball
  oyakodon:
    ingredients: [rice, chicken, egg, onion, dashi]
  philadelphia roll:
    ingredients: [rice, nori, smoked salmon, cream cheese]
    sources: [sushi]
    aliases: [philly roll]
    artwork: sushi
  ramen:
    ingredients: [ramen noodles, stock, pork belly, egg, spring onion, garlic]
    aliases: [tonkotsu]
    artwork: steaming-bowl
  salmon roll:
    ingredients: [rice, nori, salmon]
    sources: [sushi]
    artwork: sushi
  salmon teriyaki:
    ingredients: [salmon, teriyaki sauce]
    aliases: [teriyaki salmon]
  sashimi:
    ingredients: [fish, soy sauce, wasabi]
    artwork: sushi
  spicy tuna roll:
    ingredients: [rice, nori, tuna, spicy mayo, spring onion]
    sources: [sushi]
    artwork: sushi
  sukiyaki:
    ingredients: [beef, firm tofu, shiitake mushroom, leek, soy sauce]
    artwork: pot-of-food
  sundubu:
    ingredients: [silken tofu, onion, garlic, chilli, egg]
    aliases: [soondubu]
    artwork: pot-of-food
  sushi:
    ingredients: [rice, fish, nori, rice vinegar]
    aliases: [maki, sushi roll, maki roll, hand roll, temaki]
    artwork: sushi
  takoyaki:
    ingredients: [batter, octopus, spring onion, tonkatsu sauce]
    artwork: dango
  tamagoyaki:
    ingredients: [egg, dashi, sugar]
    aliases: [tamago]
    artwork: cooking
  tataki:
    ingredients: [ponzu, spring onion, garlic, ginger]
  tempura:
    ingredients: [batter, soy sauce]
    artwork: fried-shrimp
  teppanyaki:
    ingredients: [onion, courgette, mushroom, garlic butter, soy sauce]
    aliases: [hibachi]
  tteokbokki:
    ingredients: [rice flour, gochujang, spring onion, garlic]
    aliases: [topokki]
  tuna roll:
    ingredients: [rice, nori, tuna]
    sources: [sushi]
    aliases: [tekka maki]
    artwork: sushi
  udon soup:
    ingredients: [udon, dashi, soy sauce, spring onion]
    sources: [soup]
    aliases: [kake udon, nabeyaki]
    artwork: steaming-bowl
  yakiniku:
    ingredients: [beef, soy sauce, garlic, apple]
    artwork: cut-of-meat
  yakisoba:
    ingredients: [noodles, cabbage, onion, tonkatsu sauce]
    aliases: [yaki soba, yaki udon]
    artwork: steaming-bowl
  yakitori:
    ingredients: [chicken, spring onion, soy sauce, mirin]
    artwork: oden
