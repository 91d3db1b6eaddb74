"""Lines of text, with their prices and their neighbours."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from lovage.snap_check.menu_text import DIETARY_LABEL_PATTERN, SEPARATORS, count_letters, is_price
from lovage.snap_check.ocr import Word
from lovage.snap_check.text_style import TextStyle, join_word_texts, measure_style
from lovage.snap_check.word_groups import get_center_y, group_words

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
    # The nearest line to the left in the same row.
    previous: "Line | None" = None
    above: "Line | None" = None
    below: "Line | None" = None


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
        text=join_word_texts(words),
        style=measure_style(words),
        left=words[0].left,
        right=words[-1].right,
        center_y=median(get_center_y(word) for word in words),
        has_price=has_price,
    )


def find_line_before(word: Word, lines: Sequence[Line]) -> Line | None:
    """Return the nearest line to the left of `word` in its row."""
    row = [
        line
        for line in lines
        if line.left < word.left
        and abs(line.center_y - get_center_y(word)) < 0.6 * line.style.font_size
    ]
    return max(row, key=lambda line: line.right, default=None)


def link_lines(lines: Sequence[Line]) -> None:
    """Set each line's neighbours. `lines` is sorted from top to bottom."""
    for index, line in enumerate(lines):
        line.previous = find_line_before(line.words[0], lines)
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
    lines: list[Line] = []
    prices: list[Word] = []
    for group in group_words(words):
        if line := build_line(group):
            lines.append(line)
        else:
            prices += [word for word in group if is_price(word.text) and word.confidence > 30]
    for price in prices:
        if line := find_line_before(price, lines):
            line.has_price = True
    lines.sort(key=lambda line: (line.center_y, line.left))
    link_lines(lines)
    return lines
