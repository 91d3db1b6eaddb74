category: salads
serving: 1 bowl
artwork: green-salad
entries:
  bean salad:
    ingredients: [beans, green beans, red onion, vinaigrette]
    sources: [salad]
  beetroot salad:
    ingredients: [beetroot, goat's cheese, rocket, walnuts, vinaigrette]
    sources: [salad]
    aliases: [beet salad]
  caesar salad:
    ingredients: [lettuce, croutons, parmesan, caesar dressing]
    sources: [salad]
    aliases: [caesar, ceasar salad]
  caprese salad:
    ingredients: [tomato, mozzarella, basil, olive oil]
    sources: [salad]
    aliases: [caprese, tricolore]
  chef salad:
    ingredients: [lettuce, ham, turkey, egg, cheese, ranch dressing]
    sources: [salad]
    aliases: [chef's salad]
  chicken salad:
    ingredients: [chicken, lettuce, mayonnaise, celery, onion]
    sources: [salad]
  cobb salad:
    ingredients: [lettuce, chicken, bacon, egg, avocado, blue cheese, vinaigrette]
    sources: [salad]
    aliases: [cobb]
  coleslaw:
    ingredients: [cabbage, carrot, onion, mayonnaise]
    aliases: [slaw, cole slaw]
  coronation chicken:
    ingredients: [chicken, mayonnaise, curry powder, mango chutney, sultanas]
  couscous salad:
    ingredients: [couscous, bell pepper, red onion, parsley, lemon]
    sources: [salad]
  egg mayonnaise:
    ingredients: [egg, mayonnaise]
    aliases: [egg mayo]
  egg salad:
    ingredients: [egg, mayonnaise, celery, spring onion]
    sources: [salad]
  fattoush:
    ingredients: [lettuce, tomato, cucumber, pitta, onion, garlic, sumac]
    sources: [salad]
    aliases: [fatoush]
  fruit salad:
    ingredients: [apple, melon, grapes, orange, watermelon]
    sources: [salad]
    aliases: [fruit cup, fruit cocktail, fruit bowl]
    artwork: watermelon
  grain bowl:
    ingredients: [quinoa, chickpeas, sweet potato, avocado, tahini sauce]
    aliases: [buddha bowl, power bowl]
  greek salad:
    ingredients: [tomato, cucumber, feta, olives, red onion, oregano]
    sources: [salad]
    aliases: [horiatiki]
  green salad:
    ingredients: [salad leaves, cucumber, olive oil]
    sources: [salad]
  lentil salad:
    ingredients: [green lentils, red onion, parsley, vinaigrette]
    sources: [salad]
  niçoise salad:
    ingredients: [tuna, egg, potato, green beans, olives, vinaigrette]
    sources: [salad]
    aliases: [niçoise, salade niçoise]
  panzanella:
    ingredients: [bread, tomato, red onion, basil]
    sources: [salad]
  papaya salad:
    ingredients: [papaya, garlic, chilli, peanuts, fish sauce, lime]
    sources: [salad]
    aliases: [som tam, som tum]
  pasta salad:
    ingredients: [pasta, bell pepper, red onion, salad dressing]
    sources: [salad]
    aliases: [macaroni salad]
  poke:
    ingredients: [rice, tuna, soy sauce, spring onion, avocado, edamame]
    aliases: [poke bowl, poki]
  potato salad:
    ingredients: [potato, mayonnaise, onion, celery, mustard]
    sources: [salad]
  prawn cocktail:
    ingredients: [prawns, lettuce, cocktail sauce]
    aliases: [shrimp cocktail]
    artwork: fried-shrimp
  quinoa salad:
    ingredients: [quinoa, cucumber, tomato, red onion, lemon]
    sources: [salad]
  russian salad:
    ingredients: [potato, peas, carrot, gherkin, mayonnaise]
    sources: [salad]
    aliases: [olivier salad]
  salad:
    ingredients: [lettuce, tomato, cucumber, red onion]
    aliases: [garden salad, house salad, mixed salad, side salad, ensalada, insalata]
  seaweed salad:
    ingredients: [wakame, sesame oil, soy sauce]
    sources: [salad]
  shirazi salad:
    ingredients: [cucumber, tomato, onion, lime]
    sources: [salad]
    aliases: [israeli salad, kachumber]
  spinach salad:
    ingredients: [spinach, bacon, egg, red onion, vinaigrette]
    sources: [salad]
  sunomono:
    ingredients: [cucumber, rice vinegar, sesame seeds]
  tabbouleh:
    ingredients: [bulgur, parsley, tomato, spring onion, lemon]
    sources: [salad]
    aliases: [tabouli, tabouleh, tabbouli]
  taco salad:
    ingredients: [lettuce, beef mince, beans, cheese, salsa, flour tortilla]
    sources: [salad]
  tuna mayonnaise:
    ingredients: [canned tuna, mayonnaise]
    aliases: [tuna mayo]
  tuna salad:
    ingredients: [canned tuna, mayonnaise, celery, onion]
    sources: [salad]
  waldorf salad:
    ingredients: [apple, celery, walnuts, grapes, mayonnaise]
    sources: [salad]
    aliases: [waldorf]
  wedge salad:
    ingredients: [lettuce, bacon, tomato, blue cheese dressing]
    sources: [salad]
