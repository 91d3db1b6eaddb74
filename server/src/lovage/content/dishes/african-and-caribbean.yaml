category: african and caribbean
serving: 1 plate
artwork: pot-of-food
entries:
  ackee and saltfish:
    ingredients: [cod, onion, tomato, habanero]
    aliases: [saltfish]
  bobotie:
    ingredients: [beef mince, onion, bread, milk, egg, sultanas, curry powder]
  bunny chow:
    ingredients: [bread, curry, lamb]
    artwork: bread
  callaloo:
    ingredients: [spinach, onion, garlic, okra]
    artwork: leafy-green
  chakalaka:
    ingredients: [baked beans, onion, bell pepper, chilli]
    artwork: beans
  chicken tagine:
    ingredients: [chicken, onion, garlic, preserved lemon, olives]
    sources: [tagine]
  curry goat:
    ingredients: [goat, curry]
    aliases: [goat curry]
    artwork: curry-rice
  doro wat:
    ingredients: [chicken, onion, garlic, chilli, egg, injera]
    aliases: [doro wot]
  egusi soup:
    ingredients: [seeds, spinach, onion, habanero, meat]
    sources: [soup]
    aliases: [egusi]
  fufu:
    ingredients: [cassava, plantain]
    aliases: [pounded yam, eba]
  groundnut stew:
    ingredients: [peanut butter, chicken, onion, tomato, chilli]
    sources: [stew]
    aliases: [peanut stew, maafe]
  jamaican patty:
    ingredients: [pastry, beef mince, onion, habanero]
    artwork: pie
  jerk chicken:
    ingredients: [chicken, jerk seasoning]
    artwork: poultry-leg
  jerk seasoning:
    ingredients: [habanero, spring onion, garlic, allspice, thyme]
    serving: 1 tablespoon (15 g)
    aliases: [jerk, jerk sauce]
    artwork: hot-pepper
  jollof rice:
    ingredients: [rice, tomato, onion, red pepper, habanero]
    aliases: [jollof]
    artwork: curry-rice
  lamb tagine:
    ingredients: [lamb, tagine]
  misir wat:
    ingredients: [red lentils, onion, garlic, chilli]
    aliases: [misir wot, shiro]
  pastilla:
    ingredients: [filo pastry, chicken, onion, almonds, egg]
    aliases: [bastilla]
    artwork: pie
  rice and peas:
    ingredients: [rice, kidney beans, coconut milk, spring onion]
    artwork: cooked-rice
  suya:
    ingredients: [beef, peanuts, cayenne, onion]
    artwork: oden
  tagine:
    ingredients: [onion, garlic, dried apricots, chickpeas, cumin, cinnamon]
    sources: [stew]
    aliases: [tajine]
  tibs:
    ingredients: [beef, onion, garlic, jalapeño]
  ugali:
    ingredients: [polenta, water]
    aliases: [sadza]
