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


@dataclass(frozen=True)
class RedFlagRule:
    flag: RedFlag
    label: str
    is_urgent: bool
    ignored_patterns: list[re.Pattern[str]]
    patterns: list[re.Pattern[str]]

    def matches_text(self, normalized_text: str) -> bool:
        for ignored_pattern in self.ignored_patterns:
            normalized_text = ignored_pattern.sub("_", normalized_text)
        return any(pattern.search(normalized_text) for pattern in self.patterns)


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
    )
    for entry in CONTENT["flags"]
]


def normalize_text(text: str) -> str:
    """Return `text` as lower-case ASCII words between single spaces, without apostrophes."""
    decomposed = unicodedata.normalize("NFD", text).lower()
    unaccented = re.sub("[\u0300-\u036f]|['‘’`´]", "", decomposed)
    return re.sub("[^a-z0-9]+", " ", unaccented).strip()


def find_red_flags(text: str) -> list[RedFlag]:
    normalized_text = normalize_text(text)
    return [rule.flag for rule in RULES if rule.matches_text(normalized_text)]


def has_urgent_flag(flags: Collection[RedFlag]) -> bool:
    return any(rule.is_urgent for rule in RULES if rule.flag in flags)


def build_red_flag_prompt(flags: Collection[RedFlag]) -> str | None:
    """Return the prompt to seek medical care, or None if `flags` is empty."""
    rules = [rule for rule in RULES if rule.flag in flags]
    if not rules:
        return None
    signs = join_words([rule.label for rule in rules], "or")
    timing = CONTENT["urgentTiming" if has_urgent_flag(flags) else "routineTiming"]
    template: str = CONTENT["prompt"]
    return template.format(signs=signs, timing=timing)
