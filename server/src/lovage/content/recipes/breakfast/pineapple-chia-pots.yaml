title: Pineapple chia pots
description: A cool, tropical pot that sets in the fridge overnight.
servings: 2
minutes: 10
is_vegetarian: true
artwork: { left: jar, center: pineapple, right: coconut }
ingredients:
  - { measure: 4 tbsp, name: chia seeds }
  - { measure: 275 ml, name: almond milk }
  - { measure: 2 tsp, name: maple syrup }
  - { measure: ½ tsp, name: vanilla extract }
  - { measure: 2 tbsp, name: desiccated coconut }
  - { measure: 160 g, name: pineapple, preparation: diced }
steps:
  - Whisk the chia seeds, almond milk, maple syrup and vanilla extract. Wait 5 minutes and whisk
    again to break up any clumps.
  - Pour into two glasses, cover and chill for at least 4 hours.
  - Toast the desiccated coconut in a dry pan over a low heat for 2 minutes, until pale gold.
  - Top each glass with the pineapple and desiccated coconut.
