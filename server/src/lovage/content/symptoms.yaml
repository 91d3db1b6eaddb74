# Everyday words for symptoms, as regular expressions over whole words in any letter case.
# <name> stands for a term. An apostrophe is optional, and a space also matches a hyphen.
terms:
  belly: stomach|stomache|tummy|tum|belly|guts?|abdomen|bowels?|insides|intestines
  toilet: toilets?|loo|bathroom|rest ?room|washroom|dunny|bog|lav|lavatory|john|wc
  stool: stools?|poos?|poohs?|poops?|bowel (?:movement|motion)s?|motions?|bms?|number (?:twos?|2s?)|shit|crap
  is: (?:'s| is| are| was| were| has| have| been| feels?| felt| feeling| looks?| gone| got| keeps?| all| so| really| very| quite| pretty| super| a bit| a little| absolutely| still| just)*
  unable: can't|cannot|can not|couldn't|unable to|struggling to|(?:not|haven't) (?:been )?able to

# Phrases that contain a symptom's word and are no symptom.
ignored:
  - pains? (?:aux?|de|o|oh) \w+|pain perdu|(?:bon|le) pain
  - pain in the (?:neck|arse|ass|butt)
  - (?:head|tooth|ear|throat|knee|foot|feet|legs?|neck|shoulder|arm)<is> (?:hurts?|hurting|aches?|aching|sore|pain|cramps?)
  - sore (?:throat|head|feet|foot|knee|legs?|neck|eyes)
  - gas (?:station|bill|stove|hob|cooker|grill|oven|tank|meter|prices?|company)|(?:get|buy|out of) gas
  - (?:windy|wind) (?:outside|out|day|weather|down)|(?:it's|it is)<is> windy
  - sickly sweet|sick (?:of|and tired|leave|day|note|pay)|(?:called|call|calling) in sick
  - (?:runny|loose|watery) (?:\w+ )?(?:eggs?|yolks?|honey|leaf|soup|sauce|coffee|tea|porridge)
  - traffic<is> backed up|backed up (?:my|the)|nose<is> (?:blocked|bunged) up

symptoms:
  pain:
    - pains?|painful|cramps|cramping|crampin|hurts|hurting|cramp(?:s|y|ing|ed)?|ach(?:e|es|ed|ing|y|ey)|hurt(?:s|ing)?|sore|soreness
    - <belly> ?aches?|spasm(?:s|ing)?|agony|agoni[sz]ing|stabbing|griping|gripes|twinges?|colicky
    - doubled (?:over|up)|discomfort|knots? in my <belly>|burning (?:feeling |sensation )?in my <belly>|tender <belly>
    - <belly><is> (?:killing me|in knots|on fire|burning|tender|twisting|throbbing|in bits)
  bloating:
    - bloated|bloating|bloat[sy]?|disten(?:ded|sion|tion)|food baby|ballooned|(?:blown|puffed|swelled) up
    - like a (?:balloon|beach ball|drum|basketball)|look(?:s|ing)? (?:\w+'?\w* ){0,4}pregnant
    - (?:swollen|puffy|tight) <belly>|<belly><is> (?:swollen|swelling|puffy|tight|huge|massive|(?:rock )?hard)
    - (?:i'm|feel|feeling)<is> (?:swollen|puffy)|uncomfortably full
    - "(?:jeans|trousers|pants) (?:won't|don't) (?:do up|button|fasten|zip)|<unable> (?:do up|button|zip)(?: up)? my (?:jeans|trousers|pants)"
    - full of air|(?:about|going|ready) to (?:burst|pop)|<belly><is> (?:sticking out|inflated|enormous)
  gas:
    - gas|gass?y|gassiness|wind|windy|fart(?:s|y|ed|ing)?|flatulen(?:t|ce)
    - burp(?:s|y|ed|ing)?|belch(?:es|ed|ing)?|tooting|trumping
  diarrhoea:
    - diarrhoea|diarrhea|d(?:ia|i|ai)h?o?rr?h?(?:oea|ea|oa|ia|eah)|dire rear|watery again|the (?:runs|trots|squits|squirts|shits|skitters)
    - (?:loose|runny|watery|liquid|mushy|sloppy|explosive) (?:<stool>|<belly>|ones?)
    - <stool><is> (?:loose|runny|watery|liquid|mushy|sloppy|explosive|like water)
    - (?:went|going|gone|goes|ran|running) (?:straight|right) through me|(?:pooing|pooping) (?:water|liquid)
    - >-
      <unable> (?:get off|leave) the <toilet>|<unable> stop (?:pooing|pooping)|(?:it's|it was|came out|coming out)(?: just| all| pure)? (?:like water|liquid)|(?:really|very|bit|so) (?:loose|runny)(?=\W*$| (?:today|again|and|this)\b)
    - (?:loose|runny|watery) and (?:loose|runny|watery|urgent|frequent)|(?:delhi|bali) belly
    - >-
      (?:on|in and out of) the <toilet> all (?:morning|afternoon|day|night)|(?:been|gone|went)(?: to the <toilet>)? (?:[4-9]|\d\d|four|five|six|seven|eight|nine|ten) times
  constipation:
    - constipated|constipation|(?:backed|blocked|bunged|clogged|plugged|stopped|bound) up|strain(?:ed|ing)|to strain
    - <unable> (?:\w+ ){0,2}?<stool>|<unable> go to the <toilet>
    - <unable> go(?! (?:to|out|on|home|back|in|anywhere|for (?:a|lunch|dinner)|there|outside|without|through|near)\b)
    - (?:haven't|have not|not|hasn't|didn't) (?:pooed|pooped|poo'd|pooing|pooping|poo|poop|(?:had|done|have) a (?:\w+ )?<stool>|(?:opened|moved) my bowels)
    - >-
      (?:haven't|have not|not) (?:been|gone)(?: to the <toilet>| for a <stool>|(?= (?:since|(?:for|in) (?:\w+ ){0,3}(?:days?|week))\b))
    - no <stool>(?= (?:for|in|since|today|yet)\b)|nothing(?:'s| is| will| would)? (?:com(?:e|es|ing) out|moving)
    - (?:hard|lumpy|dry) (?:little )?<stool>|<stool><is> (?:hard|lumpy)|pellets|pebbles|rabbit (?:droppings|<stool>)
    - (?:trouble|difficulty) (?:pooing|pooping|going)|hard to pass|<stool><is> like (?:little |small |hard )*(?:nuts|marbles|rocks|stones)
  urgency:
    - urgency|urgent(?:ly)?(?! (?:care|e ?mail|call|meeting|message))|caught short|sudden (?:urge|need)|urge to (?:go|<stool>)
    - (?:rush|dash|run|runn|ran|sprint|race|rac|bolt|hurry|hurried|leg it|legged it)(?:ed|ing)? (?:off |back |straight )?(?:to|for) (?:the |a |find a )?<toilet>
    - (?:desperate|bursting|busting|dying) (?:for (?:the|a) (?:<toilet>|<stool>)|to (?:go|<stool>))
    - (?:barely|only just|just about|didn't|nearly didn't|almost didn't) ma[dk]e it(?! to (?:work|the (?:bus|train|meeting)))
    - (?:didn't|couldn't) (?:get to|reach) (?:the|a) <toilet>|<unable> hold (?:it|on)|(?:nearly|almost) (?:had an accident|(?:pooed|pooped|shat|soiled) my\w*)
    - (?:need(?:ed)?|ha(?:ve|d)|got) ?(?:to go|ta go|to <stool>|(?:to (?:go to|use) )?(?:the|a) <toilet>) (?:right now|right away|straight away|now|immediately|quick(?:ly)?|fast|(?:really |so )?bad(?:ly)?|asap|in a hurry)
    - (?:keep|kept|constantly|suddenly) (?:needing|needed|need|having|had|going) (?:to go|to <stool>|(?:to )?the <toilet>)
    - (?:need|needed|needing) (?:the|a) <toilet> (?:all the time|constantly|every|again|desperately)|(?:desperately|really|badly) need(?:ed)? (?:to <stool>|(?:the|a) <toilet>|to go(?! to (?!the <toilet>)))
    - <toilet> emergency|emergency (?:<toilet>|<stool>|trip to the <toilet>)|to the <toilet> (?:just )?in time
  nausea:
    - "nausea|nauseous|nauseated|naus(?:ious|ia)|queasy|queasiness|queezy|sick(?: to my stomach)?|sickly|sickness"
    - vom|vomits?|vomited|vomiting|(?:throw|throwing|threw|thrown|chuck|chucked|chucking) up|puk(?:e|ed|ing|ey)
    - (?:spew|barf|hurl|retch|chunder)(?:ed|ing)?|(?:wanna|gonna|to) chuck(?! (?:it|the|a|some)\b)|dry heaving|gagging|<belly><is> (?:churning|turning)

# Words for a flare that name no symptom.
flare:
  - "flares?(?: ups?)?|flar(?:ed|ing)(?: up)?|flareups?|flair ups?|a flair(?! for)"
  - (?:ibs|<belly>) (?:attack|episode|upset|flair|trouble|issues|problems|symptoms)
  - (?:ibs|<belly>)<is> (?:playing up|acting up|kicking off|upset|bad|off|rough|horrible|uncomfortable|unsettled|going (?:crazy|mad)|awful|terrible|a mess|crook|dodgy|funny|gurgling|not (?:right|happy|good|great))
  - (?:upset|dodgy|dicky|funny|bad|crook|gippy|angry|unsettled|gurgly) (?:ibs|<belly>)|(?:feel|feeling)<is> crook|crook in the <belly>

# The first severity with a matching phrase applies where no number is spoken.
severities:
  3: >-
    (?:not|isn't|wasn't|aren't)(?: too| that| so| very| really)? (?:bad|severe|intense|terrible|awful|horrible|unbearable|agony|the worst)|nothing (?:major|serious)
  9: agony|agoni[sz]ing|excruciating|unbearable|worst
  8: severe|severely|intense|horrendous|killing me|doubled (?:over|up)
  7: (?:really|very|so|pretty) bad|terrible|awful|horrible|dreadful
  5: moderate|moderately|medium
  2: mild|mildly|slight|slightly|minor

# The first stool form with a matching phrase applies where no type is spoken.
stool_forms:
  7: (?:watery|liquid) (?:<stool>|diarr\w+)|(?:<stool>|diarr\w+)<is> (?:watery|liquid|like water)
  6: (?:mushy|sloppy) <stool>|<stool><is> (?:mushy|sloppy)
  1: <stool><is> like (?:little |small |hard )*(?:nuts|marbles|rocks|stones)|pellets|pebbles|rabbit (?:droppings|<stool>)
  2: lumpy <stool>|<stool><is> (?:hard and )?lumpy
