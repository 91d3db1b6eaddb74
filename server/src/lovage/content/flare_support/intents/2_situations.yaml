- id: better
  is_negatable: true
  kind: acknowledgement
  quick_reply: I’m feeling better
  patterns:
    - (?<!get )(?<!to feel )(?<!me feel )(?<!can i feel )(?<!do i feel )(?<!be )(?<!ever feel )better(?! (?:to|for|if|off))|easing|eased|(?:starting|started|beginning) to (?:ease|settle|pass|fade|calm|feel (?:normal|human))|(?:dying|died|calming) down|wearing off|letting up|fading|less (?:pain\w*|bloat\w+|sore|intense)|on the mend|improv(?:ed|ing)|settl(?:ed|ing)|subsid\w+|calmed down
    - (?:that|it|this)(?:'s| is| has)? (?:really )?(?:helped|helps|helping|worked|passed|passing|over)|not (?:as|so|too) bad|^(?:i )?made it(?=\W*$)|all good|(?:human|normal|myself) again|more human|back to normal
    - (?:i'm|i am|feel|feeling) (?:fine|ok|okay|alright|all right|good)|(?:has|have|is|are|it's|pain's) (?:gone|stopped)(?=\W*$|[,.!]| (?:now|away|thanks)\b)
  overrides: [pain, bloating, gas, diarrhoea, constipation, urgency, nausea, heat, relaxation]
  follow_ups: [food, why, prevention]
  passages:
    - I’m glad it’s easing. Take the next few hours gently, and keep your next meal small and familiar.
    - That’s good to hear. If something helped, add it to this flare’s note so it’s there next time.
    - What a relief. It’s common to feel tired afterwards, so rest if you can.
    - I’m glad. Go back to your usual routine at your own pace.

- id: accident
  topic: accidents
  patterns:
    - (?<!nearly )(?<!almost )had an? accident|(?:soiled|pooed|pooped|shat|shit|crapped|messed) (?:my ?self|my (?:pants|trousers|undies|knickers|underwear)|the bed)|sharted|leak(?:ed|ing|age)?|didn't make it
  overrides: [urgency, away_from_home, at_work]
  shortcuts: [toilets]
  passages:
    - >-
      I’m sorry. That’s upsetting, and it happens to many people. Head for the nearest toilet and
      take your time. A jacket round your waist can get you home.
    - Rinse with warm water and pat dry. Spare underwear and wipes in your bag can ease the worry.

- id: toilet
  topic: finding a toilet
  patterns:
    - >-
      (?:need|find|is there|looking for|where|where's|nearest|closest|no)(?: \w+){0,3} (?:toilets?|loo|bathroom|rest ?room|washroom|dunny|wc)
    - where can i go|^<toilet>(?=\W*$| (?:now|please|near)\b)
  overrides: [away_from_home]
  shortcuts: [toilets]
  follow_ups: [urgency]
  passages:
    - Tap Toilets to see the nearest listed ones, with directions. Walk steadily and breathe out slowly.
    - If Toilets lists nothing close, try a café, supermarket, library or hotel, and say it’s urgent.

- id: why
  topic: what set this off
  quick_reply: Why now?
  patterns:
    - why(?! me)|how come|caus(?:e|ed|es|ing)|trigger(?:s|ed|ing)?|set (?:it|this|me) off|brought (?:it|this) on
    - (?:was|is) (?:it|this) (?:the|because|coz|cos|cuz|from|something)|don't (?:get it|understand)|could (?:it|this) (?:be|have been)|what did i (?:eat|do)|something i ate
  overrides: [food, drink]
  follow_ups: [prevention, food]
  passages:
    - I can’t know for sure, but here’s what your log shows. {log_summary}
    - >-
      Flares often have more than one cause. Large or rushed meals, poor sleep, stress and hormones
      can add up, and food can take hours to have an effect.
    - >-
      One flare rarely gives the answer. Refresh patterns in your playbook to compare all your logs,
      then test one suspect with an experiment.

- id: anxious
  is_negatable: true
  topic: feeling anxious
  quick_reply: I feel anxious
  patterns:
    - anxious|anxiety|panicking|panic\w*|scared|afraid|frightened|terrified|worr(?:y|ied|ying)|nervous|on edge
    - stress(?:ed|ful|ing)?|overwhelm\w+|freaking out|heart(?:'s| is)? (?:racing|pounding)|dread\w*|spiral\w*|tense
    - <unable> (?:calm down|relax)|overthinking|what if|in a state|worked up|freaked
  shortcuts: [meditation]
  follow_ups: [relaxation]
  passages:
    - >-
      It makes sense to feel on edge. The gut and brain wind each other up, and slow breathing can
      settle both. Try five breaths, each with a long, slow sigh out.
    - >-
      Let’s bring your attention outwards. Name five things you can see, four you can feel and three
      you can hear. There’s no rush.
    - >-
      You only need to get through the next few minutes. Put both feet on the floor and unclench
      your jaw. A short meditation can keep you company.

- id: low_mood
  is_negatable: true
  topic: feeling low
  patterns:
    - fed up|frustrat\w+|sad|depress\w+|hopeless|miserable|cry(?:ing)?|in tears|lonely|worthless|upset(?! (?:stomach|tummy))|so over (?:it|this)|(?:not|isn't) fair|unfair|why me|alone|angry|embarrass\w+|ashamed
    - (?:sick|tired) of|hate (?:this|my|it)|(?:can't|cannot) (?:cope|take (?:it|this)|do (?:this|it)|deal)|had enough|(?:feel|feeling) (?:so |really )?(?:low|down)|ruin\w+
    - fml|sucks|gutted|(?:give|giving) up|(?:nobody|no one) (?:understands|gets it|cares)|disgusting|humiliat\w+|mortified|defeated|just be normal|hate (?:myself|ibs)|getting (?:me down|to me)|like a (?:freak|failure)
  overrides: [tired]
  shortcuts: [meditation]
  passages:
    - >-
      I’m sorry. Flares wear people down, and this isn’t your fault. Is there someone you could
      message, just to say it’s a hard day? If it ever feels like too much, a crisis line will
      listen at any hour.
    - It’s all right to feel this way. Getting through today is enough, and the rest can wait.
    - If feeling low is lasting beyond your flares, tell a clinician. There’s help for that side too.

- id: at_work
  is_negatable: true
  topic: flares at work
  quick_reply: I’m at work
  patterns:
    - (?:at|to|from|in|for|off|leave|miss) (?:work|school|uni|college|class)|i'm working|office|meetings?|presentation|shift|boss|exam|lecture|interview
    - (?:work|class|school) (?:in|at|today|tomorrow|soon)|teach(?:ing)?|call(?:ing)? in sick|sickie|zoom|manager|work <toilet>|on a call|desk|colleagues?|co ?workers?|clients?
  overrides: [away_from_home]
  shortcuts: [toilets, meditation]
  passages:
    - >-
      It’s harder with people around. Take five minutes away if you can. “I’m not feeling well, I’ll
      be back shortly” is all anyone needs to know.
    - Sit near the door, and let your belt out a notch. A warm mug held near your belly is discreet.
    - If you can’t concentrate, it’s reasonable to move something or go home, as with any illness.

- id: away_from_home
  topic: flares away from home
  quick_reply: I’m not at home
  patterns:
    - (?:i'm|i am|we're|going|go) out|out and about|in public|(?:not at|away from|far from) home|leave the house
    - (?:on|at|in) (?:a|an|the|my) (?:footy|match|game|school run|uber|taxi|cab|motorway|highway|freeway|road|beach|park|cinema|movies|concert|hotel|cafe|in laws|(?:friend|mate|parent|boyfriend|girlfriend)'s|bus|train|tube|tram|subway|plane|car|date|party|restaurant|pub|shops?|store|mall|supermarket|gym|wedding|airport)
    - traffic|travell?ing|commut\w+|flight|shopping|on (?:holiday|vacation)
  shortcuts: [toilets]
  passages:
    - >-
      Being out makes it harder. Tap Toilets so you know where the nearest one is, which often takes
      the edge off. If you’re driving, pull over first.
    - Find somewhere to sit for a few minutes, and tell whoever you’re with that you need a pause.
    - It’s fine to cut the trip short. Pick the way home with the most places to stop.

- id: sleep
  topic: sleep
  quick_reply: I can’t sleep
  patterns:
    - a?sleep(?:ing|less)?|slept|insomnia|awake|(?:keeping|woke|waking) me|up (?:all night|since)|drop off|nod off|tossing and turning|<unable> settle
  overrides: [tired]
  shortcuts: [meditation]
  passages:
    - >-
      It’s hard to rest like this. Try your left side with a pillow between your knees. A
      meditation keeps playing with the screen locked.
    - If you’ve been awake a while, sit somewhere dim until you feel drowsy. Resting still counts.
    - Turn the clock away and keep the room cool. If symptoms often wake you, tell a clinician.

- id: food
  topic: what to eat
  quick_reply: What can I eat?
  patterns:
    - eat|eating|foods?|hungry|starving|snacks?|appetite|(?:i|to) fast|fasting|cook|(?:for|skip) (?:breakfast|lunch|dinner|tea|supper)
  follow_ups: [drink]
  passages:
    - "{food_check}"
    - >-
      When you feel ready, keep it small and plain: perhaps {gentle_foods}. I’ve left out your
      triggers. Skip anything you’re allergic to.
    - Small, regular meals tend to sit better than skipping one. Go easy on fried and spicy food today.
    - Eat slowly, sitting down, and stop before you’re full. Meal Ideas leaves out your triggers.

- id: drink
  topic: what to drink
  quick_reply: What can I drink?
  patterns:
    - drinks?|drinking|sips?|thirsty|electrolytes?|fluids|(?:de|re)?hydrat\w+|(?<!like )water(?! bottle)|(?<!for )tea|coffee|alcohol|wine|beer
  follow_ups: [food]
  passages:
    - "{food_check}"
    - Still water in small sips is a good start. For something warm, try {gentle_drinks}.
    - Coffee, alcohol, fruit juice and fizzy drinks can stir things up, so leave them for another day.
    - If you’ve lost a lot of fluid or your urine is dark, ask a pharmacist about a rehydration drink.

- id: experiment
  topic: experiments
  patterns:
    - experiments?|reintroduc\w+|check in|elimination
  overrides: [food]
  passages:
    - "{experiment} You can end it at any time."
    - An experiment is never worth a bad day. You can end one whenever you like and repeat it later.
    - One hard day doesn’t decide an experiment. Its outcome compares the whole week.

- id: duration
  topic: how long flares last
  quick_reply: How long will it last?
  patterns:
    - how (?:much )?long(?:er)?|(?:will|does) (?:it|this|the \w+) (?:ever )?(?:end|stop|pass|last|go away|ease|get better|be (?:gone|over|better))|(?:when )?will i (?:ever )?(?:feel|be|get) better
  passages:
    - >-
      I can’t say for certain. Many flares ease within hours, and some take a few days. If this one
      outlasts your usual flares, have it checked.
    - Flares often come in waves, with the gaps getting longer. See how you feel in half an hour.

- id: prevention
  topic: preventing flares
  quick_reply: How can I prevent this?
  patterns:
    - prevent\w*|next time|happening again|avoid (?:this|these|flares)|in (?:the )?future
  passages:
    - Regular meals, steady sleep and some daily movement help many people have fewer flares.
    - Log the calm days as well as the hard ones. Patterns show in the difference between them.
