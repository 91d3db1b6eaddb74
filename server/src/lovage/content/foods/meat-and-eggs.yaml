category: meat and eggs
serving: 1 portion cooked (125 g)
artwork: cut-of-meat
entries:
  beef:
    level: low
    sources: [red meat]
    aliases: [angus, wagyu, boeuf, chuck]
  beef mince:
    level: low
    sources: [beef]
    aliases: [ground beef, minced beef, mince, beef patty, hamburger patty, burger patty]
  bison:
    level: low
    sources: [red meat]
  bone marrow:
    level: low
    serving: 1 bone (30 g)
    tags: [fatty]
    sources: [beef]
    artwork: meat-on-bone
  brisket:
    level: low
    tags: [fatty]
    sources: [beef]
  chicken:
    level: low
    sources: [meat]
    aliases:
      [chicken breast, chicken thigh, drumstick, pollo, chook, murgh, poulet, poultry, hen, gai]
    artwork: poultry-leg
  chicken liver:
    level: low
    sources: [chicken, liver]
  chicken mince:
    level: low
    sources: [chicken]
    aliases: [ground chicken, minced chicken]
    artwork: poultry-leg
  duck:
    level: low
    tags: [fatty]
    sources: [meat]
    aliases: [canard]
    artwork: poultry-leg
  duck egg:
    level: low
    serving: 1 egg (70 g)
    sources: [egg]
    artwork: egg
  egg:
    level: low
    serving: 2 eggs (110 g)
    aliases: [egg white, egg yolk, yolk, huevo]
    artwork: egg
  goat:
    level: low
    sources: [red meat]
    aliases: [cabrito]
  goose:
    level: low
    tags: [fatty]
    sources: [meat]
    artwork: poultry-leg
  kangaroo:
    level: low
    sources: [red meat]
  lamb:
    level: low
    sources: [red meat]
    aliases: [lamb chop, lamb mince, mutton, lamb steak, gosht]
  liver:
    level: low
    sources: [meat]
    aliases: [foie gras]
  meat:
    level: low
    aliases: [carne]
  offal:
    level: low
    sources: [meat]
    aliases: [kidney, tripe, beef tongue, ox tongue, lengua, sweetbreads, gizzard, tendon, giblets]
  ostrich:
    level: low
    sources: [meat]
    aliases: [emu]
  oxtail:
    level: low
    sources: [beef]
  pheasant:
    level: low
    sources: [meat]
    aliases: [partridge, guinea fowl, pigeon, squab]
    artwork: poultry-leg
  pork:
    level: low
    sources: [red meat]
    aliases: [pork chop, pork tenderloin, pork loin, pork mince, ground pork, pork steak, puerco]
  pork belly:
    level: low
    tags: [fatty]
    sources: [pork]
    aliases: [chashu]
  quail:
    level: low
    sources: [meat]
    artwork: poultry-leg
  quail egg:
    level: low
    serving: 6 eggs (55 g)
    sources: [egg]
    artwork: egg
  rabbit:
    level: low
    sources: [meat]
  red meat:
    level: low
    sources: [meat]
  steak:
    level: low
    sources: [beef]
    aliases:
      [sirloin, sirloin steak, ribeye, rib eye, filet mignon, t-bone, rump steak, porterhouse,
       flank steak, skirt steak, bistec, new york strip]
  turkey:
    level: low
    sources: [meat]
    aliases: [turkey mince, ground turkey]
    artwork: poultry-leg
  veal:
    level: low
    sources: [beef]
    aliases: [vitello]
  venison:
    level: low
    sources: [red meat]
    aliases: [elk]
  wild boar:
    level: low
    sources: [red meat]
    aliases: [boar]
