"""Grouping of a menu's lines into paragraphs: a name and the description that follows it."""

from collections.abc import Container, Sequence
from dataclasses import dataclass

from lovage.foods.mentions import find_mentions
from lovage.snap_check import menu_text
from lovage.snap_check.dish_names import (
    find_headings,
    find_name_words,
    find_titles,
    has_description,
)
from lovage.snap_check.ocr import Word
from lovage.snap_check.text_lines import Line
from lovage.snap_check.text_style import compare_emphasis, measure_style

MAX_SAME_STYLE_EMPHASIS = 0.6
MAX_WRAPPED_NAME_PITCH_EMS = 1.4
MIN_ENTRY_PITCH_EMS = 1.7


@dataclass(eq=False)
class Paragraph:
    lines: list[Line]
    name_words: list[Word]
    has_title: bool
    section_note: str

    @property
    def text(self) -> str:
        return " ".join(line.text for line in self.lines)

    @property
    def has_price(self) -> bool:
        return any(line.has_price for line in self.lines)

    @property
    def description_words(self) -> list[Word]:
        return [word for line in self.lines for word in line.words][len(self.name_words) :]


def has_name_style(paragraph: Paragraph, line: Line) -> bool:
    emphasis = compare_emphasis(measure_style(paragraph.name_words), line.style)
    return abs(emphasis) < MAX_SAME_STYLE_EMPHASIS


def measure_pitch_ems(paragraph: Paragraph, line: Line) -> float:
    return (line.center_y - paragraph.lines[-1].center_y) / line.style.font_size


def is_wrapped_name(paragraph: Paragraph, line: Line, titles: Container[Line]) -> bool:
    """Return whether `line` continues the paragraph's name."""
    if (
        not paragraph.has_title
        or paragraph.description_words
        or not has_name_style(paragraph, line)
    ):
        return False
    if paragraph.has_price and line.has_price:
        return False
    if menu_text.is_unfinished(paragraph.text) or line.text.startswith("&"):
        return True
    # Two close lines that share one price and one description are one name.
    return (
        line in titles
        and (paragraph.has_price or line.has_price)
        and has_description(line, titles)
        and measure_pitch_ems(paragraph, line) < MAX_WRAPPED_NAME_PITCH_EMS
    )


def is_next_entry(paragraph: Paragraph, line: Line) -> bool:
    """Detect lists of dishes with no separate name, such as "Hake, peas, mint"."""
    if menu_text.has_description_start(line.text) or not has_name_style(paragraph, line):
        return False
    if paragraph.has_price:
        return line.has_price
    return measure_pitch_ems(paragraph, line) > MIN_ENTRY_PITCH_EMS


def is_row_continuation(
    line: Line, row_paragraph: Paragraph, upper_paragraph: Paragraph | None
) -> bool:
    """Return whether the body text `line` belongs to the dish on its left, not the one above."""
    if not row_paragraph.has_title:
        return False
    if upper_paragraph:
        return upper_paragraph.lines[0].left < row_paragraph.name_words[-1].right
    gap = line.left - row_paragraph.lines[-1].right
    return gap < 2 * line.style.font_size or (
        len(row_paragraph.lines) == 1 and not row_paragraph.has_price
    )


def get_section_note(paragraph: Paragraph) -> str:
    """Return the note, such as "All served with onion rings", that later dishes inherit."""
    return paragraph.text if menu_text.is_section_note(paragraph.text) else paragraph.section_note


def sort_by_row(lines: Sequence[Line]) -> list[Line]:
    def get_position(line: Line) -> tuple[float, int]:
        row_center_y = get_position(line.previous)[0] if line.previous else line.center_y
        return max(row_center_y, line.center_y), line.left

    return sorted(lines, key=get_position)


def group_paragraphs(lines: Sequence[Line]) -> list[Paragraph]:
    titles = find_titles(lines)
    headings = find_headings(titles)
    paragraph_by_line: dict[Line | None, Paragraph] = {}
    for line in sort_by_row(lines):
        if line in headings or (menu_text.is_notice(line.text) and not find_mentions(line.text)):
            continue
        paragraph = paragraph_by_line.get(line.above)
        row_paragraph = paragraph_by_line.get(line.previous)
        if (
            row_paragraph
            and line not in titles
            and is_row_continuation(line, row_paragraph, paragraph)
        ):
            paragraph = row_paragraph
        elif paragraph and is_wrapped_name(paragraph, line, titles):
            paragraph.name_words = paragraph.name_words + find_name_words(line)
        elif not paragraph or line in titles or is_next_entry(paragraph, line):
            section_note = get_section_note(paragraph) if paragraph else ""
            paragraph = Paragraph([], find_name_words(line), line in titles, section_note)
        paragraph.lines.append(line)
        paragraph_by_line[line] = paragraph
    return list(dict.fromkeys(paragraph_by_line.values()))
