# An intent whose id is a symptom also matches that symptom's words in content/symptoms.yaml.
- id: urgency
  topic: urgency
  quick_reply: Help with urgency
  patterns:
    - (?:need to|have to|gotta) (?:go|poo|poop)(?! (?:to|out|home))|busting
  tip: Check where the nearest toilet is, so it’s one less worry.
  shortcuts: [toilets]
  follow_ups: [away_from_home, anxious]
  passages:
    - >-
      That feeling is stressful. Urges come in waves, so stay still, squeeze as if holding in wind
      and breathe out slowly. Walk to the toilet as the wave fades.
    - Hot drinks, caffeine and big meals can bring on another urge. Stick to small sips for now.
    - Afterwards, stay seated for a minute and let your belly relax. It can save a second trip.

- id: diarrhoea
  topic: diarrhoea
  quick_reply: Help with diarrhoea
  tip: Replace lost fluid with a drink after each toilet trip.
  shortcuts: [toilets]
  follow_ups: [drink, food]
  passages:
    - >-
      That’s draining. Fluids matter most, so sip little and often, and leave coffee, alcohol and
      greasy food until it settles.
    - If you’re sore, rinse or pat instead of wiping. A plain barrier cream can protect the skin.
    - >-
      Sugar-free gum and sweets can loosen things further, so skip them today. If it lasts more than
      two days or you’re passing little urine, call a clinician.

- id: nausea
  topic: nausea
  quick_reply: Help with nausea
  tip: Sit upright near some fresh air.
  shortcuts: [meditation]
  follow_ups: [drink]
  passages:
    - Feeling sick is miserable. Take tiny sips of cool water, and try a cold cloth on your neck.
    - Keep away from cooking smells and scrolling for a while. If you lie down, prop your head up.
    - Once it eases, try a few bites of something dry and plain. An empty stomach can keep it going.

- id: constipation
  topic: constipation
  quick_reply: Help with constipation
  patterns:
    - (?:feels?|it's) stuck|nothing (?:for|in) \w+ days
  tip: Have a warm drink, then move about gently.
  follow_ups: [drink, movement]
  passages:
    - >-
      That’s so uncomfortable. On the toilet, raise your feet so your knees are above your hips,
      lean forward and breathe out slowly instead of straining.
    - The bowel is most active soon after a meal. Try then, and leave it if five minutes bring nothing.
    - >-
      Keep drinking through the day, and add fibre only gradually. If you can’t pass wind either, or
      you’re vomiting, get medical help now.

- id: pain
  topic: the pain
  quick_reply: Help with the pain
  patterns:
    - killing me|ow+|ouch|throbbing|i'm dying
  tip: Hold something warm against your belly.
  shortcuts: [meditation]
  follow_ups: [medicines, duration]
  passages:
    - >-
      I’m sorry it hurts. Try lying on your side with your knees drawn up. When a cramp builds,
      breathe out slowly through it instead of bracing.
    - A warm bath or shower can loosen cramping. Let your jaw and shoulders go slack while you’re there.
    - >-
      Try kneeling and folding forward onto a cushion for a minute or two. Stop if it makes the pain
      sharper.

- id: bloating
  topic: bloating
  quick_reply: Help with bloating
  patterns:
    - (?:so|too|really) (?:full|tight)
  tip: Take a slow five-minute walk, if you can.
  follow_ups: [food, duration]
  passages:
    - >-
      That tight feeling is horrible. Try light, slow circles with your palm: up the right side of
      your belly, across, and down the left.
    - Change into something loose and sit tall. Breathing low into your belly can ease the pressure.
    - Fizzy drinks, gum and straws all add air, so leave them for now and keep your next meal small.

- id: gas
  topic: wind
  quick_reply: Help with gas
  tip: Lie on your back and hug your knees for a minute.
  follow_ups: [movement, food]
  passages:
    - Trapped wind can really hurt. Find somewhere private and let it pass, as holding it adds pressure.
    - Lie on your back with your knees bent, and rock them slowly from side to side.
    - Eating slowly means less swallowed air. Beans, onions and fizzy drinks can wait for another day.

- id: dizzy
  is_negatable: true
  topic: dizziness
  patterns:
    - dizzy|dizziness|light ?headed|woozy|spinning|giddy|wobbly|unsteady|shaky|shaking|clammy
  follow_ups: [drink]
  passages:
    - >-
      Sit or lie down now, with your feet raised, and sip some water. If it doesn’t pass in a few
      minutes or you might faint, get medical help straight away.
    - Get up slowly, and have someone nearby. Dizziness that keeps returning needs a clinician today.

- id: heartburn
  is_negatable: true
  topic: heartburn
  patterns:
    - heart ?burn|reflux|indigestion|acid
  passages:
    - Stay upright and loosen anything tight. Peppermint, coffee and alcohol can make heartburn worse.
    - Leave a few hours between eating and lying down. If it happens on most days, tell a clinician.

- id: tired
  is_negatable: true
  topic: tiredness
  patterns:
    - tired|sleepy|wrecked|zonked|buggered|exhausted|drained|fatigued?|knackered|shattered|wiped out|worn out|weak|no energy
  shortcuts: [meditation]
  passages:
    - Flares take a lot out of you. Lie down for twenty minutes if you can, with water in reach.
    - Do only what has to be done today. If the tiredness outlasts the flare, mention it to a clinician.

- id: period
  topic: periods
  patterns:
    - period|menstrua\w+|pms|pmt|time of the month|hormon\w+|ovulat\w+
  passages:
    - Many people find their gut is more sensitive around a period. Warmth can ease both kinds of cramp.
    - Add it to this flare’s note. If the pain is severe every month, it’s worth telling a clinician.
