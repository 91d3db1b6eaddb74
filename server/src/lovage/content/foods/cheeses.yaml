category: cheese
serving: 40 g
artwork: cheese-wedge
entries:
  blue cheese:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [bleu cheese, stilton, roquefort, bleu]
  brie:
    level: low
    tags: [dairy]
    sources: [cheese]
  burrata:
    level: moderate
    groups: [lactose]
    serving: 1 ball (100 g)
    small_serving: 40 g
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese, cream]
    aliases: [stracciatella]
  camembert:
    level: low
    tags: [dairy]
    sources: [cheese]
  cheddar:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [cheddar cheese, tasty cheese]
  cheese:
    level: low
    tags: [dairy]
    aliases: [hard cheese, cheesy, fromage, formaggio, formaggi]
  cotija:
    level: low
    tags: [dairy]
    sources: [cheese]
  cottage cheese:
    level: moderate
    groups: [lactose]
    serving: half a cup (120 g)
    small_serving: 2 tablespoons (40 g)
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese, milk]
    aliases: [cheese curds]
  cream cheese:
    level: moderate
    groups: [lactose]
    serving: 3 tablespoons (60 g)
    small_serving: 2 tablespoons (40 g)
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese, milk]
    aliases: [soft cheese, philadelphia, cheese spread]
  edam:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [babybel]
  feta:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [feta cheese, fetta]
  fontina:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [taleggio, raclette]
  garlic and herb cheese:
    level: high
    groups: [fructans, lactose]
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cream cheese, garlic]
    aliases: [boursin]
  goat's cheese:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [goat cheese, chèvre]
  gorgonzola:
    level: low
    tags: [dairy]
    sources: [blue cheese]
  gouda:
    level: low
    tags: [dairy]
    sources: [cheese]
  gruyère:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [comté, gruyère cheese]
  halloumi:
    level: moderate
    groups: [lactose]
    serving: 4 slices (100 g)
    small_serving: 2 slices (40 g)
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese]
    aliases: [haloumi]
  havarti:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [muenster]
  kefalotyri:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [kasseri]
  lactose-free cream cheese:
    level: low
    tags: [dairy]
    sources: [cream cheese]
    replaces: [cream cheese]
  manchego:
    level: low
    tags: [dairy]
    sources: [cheese]
  mascarpone:
    level: moderate
    groups: [lactose]
    serving: a quarter of a cup (60 g)
    small_serving: 1 tablespoon (20 g)
    swaps: [cheddar, feta]
    tags: [dairy, fatty]
    sources: [cheese, cream]
  monterey jack:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [jack cheese, colby, colby jack, jack]
  mozzarella:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [mozzarella cheese, buffalo mozzarella, bocconcini, fior di latte]
  oaxaca cheese:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [chihuahua cheese, asadero]
  paneer:
    level: moderate
    groups: [lactose]
    serving: 100 g
    small_serving: 40 g
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese, milk]
  parmesan:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [parmesan cheese, parmigiano, parmigiano reggiano, parm]
  pecorino:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [romano, pecorino romano, grana padano, asiago, mizithra]
  pepper jack:
    level: low
    tags: [dairy, spicy]
    sources: [cheese]
    aliases: [pepperjack, pepper jack cheese]
  pimento cheese:
    level: moderate
    groups: [fructans, lactose]
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cream cheese, onion]
  processed cheese:
    level: moderate
    groups: [lactose]
    serving: 2 slices (40 g)
    small_serving: 1 slice (16 g)
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese]
    aliases: [american cheese, velveeta, dairylea]
  provolone:
    level: low
    tags: [dairy]
    sources: [cheese]
  quark:
    level: moderate
    groups: [lactose]
    serving: half a cup (120 g)
    small_serving: 2 tablespoons (40 g)
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese, milk]
    aliases: [fromage frais]
  queso fresco:
    level: moderate
    groups: [lactose]
    serving: 80 g
    small_serving: 40 g
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese, milk]
    aliases: [queso blanco, panela]
  reblochon:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [port salut]
  red leicester:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [double gloucester, wensleydale, cheshire cheese]
  ricotta:
    level: moderate
    groups: [lactose]
    serving: half a cup (120 g)
    small_serving: 2 tablespoons (40 g)
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese, milk]
    aliases: [ricotta cheese]
  string cheese:
    level: low
    serving: 1 stick (25 g)
    tags: [dairy]
    sources: [mozzarella]
    aliases: [cheese string]
  swiss cheese:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [emmental, emmenthal, jarlsberg, swiss]
