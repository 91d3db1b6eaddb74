category: oils and vinegars
serving: 1 tablespoon (15 ml)
artwork: pouring-liquid
entries:
  garlic-infused oil:
    level: low
    aliases: [garlic-infused olive oil, garlic oil, garlic olive oil]
  olive oil:
    level: low
    aliases: [extra virgin olive oil, evoo]
    artwork: olive
  sesame oil:
    level: low
  vegetable oil:
    level: low
    aliases: [oil, cooking oil]
  vinegar:
    level: low
    aliases: [white vinegar]
