category: breakfasts
serving: 1 plate
artwork: cooking
entries:
  porridge:
    ingredients: [oats, milk]
    serving: 1 bowl
    aliases: [oatmeal, oat porridge]
    artwork: bowl-with-spoon
