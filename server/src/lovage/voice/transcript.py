"""Reads the drafts in a transcript and decides its intent."""

from datetime import datetime

from lovage.foods.mentions import find_mentions
from lovage.foods.vocabulary import list_unread_words
from lovage.phrases import clean_text, compile_phrases
from lovage.voice.clauses import EATING_PATTERN, is_about_meal, split_by_topic
from lovage.voice.flare_draft import build_flare_draft, correct_homophones
from lovage.voice.meal_draft import TIME_PATTERNS, build_meal_draft
from lovage.voice.schemas import VoiceDrafts, VoiceIntent
from lovage.voice.symptoms import find_symptom_mentions
from lovage.voice.time_phrases import MEAL_PATTERN, TERMS

# "Had" introduces an unknown food as readily as "a meeting", so the user decides.
HAVING_PATTERN = compile_phrases("had|having|grabbed|ordered")
HAVING_MEAL_PATTERN = compile_phrases(
    r"(?:had|having|ate|eaten|eating|finished|grabbed|log) (?:\w+ ){0,2}<meal>", terms=TERMS
)
# Plans, questions and skipped meals name food that nobody has eaten.
NOT_EATEN_PATTERN = compile_phrases(
    "remind me|buy|(?:i|we) (?:need|want|fancy)(?! to (?:log|add|record))|craving",
    "shopping list|out of (?!10|ten|the)\\w+|tomorrow|recipe for",
    "(?:going to|gonna|want to|planning to|i'll|will|might) (?:have|eat|make|cook|order)",
    "^(?:is|are|does|what|what's|how|where)|(?:can|should) i",
    "(?:skipped|missed|no) <meal>",
    "^(?:i )?(?:haven't|didn't|have not|did not) (?:eat|eaten|have|had)(?!.* (?:just|only)\\b)",
    terms=TERMS,
)
# The number that the speaker takes back, in "at 9 I mean 10" or "a 4, no sorry, a 5".
RETRACTED_NUMBER_PATTERN = compile_phrases(
    r"<number>(?::\d\d)?(?: ?[ap]m)?(?:,? no)?(?:,? (?:sorry|wait|actually|i mean|make that))+,?"
    r"(?: at| an?)? (?P<correction><number>)",
    terms=TERMS,
)
MEAL_CUE_PATTERNS = [EATING_PATTERN, HAVING_PATTERN, MEAL_PATTERN, *TIME_PATTERNS]


def is_eaten(text: str, meal_name: str) -> bool:
    """Without a verb or a time, most words must be food: not so in "my apple watch broke"."""
    if NOT_EATEN_PATTERN.search(text):
        return False
    if any(pattern.search(text) for pattern in MEAL_CUE_PATTERNS):
        return True
    return len(list_unread_words(meal_name)) <= len(find_mentions(meal_name))


def parse_transcript(transcript: str, recorded_at: datetime) -> VoiceDrafts:
    text = correct_homophones(clean_text(transcript))
    text = RETRACTED_NUMBER_PATTERN.sub(r"\g<correction>", text)
    symptom_mentions = find_symptom_mentions(text)
    meal_text = flare_text = text
    if symptom_mentions:
        texts = split_by_topic(text, symptom_mentions)
        meal_text, flare_text = texts["meal"], texts["flare"]

    names_meal = is_about_meal(meal_text) or HAVING_MEAL_PATTERN.search(meal_text)
    may_name_meal = names_meal or HAVING_PATTERN.search(meal_text)
    flare = build_flare_draft(flare_text, recorded_at)
    has_meal = names_meal if flare else may_name_meal
    meal = build_meal_draft(meal_text, recorded_at) if has_meal else None

    intent: VoiceIntent = "unclear"
    if flare and not meal:
        intent = "flare"
    elif meal and not flare and names_meal and is_eaten(meal_text, meal.name):
        intent = "meal"
    return VoiceDrafts(intent=intent, meal=meal, flare=flare)
