"""The pipeline from a menu photo to its dishes."""

import cv2
from cv2.typing import MatLike

from lovage.snap_check.menu_parser import Dish, parse_menu
from lovage.snap_check.menu_text import count_letters
from lovage.snap_check.ocr import LEGIBLE_CONFIDENCE, Word, recognize_words
from lovage.snap_check.page import is_probably_upside_down, rectify_page

# Text that is upside down stays below this legibility.
UPRIGHT_LEGIBILITY = 0.4
MIN_LEGIBILITY = 0.2


def measure_legibility(words: list[Word]) -> float:
    """Return the fraction of the longer `words` that were read with confidence."""
    confidences = [word.confidence for word in words if count_letters(word.text) >= 4]
    legible_count = sum(confidence >= LEGIBLE_CONFIDENCE for confidence in confidences)
    return legible_count / max(1, len(confidences))


def read_menu(gray: MatLike) -> list[Dish]:
    """Return the dishes in `gray`, at any rotation, or an empty list if it is illegible."""
    page = rectify_page(gray)
    if page is None:
        return []
    if is_probably_upside_down(page):
        page = cv2.rotate(page, cv2.ROTATE_180)
    words = recognize_words(page)
    if measure_legibility(words) < UPRIGHT_LEGIBILITY:
        rotated_words = recognize_words(cv2.rotate(page, cv2.ROTATE_180))
        words = max(words, rotated_words, key=measure_legibility)
    return parse_menu(words) if measure_legibility(words) >= MIN_LEGIBILITY else []
