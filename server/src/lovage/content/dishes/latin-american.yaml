category: mexican and latin american
serving: 1 plate
artwork: taco
entries:
  al pastor:
    ingredients: [pork, pineapple, chilli, onion, garlic]
    aliases: [pastor, adobada, cochinita pibil]
    artwork: cut-of-meat
  arroz con pollo:
    ingredients: [rice, chicken, sofrito, peas]
    artwork: shallow-pan-of-food
  barbacoa:
    ingredients: [beef, chipotle, onion, garlic]
    aliases: [birria, machaca]
    artwork: cut-of-meat
  bean burrito:
    ingredients: [flour tortilla, refried beans, cheese, salsa]
    sources: [burrito]
    artwork: burrito
  breakfast burrito:
    ingredients: [flour tortilla, egg, potato, cheese, salsa]
    sources: [burrito]
    artwork: burrito
  burrito:
    ingredients: [flour tortilla, mexican rice, pinto beans, cheese, salsa]
    artwork: burrito
  burrito bowl:
    ingredients: [mexican rice, black beans, cheese, salsa, guacamole]
    artwork: green-salad
  camarones a la diabla:
    ingredients: [prawns, chilli, onion, garlic, tomato]
    aliases: [a la diabla]
    artwork: fried-shrimp
  carne asada:
    ingredients: [steak, marinade, onion]
    aliases: [asada, asado, churrasco]
    artwork: cut-of-meat
  carnitas:
    ingredients: [pork, lard, onion, garlic, orange]
    artwork: cut-of-meat
  ceviche:
    ingredients: [fish, lime, red onion, chilli, coriander]
    aliases: [aguachile, seviche]
    artwork: green-salad
  chalupa:
    ingredients: [flatbread, beef mince, seasoning mix, cheese, sour cream]
    tags: [fatty]
    aliases: [gordita, crunchwrap]
  chicken tinga:
    ingredients: [chicken, chipotle, tomato, onion, garlic]
    aliases: [tinga]
    artwork: poultry-leg
  chilaquiles:
    ingredients: [tortilla chips, salsa verde, egg, queso fresco, sour cream]
    aliases: [migas]
  chile colorado:
    ingredients: [beef, enchilada sauce]
    aliases: [chili colorado]
    artwork: pot-of-food
  chile relleno:
    ingredients: [poblano, cheese, egg, batter, enchilada sauce]
    aliases: [relleno, chiles rellenos, chili relleno]
    artwork: bell-pepper
  chile verde:
    ingredients: [pork, salsa verde]
    aliases: [chili verde]
    artwork: pot-of-food
  chimichanga:
    ingredients: [burrito, sour cream]
    tags: [fatty]
    artwork: burrito
  elote:
    ingredients: [sweetcorn, mayonnaise, cotija, chilli powder, lime]
    aliases: [esquites, street corn]
    artwork: ear-of-corn
  empanada:
    ingredients: [pastry, beef mince, onion, garlic]
    aliases: [salteña]
    artwork: dumpling
  enchiladas:
    ingredients: [corn tortilla, enchilada sauce, cheese]
    aliases: [enmoladas]
    artwork: burrito
  fajitas:
    ingredients: [flour tortilla, onion, bell pepper, seasoning mix]
  feijoada:
    ingredients: [black beans, pork, sausage, onion, garlic]
    sources: [stew]
    artwork: pot-of-food
  fish taco:
    ingredients: [corn tortilla, fish, batter, cabbage, salsa]
    sources: [taco]
  huevos rancheros:
    ingredients: [egg, corn tortilla, enchilada sauce, refried beans]
    artwork: cooking
  lomo saltado:
    ingredients: [steak, red onion, tomato, soy sauce, fries]
    aliases: [saltado]
    artwork: shallow-pan-of-food
  mexican rice:
    ingredients: [rice, tomato, onion, garlic]
    aliases: [spanish rice, seasoned rice]
    artwork: cooked-rice
  mofongo:
    ingredients: [plantain, garlic, pork scratchings]
    artwork: banana
  moqueca:
    ingredients: [fish, coconut milk, sofrito]
    sources: [stew]
    artwork: pot-of-food
  nachos:
    ingredients: [tortilla chips, cheese, salsa, jalapeño, refried beans, sour cream]
  pão de queijo:
    ingredients: [tapioca flour, cheese, egg, milk]
    artwork: bread
  picadillo:
    ingredients: [beef mince, sofrito, olives, raisins]
    artwork: pot-of-food
  pupusa:
    ingredients: [polenta, cheese, refried beans, cabbage]
    artwork: flatbread
  quesadilla:
    ingredients: [flour tortilla, cheese, salsa]
    artwork: flatbread
  rice and beans:
    ingredients: [rice, black beans, sofrito]
    aliases: [beans and rice, gallo pinto, moros]
    artwork: beans
  ropa vieja:
    ingredients: [beef, sofrito, olives]
    artwork: pot-of-food
  sancocho:
    ingredients: [chicken, cassava, plantain, sweetcorn, sofrito]
    sources: [stew]
    aliases: [ajiaco]
    artwork: pot-of-food
  taco:
    ingredients: [corn tortilla, meat, onion, garlic, salsa]
  tamales:
    ingredients: [polenta, lard, pork, enchilada sauce]
    aliases: [tamal]
    artwork: tamale
  taquitos:
    ingredients: [corn tortilla, chicken, onion, garlic]
    tags: [fatty]
    aliases: [flautas]
  torta:
    ingredients: [bread roll, refried beans, avocado, onion, jalapeño]
    sources: [sandwich]
    artwork: sandwich
  tostada:
    ingredients: [corn tortilla, refried beans, lettuce, cheese, salsa]
    aliases: [sope, huarache]
