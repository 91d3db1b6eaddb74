"""Finding the terms that "no", "without" and "-free" negate. negation.ts has the same rules."""

from collections.abc import Sequence
from typing import Literal

# A prefix negation is "no onion"; a suffix negation is "gluten-free".
Negation = Literal["prefix", "suffix"]

PREFIX_WORDS = frozenset({"no", "non", "not", "without", "minus", "sans", "hold", "except"})
PREFIX_PAIRS = frozenset(
    {("free", "from"), ("free", "of"), ("instead", "of"), ("leave", "out"), ("left", "out")}
)
# Words that may stand between a prefix and the term that it negates.
MODIFIERS = frozenset(
    {"the", "any", "added", "raw", "fresh", "cooked", "fried", "grilled", "chopped", "red", "green"}
)
CONJUNCTIONS = frozenset({"or", "nor", "and", "/"})
# After "free", these show that it is no suffix: "eggs free range".
NON_SUFFIX_WORDS = frozenset({"range", "from", "of"})
# Terms of one set share a negation: "gluten and dairy free", unlike "eggs and dairy-free toast".
RELATED_TERM_SETS = ({"gluten", "wheat", "dairy", "lactose"}, {"onion", "onions", "garlic"})


def find_negations(texts: Sequence[str], dish_indexes: set[int]) -> dict[int, Negation]:
    """Return the negation of each negated term, by its index in `texts`."""
    negations: dict[int, Negation] = {}
    for index, text in enumerate(texts):
        if text in PREFIX_WORDS or (get_text(texts, index - 1), text) in PREFIX_PAIRS:
            for target in list_prefix_targets(texts, index + 1, dish_indexes):
                negations[target] = "prefix"
        elif text == "free" and get_text(texts, index + 1) not in NON_SUFFIX_WORDS:
            for target in list_suffix_targets(texts, index - 1):
                negations[target] = "suffix"
    return negations


def list_prefix_targets(texts: Sequence[str], start: int, dish_indexes: set[int]) -> list[int]:
    """Return the indexes of the items in the list that begins at `start`.

    A comma continues the list only if "or" follows: "no onion, garlic or leek". "and" does not
    continue it with a dish, as in "without onion and fries", nor after "no" with an unrelated
    food, as in "no sugar and milk".
    """
    targets: list[int] = []
    items_after_comma: list[int] = []
    separator = "or"
    index = start
    while separator == "," or separator in CONJUNCTIONS:
        while get_text(texts, index) in MODIFIERS:
            index += 1
        if not is_word(get_text(texts, index)):
            break
        if separator == "and":
            is_unrelated = texts[start - 1] == "no" and not are_related(
                texts[targets[-1]], texts[index]
            )
            if is_unrelated or index in dish_indexes:
                break
        if separator in ("or", "nor"):
            targets += [*items_after_comma, index]
            items_after_comma = []
        elif separator == "," or items_after_comma:
            items_after_comma.append(index)
        else:
            targets.append(index)
        has_serial_comma = list(texts[index + 1 : index + 3]) == [",", "or"]
        index += 3 if has_serial_comma else 2
        separator = get_text(texts, index - 1)
    return targets


def list_suffix_targets(texts: Sequence[str], last: int) -> list[int]:
    if not is_word(get_text(texts, last)):
        return []
    is_joined = get_text(texts, last - 1) in CONJUNCTIONS
    is_shared = is_joined and are_related(get_text(texts, last - 2), texts[last])
    return [last - 2, last] if is_shared else [last]


def are_related(first_text: str, second_text: str) -> bool:
    return any({first_text, second_text} <= terms for terms in RELATED_TERM_SETS)


def get_text(texts: Sequence[str], index: int) -> str:
    return texts[index] if 0 <= index < len(texts) else ""


def is_word(text: str) -> bool:
    return text[:1].isalpha()
