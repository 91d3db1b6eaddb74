"""Classification of a menu's lines as dish names, headings or body text."""

import math
from collections.abc import Sequence

from lovage.snap_check import menu_text
from lovage.snap_check.ocr import Word
from lovage.snap_check.text_lines import SEPARATORS, Line
from lovage.snap_check.text_style import TextStyle, compare_emphasis, join_words, measure_style

NEIGHBOR_COUNT = 7
MIN_BOLD_RATIO = 1.22


def has_style_change(head: Sequence[Word], tail: Sequence[Word]) -> bool:
    """Return whether `tail` is set as a description that follows the name `head` on its line."""
    head_text, tail_text = join_words(head), join_words(tail)
    if len(tail) < 2 or menu_text.count_letters(head_text) < 4:
        return False
    if head_text.isupper() and not menu_text.is_upper_case(tail_text):
        return any(character.islower() for character in tail_text[:3])
    is_bold = measure_style(head).stroke_width > MIN_BOLD_RATIO * measure_style(tail).stroke_width
    return is_bold and head[-1].stroke_width > MIN_BOLD_RATIO * measure_style(tail[:2]).stroke_width


def find_name_words(line: Line) -> list[Word]:
    """Return the words of `line` before any description that is printed on the same line."""
    for index in range(1, len(line.words)):
        head, tail = line.words[:index], line.words[index:]
        has_separator = (
            head[-1].text[-1] in SEPARATORS or tail[0].text[0] in SEPARATORS | {"("}
        ) and menu_text.count_letters(join_words(head)) >= 3
        if has_separator or has_style_change(head, tail):
            return head
    return line.words


def find_nearest_lines(line: Line, candidates: Sequence[Line]) -> list[Line]:
    """Styles are compared with nearby lines, since perspective and focus vary across a photo."""
    others = [other for other in candidates if other is not line]
    others.sort(
        key=lambda other: math.hypot(other.center_y - line.center_y, (other.left - line.left) / 3)
    )
    return others[:NEIGHBOR_COUNT]


def score_wording(text: str) -> float:
    """Return a positive score if `text` is worded like a name, and a negative one if like prose."""
    word_count = len(text.split())
    return (
        0.5
        + 0.5 * menu_text.is_title_case(text)
        - 1.5 * text[0].islower()
        - 3.0 * menu_text.has_description_start(text)
        - 1.0 * (menu_text.is_unfinished(text) or text[-1] in ".!")
        - 1.0 * min(2, text.count(","))
        - 0.5 * min(6, max(0, word_count - 5))
    )


def score_position(line: Line) -> float:
    """Return a positive score if `line` starts a paragraph, and a negative one if it continues."""
    if line.above is None:
        return 0.5
    if menu_text.is_unfinished(line.above.text) and not line.above.has_price:
        return -1.5
    if line.below is None:
        return 0
    pitch_ratio = (line.center_y - line.above.center_y) / (line.below.center_y - line.center_y)
    return max(-1, min(1, 2 * math.log(pitch_ratio)))


def score_emphasis(style: TextStyle, body_lines: Sequence[Line]) -> float:
    """Return a positive score if `style` stands out from `body_lines`, otherwise a negative one."""
    if not body_lines:
        return 0
    body_style = measure_style([word for line in body_lines for word in line.words[-4:]])
    score = max(-2, min(3, 2.5 * (compare_emphasis(style, body_style) - 0.55)))
    return score * min(1, len(body_lines) / 3)


def find_titles(lines: Sequence[Line]) -> dict[Line, list[Word]]:
    """Return the lines that start with a dish name or a heading, each with the words of it."""
    body_lines = [line for line in lines if score_wording(line.text) <= -0.5]
    titles = {}
    for line in lines:
        words = find_name_words(line)
        score = (
            score_wording(join_words(words))
            + score_position(line)
            + score_emphasis(measure_style(words), find_nearest_lines(line, body_lines))
            + 1.5 * line.has_price
        )
        if score > 0.5 and not menu_text.has_description_start(line.text):
            titles[line] = words
    return titles


def find_headings(titles: dict[Line, list[Word]]) -> set[Line]:
    """Return the `titles` that name a section or the restaurant."""
    headings = {line for line, words in titles.items() if menu_text.is_heading(join_words(words))}
    names = [line for line in titles if line not in headings]
    for line in names:
        neighbors = find_nearest_lines(line, names)
        if line.has_price or not neighbors:
            continue
        name_style = measure_style([word for other in neighbors for word in titles[other]])
        has_description = line.below is not None and line.below not in titles
        max_emphasis = 2 if has_description else 1
        if compare_emphasis(measure_style(titles[line]), name_style) > max_emphasis:
            headings.add(line)
    return headings
