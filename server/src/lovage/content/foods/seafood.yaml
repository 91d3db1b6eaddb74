category: fish and seafood
serving: 1 portion cooked (125 g)
artwork: fork-and-knife-with-plate
entries:
  abalone:
    level: low
    sources: [shellfish]
    aliases: [paua]
    artwork: fried-shrimp
  anchovies:
    level: low
    serving: 5 fillets (20 g)
    sources: [fish]
    artwork: canned-food
  barramundi:
    level: low
    sources: [fish]
    aliases: [flathead]
  canned salmon:
    level: low
    sources: [salmon]
    aliases: [tinned salmon]
    artwork: canned-food
  canned tuna:
    level: low
    sources: [tuna]
    aliases: [tinned tuna]
    artwork: canned-food
  carp:
    level: low
    sources: [fish]
  catfish:
    level: low
    sources: [fish]
    aliases: [basa, swai]
  clams:
    level: low
    sources: [shellfish]
    aliases: [cockles, pipis]
    artwork: fried-shrimp
  cod:
    level: low
    sources: [fish]
    aliases: [bacalao, codfish]
  crab:
    level: low
    sources: [shellfish]
    aliases: [crabmeat, crab meat, dungeness]
    artwork: fried-shrimp
  crab sticks:
    level: moderate
    groups: [sorbitol]
    serving: 4 sticks (70 g)
    swaps: [prawns, cod]
    tags: [gluten]
    sources: [fish]
    aliases: [surimi, imitation crab, krab, kani]
    artwork: fish-cake-with-swirl
  crayfish:
    level: low
    sources: [shellfish]
    aliases: [crawfish, langoustine, yabby]
    artwork: fried-shrimp
  eel:
    level: low
    sources: [fish]
    aliases: [unagi]
    artwork: sushi
  fish:
    level: low
    sources: [seafood]
    aliases: [white fish, whitefish, pescado]
  fish roe:
    level: low
    serving: 1 tablespoon (15 g)
    sources: [fish]
    aliases: [roe, caviar, tobiko, masago, ikura]
    artwork: sushi
  haddock:
    level: low
    sources: [fish]
  hake:
    level: low
    sources: [fish]
  halibut:
    level: low
    sources: [fish]
    aliases: [turbot]
  herring:
    level: low
    sources: [fish]
    aliases: [kipper, rollmop]
  john dory:
    level: low
    sources: [fish]
    aliases: [dory]
  lobster:
    level: low
    sources: [shellfish]
    artwork: fried-shrimp
  mackerel:
    level: low
    sources: [fish]
    aliases: [saba]
  monkfish:
    level: low
    sources: [fish]
  mullet:
    level: low
    sources: [fish]
  mussels:
    level: low
    sources: [shellfish]
    aliases: [moules]
    artwork: fried-shrimp
  octopus:
    level: low
    sources: [seafood]
    aliases: [pulpo, tako]
    artwork: fried-shrimp
  oysters:
    level: low
    sources: [shellfish]
    artwork: fried-shrimp
  perch:
    level: low
    sources: [fish]
    aliases: [walleye, zander]
  pike:
    level: low
    sources: [fish]
  plaice:
    level: low
    sources: [fish]
    aliases: [flounder]
  pollock:
    level: low
    sources: [fish]
    aliases: [coley, whiting, hoki]
  pomfret:
    level: low
    sources: [fish]
    aliases: [pompano]
  prawns:
    level: low
    sources: [shellfish]
    aliases: [shrimp, king prawns, camarones, gambas, ebi, camaron]
    artwork: fried-shrimp
  sablefish:
    level: low
    sources: [fish]
    aliases: [black cod]
  salmon:
    level: low
    sources: [fish]
    aliases: [salmon steak, salmon fillet]
    artwork: sushi
  sardines:
    level: low
    sources: [fish]
    aliases: [pilchards, sprats, whitebait]
    artwork: canned-food
  scallops:
    level: low
    sources: [shellfish]
    artwork: fried-shrimp
  sea bass:
    level: low
    sources: [fish]
    aliases: [seabass, bass, branzino]
  sea bream:
    level: low
    sources: [fish]
    aliases: [bream, dorade]
  sea urchin:
    level: low
    serving: 30 g
    sources: [seafood]
    artwork: sushi
  seafood:
    level: low
    aliases: [mariscos, frutti di mare]
    artwork: fried-shrimp
  shellfish:
    level: low
    sources: [seafood]
    artwork: fried-shrimp
  skate:
    level: low
    sources: [fish]
    aliases: [skate wing]
  smoked haddock:
    level: low
    sources: [haddock]
  smoked mackerel:
    level: low
    sources: [mackerel]
  smoked salmon:
    level: low
    serving: 3 slices (60 g)
    sources: [salmon]
    aliases: [lox, gravlax]
    artwork: sushi
  snapper:
    level: low
    sources: [fish]
    aliases: [rockfish, grouper]
  sole:
    level: low
    sources: [fish]
    aliases: [lemon sole, dover sole]
  squid:
    level: low
    sources: [seafood]
    aliases: [cuttlefish, ika]
    artwork: fried-shrimp
  swordfish:
    level: low
    sources: [fish]
    aliases: [mahi mahi, mahi, marlin]
  tilapia:
    level: low
    sources: [fish]
  trout:
    level: low
    sources: [fish]
    aliases: [rainbow trout, steelhead, arctic char]
  tuna:
    level: low
    sources: [fish]
    aliases: [ahi, albacore, tuna steak, tuna fish, maguro]
    artwork: sushi
  whelks:
    level: low
    sources: [shellfish]
    aliases: [conch, winkles]
    artwork: fried-shrimp
  yellowtail:
    level: low
    sources: [fish]
    aliases: [hamachi, kingfish]
    artwork: sushi
