category: sweets
serving: 1 small bag (40 g)
artwork: candy
entries:
  chocolate:
    level: moderate
    groups: [lactose]
    serving: 1 small bar (45 g)
    small_serving: 4 squares (20 g)
    swaps: [dark chocolate]
    tags: [dairy]
    aliases: [choc, choco, chocolatey]
    artwork: chocolate-bar
  dark chocolate:
    level: low
    serving: 5 squares (30 g)
    sources: [chocolate]
    aliases: [plain chocolate, dark choc, bittersweet chocolate]
    artwork: chocolate-bar
  sugar-free gum:
    level: high
    groups: [sorbitol, mannitol]
    serving: 4 pieces (6 g)
    swaps: [dark chocolate]
    aliases: [chewing gum, gum, sugar-free chewing gum]
