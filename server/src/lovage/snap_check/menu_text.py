"""The wording of menus: prices, headings, notices and dietary labels."""

import re
import unicodedata

SEPARATORS = frozenset("-–—~|:/·•")
PRICE_PATTERN = re.compile(
    r"\W*(?:[$£€]\s?\d[\d.,/]*|[S§]?\d{1,3}[.,]\d{1,2}[$£€]?|\d{1,4}(?:/\d+)*[$£€]?|M/?P)[.\-]*"
)
NOTICE_PATTERN = re.compile(
    r"allerg|intoleran|gratuity|service charge|undercooked|food.?borne?|\bplease\b|\bprices\b"
    r"|specials board|\b(?:mon|tues|wednes|thurs|fri)day\b|follow us|thank you"
    r"|vegetarian.*(?:vegan|gluten)|^\d+ .*\b(?:street|road|avenue|st|rd|ave|blvd)\b"
    r"|www\.|\.com\b|\.co\.|\w@\w|\d{3}\W\d{4}|\d ?[ap]\.?m\b|\bper (?:person|couple)\b"
    r"|\b(?:est|since)\W+\d{4}",
    re.IGNORECASE,
)
SECTION_NOTE_PATTERN = re.compile(
    r"(?:all|each) (?:\w+ ){0,3}(?:served|comes?|includes?)\b", re.IGNORECASE
)
DIETARY_LABEL_PATTERN = re.compile(r"(?:\W*\b(?:v|vg|ve|vgn|gf|gfo|df|nf)\b\W*)+", re.IGNORECASE)
CONNECTOR_PATTERN = re.compile(r"&|\+|w/|with|and|or|in|on|of|over|an?|the|to", re.IGNORECASE)
DESCRIPTION_START_PATTERN = re.compile(
    r"[&(+]|(?:with|and|or|in|on|served|topped|add|choice|choose|your|ask|includes?|comes"
    r"|substitute|available|made|make it)\b",
    re.IGNORECASE,
)
HEADING_WORD_PATTERN = re.compile(
    r"(?:menu|starter|appeti[sz]er|main|course|entree|dessert|side|drink|beverage|extra|addition"
    r"|lunch|dinner|brunch|breakfast|kid|children|first|second|third|one|two|three|small|large"
    r"|plate|order|share|sharing|start|hot|cold|soft|set|our|the|and|to|from|for|of|any|add|on"
    r"|a|la|le|carte|antipasti|primi|secondi|contorni|dolci|insalate|tapas|grill|restaurant"
    r"|vegetarian|vegan|gluten|free|regular|medium|half|full|each|glass|bottle|sm|lg|new)s?"
    r"|dish(?:es)?|specials|specialt?i?ties|favou?rites|classics|soups|salads|sandwiches|burgers"
    r"|pizzas|pastas|puddings|sweets|snacks|nibbles|bites|wraps|subs|bowls|cocktails|wines|beers"
)


def is_price(text: str) -> bool:
    return bool(PRICE_PATTERN.fullmatch(text))


def is_notice(text: str) -> bool:
    return bool(NOTICE_PATTERN.search(text))


def is_section_note(text: str) -> bool:
    return bool(SECTION_NOTE_PATTERN.match(text))


def is_heading(text: str) -> bool:
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z]{2,}", ascii_text.lower())
    return all(HEADING_WORD_PATTERN.fullmatch(word) for word in words)


def count_letters(text: str) -> int:
    return sum(character.isalpha() for character in text)


def is_upper_case(text: str) -> bool:
    """Tolerates the few letters that OCR reads in the wrong case."""
    return sum(character.isupper() for character in text) > 0.7 * count_letters(text)


def is_title_case(text: str) -> bool:
    return not any(word[0].islower() for word in text.split() if len(word) > 4)


def has_description_start(text: str) -> bool:
    return bool(DESCRIPTION_START_PATTERN.match(text))


def is_unfinished(text: str) -> bool:
    """Return whether `text` ends in the middle of a phrase, so that the next line continues it."""
    return text.endswith(",") or bool(CONNECTOR_PATTERN.fullmatch(text.rpartition(" ")[2]))


def format_name(text: str) -> str:
    """Return `text` without its number and edge punctuation, and capitals in sentence case."""
    name = re.sub(r"^\W*(?:[A-Z]?\d+[a-z]?[.)]\s*)?|\W+$", "", text)
    return name.capitalize() if is_upper_case(name) else name[:1].upper() + name[1:]
