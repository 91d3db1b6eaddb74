# Text that belongs to no single intent. A {name} is filled in by lovage/flare_support.
clinician_line: If your symptoms are severe or getting worse, please see a clinician.

first_reply:
  mild: Sorry you’re feeling off. You logged {symptoms} at {severity} out of 10.
  moderate: That sounds uncomfortable. You logged {symptoms} at {severity} out of 10.
  severe: I’m sorry, that sounds really hard. You logged {symptoms} at {severity} out of 10.
  past: On {date} you logged {symptoms} at {severity} out of 10.
  tips_heading: "To try now:"
  past_tips_heading: "If it’s still with you:"
  stress_tip: Breathe in for four and out for six, for two minutes.
  # Added until there are three tips.
  default_tips:
    - Loosen your waistband and settle somewhere comfortable.
    - Keep a glass of water nearby and sip it slowly.
    - Let your shoulders drop and your belly go soft.

facts:
  trigger_meals_heading: "Your triggers may have been in:"
  trigger_meal: "{meal}, {timing}: {triggers}"
  more_meals: and {count} more
  after_start: since it started
  just_before: just before
  hour_before: an hour before
  hours_before: "{hours} hours before"
  no_trigger_meal: I didn’t spot your triggers in the meals you logged in the 24 hours before.
  no_triggers: Your playbook has no suspected or confirmed triggers to check your meals against yet.
  no_meals: There are no meals logged in the 24 hours before, so I can’t check for triggers.
  high_stress: Your stress was {level} out of 5, which can make the gut more sensitive.
  low_stress: Your stress was {level} out of 5.
  experiment: You’re on day {day} of your {trigger} experiment, so include this in today’s check-in.
  reintroduction: >-
    You’re on day {day} of your {trigger} experiment, when it comes back in, so include this in
    today’s check-in.
  severe_reintroduction: >-
    You’re on day {day} of your {trigger} experiment. With a flare this strong, it’s fine to skip
    the portion and end the experiment.
  conflicting_food: The {foods} may not sit well, as you’re avoiding {triggers}.
  harsh_food: I’d go easy on the {foods} today. I see none of your triggers there, but it can be hard on a sensitive gut.
  gentle_food: >-
    I see none of your triggers in {foods}, though anything added could hide some. If it
    usually suits you, start with a little.

# Follows the prompt to seek medical care, in place of advice that could delay it.
after_red_flag:
  - I know that can be worrying. It isn’t something to put down to IBS without having it checked.
  - When you call, say what you noticed and when it began. Ask someone to be with you if you can.
  - I can’t assess this from here, so please don’t wait to see if it passes.
# Each ends one of the replies that follow a red flag.
red_flag_reminders:
  - If you’ve had the warning sign you mentioned, please still get medical care for it.
  - A warning sign needs checking even if you start to feel better.

# Suggested only where they contain none of the person's triggers.
gentle_foods: [rice, eggs, chicken, potatoes, carrots, oats, white fish]
gentle_drinks: [ginger tea, peppermint tea, rooibos tea]

# One line of each list is joined. The lists' lengths are coprime, so every pair comes up.
not_understood:
  - Sorry, I didn’t understand that.
  - I’m not sure what you mean, and I’d rather not guess.
  - That one is beyond me, I’m afraid.
  - I couldn’t follow that, sorry.
  - I don’t have an answer for that.
choices:
  - I can help with a symptom, what to eat or drink, or why this might be happening.
  - Try telling me what’s bothering you most, or pick an option below.
  - You could ask about pain, bloating, food or calming down.
  - A few words on how you feel is enough, or choose one of the options below.
# Follows those two lines, because a message that was not understood may be about
# a red flag or a crisis.
urgent_help_line: >-
  Blood, black stools, a fever, weight loss, fainting or constant vomiting need a doctor without
  delay. If you feel unsafe, call your local emergency number or a crisis line.

# Followed by a general tip, once every passage of an intent has been used.
exhausted:
  - That’s all I have on {topic}, but here’s something else to try.
  - I’ve shared what I know about {topic}. This may still help.
  - I have nothing new on {topic}, I’m sorry. Here’s a more general idea.
  - A pharmacist may know more about {topic} than I do. Meanwhile, try this.
  - My earlier ideas on {topic} still stand. There’s also this.
general_tips:
  - Rest a hand on your belly and let it rise with each breath, ten times.
  - Put on something familiar to watch or listen to. A distraction can turn symptoms down.
  - See if one thing on today’s list can wait until tomorrow.
  - Tell someone you trust that you’re having a rough day.
  - Tense your feet for five seconds, let go, and work slowly up to your shoulders.
  - Open a window or step outside for a few minutes of fresh air.
  - Add a note to this flare about what has helped, so it’s there next time.
  - Dim the lights and give yourself ten quiet minutes.
