"""Finds mentions of signs that need medical care.

The app runs the same steps on the same content/red_flags.json, in
src/features/safety/redFlags.ts. A negated mention counts.
"""

import json
import re
import unicodedata
from collections.abc import Collection
from dataclasses import dataclass
from typing import Literal

from lovage.content import CONTENT_DIRECTORY
from lovage.phrases import expand_terms, join_words

RedFlag = Literal[
    "blood_in_stool",
    "weight_loss",
    "fever",
    "black_stool",
    "vomiting_blood",
    "fluid_loss",
    "fainting",
]

CONTENT = json.loads((CONTENT_DIRECTORY / "red_flags.json").read_bytes())
MIN_CORRECTED_LENGTH = 4
# English words that are one edit from a corrected word: "fewer" must not become "fever".
UNCORRECTED_WORDS = frozenset(f"{CONTENT['correctedWords']} {CONTENT['uncorrectedWords']}".split())


@dataclass(frozen=True)
class RedFlagRule:
    flag: RedFlag
    label: str
    is_urgent: bool
    ignored_patterns: list[re.Pattern[str]]
    patterns: list[re.Pattern[str]]
    # A pair matches when both of its patterns do, in any order and at any distance.
    pattern_pairs: list[list[re.Pattern[str]]]

    def matches_text(self, normalized_text: str) -> bool:
        for ignored_pattern in self.ignored_patterns:
            normalized_text = ignored_pattern.sub("_", normalized_text)
        if any(pattern.search(normalized_text) for pattern in self.patterns):
            return True
        return any(
            all(pattern.search(normalized_text) for pattern in pair) for pair in self.pattern_pairs
        )


def compile_pattern(source: str) -> re.Pattern[str]:
    """Compile `source` to match whole words, with each <name> replaced by that term."""
    expanded = expand_terms(source, CONTENT["terms"])
    return re.compile(rf"\b(?:{expanded})\b")


RULES = [
    RedFlagRule(
        flag=entry["id"],
        label=entry["label"],
        is_urgent=entry["isUrgent"],
        ignored_patterns=[compile_pattern(source) for source in entry["ignoredPatterns"]],
        patterns=[compile_pattern(source) for source in entry["patterns"]],
        pattern_pairs=[list(map(compile_pattern, pair)) for pair in entry["patternPairs"]],
    )
    for entry in CONTENT["flags"]
]


def compile_typo_pattern(word: str) -> re.Pattern[str]:
    """Match `word` with one letter after the first added, dropped, replaced or transposed."""
    sources = [f"{word}."]
    for index in range(1, len(word)):
        head, letter, tail = word[:index], word[index], word[index + 1 :]
        sources += [f"{head}.?{letter}?{tail}", f"{head}{tail[:1]}{letter}{tail[1:]}"]
    return re.compile("|".join(sources))


TYPO_PATTERNS = {word: compile_typo_pattern(word) for word in CONTENT["correctedWords"].split()}


def correct_typo(word: str) -> str:
    if len(word) < MIN_CORRECTED_LENGTH or word in UNCORRECTED_WORDS:
        return word
    return next((key for key, pattern in TYPO_PATTERNS.items() if pattern.fullmatch(word)), word)


def normalize_text(text: str) -> str:
    """Return `text` as corrected lower-case ASCII words between spaces, without apostrophes."""
    for emoji, word in CONTENT["emoji"].items():
        text = text.replace(emoji, f" {word} ")
    decomposed = unicodedata.normalize("NFD", text).lower()
    unaccented = re.sub("[\u0300-\u036f]|['‘’`´]", "", decomposed)
    return " ".join(map(correct_typo, re.findall("[0-9]+[a-z]*|[a-z]+", unaccented)))


def find_red_flags(text: str) -> list[RedFlag]:
    normalized_text = normalize_text(text)
    return [rule.flag for rule in RULES if rule.matches_text(normalized_text)]


def has_urgent_flag(flags: Collection[RedFlag]) -> bool:
    return any(rule.is_urgent for rule in RULES if rule.flag in flags)


def has_red_flag_prompt(text: str) -> bool:
    return CONTENT["urgentTiming"] in text or CONTENT["routineTiming"] in text


def build_red_flag_prompt(flags: Collection[RedFlag]) -> str | None:
    """Return the prompt to seek medical care, or None if `flags` is empty."""
    rules = [rule for rule in RULES if rule.flag in flags]
    if not rules:
        return None
    signs = join_words([rule.label for rule in rules], "or")
    timing = CONTENT["urgentTiming" if has_urgent_flag(flags) else "routineTiming"]
    template: str = CONTENT["prompt"]
    return template.format(signs=signs, timing=timing)
