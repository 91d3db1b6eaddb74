category: american
serving: 1 plate
artwork: hamburger
entries:
  fried chicken:
    ingredients: [chicken, flour, garlic powder, onion powder, vegetable oil]
    tags: [fatty]
    aliases: [crispy chicken, southern fried chicken, kfc]
    artwork: poultry-leg
