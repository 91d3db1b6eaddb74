"""Parsers of the values that OpenStreetMap tags and CSV cells have in common.

The patterns match the output of normalize_text, in English, French, German, Spanish, Italian and
Dutch. An unrecognised value parses as unknown.
"""

import re
from typing import NamedTuple

from lovage.schemas import MAX_NAME_LENGTH
from lovage.toilets.normalization import normalize_text
from lovage.toilets.schemas import Accessibility

MAX_HOURS_LENGTH = 400
MAX_FEE_LENGTH = 40

NULL_VALUES = {"", "-", "?", "n/a", "#n/a", "na", "null", "unknown"}

TRUE_PATTERN = re.compile(r"(yes|true|oui|vrai|ja|wahr|si|verdadero|vero|waar)\b|(y|t|1|1 0)$")
FALSE_PATTERN = re.compile(r"(no|none|false|non|faux|nein|falsch|falso|nee|onwaar)\b|(n|f|0|0 0+)$")
UNKNOWN_PATTERN = re.compile(r"no (data|info)|not (known|stated|specified)|non renseigne")
NEGATION_PATTERN = re.compile(r"\b(no|not|non|pas|nicht|niet|inaccessible)\b")
LIMITED_PATTERN = re.compile(r"\b(limited|partial|partiel|parcial|teilweise|eingeschrankt|beperkt)")
ACCESSIBLE_PATTERN = re.compile(r"\b(access?ibi?le|designated|full|barrierefrei|toegankelijk)\b")
FREE_PATTERN = re.compile(r"(free|gratuit|gratis|kostenlos|kostenfrei)")
PAID_PATTERN = re.compile(r"(paid|pay|fee|charge|kostenpflichtig|de pago|a pagamento|betaald)")
PRIVATE_PATTERN = re.compile(
    r"(private?|privee?|priva[dt][oa]|staff|employees|residents|students|members|permit|military)"
    r"( only)?"
)
CUSTOMERS_PATTERN = re.compile(
    r"\b(customers?|passengers|patrons|guests|clients|clientes|clienti|kunden|klanten)\b"
)
CLOSED_PATTERN = re.compile(
    r"\b(closed|out of (order|service|use)|(not|non) (operational|open|in service|in use|available)"
    r"|inactive|unavailable|disused|removed|demolished|decommissioned|planned|proposed"
    r"|under (construction|repair|renovation)|hors service|fermee?|en travaux|indisponible"
    r"|geschlossen|gesperrt|(ausser|nicht in) betrieb|cerrad[oa]|fuera de servicio"
    r"|chius[oa]|fuori servizio|gesloten|buiten (gebruik|dienst))\b"
)
# The whole value, because hours such as "Closed on Sundays" describe an open toilet.
CLOSED_HOURS_PATTERN = re.compile(
    rf"off|((currently|temporarily|temp|permanently) )?{CLOSED_PATTERN.pattern}"
    r"( temporarily| permanently| until further notice"
    r"| for (construction|renovations?|repairs?|maintenance))?"
)
GENERIC_NAME_PATTERN = re.compile(r"(public )?(toilets?|toilette[ns]?|restrooms?|washrooms?|wc)")


class Fee(NamedTuple):
    has_fee: bool | None
    amount: str | None = None


def parse_text(value: str, max_length: int) -> str | None:
    """Collapse white space and control characters, and truncate to `max_length`."""
    text = re.sub(r"[\s\x00-\x1f\ud800-\udfff]+", " ", value).strip()
    if text.lower() in NULL_VALUES:
        return None
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def parse_name(value: str) -> str | None:
    """Return None for a name such as "WC", which identifies nothing in a search."""
    if GENERIC_NAME_PATTERN.fullmatch(normalize_text(value)):
        return None
    return parse_text(value, MAX_NAME_LENGTH)


def parse_hours(value: str) -> str | None:
    # JSON has no general display form.
    if value.lstrip().startswith(("[", "{")):
        return None
    lines = re.sub(r"(?i)^\s*open:", "", value).splitlines()
    return parse_text("; ".join(line.strip() for line in lines if line.strip()), MAX_HOURS_LENGTH)


def parse_boolean(value: str) -> bool | None:
    text = normalize_text(value)
    if TRUE_PATTERN.match(text):
        return True
    if FALSE_PATTERN.match(text) and not UNKNOWN_PATTERN.match(text):
        return False
    return None


def parse_accessibility(value: str) -> Accessibility | None:
    text = normalize_text(value)
    if UNKNOWN_PATTERN.match(text):
        return None
    if LIMITED_PATTERN.search(text):
        return "limited"
    if TRUE_PATTERN.match(text):
        return "full"
    if FALSE_PATTERN.match(text) or NEGATION_PATTERN.search(text):
        return "none"
    return "full" if ACCESSIBLE_PATTERN.search(text) else None


def parse_fee(value: str) -> Fee:
    """Parse a flag ("yes", "free") or a price ("£0.20"). A bare number has no usable amount."""
    text = normalize_text(value)
    if FREE_PATTERN.match(text):
        return Fee(False)
    if re.search(r"[0-9]", text):
        has_fee = bool(re.search(r"[1-9]", text)) and parse_boolean(value) is not False
        has_unit = bool(re.search(r"[^0-9\s.,]", value))
        return Fee(has_fee, parse_text(value, MAX_FEE_LENGTH) if has_fee and has_unit else None)
    return Fee(True if PAID_PATTERN.match(text) else parse_boolean(value))


def is_private_access(value: str) -> bool:
    text = normalize_text(value)
    return text == "no" or bool(PRIVATE_PATTERN.fullmatch(text))


def is_customer_access(value: str) -> bool:
    text = normalize_text(value)
    return bool(CUSTOMERS_PATTERN.search(text)) and not NEGATION_PATTERN.search(text)


def is_closed_status(value: str) -> bool:
    text = normalize_text(value)
    return bool(CLOSED_PATTERN.search(text) or (text != "none" and FALSE_PATTERN.fullmatch(text)))


def is_closed_hours(value: str) -> bool:
    return bool(CLOSED_HOURS_PATTERN.fullmatch(normalize_text(value)))
