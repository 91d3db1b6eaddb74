"""Recognises what a message is about."""

import re
from functools import cached_property
from typing import Literal

from pydantic import BaseModel, ConfigDict

from lovage.content import CONTENT_DIRECTORY, read_yaml
from lovage.flare_support.schemas import Shortcut
from lovage.flare_support.spelling import correct_typos, list_pattern_words
from lovage.phrases import clean_text, compile_phrases
from lovage.voice.clauses import has_food
from lovage.voice.symptoms import (
    SYMPTOM_PATTERNS,
    TERMS,
    find_symptom_mentions,
    follows_negation,
    list_symptoms,
)

MAX_INTENT_COUNT = 2
# An intent overrides others only on its side of these words: "pain is easing but I feel sick".
CONTRAST_PATTERN = compile_phrases("but|though|although|however|and(?= (?:now|i'm|i've|my)\\b)")


class Intent(BaseModel):
    model_config = ConfigDict(extra="forbid")

    id: str
    # A crisis is answered alone. Only advice can run out; the other kinds rotate their passages.
    kind: Literal["crisis", "advice", "acknowledgement"] = "advice"
    # A fallback is answered only when nothing else matches.
    is_fallback: bool = False
    # If true, a match after "no" or "not" does not count. "Not hungry" is still about food.
    is_negatable: bool = False
    patterns: list[str] = []
    # These count only outside `idioms`: "dying", but not in "dying for the loo".
    broad_patterns: list[str] = []
    idioms: list[str] = []
    # The ids of the intents that are not answered beside this one.
    overrides: list[str] = []
    # Completes "That's all I have on …".
    topic: str = ""
    # A passage is skipped when a {fact} in it has no value.
    passages: list[str]
    # Each ends one of the replies that follow this intent's.
    reminders: list[str] = []
    # The first reply's suggestion for this symptom.
    tip: str = ""
    # The message that selects this intent with one tap.
    quick_reply: str = ""
    # The ids of the intents to offer next.
    follow_ups: list[str] = []
    shortcuts: list[Shortcut] = []

    @cached_property
    def pattern(self) -> re.Pattern[str] | None:
        return compile_phrases(*self.patterns, terms=TERMS) if self.patterns else None

    @cached_property
    def broad_pattern(self) -> re.Pattern[str]:
        return compile_phrases(*self.broad_patterns, terms=TERMS)

    @cached_property
    def idiom_pattern(self) -> re.Pattern[str]:
        return compile_phrases(*self.idioms, terms=TERMS)

    def matches_text(self, text: str) -> bool:
        if self.broad_patterns and self.broad_pattern.search(self.idiom_pattern.sub("_", text)):
            return True
        matches = self.pattern.finditer(text) if self.pattern else ()
        return any(
            not (self.is_negatable and follows_negation(text, match.start())) for match in matches
        )


INTENTS = {
    entry["id"]: Intent(**entry)
    for path in sorted((CONTENT_DIRECTORY / "flare_support" / "intents").glob("*.yaml"))
    for entry in read_yaml(path)
}
VOCABULARY = list_pattern_words(
    [source for intent in INTENTS.values() for source in intent.patterns + intent.broad_patterns]
    + [pattern.pattern for pattern in SYMPTOM_PATTERNS.values()]
)


def find_intent_ids(clause: str) -> set[str]:
    intent_ids = {
        intent.id
        for intent in INTENTS.values()
        if intent.kind != "crisis" and intent.matches_text(clause)
    }
    intent_ids.update(list_symptoms(find_symptom_mentions(clause)))
    if has_food(clause):
        intent_ids.add("named_food")
    return intent_ids.difference(*(INTENTS[intent_id].overrides for intent_id in intent_ids))


def find_intents(message: str) -> list[Intent]:
    """Return the intents to answer, most important first. Empty if `message` is not understood."""
    text = clean_text(message).lower()
    # The text as typed is read too, because a correction can be wrong.
    readings = {text, correct_typos(text, VOCABULARY)}
    for intent in INTENTS.values():
        if intent.kind == "crisis" and any(map(intent.matches_text, readings)):
            return [intent]
    clauses = {clause for reading in readings for clause in CONTRAST_PATTERN.split(reading)}
    intent_ids = {intent_id for clause in clauses for intent_id in find_intent_ids(clause)}
    intents = [intent for intent in INTENTS.values() if intent.id in intent_ids]
    if intents and intents[0].is_fallback:
        return intents[:1]
    return [intent for intent in intents if not intent.is_fallback][:MAX_INTENT_COUNT]
