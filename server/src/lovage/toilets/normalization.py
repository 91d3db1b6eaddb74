"""The form in which place names, column names and cell values are compared."""

import re

from anyascii import anyascii


def normalize_text(text: str) -> str:
    """Return `text` as lower-case ASCII words with one space between them."""
    return " ".join(re.findall(r"[a-z0-9]+", re.sub(r"['`]", "", anyascii(text).lower())))
