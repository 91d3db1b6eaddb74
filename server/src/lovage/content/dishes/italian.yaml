category: italian
serving: 1 plate
artwork: spaghetti
entries:
  spaghetti bolognese:
    ingredients: [spaghetti, beef mince, canned tomato, onion, garlic, carrot, celery]
    sources: [bolognese]
    aliases: [spag bol, spaghetti bolognaise]
