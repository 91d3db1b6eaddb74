category: vegetables
serving: 75 g
artwork: leafy-green
entries:
  cabbage:
    level: low
    aliases: [white cabbage, green cabbage]
  kale:
    level: low
    aliases: [cavolo nero, curly kale]
  lettuce:
    level: low
    aliases:
      [romaine, cos, iceberg, little gem, butter lettuce, butterhead, romaine lettuce,
       iceberg lettuce, bibb]
  pak choi:
    level: low
    aliases: [bok choy, bok choi, pak choy, buk choy]
  rocket:
    level: low
    serving: 1 handful (35 g)
    aliases: [arugula, roquette, rucola]
  spinach:
    level: low
    aliases: [baby spinach, english spinach, palak]
