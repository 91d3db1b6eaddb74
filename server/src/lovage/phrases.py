"""Matching what people type and say, and joining words for them to read."""

import re
import unicodedata
from collections.abc import Mapping, Sequence


def clean_text(text: str) -> str:
    """Return `text` with single spaces and ASCII apostrophes. Case and accents are kept."""
    return re.sub("[‘’`´]", "'", " ".join(unicodedata.normalize("NFC", text).split()))


def expand_terms(source: str, terms: Mapping[str, str]) -> str:
    """Replace each <name> in the pattern `source` with the pattern `terms[name]`."""
    return re.sub(r"(?<!\?P)<(\w+)>", lambda match: f"(?:{terms[match[1]]})", source)


def compile_phrases(*sources: str, terms: Mapping[str, str] | None = None) -> re.Pattern[str]:
    """Compile a pattern that matches any of `sources` as whole words, in any letter case.

    An apostrophe in a source is optional in the text, and a space also matches a hyphen.
    """
    source = expand_terms("|".join(sources), terms or {}).replace("'", "'?").replace(" ", "[ -]")
    # The ASCII flag stops U+0131 and U+017F from matching "i" and "s".
    return re.compile(rf"\b(?a:{source})(?!\w)", re.IGNORECASE)


def join_words(words: Sequence[str], conjunction: str = "and") -> str:
    """Return `words` as an English list: "pain, gas and nausea"."""
    if len(words) < 2:
        return "".join(words)
    return f"{', '.join(words[:-1])} {conjunction} {words[-1]}"


def format_food(name: str) -> str:
    """Return the `name` of a food, trigger or FODMAP group as it is written inside a sentence."""
    return "GOS" if name == "gos" else clean_text(name).lower()
