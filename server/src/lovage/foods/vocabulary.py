"""Correcting misspelt food words, and finding the words that could not be read."""

import re
from collections.abc import Sequence
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from lovage.content import read_yaml
from lovage.foods.catalog import load_catalog
from lovage.foods.content_files import REFERENCE_DIRECTORY
from lovage.foods.mentions import parse_terms
from lovage.foods.words import inflect_phrase, tokenize

MIN_CORRECTED_LENGTH = 4
MAX_CORRECTED_LENGTH = 50
# A shorter word is corrected only for transposed or doubled letters.
MIN_ONE_EDIT_LENGTH = 5
MIN_TWO_EDIT_LENGTH = 9
MIN_JOINED_WORD_LENGTH = 3
# Fewer known words than this must cover a run-together word completely.
MIN_PARTIAL_SPLIT_WORD_COUNT = 3


@cache
def load_english_words() -> SpellChecker:
    """Return the words that are never corrected, so that "shallow" does not become "shallot"."""
    return SpellChecker(language="en")


@cache
def load_descriptors() -> frozenset[str]:
    """Return the words that name no ingredient: quantities, cooking methods and the like."""
    lines_by_kind: dict[str, str] = read_yaml(REFERENCE_DIRECTORY / "descriptors.yaml")
    words = " ".join(lines_by_kind.values()).split()
    return frozenset(words).union(*(inflect_phrase(word) for word in words))


@cache
def load_food_words() -> frozenset[str]:
    return frozenset(word for phrase in load_catalog().phrases for word in phrase.split())


@cache
def group_food_words_by_initial() -> dict[str, list[str]]:
    words_by_initial: dict[str, list[str]] = {}
    phrases = load_catalog().phrases
    # The first of two equally near words is chosen, so those that are a whole phrase come first.
    for word in sorted(load_food_words(), key=lambda word: (word not in phrases, word)):
        words_by_initial.setdefault(word[0], []).append(word)
    return words_by_initial


def list_unread_words(text: str) -> list[str]:
    """Return the words of `text` that may name an ingredient that the catalog lacks."""
    words = [term.text for term in parse_terms(text) if not term.food and not term.negation]
    descriptors = load_descriptors()
    return [word for word in dict.fromkeys(words) if word.isalpha() and word not in descriptors]


def correct_spelling(text: str, protected_phrases: Sequence[str] = ()) -> str:
    """Return `text` normalised and corrected, except for the words of `protected_phrases`."""
    protected_words = set(tokenize(" ".join(protected_phrases)))
    protected_words.update(*(inflect_phrase(word) for word in list(protected_words)))
    return " ".join(
        token if token in protected_words else correct_word(token) for token in tokenize(text)
    )


def correct_word(word: str) -> str:
    is_correctable = MIN_CORRECTED_LENGTH <= len(word) <= MAX_CORRECTED_LENGTH
    if not is_correctable or is_known_word(word) or word in load_english_words():
        return word
    return find_nearest_word(word) or split_joined_words(word) or word


def is_known_word(word: str) -> bool:
    return word in load_food_words() or word in load_descriptors()


def find_nearest_word(word: str) -> str | None:
    """Return the nearest food word that has the same first letter and is a plausible typo."""
    candidates = group_food_words_by_initial().get(word[0], [])
    matches = process.extract(word, candidates, scorer=OSA.distance, score_cutoff=2)
    return next((match for match, distance, _ in matches if is_typo(word, match, distance)), None)


def is_typo(word: str, candidate: str, distance: float) -> bool:
    if collapse_repeats(word) == collapse_repeats(candidate):
        return True
    if distance > 1:
        return len(word) >= MIN_TWO_EDIT_LENGTH
    return len(word) >= MIN_ONE_EDIT_LENGTH or sorted(word) == sorted(candidate)


def collapse_repeats(word: str) -> str:
    return re.sub(r"(.)\1+", r"\1", word)


def split_joined_words(text: str) -> str | None:
    """Split words typed without spaces: "eggsalmonrice". Letters between them stay as words."""
    # best[end] is the score and the known words of text[:end]. Squaring favours longer words.
    best: list[tuple[int, list[str]]] = [(0, [])]
    for end in range(1, len(text) + 1):
        candidates = [
            (best[start][0] + (end - start) ** 2, [*best[start][1], text[start:end]])
            for start in range(end - MIN_JOINED_WORD_LENGTH + 1)
            if is_known_word(text[start:end])
        ]
        best.append(max([best[-1], *candidates]))
    known_words = best[-1][1]
    if "".join(known_words) != text and len(known_words) < MIN_PARTIAL_SPLIT_WORD_COUNT:
        return None
    words: list[str] = []
    remainder = text
    for known_word in known_words:
        unknown_word, _, remainder = remainder.partition(known_word)
        words += [unknown_word, known_word]
    return " ".join(word for word in [*words, remainder] if word)
