"""Finding catalog phrases in text."""

from dataclasses import dataclass

from lovage.foods.catalog import Food, load_catalog
from lovage.foods.negation import Negation, find_negations
from lovage.foods.words import tokenize

MAX_PHRASE_WORD_COUNT = 5


@dataclass(frozen=True)
class Term:
    """A catalog phrase, or a single token outside any phrase. `text` is normalised."""

    text: str
    food: Food | None
    negation: Negation | None


@dataclass(frozen=True)
class Mention:
    food: Food
    # The normalised phrase that matched.
    text: str
    is_negated: bool


def find_mentions(text: str) -> list[Mention]:
    """Return the foods that `text` names, in order."""
    return [
        Mention(term.food, term.text, is_negated=term.negation is not None)
        for term in parse_terms(text)
        if term.food
    ]


def parse_terms(text: str) -> list[Term]:
    catalog = load_catalog()
    texts = join_phrases(tokenize(text), catalog.phrases)
    foods = [catalog.foods.get(catalog.phrases.get(phrase, "")) for phrase in texts]
    dish_indexes = {index for index, food in enumerate(foods) if food and food.is_dish}
    negations = find_negations(texts, dish_indexes)
    return [Term(texts[index], food, negations.get(index)) for index, food in enumerate(foods)]


def join_phrases(tokens: list[str], phrases: dict[str, str]) -> list[str]:
    """Join each run of `tokens` that is a key of `phrases`: longest first, then leftmost."""
    texts = list(tokens)
    for word_count in range(MAX_PHRASE_WORD_COUNT, 1, -1):
        for start in range(len(tokens) - word_count + 1):
            span = slice(start, start + word_count)
            phrase = " ".join(tokens[span])
            if phrase in phrases and texts[span] == tokens[span]:
                texts[span] = [phrase] + [""] * (word_count - 1)
    return [text for text in texts if text]
