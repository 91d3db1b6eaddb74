title: Rosemary lamb chops with swede mash
description: With a sharp, fresh mint sauce.
servings: 2
minutes: 35
is_vegetarian: false
artwork: { left: herb, center: meat-on-bone, right: potato }
ingredients:
  - { measure: 150 g, name: swede, preparation: peeled and finely diced }
  - { measure: 350 g, name: potatoes, preparation: peeled and cut into chunks }
  - { measure: 10 g, name: butter }
  - { measure: 20 leaves, name: mint, preparation: finely chopped }
  - { measure: 1 tsp, name: sugar }
  - { measure: 1 tbsp, name: red wine vinegar }
  - { measure: 4 small, name: lamb chops, preparation: trimmed }
  - { measure: 2 tsp, name: rosemary, preparation: finely chopped }
  - { measure: ½ tsp, name: salt }
steps:
  - Boil the swede and potatoes for 22 minutes. Drain and mash with the butter and half the salt.
  - Meanwhile, stir the mint and sugar with 1 tbsp boiling water, then add the red wine vinegar.
  - Rub the lamb chops with the rosemary and remaining salt. Sear in a hot pan for 3 to 4 minutes on
    each side, browning the edges too, until they reach 63°C for medium.
  - Rest for 5 minutes and serve on the mash, with the sauce spooned over.
