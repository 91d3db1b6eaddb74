category: fish and seafood
serving: 1 portion cooked (125 g)
artwork: fork-and-knife-with-plate
entries:
  cod:
    level: low
    sources: [fish]
    aliases: [bacalao, codfish]
  fish:
    level: low
    sources: [seafood]
    aliases: [white fish, whitefish, pescado]
  prawns:
    level: low
    sources: [shellfish]
    aliases: [shrimp, king prawns, camarones, gambas, ebi, camaron]
    artwork: fried-shrimp
  salmon:
    level: low
    sources: [fish]
    aliases: [salmon steak]
    artwork: sushi
  seafood:
    level: low
    aliases: [mariscos, frutti di mare]
    artwork: fried-shrimp
  shellfish:
    level: low
    sources: [seafood]
    artwork: fried-shrimp
  tuna:
    level: low
    sources: [fish]
    aliases: [ahi, albacore, tuna steak, tuna fish, maguro]
    artwork: sushi
