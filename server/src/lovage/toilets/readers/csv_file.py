"""The reader of CSV files."""

import csv
import io
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from typing import NamedTuple

from lovage.toilets.readers.csv_columns import ColumnIndexes, has_position_columns, match_columns
from lovage.toilets.readers.csv_rows import CsvRow, convert_row
from lovage.toilets.readers.results import RejectedRow, RowResult, ToiletImportError
from lovage.toilets.readers.text_file import read_text

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20


class Header(NamedTuple):
    line_number: int
    delimiter: str
    names: list[str]
    columns: ColumnIndexes


def find_header(lines: list[str]) -> Header:
    """Return the line and delimiter that give a position and the most recognised columns."""
    candidates = []
    for delimiter in DELIMITERS:
        leading_lines = lines[:MAX_HEADER_LINE_NUMBER]
        reader = csv.reader(leading_lines, delimiter=delimiter, skipinitialspace=True)
        # The wrong delimiter can make a field exceed the csv module's size limit.
        with suppress(csv.Error):
            for names in reader:
                if has_position_columns(columns := match_columns(names)):
                    candidates.append(Header(reader.line_num, delimiter, names, columns))
    if not candidates:
        first_line = lines[0].strip()[:200] if lines else ""
        raise ToiletImportError(
            "the header must have latitude and longitude columns, or a coordinates column,"
            f" got {first_line!r}"
        )
    return max(candidates, key=lambda header: len(header.columns))


def read_rows(lines: list[str], header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the cells of each non-empty row below `header`."""
    body = lines[header.line_number :]
    # Without `strict`, an unclosed quotation mark makes the rest of the file one cell.
    reader = csv.reader(body, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for cells in reader:
            if any(map(str.strip, cells)):
                yield line_number, cells
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        raise ToiletImportError(f"line {line_number}: invalid CSV quoting: {error}") from error


def convert_rows(lines: list[str], header: Header) -> Iterator[RowResult]:
    column_count = len(header.names)
    for line_number, cells in read_rows(lines, header):
        try:
            if any(map(str.strip, cells[column_count:])):
                raise ValueError(f"expected {column_count} cells, got {len(cells)}")
            yield convert_row(CsvRow(cells, header.columns))
        except ValueError as error:
            yield RejectedRow(f"line {line_number}", str(error))


class CsvContent(NamedTuple):
    results: Iterator[RowResult]
    ignored_columns: list[str]


def read_csv(path: Path) -> CsvContent:
    lines = io.StringIO(read_text(path), newline="").readlines()
    header = find_header(lines)
    used_indexes = {index for indexes in header.columns.values() for index in indexes}
    ignored_columns = [
        name for index, name in enumerate(header.names) if name and index not in used_indexes
    ]
    return CsvContent(convert_rows(lines, header), ignored_columns)
