category: italian
serving: 1 plate
artwork: spaghetti
entries:
  aglio e olio:
    ingredients: [spaghetti, garlic, olive oil, chilli flakes]
  amatriciana:
    ingredients: [pasta, pancetta, tomato sauce, pecorino]
  antipasto:
    ingredients: [salami, prosciutto, olives, artichoke, mozzarella]
    aliases: [antipasti]
    artwork: olive
  arancini:
    ingredients: [risotto, mozzarella, breadcrumbs]
    tags: [fatty]
    aliases: [supplì]
    artwork: falafel
  aubergine parmigiana:
    ingredients: [aubergine, tomato sauce, mozzarella, parmesan, breadcrumbs]
    aliases: [eggplant parmesan, eggplant parmigiana, parmigiana]
    artwork: eggplant
  bruschetta:
    ingredients: [bread, tomato, garlic, basil, olive oil]
    artwork: baguette-bread
  cacio e pepe:
    ingredients: [spaghetti, pecorino, black pepper]
  cannelloni:
    ingredients: [pasta, ricotta, spinach, tomato sauce]
    aliases: [manicotti, stuffed shells]
  caponata:
    ingredients: [aubergine, celery, onion, tomato, capers]
    artwork: eggplant
  carbonara:
    ingredients: [spaghetti, egg, pancetta, pecorino, garlic]
    aliases: [spaghetti carbonara, pasta carbonara]
  chicken alfredo:
    ingredients: [chicken, fettuccine, alfredo sauce]
  chicken cacciatore:
    ingredients: [chicken, tomato sauce, mushroom, bell pepper]
    aliases: [cacciatore, chasseur]
    artwork: poultry-leg
  chicken marsala:
    ingredients: [chicken, mushroom, port, shallot, flour]
    aliases: [marsala]
    artwork: poultry-leg
  chicken parmigiana:
    ingredients: [chicken, breadcrumbs, tomato sauce, mozzarella]
    tags: [fatty]
    aliases: [chicken parmesan, chicken parm, chicken parma, parmi]
    artwork: poultry-leg
  chicken piccata:
    ingredients: [chicken, flour, lemon, capers, garlic, butter]
    aliases: [piccata]
    artwork: poultry-leg
  fettuccine alfredo:
    ingredients: [fettuccine, alfredo sauce]
  garlic bread:
    ingredients: [baguette, garlic, butter]
    aliases: [garlic knots, garlic toast, dough balls, cheesy bread]
    artwork: baguette-bread
  lasagne:
    ingredients: [lasagne sheets, bolognese, white sauce, mozzarella]
    aliases: [lasagna]
  meatballs:
    ingredients: [beef mince, breadcrumbs, onion, garlic, egg]
    aliases: [polpette, meat balls, albóndigas, rissoles]
    artwork: falafel
  mushroom risotto:
    ingredients: [risotto, mushroom, garlic]
    artwork: shallow-pan-of-food
  osso buco:
    ingredients: [veal, onion, carrot, celery, white wine, gremolata]
    aliases: [ossobuco, osso bucco]
    artwork: meat-on-bone
  pasta alla norma:
    ingredients: [pasta, aubergine, tomato sauce, ricotta]
  pasta bake:
    ingredients: [pasta, tomato sauce, cheese]
    aliases: [baked ziti, pasta al forno]
  pasta primavera:
    ingredients: [pasta, peas, asparagus, courgette, garlic, parmesan]
    aliases: [primavera]
  pesto pasta:
    ingredients: [pasta, pesto]
  porchetta:
    ingredients: [pork belly, garlic, rosemary, fennel seeds]
    artwork: cut-of-meat
  ravioli:
    ingredients: [pasta, ricotta, egg, garlic, parmesan]
    aliases: [agnolotti, mezzelune]
  risotto:
    ingredients: [rice, onion, stock, butter, parmesan, white wine]
    aliases: [risotto milanese]
    artwork: shallow-pan-of-food
  saltimbocca:
    ingredients: [veal, prosciutto, sage, flour, white wine]
    aliases: [scaloppine, scallopini]
    artwork: cut-of-meat
  seafood pasta:
    ingredients: [linguine, prawns, mussels, squid, tomato sauce]
    aliases: [seafood linguine, pescatore]
  seafood risotto:
    ingredients: [risotto, prawns, mussels, garlic]
    artwork: shallow-pan-of-food
  shrimp scampi:
    ingredients: [prawns, garlic, butter, white wine, linguine]
  spaghetti and meatballs:
    ingredients: [spaghetti, meatballs, tomato sauce]
  spaghetti bolognese:
    ingredients: [spaghetti, beef mince, canned tomato, onion, garlic, carrot, celery]
    sources: [bolognese]
    aliases: [spag bol, spaghetti bolognaise]
  spaghetti vongole:
    ingredients: [spaghetti, clams, garlic, white wine]
    aliases: [vongole, clam sauce]
  tomato pasta:
    ingredients: [pasta, tomato sauce]
  tortellini:
    ingredients: [pasta, pork, ricotta, parmesan]
    aliases: [tortelloni, cappelletti]
  vegetable lasagne:
    ingredients: [lasagne sheets, tomato sauce, courgette, spinach, white sauce, mozzarella]
    sources: [lasagne]
    aliases: [vegetable lasagna, veggie lasagne, veggie lasagna, vegetarian lasagne]
