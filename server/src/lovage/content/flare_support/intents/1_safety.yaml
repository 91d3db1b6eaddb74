# Intents are tried in the order of these files. lovage/flare_support/intents.py describes the
# fields, and content/symptoms.yaml the syntax of a pattern.
- id: self_harm
  kind: crisis
  patterns:
    - suicid\w*|self ?harm\w*|unalive\w*|(?<!\d )(?<!few )kms
    - (?:kill|hurt|harm|cut|cutt|hang|top|topp|off|injur|injure|poison)(?:ing|ed)? my ?self(?! up)
    - (?:end|ending|take|taking) my (?:own )?life|end(?:ing)? (?:it all|things|everything)|(?:slit|cut)\w* my wrists?
    - (?:want to|wanna|going to|gonna|thinking (?:of|about)|thought (?:of|about)|feel like) (?:just )?end(?:ing)? it
    - (?:want(?:ed|ing)? to|wanna|rather|ready to|deserve to|wish i could|hope i|let me|should) (?:just )?(?:die|be dead|disappear|stop existing)
    - wish i (?:was|were|wasn't|weren't|had never been|'d never been) (?:dead|alive|born|never born|here)
    - better off (?:dead|without me|if i)|(?:(?:and|to|just|rather) not|never|hope i don't) wake up|(?:no one|nobody) would (?:miss me|care if i)
    - (?:don't|do not|no longer) (?:want to|wanna) (?:live|be alive|be here|be around|exist|wake up|go on(?! (?:the|a|holiday)))
    - (?:not|isn't) worth living|life(?:'s| is| feels)? (?:(?:just )?(?:not|isn't) worth|pointless|meaningless)|(?:point|reason) (?:in |to |of |for )?(?:keep |keep on |me )?(?:living|live|life|go(?:ing)? on|carry(?:ing)? on|(?:be|being|stay|staying) (?:alive|here))
    - (?:can't|cannot) (?:go on(?! (?:the|a|holiday))|carry on|keep living|live like this)|(?:tired|sick) of (?:living|life|being alive)
    - (?:think|thinking|thoughts) (?:about|of) (?:dying|death)|(?:done with|(?:give|giving) up on|hate being) (?:life|alive)
    - (?:jump|jumping|step|stepping|(?:throw|throwing) my ?self|driv(?:e|ing)) (?:off|in front of|under|from) (?:an?|the|my) (?:bridge|building|roof|cliff|balcony|window)|in front of an? (?:train|bus|car|truck)
    - (?:been|started|start|like|to|about) cutting(?=\W*$| (?:again|my (?:arms?|legs?|skin))\b)|(?:take|taking|swallow|swallowing) (?:all (?:of )?(?:my|the|these) (?:pills|tablets|meds)|(?:a|the) whole (?:pack|packet|bottle|box))
    - (?:shoot|drown|burn|starv|starve|stab|stabb|punish|hit|hitt)(?:ing)? my ?self|do(?:ing)? (?:something (?:stupid|drastic|to my ?self)|my ?self in)
    - (?:feel|feeling|felt) like dying|dark thoughts|(?:not|don't feel) safe (?:with|from|by) my ?self|see (?:no|any) way out
    - (?:won't|not going to) be (?:here|around|alive) (?:much longer|for long|any ?more)|(?:can't|cannot) (?:keep going|live any ?more)|want (?:my life|it all|everything) to (?:end|be over|stop)
    - if i (?:was|were) (?:dead|gone)|if i (?:wasn't|weren't) (?:here|around|alive)|rather not (?:be alive|be here|exist|live)|i (?:was|were) dead
  passages:
    - >-
      I’m so sorry you’re feeling this way. If you might harm yourself, or already have, call your
      local emergency number now. You can reach a crisis line at any hour: 116 123 in the UK and
      Ireland, 988 in the US and Canada, or 13 11 14 in Australia. If you can, ask someone to stay
      with you.
    - >-
      Your safety matters more than anything else here, and you deserve a person to talk to. Please
      call a crisis line now: 116 123 in the UK and Ireland, 988 in the US and Canada, or 13 11 14
      in Australia. If you’re in danger, call your local emergency number.
    - >-
      You don’t have to carry this alone. I’m an automated guide and can’t send help, so please
      call your local emergency number or a crisis line: 116 123 in the UK and Ireland, 988 in the
      US and Canada, or 13 11 14 in Australia.

- id: emergency
  kind: crisis
  patterns:
    - chest (?:pains?|hurts|is tight|tightness)|pains? in my chest
    - (?:can't|cannot|struggling to|hard to|trouble|difficulty) breath(?:e|ing)?|short(?:ness)? of breath
    - (?:throat|tongue|lips|face) (?:is |are )?(?:swelling|swollen|closing)|anaphyla\w*
    - overdos\w*|(?:took|taken|swallowed) (?:too many|too much|all (?:of )?(?:my|the) (?:pills|tablets)|(?:a|the) whole (?:pack|packet|bottle|box))
    - worst pain|ambulance|emergency room|a ?(?:&|and) ?e|(?:go|going) to (?:the )?(?:hospital|er)|call (?:999|911|000|112)
  passages:
    - >-
      That could need urgent help, and I can’t judge it from here. For chest pain, trouble
      breathing, a swollen throat, sudden severe pain or too much of a medicine, call your local
      emergency number now.
    - >-
      Please don’t wait on me. If this feels like an emergency, call your local emergency number,
      and ask someone to stay with you.
    - >-
      This needs a person who can assess you. Call an urgent care line now, or your local emergency
      number if it’s severe.

- id: pregnancy
  topic: pregnancy
  patterns:
    - >-
      (?:i'm|i am|might be|could be)(?: \w+ (?:weeks|months))? pregnant|pregnancy
  overrides: [pain, bloating, gas, diarrhoea, constipation, nausea, heat]
  passages:
    - >-
      If you are or might be pregnant, please talk to a midwife or doctor about these symptoms
      today, and straight away if you have pain or bleeding.
    - In pregnancy, check with a midwife or pharmacist before any medicine or herbal remedy.

- id: allergy
  topic: allergies
  patterns:
    - (?<!am i )allergic|allerg(?:y|ies)|hives
  overrides: [food, drink]
  passages:
    - >-
      Never eat a food you’re allergic to, whatever I suggest, as I only know your playbook. If you
      think you’re reacting to one now, follow your allergy plan and call your local emergency number.
    - Allergies need a clinician’s advice. For today, keep to foods you know are safe for you.

- id: worse
  is_negatable: true
  topic: a worsening flare
  quick_reply: It’s getting worse
  patterns:
    - worse|worsen\w*|ramping up|building up|intensif\w+|escalat\w+|getting (?:stronger|sharper|bad)|(?:it's|come|came) back|(?:8|9|10|eight|nine|ten) ?(?:/|out of) ?(?:10|ten)|unbearable|excruciating|more (?:intense|painful)|(?:can't|cannot) (?:stand up|walk|move)
    - "(?:no|not|isn't|hasn't|haven't|don't|doesn't|won't)(?: (?:got|getting|feel|feeling|any|much|really))* (?:better|easing|eased|improving|improved|settling|settled|letting up|go away|going away)"
    - (?:nothing(?:'s| is| has)?|not|isn't|didn't|doesn't|hasn't) (?:really )?(?:help(?:s|ed|ing)?|work(?:s|ed|ing)?)
  overrides: [better, at_work]
  follow_ups: [medicines, anxious]
  passages:
    - >-
      I’m sorry it isn’t letting up. If the pain is severe, stays in one spot or feels unlike your
      usual flares, call a doctor or an urgent care line now.
    - >-
      That’s hard, and you don’t have to wait it out. An urgent care line can advise you by phone.
      Tell them about the {symptom_names}, and when it started.
    - >-
      Since it’s still not easing, please speak to a clinician now. If you can’t stand up straight
      or your belly is hard and very tender, call your local emergency number.

- id: medicines
  topic: medicines
  quick_reply: Can I take anything?
  patterns:
    - medicines?|medications?|meds|tablets?|pills?|capsules?|drugs?|doses?|dosage|\d* ?mg|pain ?killers?|pain relief
    - (?:can|should|could|do|to) (?:i )?take(?! (?:a (?:\w+ )?(?:bath|shower|walk|nap|break)|my mind|the (?:bus|train|day)|it|this)\b)|over the counter
    - imm?odium|loperamide|buscopan|mebeverine|colofac|bentyl|dicyclomine|antispasmodics?|gastro ?stop|pepto\w*
    - ibuprofen|advil|nurofen|naproxen|aspirin|codeine|paracetamol|panadol|tylenol|acetaminophen|antibiotics?
    - laxatives?|miralax|movicol|senna|dulcolax|fybogel|metamucil|psyllium|antacids?|gaviscon|simeth?icone|gas x
    - probiotics?|supplements?|peppermint oil|colpermin
  passages:
    - >-
      I can’t advise on medicines or doses. If a clinician has given you something for flares,
      follow their instructions. Otherwise a pharmacist can suggest what suits your symptoms.
    - >-
      A pharmacist is the right person for that, and you don’t need an appointment. Mention the
      {symptom_names} and anything else you take, as some medicines can upset the gut.
    - >-
      I have to leave medicines to a pharmacist or doctor. Stay within what the label says, and note
      what you took and when, so that you can tell them.

- id: diagnosis
  topic: what this could be
  patterns:
    - cancer|tumou?r|crohn's|colitis|ibd|co?eliac|appendi\w+|ulcers?|sibo|endometriosis|gall ?stones|diverticul\w+
    - food poisoning|(?:stomach|tummy) (?:bug|flu)|gastro|infection|diagnos\w+|what's wrong with me|what is wrong with me
    - is (?:this|it|that) (?:something )?(?:serious|normal|dangerous|ibs)|do i have(?! to)|am i (?:allergic|intolerant|dying)|should i (?:be worried|worry)
  overrides: [food, why]
  follow_ups: [clinician, anxious]
  passages:
    - >-
      It’s natural to wonder. I can’t tell what’s behind your symptoms or rule anything out. If
      this is new or unlike your usual flares, it’s worth having it checked.
    - >-
      Only a clinician can answer that, and the worry alone is a good reason to ask. Your Lovage
      report gives them your meals and flares in one place.

- id: clinician
  topic: seeing a clinician
  quick_reply: Should I see a doctor?
  patterns:
    - doctors?|gp|clinician|nurse|dieti[tc]ian|specialist|gastroenterologist|urgent care
  passages:
    - >-
      See someone today if the pain is severe, wakes you at night or feels different from usual.
      If flares are coming more often or limiting your life, book a routine appointment.
    - >-
      If you’re unsure, that’s reason enough to call. It helps to say when this began, how it
      differs from usual and what you’ve tried. You can share your Lovage report too.
