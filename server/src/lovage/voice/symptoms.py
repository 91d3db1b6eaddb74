"""Finds symptoms in everyday words, with their negation."""

from dataclasses import dataclass

from lovage.content import CONTENT_DIRECTORY, read_yaml
from lovage.journal.schemas import Symptom
from lovage.phrases import compile_phrases

CONTENT = read_yaml(CONTENT_DIRECTORY / "symptoms.yaml")
TERMS = CONTENT["terms"]
NEGATION_WINDOW_LENGTH = 50

IGNORED_PATTERN = compile_phrases(*CONTENT["ignored"], terms=TERMS)
# The key None holds the words for a flare that name no symptom.
SYMPTOM_PATTERNS = {
    symptom: compile_phrases(*sources, terms=TERMS)
    for symptom, sources in {**CONTENT["symptoms"], None: CONTENT["flare"]}.items()
}
NEGATION_BEFORE_PATTERN = compile_phrases(
    "(?:no|not|without|zero|neither|nor|(?:do|does|did|is|was|are|have|has|ai)n't)"
    "(?: (?:an?|any|more|longer|really|real|actual|actually|even|at all|in|feel|feeling|felt|have"
    "|having|had|got|get|been|being|signs? of|trapped|<belly>)){0,4} $",
    terms=TERMS,
)
NEGATION_AFTER_PATTERN = compile_phrases(
    " free",
    "(?:'s| is| are| has| have)?(?: now| all| finally| completely)?"
    " (?:gone|stopped|cleared up|went away)(?=$|[,.!]| (?:now|away|but|and|just|i)\\b)",
)
LAST_SEPARATOR_PATTERN = compile_phrases(",? or(?: any| feeling)? ")
LIST_CONTINUATION_PATTERN = compile_phrases(r"(?:,? \w+)?,? or")


@dataclass(frozen=True)
class SymptomMention:
    symptom: Symptom | None
    start: int
    end: int
    is_negated: bool


def follows_negation(text: str, start: int) -> bool:
    window_start = max(0, start - NEGATION_WINDOW_LENGTH)
    return bool(NEGATION_BEFORE_PATTERN.search(text, window_start, start))


def continues_list(text: str, start: int, end: int, previous_end: int) -> bool:
    """A negation covers a list only if "or" closes it: "no pain, bloating or gas"."""
    if text[previous_end:start] in (" ", ", "):
        return bool(LIST_CONTINUATION_PATTERN.match(text, end))
    return bool(LAST_SEPARATOR_PATTERN.fullmatch(text, previous_end, start))


def is_negated(text: str, start: int, end: int, previous: SymptomMention | None) -> bool:
    if previous and previous.is_negated:
        is_overlapping = start < previous.end
        if is_overlapping or continues_list(text, start, end, previous.end):
            return True
    return follows_negation(text, start) or bool(NEGATION_AFTER_PATTERN.match(text, end))


def find_symptom_mentions(text: str) -> list[SymptomMention]:
    """Return the mentions in `text`, a result of clean_text, in order."""
    text = IGNORED_PATTERN.sub(lambda match: "_" * len(match[0]), text)
    matches = [
        (match.span(), symptom)
        for symptom, pattern in SYMPTOM_PATTERNS.items()
        for match in pattern.finditer(text)
    ]
    mentions: list[SymptomMention] = []
    for (start, end), symptom in sorted(matches, key=lambda match: match[0]):
        previous = mentions[-1] if mentions else None
        mentions.append(SymptomMention(symptom, start, end, is_negated(text, start, end, previous)))
    return mentions


def list_symptoms(mentions: list[SymptomMention]) -> list[Symptom]:
    """Return the distinct symptoms of the `mentions` that are not negated."""
    symptoms = (mention.symptom for mention in mentions if not mention.is_negated)
    return list(dict.fromkeys(filter(None, symptoms)))
