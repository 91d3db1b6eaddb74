category: pizza
serving: half a medium pizza
artwork: pizza
entries:
  barbecue chicken pizza:
    ingredients: [pizza base, barbecue sauce, chicken, red onion, mozzarella]
    sources: [pizza]
    aliases: [bbq chicken pizza]
  calzone:
    ingredients: [pizza, ricotta, ham]
    aliases: [stromboli]
  capricciosa:
    ingredients: [pizza, ham, mushroom, artichoke, olives]
    aliases: [quattro stagioni]
  flammkuchen:
    ingredients: [pizza base, crème fraîche, onion, bacon]
    aliases: [tarte flambée]
  four cheese pizza:
    ingredients: [pizza, gorgonzola, parmesan, fontina]
    aliases: [quattro formaggi]
  hawaiian pizza:
    ingredients: [pizza, ham, pineapple]
  margherita pizza:
    ingredients: [pizza, basil]
    aliases: [margherita, margarita pizza, pizza margherita]
  meat feast pizza:
    ingredients: [pizza, pepperoni, sausage, ham, bacon]
    aliases: [meat lovers pizza, meat feast]
  pepperoni pizza:
    ingredients: [pizza, pepperoni]
    aliases: [diavola]
  pizza:
    ingredients: [pizza base, tomato sauce, mozzarella]
    aliases: [cheese pizza, pizzetta]
  supreme pizza:
    ingredients: [pizza, pepperoni, sausage, mushroom, green pepper, olives]
    aliases: [combination pizza]
  vegetable pizza:
    ingredients: [pizza, mushroom, bell pepper, red onion, olives]
    aliases: [veggie pizza, vegetarian pizza]
  white pizza:
    ingredients: [pizza base, ricotta, mozzarella, garlic]
    sources: [pizza]
    aliases: [pizza bianca]
