category: breakfasts
serving: 1 plate
artwork: cooking
entries:
  açaí bowl:
    ingredients: [açaí, ripe banana, granola, berries]
    serving: 1 bowl
    aliases: [smoothie bowl]
    artwork: bowl-with-spoon
  avocado toast:
    ingredients: [bread, avocado, lemon]
    aliases: [avocado on toast, avo toast]
    artwork: avocado
  bircher muesli:
    ingredients: [oats, apple, yoghurt, milk, raisins]
    serving: 1 bowl
    aliases: [bircher]
    artwork: bowl-with-spoon
  biscuits and gravy:
    ingredients: [scone, sausage gravy]
  breakfast sandwich:
    ingredients: [english muffin, egg, bacon, processed cheese]
    sources: [sandwich]
    aliases: [mcmuffin, breakfast muffin, breakfast roll]
    artwork: sandwich
  buckwheat pancakes:
    ingredients: [buckwheat flour, milk, egg]
    sources: [pancakes]
    aliases: [galette]
    artwork: pancakes
  cheese omelette:
    ingredients: [omelette, cheddar]
    aliases: [cheese omelet]
  chia pudding:
    ingredients: [chia seeds, coconut milk, maple syrup]
    serving: 1 bowl
    aliases: [chia seed pudding]
    artwork: bowl-with-spoon
  corn fritters:
    ingredients: [sweetcorn, fritters]
    aliases: [sweetcorn fritters]
  crêpe:
    ingredients: [flour, milk, egg, butter]
    artwork: pancakes
  denver omelette:
    ingredients: [omelette, ham, onion, green pepper, cheddar]
    aliases: [western omelette, denver omelet, western omelet]
  eggs benedict:
    ingredients: [english muffin, egg, ham, hollandaise]
    aliases: [benedict, eggs benny]
  eggs florentine:
    ingredients: [english muffin, egg, spinach, hollandaise]
  eggs royale:
    ingredients: [english muffin, egg, smoked salmon, hollandaise]
  french toast:
    ingredients: [bread, egg, milk, cinnamon]
    aliases: [eggy bread, pain perdu]
    artwork: bread
  frittata:
    ingredients: [egg, onion, cheese, milk]
    aliases: [egg bites, strata, egg muffin]
  full breakfast:
    ingredients: [egg, bacon, sausage, baked beans, mushroom, tomato, bread]
    aliases:
      [full english, full english breakfast, fry-up, cooked breakfast, full irish, full scottish,
       english breakfast, big breakfast]
  kedgeree:
    ingredients: [rice, haddock, egg, onion, curry powder]
    artwork: curry-rice
  omelette:
    ingredients: [egg, butter]
    aliases: [omelet, omlette]
  overnight oats:
    ingredients: [oats, milk, yoghurt, chia seeds]
    serving: 1 bowl
    artwork: bowl-with-spoon
  pancakes:
    ingredients: [flour, milk, egg, butter]
    aliases: [hotcakes, hot cakes, short stack, griddle cakes]
    artwork: pancakes
  porridge:
    ingredients: [oats, milk]
    serving: 1 bowl
    aliases: [oatmeal, oat porridge]
    artwork: bowl-with-spoon
  porridge with water:
    ingredients: [oats, water]
    serving: 1 bowl
    sources: [porridge]
    aliases: [porridge made with water, oatmeal with water, oatmeal made with water]
    artwork: bowl-with-spoon
  scrambled eggs:
    ingredients: [egg, butter]
    aliases: [scramble]
  shakshuka:
    ingredients: [egg, tomato sauce, red pepper, cumin, chilli]
    aliases: [shakshouka, menemen]
  tofu scramble:
    ingredients: [firm tofu, onion, garlic, turmeric]
    aliases: [scrambled tofu]
  turkish eggs:
    ingredients: [egg, yoghurt, garlic, butter, chilli flakes]
    aliases: [cilbir]
  waffle:
    ingredients: [flour, milk, egg, butter]
    aliases: [belgian waffle]
    artwork: waffle
  yoghurt parfait:
    ingredients: [yoghurt, granola, berries]
    serving: 1 bowl
    aliases: [parfait, yogurt parfait]
    artwork: bowl-with-spoon
