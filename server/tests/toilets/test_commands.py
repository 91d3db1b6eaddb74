import json
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from lovage.database import db
from lovage.toilets.models import Toilet
from lovage.toilets.place_index import PlaceRecord

MARKET = "Market,51.5,-0.1,open"
PARK = "Park,51.501,-0.1,open"
HARBOR = "Harbour,-33.86,151.2,open"


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["toilets", *map(str, arguments)])


@pytest.fixture
def import_rows(run_command, write_file):
    def import_csv(rows, *options):
        path = write_file("city.csv", "\n".join(["name,lat,lng,status", *rows]))
        return run_command("import", path, *options)

    return import_csv


def list_names(app):
    with app.app_context():
        return sorted(db.session.scalars(select(Toilet.name)))


def test_import_accounts_for_every_row(import_rows):
    result = import_rows([MARKET, "Pier,51.6,-0.1,closed", MARKET, "Depot,,-0.1,open"])

    assert result.stdout.splitlines() == [
        "rejected line 5: latitude is empty",
        "skipped 1: closed",
        "skipped 1: duplicate",
        "4 rows: 1 imported, 2 skipped, 1 rejected",
    ]


def test_import_prints_progress(import_rows, monkeypatch):
    monkeypatch.setattr("lovage.toilets.readers.import_file.PROGRESS_INTERVAL_ROWS", 2)

    assert "read 2 rows" in import_rows([MARKET, PARK, HARBOR]).stderr


@pytest.mark.parametrize("options", [[], ["--name", "copy"]])
def test_rerun_adds_no_duplicates(app, import_rows, options):
    import_rows([MARKET, PARK])

    result = import_rows([MARKET, PARK], *options)

    assert (result.exit_code, list_names(app)) == (0, ["Market", "Park"])


def test_rerun_deletes_toilet_that_has_closed(app, import_rows):
    import_rows([MARKET, PARK])

    import_rows([MARKET, PARK.replace("open", "closed")])

    assert list_names(app) == ["Market"]


def test_import_keeps_other_datasets(app, import_rows):
    import_rows([MARKET])

    import_rows([HARBOR], "--name", "sydney")

    assert list_names(app) == ["Harbour", "Market"]


@pytest.mark.parametrize(
    ("rows", "expected_cause"),
    [
        ([], "none of 0 rows is a usable toilet"),
        ([PARK, '"Pier,51.5,-0.1,open', MARKET], "line 3: invalid CSV quoting"),
        ([HARBOR], "covers 0% of the area of dataset 'city.csv'"),
    ],
)
def test_failed_import_changes_nothing(app, import_rows, rows, expected_cause):
    import_rows([MARKET])

    result = import_rows(rows)

    assert expected_cause in result.stderr
    assert (result.exit_code, list_names(app)) == (1, ["Market"])


def test_failure_while_writing_changes_nothing(app, import_rows, monkeypatch):
    import_rows([MARKET])
    monkeypatch.setattr("lovage.toilets.datasets.index_named_toilets", Mock(side_effect=OSError))

    result = import_rows([PARK])

    assert (type(result.exception), list_names(app)) == (OSError, ["Market"])


def test_force_replaces_dataset_of_another_area(app, import_rows):
    import_rows([MARKET])

    import_rows([HARBOR], "--force")

    assert list_names(app) == ["Harbour"]


def test_import_rejects_swapped_axes(import_rows, store_localities):
    store_localities([PlaceRecord("London", 51.51, -0.13)])

    assert "appear to be swapped" in import_rows(["Market,-0.1,51.5,open"]).stderr


def test_rerun_keeps_credit(user, import_rows):
    import_rows([MARKET], "--credit", "City (OGL)", "--credit-url", "https://example.com")

    import_rows([MARKET])

    credits = user.get("/toilets?lat=51.5&lng=-0.1").json["credits"]
    assert credits == [{"text": "City (OGL)", "url": "https://example.com"}]


def test_openstreetmap_file_is_credited_by_default(run_command, write_file):
    node = {"type": "node", "id": 1, "lat": 1, "lon": 2, "tags": {"amenity": "toilets"}}

    run_command("import", write_file("export.json", json.dumps({"elements": [node]})))

    assert "© OpenStreetMap contributors (ODbL)" in run_command("list").stdout


def test_import_names_unsupported_suffix(run_command, write_file):
    assert "got '.xlsx'" in run_command("import", write_file("city.xlsx", "")).stderr


def test_list_prints_toilet_count(import_rows, run_command):
    import_rows([MARKET, PARK])

    assert run_command("list").stdout.startswith("city.csv\t2 toilets\t")


def test_remove_deletes_only_named_dataset(app, import_rows, run_command):
    import_rows([MARKET])
    import_rows([HARBOR], "--name", "sydney")

    run_command("remove", "sydney")

    assert list_names(app) == ["Market"]


def test_remove_rejects_unknown_name(run_command):
    assert "no imported dataset has name 'rome'" in run_command("remove", "rome").stderr
