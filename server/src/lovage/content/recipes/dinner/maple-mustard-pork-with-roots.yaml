title: Maple mustard pork with roots
description: A small Sunday roast on one tray.
servings: 3
minutes: 45
is_vegetarian: false
artwork: { left: carrot, center: meat-on-bone, right: maple-leaf }
ingredients:
  - { measure: 300 g, name: parsnips, preparation: quartered lengthways }
  - { measure: 300 g, name: carrots, preparation: quartered lengthways }
  - { measure: 350 g, name: new potatoes, preparation: halved }
  - { measure: 1½ tbsp, name: olive oil }
  - { measure: ½ tsp, name: salt }
  - { measure: 1 tbsp, name: dijon mustard }
  - { measure: 1 tbsp, name: maple syrup }
  - { measure: 2 tsp, name: thyme, preparation: leaves only }
  - { measure: 400 g, name: pork tenderloin, preparation: trimmed }
steps:
  - Heat the oven to 210°C (190°C fan). Toss the parsnips, carrots and new potatoes with the olive
    oil and salt, and roast for 12 minutes.
  - Mix the dijon mustard, maple syrup and thyme, and spread over the pork tenderloin.
  - Add it to the tray and roast for 22 to 25 minutes, until it reaches 75°C in the thickest part.
  - Rest for 5 minutes, then slice thickly and spoon over whatever is left in the tray.
