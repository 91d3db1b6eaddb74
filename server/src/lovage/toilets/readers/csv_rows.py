"""Conversion of one CSV row."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial

from lovage.toilets.geometry import Position
from lovage.toilets.readers import values
from lovage.toilets.readers.coordinates import parse_point, parse_position
from lovage.toilets.readers.csv_columns import ColumnIndexes
from lovage.toilets.readers.results import SkippedRow, ToiletRecord


@dataclass(frozen=True)
class CsvRow:
    cells: Sequence[str]
    columns: ColumnIndexes

    def get_values(self, field: str) -> list[str]:
        # Spreadsheets omit trailing empty cells.
        indexes = self.columns.get(field, [])
        return [self.cells[index].strip() if index < len(self.cells) else "" for index in indexes]

    def get_value(self, field: str) -> str:
        return next(filter(None, self.get_values(field)), "")


def parse_row_position(row: CsvRow) -> Position:
    """Return the first valid position among the row's columns, or raise the first one's error."""
    parsers = []
    if "lat" in row.columns:
        parsers.append(partial(parse_position, row.get_value("lat"), row.get_value("lng")))
    parsers.extend(partial(parse_point, value) for value in row.get_values("point"))
    if "lng_lat" in row.columns:
        parsers.append(partial(parse_point, row.get_value("lng_lat"), is_lng_first=True))
    if "y" in row.columns:
        parsers.append(partial(parse_position, row.get_value("y"), row.get_value("x")))

    errors = []
    for parser in parsers:
        try:
            return parser()
        except ValueError as error:
            errors.append(error)
    raise errors[0]


def is_point(value: str) -> bool:
    try:
        parse_point(value)
    except ValueError:
        return False
    return True


def parse_row_name(row: CsvRow) -> str | None:
    for value in [*row.get_values("name"), *row.get_values("address")]:
        # A column called "location" holds a name in some files and a point in others.
        if (name := values.parse_name(value)) and not is_point(value):
            return name
    return None


def parse_row_fee(row: CsvRow) -> values.Fee:
    fee = values.parse_fee(row.get_value("fee"))
    is_free = values.parse_boolean(row.get_value("free"))
    return values.Fee(not is_free) if fee.has_fee is None and is_free is not None else fee


def convert_row(row: CsvRow) -> ToiletRecord | SkippedRow:
    """Raise ValueError if an open, public toilet has no valid position."""
    access = row.get_value("access")
    if values.is_private_access(access):
        return SkippedRow("private")
    has_closed_flag = values.parse_boolean(row.get_value("closed"))
    if has_closed_flag or values.is_closed_status(row.get_value("status")):
        return SkippedRow("closed")
    if values.is_closed_hours(row.get_value("hours")):
        return SkippedRow("closed according to its hours")

    position = parse_row_position(row)
    fee = parse_row_fee(row)
    has_customers_flag = values.parse_boolean(row.get_value("customers_only"))
    record = ToiletRecord(
        id="",
        lat=position.lat,
        lng=position.lng,
        name=parse_row_name(row),
        hours=values.parse_hours(row.get_value("hours")),
        has_fee=fee.has_fee,
        fee_amount=fee.amount,
        accessibility=values.parse_accessibility(row.get_value("accessibility")),
        is_customers_only=has_customers_flag or values.is_customer_access(access),
    )
    # A file's own ids are not unique across files, so the id is a digest of the content.
    digest = hashlib.sha256(repr(tuple(record)).encode()).hexdigest()
    return record._replace(id=f"csv/{digest[:20]}")
