import lzma
import shutil

import pytest

from lovage.toilets.bundled_data import (
    BUNDLED_DIRECTORY,
    LOCALITIES_FILE_NAME,
    STATIONS_FILE_NAME,
    read_localities,
    seed_bundled_data,
)
from lovage.toilets.readers.import_file import parse_file
from lovage.toilets.readers.results import ToiletRecord


@pytest.fixture
def run_seed(app, tmp_path):
    """Seed the bundled stations and one locality, since all localities take seconds to load."""
    shutil.copy(BUNDLED_DIRECTORY / STATIONS_FILE_NAME, tmp_path)

    def seed_directory(locality_name="Berlin"):
        header = "name,region,country,latitude,longitude,population,aliases"
        text = f"{header}\n{locality_name},,Germany,52.52,13.41,3400000,\n"
        (tmp_path / LOCALITIES_FILE_NAME).write_bytes(lzma.compress(text.encode()))
        with app.app_context():
            return seed_bundled_data(tmp_path)

    return seed_directory


def test_every_bundled_station_is_importable():
    parsed_file = parse_file(BUNDLED_DIRECTORY / STATIONS_FILE_NAME)

    assert len(parsed_file.toilets) == parsed_file.row_count == 665


def test_every_bundled_locality_is_valid():
    validity = {
        bool(place.name and place.country) and abs(place.lat) <= 90 and abs(place.lng) <= 180
        for place in read_localities(BUNDLED_DIRECTORY / LOCALITIES_FILE_NAME)
    }

    assert validity == {True}


def test_seed_serves_stations_with_their_credit(user, run_seed):
    run_seed()

    body = user.get("/toilets?lat=52.525&lng=13.369").json

    assert body["items"][0]["name"] == "Berlin Hauptbahnhof"
    assert body["credits"][0]["text"] == "Deutsche Bahn (CC BY 4.0)"


def test_second_seed_loads_nothing(run_seed):
    run_seed()

    assert run_seed() == []


def test_seed_reloads_only_changed_file(run_seed):
    run_seed()

    assert run_seed(locality_name="Mitte") == [LOCALITIES_FILE_NAME]


def test_seed_adds_locality_to_previously_imported_toilet(user, store_toilets, run_seed):
    store_toilets([ToiletRecord("1", 52.52, 13.4, "Lustgarten")])

    run_seed()

    assert user.get("/places?query=lustgarten").json["items"][0]["locality"] == "Berlin"
