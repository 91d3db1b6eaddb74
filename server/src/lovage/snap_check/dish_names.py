"""Classification of a menu's lines as dish names, headings or body text."""

import math
from collections.abc import Container, Sequence
from statistics import fmean, median

from lovage.foods.catalog import load_catalog
from lovage.snap_check import menu_text
from lovage.snap_check.menu_text import SEPARATORS
from lovage.snap_check.ocr import Word
from lovage.snap_check.text_lines import Line
from lovage.snap_check.text_style import TextStyle, compare_emphasis, join_word_texts, measure_style

NEIGHBOR_COUNT = 7
MIN_TITLE_SCORE = 0.4
MAX_BODY_WORDING_SCORE = -0.5
MIN_BOLD_RATIO = 1.25
MAX_INLINE_NAME_WORD_COUNT = 6


def is_description_boundary(head: Sequence[Word], tail: Sequence[Word]) -> bool:
    """Return whether a price, punctuation or the end of capitals ends the name `head`."""
    head_text, tail_text = join_word_texts(head), join_word_texts(tail)
    if menu_text.count_letters(head_text) < 3:
        return False
    if menu_text.is_price(tail[0].text) and not menu_text.is_unfinished(head_text):
        return True
    if head_text[-1] in SEPARATORS or tail_text[0] in SEPARATORS | {"("}:
        return True
    # Three capitals are usually an abbreviation within a name: "BBQ pork ribs".
    has_capital_name = head_text.isupper() and menu_text.count_letters(head_text) > 3
    return has_capital_name and tail_text[1:4].islower() and len(tail) > 1


def find_bold_prefix(words: list[Word]) -> list[Word]:
    """Return the leading `words` that are bolder than the others, or all if there are none."""
    scores = {}
    for index in range(1, len(words)):
        head, tail = (
            [
                math.log(word.stroke_width + 0.01)
                for word in part
                if menu_text.count_letters(word.text) >= 3
            ]
            for part in (words[:index], words[index:])
        )
        if head and len(tail) > 1 and fmean(head) - fmean(tail) > math.log(MIN_BOLD_RATIO):
            # The change point with the greatest variance between the two parts is the likeliest.
            scores[index] = (fmean(head) - fmean(tail)) ** 2 * len(head) * len(tail)
            if words[index - 1].text.istitle() and words[index].text.islower() and index > 1:
                scores[index] *= 1.5
    return words[: max(scores, key=lambda index: scores[index], default=len(words))]


def find_name_words(line: Line) -> list[Word]:
    """Return the words of `line` before any description that is printed on the same line."""
    for index in range(1, min(len(line.words), MAX_INLINE_NAME_WORD_COUNT + 1)):
        if is_description_boundary(line.words[:index], line.words[index:]):
            return line.words[:index]
    return find_bold_prefix(line.words)


def is_catalog_dish(text: str) -> bool:
    """One word, such as "Pizza", does not count, as it can also be a heading or an ingredient."""
    food = load_catalog().find_food(text)
    return " " in text and food is not None and food.is_dish


def find_nearest_lines(line: Line, candidates: Sequence[Line]) -> list[Line]:
    """Styles are compared with nearby lines, since perspective and focus vary across a photo."""
    others = [other for other in candidates if other is not line]
    others.sort(
        key=lambda other: math.hypot(other.center_y - line.center_y, (other.left - line.left) / 3)
    )
    return others[:NEIGHBOR_COUNT]


def score_wording(text: str, is_lower_case_menu: bool) -> float:
    """Return a positive score if `text` is worded like a name, and a negative one if like prose."""
    word_count = len(text.split())
    return (
        0.5
        + 0.5 * menu_text.is_title_case(text)
        - 1.5 * (text[0].islower() and not is_lower_case_menu)
        - 3.0 * menu_text.has_description_start(text)
        - 1.0 * menu_text.is_unfinished(text)
        - 0.4 * min(5, word_count) * text.endswith((".", "!"))
        - 1.0 * min(2, text.count(","))
        - 0.5 * min(6, max(0, word_count - 5))
    )


def score_position(line: Line) -> float:
    """Return a positive score if `line` starts a paragraph, and a negative one if it continues."""
    if line.above is None:
        return 0.5
    score = -2.0 * (menu_text.is_unfinished(line.above.text) and not line.above.has_price)
    if line.below:
        pitch_ratio = (line.center_y - line.above.center_y) / (line.below.center_y - line.center_y)
        score += max(-0.5, min(1, 2 * math.log(pitch_ratio)))
    return score


def score_price(line: Line, body_lines: Sequence[Line]) -> float:
    """A price marks a name, except in menus that print it after the description."""
    if not line.has_price:
        return 0
    has_priced_body = any(other.has_price for other in body_lines)
    return 0.3 if has_priced_body and line.above and not line.above.has_price else 1.5


def score_emphasis(style: TextStyle, body_lines: Sequence[Line]) -> float:
    """Return a positive score if `style` stands out from `body_lines`, otherwise a negative one."""
    if not body_lines:
        return 0
    body_style = measure_style([word for line in body_lines for word in line.words[-4:]])
    score = max(-2, min(3, 2.5 * (compare_emphasis(style, body_style) - 0.55)))
    return score * min(1, len(body_lines) / 3)


def find_titles(lines: Sequence[Line]) -> dict[Line, list[Word]]:
    """Return the lines that start with a dish name or a heading, each with the words of it."""
    is_lower_case_menu = sum(line.text[0].islower() for line in lines) > 0.7 * len(lines)
    body_lines = [
        line
        for line in lines
        if score_wording(line.text, is_lower_case_menu) <= MAX_BODY_WORDING_SCORE
        and not menu_text.is_notice(line.text)
    ]
    titles = {}
    for line in lines:
        words = find_name_words(line)
        nearest_body_lines = find_nearest_lines(line, body_lines)
        score = (
            score_wording(join_word_texts(words), is_lower_case_menu)
            + score_position(line)
            + score_emphasis(measure_style(words), nearest_body_lines)
            + score_price(line, nearest_body_lines)
            + is_catalog_dish(join_word_texts(words))
        )
        if score > MIN_TITLE_SCORE and not menu_text.has_description_start(line.text):
            titles[line] = words
    return titles


def has_description(line: Line, titles: Container[Line]) -> bool:
    return line.below is not None and line.below not in titles


def is_set_as_heading(
    line: Line, neighbors: Sequence[Line], titles: dict[Line, list[Word]]
) -> bool:
    """Return whether `line` has no price and is larger than the dish names in `neighbors`."""
    if line.has_price or not neighbors:
        return False
    name_size = median(measure_style(titles[other]).font_size for other in neighbors)
    min_size_ratio = 1.6 if has_description(line, titles) else 1.25
    return measure_style(titles[line]).font_size > min_size_ratio * name_size


def find_headings(titles: dict[Line, list[Word]]) -> set[Line]:
    """Return the `titles` that name a section or the restaurant."""
    headings = {
        line
        for line, words in titles.items()
        if menu_text.is_heading(join_word_texts(words))
        # A dish can be worded like a heading: "Vegan breakfast".
        and not (line.has_price and has_description(line, titles))
    }
    names = [line for line in titles if line not in headings]
    for line in names:
        neighbors = find_nearest_lines(line, names)
        if is_set_as_heading(line, neighbors, titles) and not is_catalog_dish(line.text):
            headings.add(line)
    return headings
