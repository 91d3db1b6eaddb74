"""Separates the words about a meal from the words about a flare, so that each keeps its time."""

import re
from itertools import pairwise
from typing import Literal

from lovage.foods.mentions import find_mentions
from lovage.phrases import compile_phrases
from lovage.voice.meal_draft import extract_description
from lovage.voice.symptoms import SymptomMention
from lovage.voice.time_phrases import TERMS

Topic = Literal["meal", "flare"]

# Speech recognisers often write no punctuation, so these words also start a clause.
CLAUSE_START_PATTERN = compile_phrases(
    r"(?<=[,.;!?] )\w+",
    "(?:(?:and(?! a half)|but|then|so|now|after|since|from|because|which|i|i'm|i've|it's|had|ate"
    "|drank|feel|feeling|felt|got|woke)\\b ?)+\\w*",
)
# The words before a symptom that belong to it, as in "pizza | my stomach really hurts".
SYMPTOM_PREFIX_PATTERN = compile_phrases(
    "(?:(?:and|but|then|now|i|i'm|i've|have|had|got|am|feel|feeling|my|stomach|tummy|belly|gut|is"
    "|with|no|not|any|an?|the|some|bit|of|little|lots|really|very|so|quite|bad|mild|slight|severe"
    "|terrible|awful|trapped|caused|(?:gave|gives|given|made|makes|left) me) ){1,8}$"
)
SYMPTOM_PREFIX_WINDOW_LENGTH = 60
EATING_PATTERN = compile_phrases(
    "ate|eaten|eating|drank|drinking|snack(?:ed|ing)?|log (?:a )?meal",
    "for (?:my )?(?:<meal>|dessert)|<meal> (?:\\w+ ){0,2}was",
    "(?:had|got|ordered|grabbed) (?:an? |some )?(?:chinese|indian|thai|mexican|italian|japanese"
    "|korean|vietnamese|take ?away|take ?out)",
    "(?:bowl|plate|slice|glass|cup|mug|portion|serving|handful)(?:e?s)? of",
    terms=TERMS,
)
# Remedies and remarks that name a food or eating, and report no meal.
NON_MEAL_PATTERN = compile_phrases(
    "(?:hot )?water bottle|wheat (?:bag|pack)|peppermint (?:oil|capsules?)",
    r"(?:feels?|felt|looks?|looked) like (?:an? )?\w+",
    "(?:ate|eaten|eating) (?:anything|nothing|something|much|too|it|all|that)",
    "(?:haven't|not|barely|hardly|without) (?:been |feel like )?(?:eaten|eating|drinking)",
)
CONJUNCTION_PATTERN = compile_phrases("and|but|then|now")


def has_food(text: str) -> bool:
    return any(not mention.is_negated for mention in find_mentions(text))


def is_about_meal(clause: str) -> bool:
    clause = NON_MEAL_PATTERN.sub("", clause)
    return has_food(clause) or bool(EATING_PATTERN.search(clause) and extract_description(clause))


def find_clause_spans(text: str, mentions: list[SymptomMention]) -> list[tuple[int, int]]:
    starts = {0, *(match.start() for match in CLAUSE_START_PATTERN.finditer(text))}
    for mention in mentions:
        window_start = max(0, mention.start - SYMPTOM_PREFIX_WINDOW_LENGTH)
        prefix = SYMPTOM_PREFIX_PATTERN.search(text, window_start, mention.start)
        start = prefix.start() if prefix else mention.start
        starts.difference_update(range(start, mention.end))
        starts.add(start)
    return list(pairwise([*sorted(starts), len(text)]))


def starts_new_statement(text: str, start: int) -> bool:
    return bool(
        CONJUNCTION_PATTERN.match(text, start) or re.match("[.!?] ", text[start - 2 : start])
    )


def split_by_topic(text: str, mentions: list[SymptomMention]) -> dict[Topic, str]:
    """Divide `text`, whose symptom mentions are `mentions`, between the two topics.

    A clause with no topic continues the one before it, unless it starts a new statement, as
    "and this morning" does in "pizza last night and this morning I have cramps".
    """
    texts: dict[Topic, str] = {"meal": "", "flare": ""}
    topic: Topic = "flare"
    pending_text = ""
    for start, end in find_clause_spans(text, mentions):
        clause = text[start:end]
        if any(start <= mention.start < end for mention in mentions):
            topic = "flare"
        elif is_about_meal(clause):
            topic = "meal"
        elif start == 0 or pending_text or starts_new_statement(text, start):
            is_unknown_food = topic == "meal" and not pending_text and extract_description(clause)
            if not is_unknown_food:
                pending_text += clause
                continue
        texts[topic] += pending_text + clause
        pending_text = ""
    texts[topic] += pending_text
    return {topic: topic_text.strip() for topic, topic_text in texts.items()}
