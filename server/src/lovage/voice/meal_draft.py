"""Reads a meal's name, foods and time."""

import re
import textwrap
from datetime import datetime

from lovage.foods.mentions import Term, find_mentions, parse_terms
from lovage.foods.omissions import list_stated_foods
from lovage.journal.schemas import MAX_INGREDIENT_COUNT
from lovage.phrases import compile_phrases
from lovage.schemas import MAX_NAME_LENGTH
from lovage.voice import time_phrases
from lovage.voice.schemas import MealDraft
from lovage.voice.time_phrases import MEAL_PATTERN
from lovage.voice.times import resolve_time

# Stands for a removed time, so that the prepositions before it can be removed too.
TIME_MARKER = "\0"
TIME_PATTERNS = [
    time_phrases.ELAPSED_PATTERN,
    time_phrases.NAMED_TIME_PATTERN,
    *time_phrases.CLOCK_PATTERNS,
    time_phrases.DAY_PATTERN,
    time_phrases.TODAY_PATTERN,
    time_phrases.PERIOD_PATTERN,
]
TIME_LEAD_IN = "at|about|around|round|roughly|like|maybe|in|the|early|late|mid"
MARKED_TIME_PATTERN = re.compile(rf"(?:\b(?:{TIME_LEAD_IN}) ){{0,4}}{TIME_MARKER}", re.IGNORECASE)
FRAMING_PATTERN = compile_phrases(
    "u+m+|u+h+|e+r+m*|hmm+|you know|i think|i guess|please|thanks|actually|basically",
    "(?:just |right )?now|earlier(?: on)?|an? (?:little )?(?:while|moment|bit) ago|the other day",
    "(?:can you )?(?:log|record|^add|^note)(?: that)?(?: (?:a|my) meal(?: of)?| meal)?",
    "(?:for|as) (?:an? )?(?:snack|dessert|pudding|starter)",
    "(?:(?:i|we)(?:'ve|'m|'re| have| am| was)? )?(?:(?:just|also|only) )?(?:had|having|ate|eaten"
    "|eating|drank|drunk|drinking|grabbed|finished|ordered|scoffed|polished off|demolished"
    "|(?:snack|munch)(?:ed|ing) on)",
    "(?:i|we|just) (?:got|made|cooked)(?: myself)?|(?:i )?treated myself to|went (?:out )?for",
)
# Company, location and opinion, which are no part of a meal's name.
REMARK_PATTERN = compile_phrases(
    "with (?:my |the |a |some )?(?:mum|mom|dad|parents|family|kids|wife|husband|partner|sister"
    "|brother|(?:boy|girl)?friends?|mates?|colleagues?|co ?workers?)(?!'s)",
    "(?:at|in|on|after|before) (?:my desk|work|home|the (?:gym|office|car|train|pub|go))",
    "(?:(?:and|but) )?(?:(?:i )?(?:felt|feel|feeling)|(?:it|which|that) was)(?: really| so)?"
    " (?:fine|good|great|ok|okay|lovely|nice|delicious)(?: after(?:wards)?)?",
    "(?:(?:and|with) )?no (?:problems?|issues?|trouble)",
)
# Spoken ways of saying "no", which is the form that the food catalog reads.
OMISSION_PATTERN = compile_phrases(
    "(?:(?:but|and) )?(?:i )?(?:(?:didn't|did not) (?:have|eat|add|use)|skipped"
    "|(?:left|leave|picked|took) (?:out|off)) (?:the|any)"
)
LEADING_WORD_PATTERN = compile_phrases(
    "an?|the|some|my|that|those|it|i|i'm|so|ok|okay|oh|well|right|yeah|hey|hi|and|but|then|just",
    "also|like|about|was|is|were|of|with|for|at|after|from|since|because|probably|maybe|got|made",
    "meal|snack",
)
TRAILING_WORD_PATTERN = compile_phrases(
    "an?|the|my|i|i'm|it|that|and|but|then|so|was|is|for|at|with"
)
SEPARATORS = " ,.;:!?-–—"


def find_meal_word_spans(text: str) -> list[tuple[int, int]]:
    """Find "for lunch" and "lunch", but not the meal in "roast dinner" or "breakfast burrito"."""
    food_phrases = " ".join(mention.text for mention in find_mentions(text)).lower()
    return [
        match.span()
        for match in MEAL_PATTERN.finditer(text)
        if match["preposition"] or match["meal"].lower() not in food_phrases
    ]


def is_filler(word: str, pattern: re.Pattern[str]) -> bool:
    letters = word.strip(SEPARATORS)
    return not letters or bool(pattern.fullmatch(letters))


def trim_words(text: str) -> str:
    words = text.split()
    while words and is_filler(words[0], LEADING_WORD_PATTERN):
        del words[0]
    while words and is_filler(words[-1], TRAILING_WORD_PATTERN):
        del words[-1]
    return re.sub(r"[,.]?(?: [,.])+", ",", " ".join(words)).strip(SEPARATORS)


def extract_description(text: str) -> str:
    """Return the speaker's words for the food, including those that the catalog lacks."""
    spans = [match.span() for pattern in TIME_PATTERNS for match in pattern.finditer(text)]
    characters = list(text)
    for start, end in spans + find_meal_word_spans(text):
        characters[start:end] = TIME_MARKER * (end - start)
    text = MARKED_TIME_PATTERN.sub("", "".join(characters))
    text = REMARK_PATTERN.sub("", text)
    return trim_words(FRAMING_PATTERN.sub("", OMISSION_PATTERN.sub("no", text)))


def list_ingredients(terms: list[Term]) -> list[str]:
    """Leave a modified food to the name: "bread" would put wheat back into "gluten-free bread"."""
    names = (
        stated.food.name
        for stated in list_stated_foods(terms)
        if not stated.free_from_keys and not (stated.food.is_dish and stated.replaced_names)
    )
    return list(dict.fromkeys(names))


def build_meal_draft(text: str, recorded_at: datetime) -> MealDraft | None:
    """Return None if `text` has neither a description nor the name of a meal."""
    meal_word = MEAL_PATTERN.search(text)
    description = extract_description(text) or (meal_word["meal"] if meal_word else "")
    if not description:
        return None
    name = textwrap.wrap(description[0].upper() + description[1:], MAX_NAME_LENGTH)[0]
    terms = parse_terms(description)
    ingredients = list_ingredients(terms)
    excluded = dict.fromkeys(
        term.food.name
        for term in terms
        if term.food and term.negation == "prefix" and term.food.name not in ingredients
    )
    return MealDraft(
        name=name,
        eaten_at=resolve_time(text, recorded_at),
        ingredients=ingredients[:MAX_INGREDIENT_COUNT],
        excluded_ingredients=list(excluded)[:MAX_INGREDIENT_COUNT],
    )
