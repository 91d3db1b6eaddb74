category: side dishes
serving: 1 portion
artwork: potato
entries:
  fries:
    ingredients: [potato, vegetable oil, salt]
    tags: [fatty]
    aliases:
      [chips, french fries, hot chips, frites, oven chips, steak fries, waffle fries,
       waffle potato fries]
    artwork: french-fries
