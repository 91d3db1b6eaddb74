- id: pregnancy
  topic: pregnancy
  patterns:
    - >-
      (?:i'm|i am|might be|could be|while|when|also)(?: \w+ months)? pregnant|weeks pregnant|pregnancy|trimester
  overrides: [pain, bloating, gas, diarrhoea, constipation, nausea, heat]
  passages:
    - >-
      If you are or might be pregnant, please talk to a midwife or doctor about these symptoms
      today, and straight away if you have pain or bleeding.
    - In pregnancy, check with a midwife or pharmacist before any medicine or herbal remedy.
  reminders:
    - My tips aren’t written for pregnancy, so please check with a midwife or doctor first.
    - As you may be pregnant, please let a midwife or doctor know about this today.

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

- id: coeliac
  kind: acknowledgement
  patterns:
    - (?<!do )(?<!think )(?<!could )(?:i'm|i am|i have|i've got|with) (?:an? )?co?eliac
  overrides: [food, drink, diagnosis]
  passages:
    - >-
      With coeliac disease, keep avoiding gluten whatever I suggest, as I only know your playbook.
      If symptoms carry on without gluten, tell your clinician.

- id: disordered_eating
  kind: acknowledgement
  patterns:
    - starv\w+ my ?self|(?:make|made|making) my ?self (?:sick|throw up|vomit|puke)|purg(?:e|ed|ing)|anorexi\w+|bulimi\w+|eating disorder|arfid
    - (?:scared|afraid|terrified|frightened) (?:to eat|of (?:eating|food))|stop(?:ped)? eating(?=\W*$| (?:altogether|completely|until)\b)|(?:haven't|not|barely) eaten (?:\w+ )?(?:for|in) (?:\w+ ){0,3}(?:days|week)
  overrides: [food, nausea, anxious, persistent]
  passages:
    - >-
      It’s understandable that eating feels hard when it can hurt. Going without food or bringing it
      up can harm you, though. Please tell a doctor or dietitian soon. They can help, and won’t judge.
    - >-
      You deserve support with this. If tracking or avoiding foods is making eating harder, it’s fine
      to pause your experiments and your log.

- id: child
  kind: acknowledgement
  patterns:
    - my (?:son|daughter|child|kid|baby|toddler|\w+ (?:year|yr|month) old) (?:has|is having|also|keeps)
  overrides: [pain, bloating, gas, diarrhoea, constipation, nausea, medicines]
  passages:
    - My tips are only for adults. For a child, please call their doctor or an urgent care line today.

- id: driving
  kind: acknowledgement
  patterns:
    - driving(?! me)|(?:at|behind) the wheel
  overrides: [away_from_home, toilet, anxious, relaxation, pain, bloating, gas, tired, dizzy]
  shortcuts: [toilets]
  passages:
    - Please pull over somewhere safe before you use your phone. Then Toilets can show the nearest stop.
    - Wait for the worst to pass before you drive on. If you feel dizzy, ask someone to collect you.

- id: persistent
  topic: long flares
  patterns:
    - (?:for|in|been|over|nearly|almost) (?:(?:[5-9]|\d\d|five|six|seven|eight|nine|ten) days|(?:\w+ )?weeks|a week)
  overrides: [duration]
  passages:
    - That’s a long time to put up with this. Please have it checked by a clinician in the next day or two.
    - When you call, say how long it has lasted. Your Lovage report has the dates.

- id: worse
  is_negatable: true
  topic: a worsening flare
  quick_reply: It’s getting worse
  patterns:
    - worse|worsen\w*|ramping up|building|intensif\w+|escalat\w+|getting (?:stronger|sharper|bad)|(?:it's|come|came) back|(?:8|9|10|eight|nine|ten) ?(?:/|out of) ?(?:10|ten)|unbearable|excruciating|more (?:intense|painful)|(?:can't|cannot) (?:walk|move)
    - "(?:no|not|isn't|hasn't|haven't|don't|doesn't|won't)(?: (?:got|getting|feel|feeling|any|much|really))* (?:better|easing|eased|improving|improved|settling|settled|letting up|go away|going away)"
    - (?:nothing(?:'s| is| has)?|not|isn't|didn't|doesn't|hasn't) (?:really )?(?:do(?:ne|ing)? (?:anything|much)|help(?:s|ed|ing)?|work(?:s|ed|ing)?)
    - >-
      tried (?:that|it|those|everything)(?: already)?(?=\W*$)|useless|no (?:use|change|difference|relief|improvement)|downhill|still going(?=\W*$)|gone up|(?:got|gotten|getting) (?:really |so |pretty )?bad|(?:just|still) as (?:bad|much|painful)
  overrides: [better, at_work]
  follow_ups: [medicines, anxious]
  passages:
    - >-
      That sounds hard to bear. If the pain is severe, stays in one spot or feels unlike your
      usual flares, call a doctor or an urgent care line now.
    - >-
      You don’t have to wait it out. An urgent care line can advise you by phone.
      Tell them about the {symptom_names}, and when it started.
    - >-
      Since it’s still not easing, please speak to a clinician now. If you can’t stand up straight
      or your belly is hard and very tender, call your local emergency number.

- id: medicines
  topic: medicines
  quick_reply: Can I take anything?
  patterns:
    - medicines?|medications?|meds|tablets?|pills?|capsules?|drugs?|doses?|dosage|\d* ?mg|pain ?killers?|pain relief
    - (?:can|should|could|do|to) (?:i )?take(?! (?:a (?:\w+ )?(?:bath|shower|walk|nap|break)|my mind|the (?:bus|train|day)|it|this)\b)|over the counter|chemist|pharmacy|drug ?store
    - imm?odium|loperamide|buscopan|mebeverine|colofac|bentyl|dicyclomine|antispasmodics?|gastro ?stop|pepto\w*
    - ibuprofen|advil|nurofen|naproxen|aspirin|codeine|paracetamol|panadol|tylenol|acetaminophen|antibiotics?
    - laxatives?|miralax|movicol|senna|dulcolax|fybogel|metamucil|psyllium|antacids?|gaviscon|simeth?icone|gas x
    - tums|rennies?|zofran|ondansetron|linzess|amitriptyline|omeprazole|lomotil|aleve|lactulose|enemas?|suppositor\w+|softeners?|cbd|weed|charcoal|iberogast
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
    - cancer|tumou?r|crohn's|colitis|ibd|co?eliac|ulcers?|sibo|endometriosis|gall ?stones|diverticul\w+
    - food poisoning|(?:stomach|tummy) (?:bug|flu)|gastro|infection|diagnos\w+|what's wrong with me|what is wrong with me
    - is (?:this|it|that) (?:something )?(?:serious|normal|dangerous|ibs)|do i have(?! to)|am i (?:allergic|intolerant|dying|(?:going to|gonna) die)|should i (?:be worried|worry)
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
    - doctors?|docs?|dr|gp|gi|111|pharmacist|clinician|nurse|dieti[tc]ian|specialist|gastroenterologist|urgent care
  passages:
    - >-
      See someone today if the pain is severe, wakes you at night or feels different from usual.
      If flares are coming more often or limiting your life, book a routine appointment.
    - >-
      If you’re unsure, that’s reason enough to call. It helps to say when this began, how it
      differs from usual and what you’ve tried. You can share your Lovage report too.
