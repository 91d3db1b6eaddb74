"""Assembly of recognised words into dishes."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

from lovage.foods.mentions import find_mentions
from lovage.snap_check import menu_text
from lovage.snap_check.dish_names import find_headings, find_name_words, find_titles
from lovage.snap_check.ocr import Word
from lovage.snap_check.text_lines import SEPARATORS, Line, build_lines
from lovage.snap_check.text_style import compare_emphasis, join_words, measure_style

MAX_SAME_STYLE_EMPHASIS = 0.5


@dataclass(frozen=True)
class Dish:
    name: str
    description: str = ""


@dataclass(eq=False)
class Paragraph:
    lines: list[Line]
    name_words: list[Word]
    has_title: bool

    @property
    def has_price(self) -> bool:
        return any(line.has_price for line in self.lines)

    @property
    def description_words(self) -> list[Word]:
        return [word for line in self.lines for word in line.words][len(self.name_words) :]


def has_name_style(paragraph: Paragraph, line: Line) -> bool:
    emphasis = compare_emphasis(measure_style(paragraph.name_words), line.style)
    return abs(emphasis) < MAX_SAME_STYLE_EMPHASIS


def is_wrapped_name(paragraph: Paragraph, line: Line) -> bool:
    """Return whether `line` is the second line of the paragraph's name."""
    if paragraph.description_words or not has_name_style(paragraph, line):
        return False
    is_unfinished = menu_text.is_unfinished(paragraph.lines[-1].text)
    return paragraph.has_title and (is_unfinished or line.text.startswith("&"))


def is_next_priced_entry(paragraph: Paragraph, line: Line) -> bool:
    """Detect lists such as "Hake, peas, mint 18", whose dishes have no separate name."""
    return (
        paragraph.has_price
        and line.has_price
        and has_name_style(paragraph, line)
        and not menu_text.has_description_start(line.text)
    )


def group_paragraphs(lines: Sequence[Line]) -> list[Paragraph]:
    titles = find_titles(lines)
    headings = find_headings(titles)
    paragraph_by_line: dict[Line, Paragraph] = {}
    for line in lines:
        if line in headings:
            continue
        paragraph = paragraph_by_line.get(line.above) if line.above else None
        if paragraph and is_wrapped_name(paragraph, line):
            paragraph.name_words = paragraph.name_words + find_name_words(line)
        elif not paragraph or line in titles or is_next_priced_entry(paragraph, line):
            paragraph = Paragraph([], find_name_words(line), has_title=line in titles)
        paragraph.lines.append(line)
        paragraph_by_line[line] = paragraph
    return list(dict.fromkeys(paragraph_by_line.values()))


def is_dish(paragraph: Paragraph, is_menu_titled: bool) -> bool:
    name = join_words(paragraph.name_words)
    if menu_text.is_notice(name) or menu_text.is_heading(name):
        return False
    if menu_text.has_description_start(name):
        return False
    has_food = bool(find_mentions(" ".join(line.text for line in paragraph.lines)))
    if not paragraph.has_title:
        return has_food and (paragraph.has_price or not is_menu_titled)
    if has_food or paragraph.has_price:
        return True
    # A dish that the catalog lacks is kept if it is clearly legible and within a column of text.
    first_line = paragraph.lines[0]
    confidence = fmean(word.confidence for word in paragraph.name_words)
    return confidence > 85 and bool(first_line.above or paragraph.description_words)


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


def parse_menu(words: Sequence[Word]) -> list[Dish]:
    """Return the distinct dishes that `words` list, in reading order."""
    paragraphs = group_paragraphs(build_lines(words))
    is_menu_titled = 2 * sum(paragraph.has_title for paragraph in paragraphs) > len(paragraphs)
    dishes = [
        Dish(
            name=menu_text.format_name(join_words(paragraph.name_words)),
            description=join_words(paragraph.description_words).lstrip(" ".join(SEPARATORS)),
        )
        for paragraph in sort_by_column([p for p in paragraphs if is_dish(p, is_menu_titled)])
    ]
    return list(dict.fromkeys(dishes))
