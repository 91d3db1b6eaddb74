category: meat and eggs
serving: 1 portion cooked (125 g)
artwork: cut-of-meat
entries:
  bacon:
    level: low
    serving: 2 rashers (60 g)
    tags: [fatty]
    sources: [pork]
    aliases: [rasher, lardons]
    artwork: bacon
  beef:
    level: low
    sources: [red meat]
    aliases: [angus, wagyu, boeuf, chuck]
  beef mince:
    level: low
    sources: [beef]
    aliases: [ground beef, minced beef, mince, beef patty, hamburger patty, burger patty]
  chicken:
    level: low
    sources: [meat]
    aliases:
      [chicken breast, chicken thigh, drumstick, pollo, chook, murgh, poulet, poultry, hen, gai]
    artwork: poultry-leg
  egg:
    level: low
    serving: 2 eggs (110 g)
    aliases: [egg white, egg yolk, yolk, huevo]
    artwork: egg
  ham:
    level: low
    serving: 2 slices (50 g)
    sources: [pork]
    aliases: [black forest ham, jamón, canadian bacon]
  lamb:
    level: low
    sources: [red meat]
    aliases: [lamb chop, lamb mince, mutton, lamb steak, gosht]
  meat:
    level: low
    aliases: [carne]
  pork:
    level: low
    sources: [red meat]
    aliases: [pork chop, pork loin, pork mince, ground pork, pork steak, puerco]
  red meat:
    level: low
    sources: [meat]
  steak:
    level: low
    sources: [beef]
    aliases:
      [sirloin, ribeye, rib eye, filet mignon, t-bone, rump steak, porterhouse, flank steak,
       skirt steak, bistec, new york strip]
  turkey:
    level: low
    sources: [meat]
    aliases: [turkey mince, ground turkey]
    artwork: poultry-leg
