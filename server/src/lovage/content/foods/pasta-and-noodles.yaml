category: pasta and noodles
serving: 1 bowl cooked (150 g)
artwork: spaghetti
entries:
  angel hair pasta:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [angel hair, capellini]
  brown rice pasta:
    level: low
    sources: [brown rice]
    replaces: [pasta, spaghetti]
  bucatini:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
  chickpea pasta:
    level: moderate
    groups: [gos]
    small_serving: 1 cup cooked (100 g)
    swaps: [gluten-free pasta, rice noodles]
    sources: [chickpeas]
    replaces: [pasta, spaghetti]
  egg noodles:
    level: high
    groups: [fructans]
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [noodles, egg]
    aliases: [hokkien noodles]
    artwork: steaming-bowl
  farfalle:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [bow tie pasta, bowtie pasta]
  fettuccine:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [fettuccini, fettucine, fettucini]
  fusilli:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [rotini, cavatappi, gemelli]
  glass noodles:
    level: low
    replaces: [noodles]
    aliases:
      [cellophane noodles, bean thread noodles, vermicelli, vermicelli noodles,
       sweet potato noodles, crystal noodles]
    artwork: steaming-bowl
  gluten-free pasta:
    level: low
    replaces: [pasta, spaghetti]
    aliases: [gluten-free spaghetti, gluten-free penne, rice pasta, corn pasta]
  gnocchi:
    level: high
    groups: [fructans]
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [wheat, potato]
  konjac noodles:
    level: low
    replaces: [noodles]
    aliases: [shirataki, kelp noodles]
    artwork: steaming-bowl
  lasagne sheets:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [lasagna noodles, lasagna sheets]
  lentil pasta:
    level: high
    groups: [gos]
    swaps: [gluten-free pasta, rice noodles]
    sources: [lentils]
    replaces: [pasta, spaghetti]
  linguine:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [linguini]
  macaroni:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [elbow macaroni, mac]
  noodles:
    level: high
    groups: [fructans]
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [wheat noodles]
    artwork: steaming-bowl
  orecchiette:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [conchiglie, pasta shells, cavatelli]
  orzo:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [risoni, ditalini]
  pasta:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [wheat]
    aliases: [wheat pasta]
  penne:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [ziti, mostaccioli]
  quinoa pasta:
    level: low
    sources: [quinoa]
    replaces: [pasta, spaghetti]
  ramen noodles:
    level: high
    groups: [fructans]
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [noodles]
    aliases: [somen, yakisoba noodles]
    artwork: steaming-bowl
  rice noodles:
    level: low
    sources: [rice]
    replaces: [noodles]
    aliases: [rice vermicelli, rice sticks, rice stick noodles]
    artwork: steaming-bowl
  rigatoni:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [paccheri]
  soba:
    level: moderate
    groups: [fructans]
    small_serving: half a cup cooked (90 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [buckwheat, wheat]
    aliases: [soba noodles, buckwheat noodles]
    artwork: steaming-bowl
  spaghetti:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [spaghettini]
  spätzle:
    level: high
    groups: [fructans]
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [wheat, egg]
    aliases: [spaetzle]
  spelt pasta:
    level: moderate
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [gluten]
    sources: [spelt]
    replaces: [pasta, spaghetti]
  tagliatelle:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [pappardelle, tagliolini]
  udon:
    level: high
    groups: [fructans]
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [noodles]
    aliases: [udon noodles]
    artwork: steaming-bowl
  wholemeal pasta:
    level: high
    groups: [fructans]
    small_serving: half a cup cooked (74 g)
    swaps: [gluten-free pasta, rice noodles]
    tags: [wheat, gluten]
    sources: [pasta]
    aliases: [whole wheat pasta, wholewheat pasta]
