"""Reads a flare's symptoms, severity, stool form and start."""

import re
from datetime import datetime

from lovage.phrases import compile_phrases
from lovage.voice.numbers import ONE_TO_TEN, TEENS, TENS, parse_number
from lovage.voice.schemas import FlareDraft
from lovage.voice.symptoms import CONTENT, TERMS, find_symptom_mentions, list_symptoms
from lovage.voice.time_phrases import CLOCK_PATTERNS
from lovage.voice.times import resolve_time

NUMBER_TERMS = {
    # Of "six or seven", the second number counts.
    "score": rf"(?:{ONE_TO_TEN}(?: or| to| maybe)?(?: an?)? )?(?P<value>{ONE_TO_TEN})"
    r"(?:\.5| and a half| point five| ?ish)?\b",
    # What follows a number that is a time or a count.
    "unit": r"[:.]\d| ?(?:[ap]\.? ?m|o' ?clock|min(?:ute)?s?|hours?|hrs?|days?|nights?|weeks?"
    rf"|months?|times|trips|past|in the|\d\d|oh|{TEENS}|{TENS}|and a half"
    rf"|(?:or|to) {ONE_TO_TEN})\b",
    "filler": "is|was|of|at|about|around|like|maybe|probably|an?|it|level|say",
}
SEVERITY_PATTERNS = [
    compile_phrases(source, terms=NUMBER_TERMS)
    for source in (
        "(?:at |about |around )?<score> ?(?:/|out of|outta|out|over) ?(?:10|ten)",
        "(?:severity|intensity|level|score|rate|rated|rating):?(?: <filler>)* <score>",
        "(?:an?|it's|is|i'd say|maybe|probably)(?: about| around| like)? <score>(?!<unit>)",
        "(?:pain|is|was|it's)(?:(?<!pain) at)?(?: about| around)? <score>(?!<unit>)",
        r"(?<!\bat )(?<!since )(?<!started )(?<!began )(?<!from )about <score>(?!<unit>)",
    )
]
# A number that ends the text is a severity once no time has claimed it: "bloating, six".
FINAL_NUMBER_PATTERN = compile_phrases(r"(?<![:./])(?<!of )<score>[.!]?$", terms=NUMBER_TERMS)
# How a speech recogniser can misspell a severity.
HOMOPHONES = {"won": "one", "to": "two", "too": "two", "for": "four", "ate": "eight"}
HOMOPHONE_PATTERN = compile_phrases(
    "<homophone>(?= out of (?:10|ten))|(?<=severity )<homophone>(?=[.,]|$)",
    terms={"homophone": "|".join(HOMOPHONES)},
)
SCALE_PATTERN = compile_phrases("scale (?:of|from) (?:1|one|0|zero) (?:to )?(?:10|ten)")
STOOL_TYPE_PATTERN = compile_phrases(
    "(?:bristol|type|stool form)(?: (?:stool|scale|chart|type|score|number|of|was|is|a))*"
    " (?P<value>[1-7]|one|two|three|four|five|six|seven)(?! diabet)",
    "(?:an? )?(?P<leading_value>[1-7]|one|two|three|four|five|six|seven) on the bristol",
)
SEVERITY_WORD_PATTERNS = {
    severity: compile_phrases(source) for severity, source in CONTENT["severities"].items()
}
STOOL_WORD_PATTERNS = {
    stool_form: compile_phrases(source, terms=TERMS)
    for stool_form, source in CONTENT["stool_forms"].items()
}


def correct_homophones(text: str) -> str:
    return HOMOPHONE_PATTERN.sub(lambda match: HOMOPHONES[match[0].lower()], text)


def find_described_value(text: str, patterns: dict[int, re.Pattern[str]]) -> int | None:
    return next((value for value, pattern in patterns.items() if pattern.search(text)), None)


def remove_match(match: re.Match[str]) -> str:
    return f"{match.string[: match.start()].rstrip()},{match.string[match.end() :]}"


def extract_stool_form(text: str) -> tuple[int | None, str]:
    """Return the stool form, and `text` without its number."""
    if match := STOOL_TYPE_PATTERN.search(text):
        return parse_number(match["value"] or match["leading_value"]), remove_match(match)
    return find_described_value(text, STOOL_WORD_PATTERNS), text


def extract_severity(text: str) -> tuple[int | None, str]:
    """Return the highest severity, and `text` without the severities' numbers."""
    text = SCALE_PATTERN.sub("severity", text)
    for pattern in SEVERITY_PATTERNS:
        if severities := [parse_number(match["value"]) for match in pattern.finditer(text)]:
            return max(severities), pattern.sub(",", text).replace(" ,", ",")
    if not ends_with_clock_time(text) and (match := FINAL_NUMBER_PATTERN.search(text)):
        return parse_number(match["value"]), remove_match(match)
    return find_described_value(text, SEVERITY_WORD_PATTERNS), text


def ends_with_clock_time(text: str) -> bool:
    end = len(text.rstrip(".!"))
    return any(match.end() >= end for pattern in CLOCK_PATTERNS for match in pattern.finditer(text))


def build_flare_draft(text: str, recorded_at: datetime) -> FlareDraft | None:
    """Return None unless `text` has a stool form, or a symptom or flare that is not negated."""
    mentions = find_symptom_mentions(text)
    stool_form, remaining_text = extract_stool_form(text.lower())
    if stool_form is None and all(mention.is_negated for mention in mentions):
        return None
    severity, remaining_text = extract_severity(remaining_text)
    return FlareDraft(
        started_at=resolve_time(remaining_text, recorded_at, is_ongoing=True),
        severity=severity,
        symptoms=list_symptoms(mentions),
        stool_form=stool_form,
    )
