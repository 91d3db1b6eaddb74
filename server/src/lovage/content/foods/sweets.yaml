category: sweets
serving: 1 small bag (40 g)
artwork: candy
entries:
  breath mints:
    level: moderate
    groups: [sorbitol]
    serving: 4 mints (8 g)
    swaps: [dark chocolate]
    aliases: [mints, tic tacs, mentos]
  candyfloss:
    level: low
    serving: 1 stick (30 g)
    sources: [sugar]
    aliases: [cotton candy, fairy floss, candy floss]
  chocolate:
    level: moderate
    groups: [lactose]
    serving: 1 small bar (45 g)
    small_serving: 4 squares (20 g)
    swaps: [dark chocolate]
    tags: [dairy]
    aliases: [choc, choco, chocolatey]
    artwork: chocolate-bar
  chocolate bar:
    level: high
    groups: [fructans, lactose]
    serving: 1 bar (50 g)
    swaps: [dark chocolate]
    tags: [dairy]
    sources: [chocolate, milk]
    aliases: [candy bar, mars bar, milky way]
    artwork: chocolate-bar
  chocolate peanut bar:
    level: high
    groups: [fructans, lactose]
    serving: 1 bar (50 g)
    swaps: [dark chocolate]
    tags: [dairy]
    sources: [chocolate bar, peanuts]
    aliases: [snickers, butterfinger, reese's]
    artwork: chocolate-bar
  chocolate wafer bar:
    level: high
    groups: [fructans, lactose]
    serving: 1 bar (50 g)
    swaps: [dark chocolate]
    tags: [wheat, gluten, dairy]
    sources: [chocolate bar, wheat]
    aliases: [kit kat, kitkat, twix, maltesers]
    artwork: chocolate-bar
  chocolate chips:
    level: moderate
    groups: [lactose]
    serving: 3 tablespoons (40 g)
    small_serving: 1 heaped tablespoon (20 g)
    swaps: [dark chocolate]
    tags: [dairy]
    sources: [chocolate]
    aliases: [choc chips, m&ms, smarties, chocolate buttons]
    artwork: chocolate-bar
  chocolate truffle:
    level: moderate
    groups: [lactose]
    serving: 3 truffles (40 g)
    small_serving: 1 truffle (13 g)
    swaps: [dark chocolate]
    tags: [dairy]
    sources: [chocolate, cream]
    aliases: [praline, bonbon, lindor]
    artwork: chocolate-bar
  dark chocolate:
    level: low
    serving: 5 squares (30 g)
    sources: [chocolate]
    aliases: [plain chocolate, dark choc, bittersweet chocolate]
    artwork: chocolate-bar
  fruit leather:
    level: high
    groups: [fructose, sorbitol]
    serving: 1 roll (20 g)
    swaps: [dark chocolate]
    sources: [apple]
    aliases: [fruit roll-up]
  fudge:
    level: moderate
    groups: [lactose]
    serving: 2 pieces (40 g)
    swaps: [dark chocolate]
    tags: [dairy]
    sources: [milk, sugar]
  gummy sweets:
    level: moderate
    groups: [fructose]
    small_serving: 3 sweets (10 g)
    swaps: [dark chocolate]
    sources: [sweets]
    aliases: [gummies, gummy bears, jelly beans, wine gums, jelly babies, haribo, fruit snacks]
  halva:
    level: moderate
    groups: [fructose]
    swaps: [dark chocolate]
    sources: [sesame seeds]
    aliases: [halvah, halwa]
  honeycomb toffee:
    level: moderate
    groups: [fructans]
    swaps: [dark chocolate]
    sources: [sugar]
    aliases: [cinder toffee, honeycomb, crunchie]
  ice lolly:
    level: moderate
    groups: [fructose]
    serving: 1 lolly (70 g)
    swaps: [dark chocolate]
    aliases: [popsicle, icy pole, ice pop]
    artwork: shaved-ice
  jelly:
    level: moderate
    groups: [fructose]
    serving: half a cup (120 g)
    swaps: [dark chocolate]
    aliases: [jello, jell-o]
    artwork: custard
  liquorice:
    level: moderate
    groups: [fructans]
    swaps: [dark chocolate]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [licorice]
  marshmallows:
    level: low
    serving: 4 large (30 g)
  meringue:
    level: low
    serving: 1 nest (15 g)
    sources: [egg, sugar]
  milk chocolate:
    level: moderate
    groups: [lactose]
    serving: 1 small bar (45 g)
    small_serving: 4 squares (20 g)
    swaps: [dark chocolate]
    tags: [dairy]
    sources: [chocolate, milk]
    aliases: [dairy milk chocolate, cadbury, hershey's]
    artwork: chocolate-bar
  nougat:
    level: moderate
    groups: [fructose]
    swaps: [dark chocolate]
    sources: [honey, nuts]
    aliases: [turrón]
  peanut brittle:
    level: low
    sources: [peanuts, sugar]
    aliases: [brittle]
  sorbet:
    level: moderate
    groups: [fructose]
    serving: 2 scoops (90 g)
    swaps: [dark chocolate]
    aliases: [sorbetto, granita, sherbet]
    artwork: shaved-ice
  sugar-free gum:
    level: high
    groups: [sorbitol, mannitol]
    serving: 4 pieces (6 g)
    swaps: [dark chocolate]
    aliases: [chewing gum, gum, sugar-free chewing gum]
  sugar-free sweets:
    level: high
    groups: [sorbitol, mannitol]
    serving: 4 sweets (15 g)
    swaps: [dark chocolate]
    aliases: [sugar-free candy, sugar-free mints, sugar-free chocolate, sugar-free lollies]
  sweets:
    level: moderate
    groups: [fructose]
    small_serving: 2 sweets (10 g)
    swaps: [dark chocolate]
    aliases: [candy, lollies, lollipop, skittles, hard candy]
  toffee:
    level: moderate
    groups: [lactose]
    swaps: [dark chocolate]
    tags: [dairy]
    sources: [milk, sugar]
  turkish delight:
    level: low
    serving: 2 pieces (30 g)
    sources: [sugar]
  white chocolate:
    level: moderate
    groups: [lactose]
    serving: 1 small bar (45 g)
    small_serving: 4 squares (20 g)
    swaps: [dark chocolate]
    tags: [dairy]
    sources: [chocolate, milk]
    artwork: chocolate-bar
