"""Tokenising and inflecting text. src/features/foods/words.ts tokenises and stems identically."""

import re
import unicodedata

CLAUSE_SEPARATORS = frozenset(",;.:!?()[]|\n")

IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f'’`]")
EXPANSIONS = {
    "&": "and",
    "w/o": "without",
    "gf": "gluten free",
    "df": "dairy free",
    "glutenfree": "gluten free",
    "dairyfree": "dairy free",
    "eggless": "egg free",
}
ABBREVIATION = re.compile(r"&|\b(?:w/o|gf|df|glutenfree|dairyfree|eggless)\b")
# "Not gluten-free" is read as "gluten", and "not decaf" as nothing.
DENIED_CLAIM = re.compile(
    r"\b(?:not|non|isnt|wasnt|werent)[ -]+(?:the +)?(?:([a-z]+)[ -]free|decaf|vegan|vegetarian)\b"
)
# Fractions are excluded from letters because \w matches them.
TOKEN = re.compile(r"[^\W\d_¼-¾⅐-⅞]+|\d+|[,;.:!?()\[\]|\n/]")


def tokenize(text: str) -> list[str]:
    """Split `text` into lower-case words without accents, numbers and punctuation marks."""
    folded_text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFD", text.lower()))
    expanded_text = ABBREVIATION.sub(lambda match: f" {EXPANSIONS[match[0]]} ", folded_text)
    return TOKEN.findall(DENIED_CLAIM.sub(r"\1", expanded_text))


def normalize_phrase(text: str) -> str:
    """Return `text` as a key of the phrase table."""
    return " ".join(token for token in tokenize(text) if token.isalnum())


def stem_word(word: str) -> str:
    """Return a stem that the singular and the plural share: "cherri" for cherry and cherries."""
    stem = re.sub(r"(?<=..[^s])s$", "", word)
    stem = re.sub(r"(?<=...)e$", "", stem)
    return re.sub(r"v$", "f", re.sub(r"y$", "i", stem))


def stem_phrase(phrase: str) -> str:
    return " ".join(stem_word(word) for word in phrase.split(" "))


def includes_phrase(text: str, phrase: str) -> bool:
    """Return whether normalised `text` has the whole words of `phrase`, ignoring plurals."""
    return f" {stem_phrase(phrase)} " in f" {stem_phrase(text)} "


def is_plural(phrase: str) -> bool:
    return phrase.endswith("s") and not phrase.endswith(("ss", "us"))


def inflect_phrase(phrase: str) -> list[str]:
    """Return the candidate plurals of a singular `phrase`, or singulars of a plural one."""
    if phrase.endswith("ies"):
        return [phrase[:-3] + "y", phrase[:-1]]
    if phrase.endswith(("leaves", "loaves")):
        return [phrase[:-3] + "f"]
    if phrase.endswith(("oes", "ches", "shes")):
        return [phrase[:-2]]
    if is_plural(phrase):
        return [phrase[:-1]]
    if re.search(r"[^aeiou]y$", phrase):
        return [phrase[:-1] + "ies"]
    if phrase.endswith(("leaf", "loaf")):
        return [phrase[:-1] + "ves"]
    if phrase.endswith(("s", "x", "ch", "sh")):
        return [phrase + "es"]
    if phrase.endswith(("to", "go", "do", "li")):
        return [phrase + "s", phrase + "es"]
    return [phrase + "s"]
