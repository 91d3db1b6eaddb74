category: pasta and noodles
serving: 1 bowl cooked (150 g)
artwork: spaghetti
entries:
  gluten-free pasta:
    level: low
    replaces: [pasta, spaghetti]
    aliases: [gf pasta, gluten-free spaghetti, gluten-free penne, rice pasta, corn pasta]
  noodles:
    level: high
    groups: [fructans]
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [wheat noodles]
    artwork: steaming-bowl
  pasta:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [wheat pasta]
  rice noodles:
    level: low
    sources: [rice]
    replaces: [noodles]
    aliases: [rice vermicelli, rice sticks, rice stick noodles]
    artwork: steaming-bowl
  spaghetti:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [spaghettini]
