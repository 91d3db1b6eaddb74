category: south asian
serving: 1 plate
artwork: curry-rice
entries:
  aloo gobi:
    ingredients: [potato, cauliflower, curry]
    aliases: [aloo gobhi]
  aloo paratha:
    ingredients: [paratha, potato, onion, chilli]
    artwork: flatbread
  aloo tikki:
    ingredients: [potato, peas, onion, chilli]
    tags: [fatty]
    aliases: [tikki]
    artwork: falafel
  appam:
    ingredients: [rice flour, coconut milk]
    aliases: [hoppers]
    artwork: flatbread
  baingan bharta:
    ingredients: [aubergine, curry]
    aliases: [bharta, bhartha]
  beef curry:
    ingredients: [beef, curry]
  bhindi masala:
    ingredients: [okra, curry]
  bhuna:
    ingredients: [curry, bell pepper]
    aliases: [balti, karahi, kadai, dopiaza, kadhai, pathia, achari]
  biryani:
    ingredients: [rice, onion, garlic, yoghurt, chilli, garam masala]
    aliases: [biriyani, briyani]
  bombay potatoes:
    ingredients: [potato, curry]
    aliases: [bombay aloo, dum aloo]
  butter chicken:
    ingredients: [chicken, makhani sauce]
    aliases: [murgh makhani]
  chaat:
    ingredients: [chickpeas, potato, yoghurt, onion, tamarind, flour]
    aliases: [papdi chaat, bhel puri, pani puri, bhel]
  chana masala:
    ingredients: [chickpeas, curry]
    aliases: [chole, chickpea curry, channa masala, chole bhature]
  chicken biryani:
    ingredients: [chicken, biryani]
  chicken curry:
    ingredients: [chicken, curry]
  chicken tikka masala:
    ingredients: [chicken, tikka masala]
  curry:
    ingredients: [onion, garlic, ginger, tomato, chilli, cumin, turmeric]
    aliases: [curry sauce, curried, masala]
  dal:
    ingredients: [lentils, onion, garlic, turmeric, cumin]
    aliases: [dhal, daal, dahl, tarka dal, dal tadka, lentil curry]
  dal makhani:
    ingredients: [black lentils, kidney beans, makhani sauce]
    sources: [dal]
  dhansak:
    ingredients: [curry, red lentils]
  dhokla:
    ingredients: [chickpea flour, yoghurt, chilli]
  dosa:
    ingredients: [rice, black lentils]
    aliases: [uttapam]
    artwork: flatbread
  egg curry:
    ingredients: [egg, curry]
  fish curry:
    ingredients: [fish, curry, coconut milk]
  garlic naan:
    ingredients: [naan, garlic, ghee]
    artwork: flatbread
  haleem:
    ingredients: [meat, wheat, lentils, curry]
  idli:
    ingredients: [rice, black lentils]
    aliases: [idly]
    artwork: rice-ball
  jalfrezi:
    ingredients: [curry, green pepper]
    aliases: [jalfrezie]
  kadhi:
    ingredients: [yoghurt, chickpea flour, onion, chilli]
  kathi roll:
    ingredients: [paratha, tandoori chicken, mint chutney]
    artwork: burrito
  keema:
    ingredients: [lamb, peas, curry]
    aliases: [qeema, kheema]
  khichdi:
    ingredients: [rice, mung beans, ghee, cumin]
    aliases: [kitchari, khichri, pongal]
  korma:
    ingredients: [onion, garlic, ginger, cream, cashews, yoghurt]
    sources: [curry]
    aliases: [kurma, pasanda, navratan korma, shahi]
  kottu:
    ingredients: [paratha, egg, leek, curry]
    aliases: [kottu roti]
  lamb curry:
    ingredients: [lamb, curry]
    aliases: [mutton curry]
  madras:
    ingredients: [curry, chilli powder, tamarind]
    aliases: [chettinad]
  makhani sauce:
    ingredients: [curry, butter, cream, cashews]
    aliases: [makhani, makhni, butter masala]
  malai kofta:
    ingredients: [potato, paneer, korma]
  masala dosa:
    ingredients: [dosa, potato, onion, chilli]
    artwork: flatbread
  matar paneer:
    ingredients: [peas, paneer, curry]
    aliases: [mutter paneer, mattar paneer]
  momos:
    ingredients: [dumpling wrapper, chicken, onion, garlic, ginger]
    artwork: dumpling
  nihari:
    ingredients: [beef, curry, flour]
  onion bhaji:
    ingredients: [onion, chickpea flour, chilli]
    tags: [fatty]
    aliases: [bhaji, bhajji, bhajia]
    artwork: falafel
  pakora:
    ingredients: [chickpea flour, onion, potato, chilli]
    tags: [fatty]
    aliases: [pakoda]
    artwork: falafel
  paneer tikka:
    ingredients: [paneer, tandoori marinade, onion, bell pepper]
  pav bhaji:
    ingredients: [bread roll, potato, peas, cauliflower, curry, butter]
    aliases: [vada pav]
  peshwari naan:
    ingredients: [naan, sultanas, almonds, coconut]
    aliases: [kashmiri naan]
    artwork: flatbread
  poha:
    ingredients: [flattened rice, onion, potato, peanuts]
  prawn curry:
    ingredients: [prawns, curry, coconut milk]
    aliases: [shrimp curry]
  rajma:
    ingredients: [kidney beans, curry]
  rogan josh:
    ingredients: [lamb, curry, yoghurt]
  saag:
    ingredients: [spinach, curry]
    aliases: [sag]
  saag aloo:
    ingredients: [saag, potato]
    aliases: [sag aloo, aloo palak]
  saag paneer:
    ingredients: [saag, paneer, cream]
    aliases: [palak paneer]
  sambar:
    ingredients: [split peas, onion, tamarind, chilli]
    aliases: [sambhar, rasam]
  samosa:
    ingredients: [pastry, potato, peas, onion, chilli]
    artwork: dumpling
  seekh kebab:
    ingredients: [lamb, onion, garlic, chilli, garam masala]
    aliases: [seekh kabab, sheekh kebab, shami kebab]
    artwork: oden
  tandoori chicken:
    ingredients: [chicken, tandoori marinade, onion]
    aliases: [chicken tikka]
    artwork: poultry-leg
  tandoori marinade:
    ingredients: [yoghurt, garlic, ginger, chilli, garam masala]
    aliases: [tandoori, tikka]
  thali:
    ingredients: [dal, vegetable curry, rice, chapati, raita]
  tikka masala:
    ingredients: [curry, cream, yoghurt]
  upma:
    ingredients: [semolina, onion, mustard seeds, chilli]
  vada:
    ingredients: [black lentils, onion, chilli]
    tags: [fatty]
    aliases: [medu vada]
    artwork: doughnut
  vegetable curry:
    ingredients: [cauliflower, peas, potato, curry]
    aliases: [veg curry, veggie curry]
  vindaloo:
    ingredients: [curry, vinegar, potato]
    aliases: [phaal]
