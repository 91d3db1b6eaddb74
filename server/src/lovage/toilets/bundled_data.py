"""Loads the files in content/toilets into the database."""

import csv
import hashlib
import lzma
from collections.abc import Iterator
from pathlib import Path

from sqlalchemy import delete, select

from lovage.content import CONTENT_DIRECTORY
from lovage.database import db
from lovage.toilets.credits import DEUTSCHE_BAHN_CREDIT, GEONAMES_CREDIT
from lovage.toilets.datasets import lock_datasets, replace_dataset
from lovage.toilets.models import Place, ToiletDataset
from lovage.toilets.place_index import PlaceRecord, insert_places
from lovage.toilets.readers.import_file import parse_file

BUNDLED_DIRECTORY = CONTENT_DIRECTORY / "toilets"
LOCALITIES_FILE_NAME = "localities.csv.xz"
STATIONS_FILE_NAME = "german_stations.csv"


def read_localities(path: Path) -> Iterator[PlaceRecord]:
    with lzma.open(path, "rt", encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            yield PlaceRecord(
                name=row["name"],
                lat=float(row["latitude"]),
                lng=float(row["longitude"]),
                region=row["region"] or None,
                country=row["country"],
                population=int(row["population"]),
                aliases=row["aliases"].split("|"),
            )


def compute_checksum(path: Path) -> str:
    return hashlib.sha256(path.read_bytes()).hexdigest()


def load_localities(path: Path) -> None:
    # Toilets' places name their nearest locality, so replace_dataset rebuilds those too.
    db.session.execute(delete(Place))
    insert_places(read_localities(path))
    replace_dataset(path.name, GEONAMES_CREDIT, toilets=[], checksum=compute_checksum(path))


def load_stations(path: Path) -> None:
    toilets = parse_file(path).toilets.values()
    replace_dataset(path.name, DEUTSCHE_BAHN_CREDIT, toilets, compute_checksum(path))


def seed_bundled_data(directory: Path = BUNDLED_DIRECTORY) -> list[str]:
    """Load and commit the files in `directory` that are new or changed, and return their names."""
    lock_datasets()
    stored_checksums = set(db.session.scalars(select(ToiletDataset.checksum)))
    loaders = {LOCALITIES_FILE_NAME: load_localities, STATIONS_FILE_NAME: load_stations}
    file_names = [
        name for name in loaders if compute_checksum(directory / name) not in stored_checksums
    ]
    for name in file_names:
        loaders[name](directory / name)
    db.session.commit()
    return file_names
