# Intents are tried in the order of these files. lovage/flare_support/intents.py describes the
# fields, and content/symptoms.yaml the syntax of a pattern and its terms.
#
# Any word about dying or living counts, unless it is in one of the `idioms`: a needless
# crisis reply costs less than a missed one.
- id: self_harm
  kind: crisis
  patterns:
    - (?:kil+|hang|harm|top+|off|neck|end|unaliv)(?:e|ing|ed)? ?(?:my|me) ?self(?! up)
    - >-
      (?:want\w* to|wanna|rather|ready to|deserve to|wish i (?:could|was|were|would)|hope i|let me)(?: just)?(?: be)? (?:die|dead)
    - >-
      (?:don't|do not|no longer)(?: \w+)? (?:want to|wanna) (?:keep |carry on |go on )?(?:live|living)(?! (?:on|off)\b)|<unable> (?:keep |go on )?(?:live|living) with
    - >-
      (?:don't want to|don't wanna|hope i don't|and not|never)(?: ever)? wake up (?:in the morning|to (?:this|another))
    - (?:on|leave|of) this (?:earth|planet|world)|waste of (?:space|air|oxygen)|stop being(?=\W*$)|(?:picked|set|chosen) a date|(?:should|want to|rather) be gone
    - >-
      (?:if|wish) i(?: \w+)? (?:wasn't|weren't) (?:here|around)
  idioms:
    - (?:die|dies|died|dying) (?:down|off|away|for|of (?:embarrassment|shame|thirst|hunger|boredom)|laughing)|dying to (?:go|poo|poop|eat|get|know|have)
    - >-
      (?:i'm|i am|am i) dying(?! inside)|am i (?:going to|gonna) die|(?:phone|battery|car)(?:'s| is| has)?(?: about to| going to| gonna)? (?:dead|die|died|dying)
    - dead (?:tired|bloated|sore|painful|uncomfortable|embarrass\w+|on my feet|weight)|death warmed|(?:scared|bored|sick|worried) to death
    - >-
      (?:live|living) (?:on|in|near|off|alone|at|without|with (?:my|an?)(?! ?self)|yogh?urt|cultures?|bacteria|room|with ibs|my life|a normal)|for a living|(?:how (?:do|to|can)(?: \w+)?|learn\w* to) live with
    - cut my ?self (?:an?|some) (?:slice|piece|slack|bread|cake)|topp?\w* my ?self up|my ?self (?:in the foot|at the gym|with (?:garlic|onions?|dairy|gluten|food))
    - be here (?:at|in) (?:work|this (?:party|meeting|office|dinner|wedding))|wake up (?:until|till|my|the|early|at|with|in|to|feeling|bloated)
    - (?:go on|carry on|keep going) (?:the|a|holiday|to|with (?:the|my) (?:experiment|diet|day|plan|meeting))|to stop \w+ing(?<!living)(?<!existing)(?<!breathing)(?<!being)
    - (?:\d+|few|two|three|four|five|ten) kms|better off (?:if i (?:skip\w*|ate|eat|stay\w*|avoid\w*)|(?:eat|skipp|stay|avoid|fast)ing)
    - >-
      point (?:of|in) (?:the |this |an? )?(?:experiment|diet|app|logging|eating)|point(?: in| of)? (?:taking|seeing|trying \w+)
    - kill (?:the|this|some|for|off|nausea|pain|time|bacteria|germs)|trying to kill me|death of me|(?:life|flora|bacteria|appetite|legs?)<is> dead
    - >-
      way out of (?:the|this|an?) (?:meeting|party|dinner|date|trip)|like (?:\w+ )?(?:razors?|blades?)(?: blades)?|be around (?:an?|the|people|food)
  broad_patterns:
    - suicide|suicidal|su[ie]?[cs]+id\w*|sewer ?slide|self ?(?:harm|injur|delet)\w*|unaliv\w*|kms|kys|euthanasia|dignitas
    - die|died|dying|dead|death|alive|exist|existed|existing|living|live|never (?:been )?born|kill|funeral|noose|razors?|blades?|gun
    - (?:kill|hurt|harm|cut|cutt|hang|top|topp|off|neck|end|injur|injure|poison|shoot|drown|burn|stab|stabb|punish|hit|hitt|punch|scratch|delet|delete)(?:ing|ed|t)? ?(?:my|me) ?self
    - (?:end|ending|take|taking) my (?:own )?life|i (?:just )?ended it|end(?:ing|ed)? (?:it all|it (?:tonight|today|soon)|things|everything)|wrists|(?:hurt|harm|scratch|burn|cutt?|punish)(?:ing)? my (?:own )?(?:body|arms|skin|thighs)
    - end(?:ing)? it(?! early)|crash(?:ing)? (?:my|the) car|(?:nobody|no one) (?:needs|wants) me|(?:done|sorry|enough)\W+good ?bye|any ?more\W+i want to (?:go|leave)(?=\W*$)
    - (?:want\w* to|wanna|could|just|rather) (?:disappear|vanish)|i (?:just )?want out|way out|sleep for ?ever|check(?:ing)? out for good|put (?:me|my ?self) out of
    - better (?:off|without me)|(?:happier|fine|easier|place|manage) without me|burden|(?:miss|missed) me|(?:care|notice) (?:if|when) i(?:'m| was| were)? (?:gone|disappeared|went)
    - >-
      (?:not|never|don't|didn't|wouldn't|won't)(?: (?:to|want to|wanna|ever|have to))? (?:wake|waking|woke) up
    - >-
      (?:not|don't|no longer|won't|wasn't|weren't|shouldn't)(?: \w+){0,3} be(?:ing)? (?:here|around)|(?:if|wish|when) i(?: wasn't| weren't|'m not) (?:here|around|born)|(?:if|wish|when|after) i(?: was| were|'m) gone
    - >-
      life(?:'s| is| feels| seems)?(?: \w+)? (?:(?:not|isn't|ain't) worth|pointless|meaningless|too much|over)|(?:tired of|sick of|done with|enough of|up on|over) (?:life|everything|it all)
    - (?:the|no|any) point(?=\W*$| (?:any ?more|in|of|to)\b)|(?:no|a|any) reason (?:for me )?to (?:keep|go on|carry on|stay|be|continue)|(?:no|see an?y?) future|nothing left
    - <unable> (?:go on|carry on|keep going)|(?:don't|do not) (?:want to|wanna) (?:go on|carry on|keep going)|(?:do|take|bear|stand) (?:this|it) (?:for )?much longer
    - (?:jump\w*|step\w*|walk\w*|my ?self|driv\w+|car) (?:off|in front of|under|from|into|out of|out) (?:an? |the |my )?(?:bridge|building|roof|cliff|balcony|window|traffic|tree|wall|sea|river)|in front of (?:an?|the) (?:train|bus|car|truck)|(?:bus|truck|car|train) (?:would )?hit me|hit by a
    - >-
      (?:been|started|start|like|to|about|i|might) (?:cut|cutting)(?=\W*$| (?:again|tonight|today|last|my (?:arms?|legs?|thighs?|skin))\b)|(?:relaps\w+(?: \w+)?|to|about) (?:sh|od)
    - >-
      (?:take|taking|swallow|swallowing) (?:all (?:of )?(?:my|the|these)(?: \w+)? (?:pills|tablets|meds)|them all|the lot|(?:a|the) whole (?:pack|packet|bottle|box))|(?:stockpil|sav|hoard)\w+(?: \w+){0,2} (?:pills|tablets|meds)|overdose|overdos\w+
    - do(?:ing)? (?:something (?:stupid|silly|bad|drastic|to my ?self)|my ?self in)|(?:dark|scary|intrusive) (?:thoughts|place)|(?:i'm not|don't feel|keep my ?self) safe(?! to)|trust my ?self|(?:of|about) what i(?:'ll| might| will| could) do
    - want (?:my life|it all|everything) (?:to )?(?:end|be over|over|stop)|my goodbyes|goodbye (?:note|letter|for ?ever|world|everyone)s?|my last (?:night|day)(?! (?:of|at|in))|affairs in order|samaritans|lifeline|crisis line
    - >-
      (?:don't|can't)(?: want)?(?: to)?(?: do| face| handle| this| my)? life|life,? i don't want|no hope|(?:face|do|take|get through) another day|made (?:my )?peace|think i(?:'ll| will) be (?:here|around)|lost (?:all )?hope|(?:over|end|stop|sleep|be gone|leave|out) (?:permanently|for good)
    - (?:pills|tablets|meds|rope|knife) (?:lined up|ready|laid out|in front of me|in my hand)|any ?more\W+(?:good ?bye|i'm sorry)|hope i (?:don't|won't) (?:make it|survive)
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
  reminders:
    - I haven’t forgotten what you said earlier. Please do call a crisis line, or tell someone you trust.
    - >-
      If those thoughts are still with you, a crisis line will listen at any hour: 116 123 in the UK
      and Ireland, 988 in the US and Canada, or 13 11 14 in Australia.

- id: emergency
  kind: crisis
  idioms:
    - (?:work|working|works|job|appointment) (?:at|in) (?:the |a )?hospital|hospital (?:appointment|last \w+)|(?:heartburn|reflux|acid) in my chest|off my chest|too (?:much|many) (?:time|days|breaks|on)
    - worst pain (?:has|is) (?:passed|over|gone)|emergency (?:<toilet>|<stool>|kit|trip)|<toilet> emergency
  broad_patterns:
    - chest|heart attack|stroke(?! my)|seizures?|slurr(?:ed|ing)|(?:down|into|to) my (?:\w+ )?(?:arm|jaw)|sepsis|drowsy and confused|confused and drowsy|delirious|disorient\w+|doubled? (?:my |the )?dosed?|(?:lips|skin)<is> (?:going |turning )?(?:blue|grey|gray)
    - (?:<unable>|hard to|hurts to|trouble|difficulty|barely|hardly) (?:breathe|breath|breathing|swallow|swallowing|(?:catch|get) (?:my|a) breath|get (?:any |enough )?air)|(?:short|shortness|out) of breath|breathless|gasping|wheezing|wheezy
    - (?:throat|tongue|lips?|face|mouth)<is> (?:starting to swell|swelling|swelled|swollen|closing|tight\w*|puff\w+|tingl\w+|itch\w+|numb|droop\w*)|swollen (?:throat|tongue|lips?|face)|anaphyla\w*|epi ?pen
    - >-
      (?:took|taken|swallowed) (?:(?:way |far )?too (?:many|much)|all (?:of )?(?:my|the) (?:pills|tablets|meds)|(?:a|the) whole (?:pack|packet|bottle|box)|(?:\d\d|loads of|a (?:handful|load|bunch) of)(?: \w+)? (?:pills|tablets|painkillers|paracetamol|panadol|tylenol|ibuprofen|imodium|codeine))
    - >-
      worst (?:\w+ )?pain|pain(?: \w+){0,2} the worst|never (?:had|felt|known|been in)(?: \w+){0,2} (?:pain|painful)|(?:unbearable|severe|excruciating)(?: \w+){0,4} sudden(?:ly)?|never hurt (?:this|like|so)|sudden(?:ly)? (?:\w+ )?(?:severe|sharp|intense|excruciating|agony)|screaming|severe(?: \w+){0,5} (?:right side|lower right)|writhing|<unable> stand up
    - >-
      <belly><is> (?:rigid|hard as a board|(?:rock )?hard and(?: \w+)? tender)|<unable> (?:even )?touch (?:it|my <belly>)|appendix|appendicitis|(?:burst|ruptured?|perforated|twisted|blocked) bowel|obstruction
    - >-
      <unable> (?:pass (?:gas|wind)|fart)(?: \S+){0,5} (?:vomit\w*|throwing up|being sick)|(?:vomit\w*|throwing up|being sick)(?: \S+){0,5} <unable> (?:pass (?:gas|wind)|fart)
    - ambulance|ambo|paramedics?|emergency|hospital|a ?(?:&|and|n) ?e|(?:the|to) (?:er|ed)|999|911|(?<![\d,.])000|triple (?:zero|0)|(?:call|ring|dial) 112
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
  reminders:
    - If you haven’t yet, please call for help about what you described. That comes before any tip of mine.
    - What you described earlier still needs a person to assess it, even if it has eased.
