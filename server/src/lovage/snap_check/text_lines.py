"""Grouping of words into lines that stay within one column.

Tesseract's own lines often run across columns, so only its word boxes are used.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from statistics import median

from lovage.snap_check.menu_text import DIETARY_LABEL_PATTERN, count_letters, is_price
from lovage.snap_check.ocr import Word
from lovage.snap_check.text_style import TextStyle, estimate_font_size, join_words, measure_style

SEPARATORS = frozenset("-–—~|:/·•")
MAX_WORD_GAP_EMS = 1.05
MAX_LINE_PITCH_EMS = 3.2
MIN_LINE_CONFIDENCE = 45


@dataclass(eq=False)
class Line:
    # The words and their text exclude the price.
    words: list[Word]
    text: str
    style: TextStyle
    left: int
    right: int
    center_y: float
    has_price: bool
    above: "Line | None" = None
    below: "Line | None" = None


def get_center_y(word: Word) -> float:
    return (word.top + word.bottom) / 2


def split_at_leader(word: Word) -> list[Word]:
    """Split a token such as "Soup....$6", dividing its box in proportion."""
    character_width = (word.right - word.left) / len(word.text)
    text = re.sub(r"[._…]{2,}|…|_", lambda leader: " " * len(leader[0]), word.text)
    return [
        replace(
            word,
            text=match[0],
            left=word.left + round(match.start() * character_width),
            right=word.left + round(match.end() * character_width),
        )
        for match in re.finditer(r"\S+", text)
    ]


def is_noise(word: Word) -> bool:
    """Return whether `word` is a misread bullet, icon or speck."""
    if word.text in SEPARATORS or is_price(word.text):
        return False
    if not re.search(r"[\w&]", word.text):
        return True
    return len(word.text) <= 2 and word.confidence < 70


def is_next_word(words: Sequence[Word], word: Word) -> bool:
    # The box of a separator or a short word is too small to locate the line.
    anchor = next((other for other in reversed(words) if len(other.text) > 2), words[-1])
    height = max(anchor.bottom - anchor.top, word.bottom - word.top)
    if abs(get_center_y(anchor) - get_center_y(word)) > 0.45 * height:
        return False
    font_sizes = [estimate_font_size(other) for other in [*words[-4:], word] if len(other.text) > 1]
    if word.left - words[-1].right > MAX_WORD_GAP_EMS * median(font_sizes or [height]):
        return False
    # A capital letter after a price starts the next column.
    return not (len(words) > 1 and is_price(words[-1].text) and word.text[0].isupper())


def group_words(words: Sequence[Word]) -> list[list[Word]]:
    groups: list[list[Word]] = []
    for word in sorted(words, key=lambda word: (word.left, word.top, word.text)):
        height = word.bottom - word.top
        candidates = [
            group
            for group in groups
            if abs(group[-1].top - word.top) < 30 + height and is_next_word(group, word)
        ]
        if candidates:
            min(candidates, key=lambda group: abs(group[-1].bottom - word.bottom)).append(word)
        else:
            groups.append([word])
    return groups


def build_line(group: Sequence[Word]) -> Line | None:
    """Return `group` as a line, or None unless it has legible text."""
    words = [word for word in group if not DIETARY_LABEL_PATTERN.fullmatch(word.text)]
    has_price = False
    while words and (is_price(words[-1].text) or words[-1].text in SEPARATORS):
        has_price |= is_price(words.pop().text)
    while words and words[0].text in SEPARATORS:
        words.pop(0)
    confidences = [word.confidence for word in words if count_letters(word.text) >= 3]
    if max(confidences, default=0) < MIN_LINE_CONFIDENCE:
        return None
    return Line(
        words=words,
        text=join_words(words),
        style=measure_style(words),
        left=words[0].left,
        right=words[-1].right,
        center_y=median(get_center_y(word) for word in words),
        has_price=has_price,
    )


def attach_price(price: Word, lines: Sequence[Line]) -> None:
    """Mark the nearest line to the left of a right-aligned `price`."""
    row = [
        line
        for line in lines
        if line.right <= price.left
        and abs(line.center_y - get_center_y(price)) < 0.6 * line.style.font_size
    ]
    if row:
        max(row, key=lambda line: line.right).has_price = True


def link_lines(lines: Sequence[Line]) -> None:
    """Set each line's neighbours in its column. `lines` is sorted from top to bottom."""
    for index, line in enumerate(lines):
        for other in reversed(lines[:index]):
            font_size = max(line.style.font_size, other.style.font_size)
            pitch = (line.center_y - other.center_y) / font_size
            # The tolerance admits an indented description under a short name.
            overlap = min(line.right, other.right + font_size / 2) - max(line.left, other.left)
            if pitch > 0.5 and overlap > 0:
                if pitch < MAX_LINE_PITCH_EMS:
                    line.above = other
                    other.below = other.below or line
                break


def build_lines(words: Sequence[Word]) -> list[Line]:
    """Return the linked lines that `words` form, from top to bottom."""
    tokens = [token for word in words for token in split_at_leader(word) if not is_noise(token)]
    lines: list[Line] = []
    prices: list[Word] = []
    for group in group_words(tokens):
        if line := build_line(group):
            lines.append(line)
        else:
            prices += [word for word in group if is_price(word.text) and word.confidence > 30]
    for price in prices:
        attach_price(price, lines)
    lines.sort(key=lambda line: (line.center_y, line.left))
    link_lines(lines)
    return lines
