category: vegetables
serving: 75 g
artwork: onion
entries:
  black garlic:
    level: high
    groups: [fructans]
    serving: 1 clove (3 g)
    swaps: [garlic-infused oil, chives, asafoetida]
    sources: [garlic]
    artwork: garlic
  chives:
    level: low
    serving: 1 tablespoon (4 g)
    aliases: [garlic chives]
    artwork: herb
  crispy onions:
    level: high
    groups: [fructans]
    serving: 2 tablespoons (15 g)
    swaps: [spring onion greens, chives]
    tags: [wheat, gluten, fatty]
    sources: [onion, wheat]
    aliases: [onion straws, onion strings, crispy shallots]
  garlic:
    level: high
    groups: [fructans]
    serving: 1 clove (3 g)
    swaps: [garlic-infused oil, chives, asafoetida]
    aliases:
      [garlic clove, clove of garlic, cloves of garlic, clove garlic, cloves garlic, garlicky, ajo,
       aglio]
    artwork: garlic
  garlic powder:
    level: high
    groups: [fructans]
    serving: 1 teaspoon (3 g)
    swaps: [garlic-infused oil, chives, asafoetida]
    sources: [garlic]
    aliases: [garlic salt, garlic granules]
    artwork: garlic
  leek:
    level: high
    groups: [fructans]
    serving: half a leek (75 g)
    small_serving: the green leaves only
    swaps: [leek leaves, chives]
  leek leaves:
    level: low
    serving: 1 cup (75 g)
    aliases: [leek greens, leek tops, green leek leaves]
    artwork: leafy-green
  onion:
    level: high
    groups: [fructans]
    serving: half an onion (75 g)
    swaps: [spring onion greens, chives]
    aliases:
      [brown onion, yellow onion, white onion, sweet onion, spanish onion, vidalia onion, cebolla]
  onion powder:
    level: high
    groups: [fructans]
    serving: 1 teaspoon (3 g)
    swaps: [spring onion greens, chives]
    sources: [onion]
    aliases: [onion salt, onion granules, dried onion]
  pearl onion:
    level: high
    groups: [fructans]
    serving: 6 onions (75 g)
    swaps: [spring onion greens, chives]
    sources: [onion]
    aliases: [baby onion, cipollini]
  pickled onion:
    level: moderate
    groups: [fructans]
    serving: 3 large (70 g)
    small_serving: 2 large, drained (45 g)
    swaps: [spring onion greens, chives]
    sources: [onion]
    aliases: [cocktail onion, silverskin onion]
  red onion:
    level: high
    groups: [fructans]
    serving: half an onion (75 g)
    swaps: [spring onion greens, chives]
    sources: [onion]
    aliases: [purple onion]
  shallot:
    level: high
    groups: [fructans]
    serving: 2 shallots (50 g)
    swaps: [spring onion greens, chives]
    sources: [onion]
    aliases: [eschalot, echalion]
  spring onion:
    level: high
    groups: [fructans]
    serving: 2 whole onions (30 g)
    small_serving: the green tops only
    swaps: [spring onion greens, chives]
    sources: [onion]
    aliases: [scallion, green onion, salad onion]
  spring onion greens:
    level: low
    serving: 2 tablespoons (15 g)
    aliases:
      [spring onion tops, scallion greens, scallion tops, green onion tops, spring onion green tops]
    artwork: herb
  wild garlic:
    level: moderate
    groups: [fructans]
    serving: 1 handful (20 g)
    swaps: [spring onion greens, chives]
    aliases: [ramsons, ramps]
    artwork: herb
