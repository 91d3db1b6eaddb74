"""Typographic measurements of recognised words."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from lovage.snap_check.menu_text import count_letters, is_upper_case
from lovage.snap_check.ocr import Word


@dataclass(frozen=True)
class TextStyle:
    font_size: float
    stroke_width: float
    is_upper_case: bool


def join_word_texts(words: Sequence[Word]) -> str:
    return " ".join(word.text for word in words)


def estimate_font_size(word: Word) -> float:
    """Return the em size in pixels, allowing for the word's ascenders and descenders."""
    has_ascender = bool(re.search(r"[^acegmnopqrsuvwxyz.,:;\-]", word.text))
    has_descender = bool(re.search(r"[gjpqy()]", word.text))
    descent = 0.21 if has_descender else 0.12 if "," in word.text else 0
    return max(1, word.bottom - word.top) / ((0.73 if has_ascender else 0.53) + descent)


def measure_style(words: Sequence[Word]) -> TextStyle:
    sample = [word for word in words if count_letters(word.text) >= 3] or words
    return TextStyle(
        font_size=median(estimate_font_size(word) for word in sample),
        stroke_width=max(0.1, median(word.stroke_width for word in sample)),
        is_upper_case=is_upper_case(join_word_texts(sample)),
    )


def compare_emphasis(style: TextStyle, reference: TextStyle) -> float:
    """Return about 1 for each of capitals, bold and larger type that only `style` has.

    The result is negative when `reference` has more emphasis.
    """
    size_steps = math.log(style.font_size / reference.font_size, 1.3)
    weight_steps = math.log(style.stroke_width / reference.stroke_width, 1.4)
    return style.is_upper_case - reference.is_upper_case + size_steps + weight_steps
