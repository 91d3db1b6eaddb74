category: sauces
serving: 1 portion (60 g)
artwork: jar
entries:
  aioli:
    ingredients: [mayonnaise, garlic, lemon]
    aliases: [alioli, garlic mayo, garlic mayonnaise]
  bolognese:
    ingredients: [beef mince, tomato sauce, carrot, celery]
    aliases: [bolognese sauce, ragù, meat sauce, bolognaise]
  pesto:
    ingredients: [basil, garlic, parmesan, olive oil]
    aliases: [basil pesto, pesto sauce]
  stock:
    ingredients: [onion, carrot, celery]
    aliases: [broth, bouillon, stock cube, vegetable stock, vegetable broth, consommé]
  tomato sauce:
    ingredients: [canned tomato, onion, garlic, olive oil]
    aliases:
      [marinara, marinara sauce, pasta sauce, pizza sauce, red sauce, pomodoro, napoletana,
       napolitana, sugo, spaghetti sauce]
