category: cheese
serving: 40 g
artwork: cheese-wedge
entries:
  cheddar:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [cheddar cheese, tasty cheese]
  cheese:
    level: low
    tags: [dairy]
    aliases: [hard cheese, cheesy, fromage, formaggio, formaggi]
  feta:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [feta cheese, fetta]
  mozzarella:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [mozzarella cheese, buffalo mozzarella, bocconcini, fior di latte]
  parmesan:
    level: low
    tags: [dairy]
    sources: [cheese]
    aliases: [parmesan cheese, parmigiano, parmigiano reggiano, parm]
  ricotta:
    level: moderate
    groups: [lactose]
    serving: half a cup (120 g)
    small_serving: 2 tablespoons (40 g)
    swaps: [cheddar, feta]
    tags: [dairy]
    sources: [cheese, milk]
    aliases: [ricotta cheese]
