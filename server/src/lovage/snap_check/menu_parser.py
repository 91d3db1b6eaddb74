"""Assembly of recognised words into dishes."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

from lovage.foods.mentions import find_mentions
from lovage.schemas import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from lovage.snap_check import menu_text
from lovage.snap_check.menu_text import SEPARATORS
from lovage.snap_check.ocr import LEGIBLE_CONFIDENCE, Word
from lovage.snap_check.paragraphs import Paragraph, group_paragraphs
from lovage.snap_check.text_lines import build_lines
from lovage.snap_check.text_style import join_word_texts

MIN_PRICED_NAME_CONFIDENCE = 60


@dataclass(frozen=True)
class Dish:
    name: str
    description: str = ""


def is_dish(paragraph: Paragraph, is_described_menu: bool) -> bool:
    name = join_word_texts(paragraph.name_words)
    if menu_text.is_section_note(name) or menu_text.has_description_start(name):
        return False
    has_food = bool(find_mentions(paragraph.text))
    if has_food and paragraph.has_price:
        return True
    if menu_text.is_heading(name) or menu_text.is_notice(name):
        return False
    if not paragraph.has_title:
        # Where dishes have descriptions, this is the rest of one whose name is out of the frame.
        return has_food and not is_described_menu
    if has_food:
        return True
    # A dish that the catalog lacks is kept if it is legible, and priced or within a column of text.
    confidence = fmean(word.confidence for word in paragraph.name_words)
    if paragraph.has_price:
        return confidence > MIN_PRICED_NAME_CONFIDENCE
    is_in_column = bool(paragraph.lines[0].above or paragraph.description_words)
    return confidence >= LEGIBLE_CONFIDENCE and is_in_column


def sort_by_column(paragraphs: Sequence[Paragraph]) -> list[Paragraph]:
    """Return `paragraphs` in reading order: down each column, from left to right."""
    columns: list[list[Paragraph]] = []
    for paragraph in sorted(paragraphs, key=lambda paragraph: paragraph.lines[0].left):
        if columns and paragraph.lines[0].left < columns[-1][-1].name_words[-1].right:
            columns[-1].append(paragraph)
        else:
            columns.append([paragraph])
    return [
        paragraph
        for column in columns
        for paragraph in sorted(column, key=lambda paragraph: paragraph.lines[0].center_y)
    ]


def build_dish(paragraph: Paragraph) -> Dish:
    name = menu_text.format_name(join_word_texts(paragraph.name_words))
    description = join_word_texts(paragraph.description_words).lstrip(" ".join(SEPARATORS))
    description = "\n".join(filter(None, [description, paragraph.section_note]))
    return Dish(name[:MAX_NAME_LENGTH], description[:MAX_NOTE_LENGTH])


def parse_menu(words: Sequence[Word]) -> list[Dish]:
    """Return the distinct dishes that `words` list, in reading order."""
    paragraphs = group_paragraphs(build_lines(words))
    described_count = sum(
        paragraph.has_title for paragraph in paragraphs if paragraph.description_words
    )
    is_described_menu = described_count > len(paragraphs) / 4
    paragraphs = [paragraph for paragraph in paragraphs if is_dish(paragraph, is_described_menu)]
    return list(dict.fromkeys(build_dish(paragraph) for paragraph in sort_by_column(paragraphs)))
