"""Grouping of words into runs that stay within one row of one column.

Tesseract's own lines often run across columns, so only its word boxes are used.
"""

import re
from collections.abc import Sequence
from dataclasses import replace
from statistics import median

from lovage.snap_check.menu_text import SEPARATORS, is_price
from lovage.snap_check.ocr import Word
from lovage.snap_check.text_style import estimate_font_size, measure_style

USUAL_WORD_GAP_EMS = 1.05
MAX_WORD_GAP_EMS = 1.6
MIN_GUTTER_EMS = 0.7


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
    """Return whether `word` is a misread bullet, icon or speck, or is printed sideways."""
    if word.text in SEPARATORS or is_price(word.text):
        return False
    if not re.search(r"[\w&]", word.text):
        return True
    is_sideways = len(word.text) > 2 and word.bottom - word.top > 1.3 * (word.right - word.left)
    return is_sideways or (len(word.text) <= 2 and word.confidence < 70)


def is_next_word(words: Sequence[Word], word: Word, max_gap_ems: float) -> bool:
    # The box of a separator or a short word is too small to locate the line.
    anchor = next((other for other in reversed(words) if len(other.text) > 2), words[-1])
    height = max(anchor.bottom - anchor.top, word.bottom - word.top)
    if abs(get_center_y(anchor) - get_center_y(word)) > 0.45 * height:
        return False
    font_sizes = [estimate_font_size(other) for other in [*words[-4:], word] if len(other.text) > 1]
    # Monospaced and letter-spaced fonts have wider spaces.
    font_size = max(
        median(font_sizes or [height]), 1.6 * (anchor.right - anchor.left) / len(anchor.text)
    )
    if word.left - words[-1].right > max_gap_ems * font_size:
        return False
    # A capital letter after a price starts the next column.
    return not (len(words) > 1 and is_price(words[-1].text) and word.text[0].isupper())


def join_adjacent_words(words: Sequence[Word], max_gap_ems: float) -> list[list[Word]]:
    groups: list[list[Word]] = []
    for word in sorted(words, key=lambda word: (word.left, word.top, word.text)):
        max_offset = 30 + word.bottom - word.top
        nearby_groups = [group for group in groups if abs(group[-1].top - word.top) < max_offset]
        candidates = [group for group in nearby_groups if is_next_word(group, word, max_gap_ems)]
        if candidates:
            min(candidates, key=lambda group: abs(group[-1].bottom - word.bottom)).append(word)
        else:
            groups.append([word])
    return groups


def split_at_gutters(group: list[Word], first_words: Sequence[Word]) -> list[list[Word]]:
    """Split `group` at each wide gap where two nearby rows start a line."""
    font_size = measure_style(group).font_size
    parts = [[group[0]]]
    right = group[0].right
    for word in group[1:]:
        row_offsets = [
            (other.top - word.top) / font_size
            for other in first_words
            if abs(other.left - word.left) < font_size / 2
        ]
        is_column_start = sum(0.5 < abs(offset) < 4 for offset in row_offsets) >= 2
        if is_column_start and word.left - right > MIN_GUTTER_EMS * font_size:
            parts.append([])
        parts[-1].append(word)
        if word.text not in SEPARATORS:
            right = word.right
    return parts


def group_words(words: Sequence[Word]) -> list[list[Word]]:
    tokens = [token for word in words for token in split_at_leader(word) if not is_noise(token)]
    # Wide gaps are joined too, as OCR drops letters and short words, unless they form a gutter.
    first_words = [group[0] for group in join_adjacent_words(tokens, USUAL_WORD_GAP_EMS)]
    groups = join_adjacent_words(tokens, MAX_WORD_GAP_EMS)
    return [part for group in groups for part in split_at_gutters(group, first_words)]
