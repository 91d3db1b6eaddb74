category: sauces
serving: 2 tablespoons (40 g)
artwork: jar
entries:
  baba ganoush:
    ingredients: [aubergine, tahini, garlic, lemon]
    aliases: [baba ghanoush, baba ghanouj, moutabal, babaganoush]
  bean dip:
    ingredients: [beans, onion, garlic, cheese]
  blue cheese dressing:
    ingredients: [blue cheese, sour cream, mayonnaise, garlic powder]
    aliases: [bleu cheese dressing]
  caesar dressing:
    ingredients: [egg, anchovies, garlic, parmesan, olive oil]
  chutney:
    ingredients: [apple, onion, vinegar, sugar, raisins]
    aliases: [branston, branston pickle]
  cocktail sauce:
    ingredients: [ketchup, mayonnaise, horseradish, lemon]
    aliases: [marie rose, marie rose sauce]
  crab dip:
    ingredients: [crab, cream cheese, spring onion, garlic]
  dip:
    ingredients: [sour cream, onion, garlic]
    aliases: [onion dip, french onion dip]
  green goddess dressing:
    ingredients: [mayonnaise, sour cream, herbs, garlic, anchovies]
    aliases: [green goddess]
  guacamole:
    ingredients: [avocado, onion, lime, tomato, coriander]
    aliases: [guac]
    artwork: avocado
  honey mustard:
    ingredients: [honey, mustard, mayonnaise]
    aliases: [honey mustard dressing, honey mustard sauce]
  hummus:
    ingredients: [chickpeas, tahini, garlic, lemon, olive oil]
    aliases: [houmous, hommus, humous, humus, hoummus]
  mackerel pâté:
    ingredients: [smoked mackerel, cream cheese, lemon]
    aliases: [smoked mackerel pâté]
  mango chutney:
    ingredients: [mango, sugar, vinegar, garlic]
  mint chutney:
    ingredients: [mint, coriander, chilli, garlic]
    aliases: [green chutney]
  muhammara:
    ingredients: [red pepper, walnuts, breadcrumbs, garlic, pomegranate molasses]
  pâté:
    ingredients: [liver, butter, onion, garlic]
    tags: [fatty]
    aliases: [liver pâté, terrine, rillettes, liverwurst]
  piccalilli:
    ingredients: [cauliflower, onion, mustard, vinegar]
  queso:
    ingredients: [processed cheese, milk, onion, jalapeño]
    aliases: [queso dip, chile con queso, cheese dip, queso fundido]
  raita:
    ingredients: [yoghurt, cucumber, mint, cumin]
  ranch dressing:
    ingredients: [buttermilk, mayonnaise, garlic powder, onion powder, dill]
    aliases: [ranch, ranch sauce, ranch dip]
  relish:
    ingredients: [gherkin, onion, vinegar, sugar]
  salad cream:
    ingredients: [vegetable oil, vinegar, egg, mustard]
  salad dressing:
    ingredients: [vegetable oil, vinegar, garlic, mustard]
    aliases: [dressing, italian dressing, french dressing, greek dressing]
  salsa:
    ingredients: [tomato, onion, chilli, coriander, lime]
    aliases: [pico de gallo, pico, salsa roja, salsa fresca, taco sauce]
  salsa verde:
    ingredients: [tomatillo, onion, garlic, chilli, coriander]
    aliases: [green sauce, tomatillo sauce, green salsa]
  sesame dressing:
    ingredients: [sesame seeds, soy sauce, garlic, ginger]
    aliases: [ginger dressing, asian dressing]
  skordalia:
    ingredients: [potato, garlic, olive oil]
  spicy mayo:
    ingredients: [mayonnaise, sriracha]
    aliases: [chipotle mayo, sriracha mayo, chipotle sauce, spicy sauce]
  spinach and artichoke dip:
    ingredients: [spinach, artichoke, cream cheese, garlic]
    aliases: [spinach artichoke dip, artichoke dip, spinach dip]
  tahini sauce:
    ingredients: [tahini, garlic, lemon]
    aliases: [tahini dressing]
  tapenade:
    ingredients: [olives, capers, anchovies, garlic]
  taramasalata:
    ingredients: [fish roe, bread, onion, olive oil, lemon]
  tartare sauce:
    ingredients: [mayonnaise, gherkin, capers, shallot]
    aliases: [tartar sauce, tartar, remoulade]
  thousand island dressing:
    ingredients: [mayonnaise, ketchup, relish]
    aliases: [thousand island, 1000 island, russian dressing, burger sauce, fry sauce]
  tzatziki:
    ingredients: [greek yoghurt, cucumber, garlic, dill]
    aliases: [tzatziki sauce, cacik, yoghurt sauce, yogurt sauce]
  vinaigrette:
    ingredients: [olive oil, wine vinegar, mustard, shallot]
