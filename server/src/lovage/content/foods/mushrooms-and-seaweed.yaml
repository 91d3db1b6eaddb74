category: vegetables
serving: 75 g
artwork: brown-mushroom
entries:
  canned mushroom:
    level: low
    sources: [mushroom]
    aliases: [tinned mushroom]
    artwork: canned-food
  dulse:
    level: low
    serving: 2 teaspoons, dried (10 g)
    artwork: leafy-green
  enoki mushroom:
    level: high
    groups: [mannitol]
    swaps: [oyster mushroom]
    sources: [mushroom]
    aliases: [enoki]
  king oyster mushroom:
    level: moderate
    groups: [mannitol]
    swaps: [oyster mushroom]
    sources: [mushroom]
    aliases: [king trumpet mushroom]
  kombu:
    level: low
    serving: 1 strip (3 g)
    aliases: [kelp]
    artwork: leafy-green
  nori:
    level: low
    serving: 2 sheets (5 g)
    aliases: [seaweed, laver]
    artwork: leafy-green
  porcini:
    level: high
    groups: [mannitol]
    serving: 2 tablespoons, dried (20 g)
    swaps: [oyster mushroom]
    sources: [mushroom]
    aliases: [porcini mushroom, cep]
  portobello mushroom:
    level: high
    groups: [mannitol]
    swaps: [oyster mushroom]
    sources: [mushroom]
    aliases: [portobello, portabella, portabello, field mushroom, flat mushroom]
  samphire:
    level: low
    serving: 1 handful (40 g)
    artwork: herb
  shiitake mushroom:
    level: high
    groups: [mannitol]
    swaps: [oyster mushroom]
    sources: [mushroom]
    aliases: [shiitake, shitake]
  straw mushroom:
    level: high
    groups: [mannitol]
    swaps: [oyster mushroom]
    sources: [mushroom]
    aliases: [shimeji]
  truffle:
    level: low
    serving: a few shavings (2 g)
    aliases: [black truffle, white truffle, truffled]
  wakame:
    level: moderate
    groups: [mannitol]
    serving: 2 tablespoons, dried (10 g)
    small_serving: 1 tablespoon, dried (5 g)
    swaps: [oyster mushroom]
    artwork: leafy-green
  wild mushroom:
    level: high
    groups: [mannitol]
    swaps: [oyster mushroom]
    sources: [mushroom]
    aliases: [chanterelle, morel, maitake]
  wood ear mushroom:
    level: moderate
    groups: [mannitol]
    swaps: [oyster mushroom]
    sources: [mushroom]
    aliases: [wood ear, black fungus]
