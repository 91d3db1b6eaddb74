"""Corrects typos in a message to the words that the intents' patterns contain."""

import re
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from lovage.foods.vocabulary import is_known_word, load_english_words

# A word with an apostrophe is left alone.
WORD_PATTERN = re.compile(r"(?<![\w'])[a-z]{3,20}(?![\w'])")
MIN_TWO_EDIT_LENGTH = 8


def list_pattern_words(sources: Iterable[str]) -> list[str]:
    """Return the runs of literal letters in the regular expressions `sources`, in order."""
    literal_text = re.sub(r"\\\w", " ", " ".join(sources)).replace("'", "")
    return list(dict.fromkeys(re.findall("[a-z]{3,}", literal_text)))


def is_contraction(word: str) -> bool:
    """Return whether `word` is one such as "isnt" or "theyre"."""
    return any(f"{word[:index]}'{word[index:]}" in load_english_words() for index in (-1, -2))


def correct_word(word: str, vocabulary: list[str]) -> str:
    if word in load_english_words() or is_known_word(word) or is_contraction(word):
        return word
    # Of two equally near words, the earlier in `vocabulary` is chosen.
    max_distance = 2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1
    matches = process.extract(word, vocabulary, scorer=OSA.distance, score_cutoff=max_distance)
    return next((match for match, _, _ in matches if match[0] == word[0]), word)


def correct_typos(text: str, vocabulary: list[str]) -> str:
    return WORD_PATTERN.sub(lambda match: correct_word(match[0], vocabulary), text.lower())
