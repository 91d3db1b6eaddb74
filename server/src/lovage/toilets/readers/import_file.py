"""Reads a file of any supported format, and accounts for each of its rows."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path

from lovage.toilets.readers.csv_file import read_csv
from lovage.toilets.readers.osm_pbf import read_osm_pbf
from lovage.toilets.readers.overpass import read_overpass_json
from lovage.toilets.readers.results import (
    RejectedRow,
    RowResult,
    SkippedRow,
    ToiletImportError,
    ToiletRecord,
)

OPENSTREETMAP_READERS = {".pbf": read_osm_pbf, ".json": read_overpass_json}
CSV_SUFFIXES = (".csv", ".tsv", ".txt")
PROGRESS_INTERVAL_ROWS = 5000


@dataclass
class ParsedFile:
    is_openstreetmap: bool
    row_count: int = 0
    toilets: dict[str, ToiletRecord] = field(default_factory=dict)
    skipped_counts: Counter[str] = field(default_factory=Counter)
    rejected_rows: list[RejectedRow] = field(default_factory=list)
    ignored_columns: list[str] = field(default_factory=list)

    def add_result(self, result: RowResult) -> None:
        self.row_count += 1
        if isinstance(result, RejectedRow):
            self.rejected_rows.append(result)
        elif isinstance(result, SkippedRow):
            self.skipped_counts[result.cause] += 1
        elif result.id in self.toilets:
            self.skipped_counts["duplicate"] += 1
        else:
            self.toilets[result.id] = result


def parse_file(path: Path, report_progress: Callable[[int], None] | None = None) -> ParsedFile:
    """Parse `path` by its suffix. `report_progress` receives the count of rows read so far."""
    suffix = path.suffix.lower()
    parsed_file = ParsedFile(is_openstreetmap=suffix in OPENSTREETMAP_READERS)
    if parsed_file.is_openstreetmap:
        results = OPENSTREETMAP_READERS[suffix](path)
    elif suffix in CSV_SUFFIXES:
        results, parsed_file.ignored_columns = read_csv(path)
    else:
        suffixes = ", ".join([*OPENSTREETMAP_READERS, *CSV_SUFFIXES])
        raise ToiletImportError(f"the file's suffix must be one of {suffixes}, got {suffix!r}")

    for result in results:
        parsed_file.add_result(result)
        if report_progress and parsed_file.row_count % PROGRESS_INTERVAL_ROWS == 0:
            report_progress(parsed_file.row_count)
    return parsed_file
