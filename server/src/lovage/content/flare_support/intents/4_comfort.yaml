- id: relaxation
  topic: relaxing
  quick_reply: Help me relax
  patterns:
    - relax\w*|calm|breath(?:e|ing)|meditat\w+|distract\w*
  shortcuts: [meditation]
  passages:
    - >-
      Let’s slow things down. Breathe in through your nose, pause, then breathe out as if cooling
      soup. Do that six times, or tap Meditation to be guided.
    - Close your eyes and picture warmth spreading from your hands into your belly with each breath.
    - Count ten slow breaths backwards. If you lose your place, just start again.

- id: heat
  topic: warmth
  patterns:
    - >-
      hot water bottle|heat(?:ing)?(?: pad| pack)?|wheat (?:bag|pack)|bath|shower
  passages:
    - Warmth often eases cramping. Keep it comfortable, not hot, for about twenty minutes at a time.
    - Keep a layer of cloth between a heat pack and your skin, and don’t fall asleep on it.

- id: movement
  topic: moving and resting
  quick_reply: Would a walk help?
  patterns:
    - walk(?:ing)?|exercis\w+|yoga|stretch\w*|work ?out|positions?|(?:lie|lay|lying) down
  passages:
    - A gentle walk often helps with bloating and wind. With sharp pain or diarrhoea, rest is kinder.
    - On hands and knees, slowly round and then hollow your back. Leave hard exercise for another day.

# Matches any message that names a food in the catalog.
- id: named_food
  topic: that food
  is_fallback: true
  follow_ups: [food, drink]
  passages:
    - "{food_check}"
    - Portion size matters as much as the food. If you do have it, log it, so that it counts in your patterns.

- id: thanks
  kind: acknowledgement
  is_fallback: true
  patterns:
    - thanks?|thankyou|thx|ty|ta|cheers|bye|goodbye|good ?night|will do|i'll try|got it|^(?:ok|okay|k|alright|sure|no|nope)(?=\W*$)
  follow_ups: [better]
  passages:
    - Go gently. This conversation stays with your flare if you want to come back to it.
    - Take your time. Tell me if anything changes.
    - I hope it eases soon.
    - Look after yourself. There’s no need to reply.

- id: identity
  kind: acknowledgement
  is_fallback: true
  patterns:
    - (?:who|what) are you|are you (?:an? )?(?:real|human|person|bot|robot|ai)|what can you do
  passages:
    - I’m Lovage’s automated guide, not a person or a clinician. I use your log to suggest ways to cope.
    - These replies are automatic. I can help with symptoms, food and drink, worry and sleep.

- id: general
  topic: getting comfortable
  quick_reply: What else can I try?
  is_fallback: true
  patterns:
    - help|feel better|(?:what|anything|something) else|what (?:can|should|do) i (?:do|try)|what now|what to do|now what|tips?|ideas?|advice|suggestions?|(?:tell me|any) more
    - awful|terrible|horrible|rough|rubbish|crook|unwell|bad|(?:not|not feeling|don't feel) (?:good|great|well|ok|okay|fine|right)|ugh+|flare|flaring|the same|^(?:yes|yeah|yep|more)
  shortcuts: [meditation]
  passages:
    - Let’s take one thing at a time. Get as warm and comfortable as you can. What’s bothering you most?
    - Change position, whichever way feels easiest, and give it five minutes before trying anything else.
    - Keep the next hour quiet and simple. A short meditation can help the time pass.

- id: greeting
  kind: acknowledgement
  is_fallback: true
  patterns:
    - hi|hiya|hello|hey|g'day|good (?:morning|afternoon|evening)|(?:you|anyone) there
  passages:
    - Hello. Tell me how you’re feeling, or pick an option below.
    - I’m here. What’s bothering you most right now?
    - Hello again. How is it now?
