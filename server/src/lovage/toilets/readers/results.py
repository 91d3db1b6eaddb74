"""What a reader yields for a row, and the error for a file that cannot be imported."""

from dataclasses import dataclass
from typing import NamedTuple

from lovage.toilets.schemas import Accessibility


class ToiletImportError(Exception):
    """The file as a whole cannot be imported."""


class ToiletRecord(NamedTuple):
    """The fields are columns of the toilets table."""

    id: str
    lat: float
    lng: float
    name: str | None = None
    hours: str | None = None
    has_fee: bool | None = None
    fee_amount: str | None = None
    accessibility: Accessibility | None = None
    is_customers_only: bool = False


@dataclass(frozen=True)
class SkippedRow:
    """A valid row that is not a toilet open to the public."""

    cause: str


@dataclass(frozen=True)
class RejectedRow:
    """An invalid row. `reference` locates it in the file, as in "line 12" or "way/34"."""

    reference: str
    cause: str


RowResult = ToiletRecord | SkippedRow | RejectedRow
