import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lovage.toilets.readers.import_file import parse_file
from lovage.toilets.readers.results import RejectedRow, ToiletImportError

HEADER = ["name", "latitude", "longitude", "hours", "fee", "wheelchair", "access", "status"]
ROWS = [
    ["Café Müller", "52.5201", "13.4049", "Mo 8-18; Su off", "no", "yes", "customers", "open"],
    ['The "Old" Market, north', "51.5074", "-0.1278", "Mon\nTue", "£0.50", "limited", "", ""],
    ["São Bento", "41.1456", "-8.6104", "", "€1", "no", "public", "open"],
]


def format_csv(rows, **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue()


@pytest.fixture(scope="module")
def parse_csv(write_file):
    return lambda text, encoding="utf-8": parse_file(write_file("toilets.csv", text, encoding))


@pytest.mark.parametrize(
    "text",
    [
        "LAT,LON\n48.85,2.35",
        "Longitude (WGS84),Latitude (WGS84)\n2.35,48.85",
        "Breitengrad;Längengrad\n48,85;2,35",
        "geo_lat,geo_long\n48.85,2.35",
        "SiteLatitude,location.longitude\n48.85,2.35",
        'lat_lng\n"48.85, 2.35"',
        "X,Y\n2.35,48.85",
        "id;geo_point_2d\n1;48.85, 2.35",
        'lon_lat\n"2.35, 48.85"',
        "x,y,the_geom\n652300,6861300,POINT (2.35 48.85)",
        'lat,lng,location\n,,"(48.85, 2.35)"',
        "lat,lng,name,hours\n48.85,2.35",
    ],
)
def test_column_layout_gives_position(parse_csv, text):
    [toilet] = parse_csv(text).toilets.values()

    assert (toilet.lat, toilet.lng) == (48.85, 2.35)


@pytest.mark.parametrize(
    ("column", "value", "field", "expected"),
    [
        ("Facility Name", "Pier", "name", "Pier"),
        ("adresse", "2 rue Haute", "name", "2 rue Haute"),
        ("location", "Pier", "name", "Pier"),
        ("location", "POINT (2.5 1.5)", "name", None),
        ("Öffnungszeiten", "8-18", "hours", "8-18"),
        ("PaymentRequired", "True", "has_fee", True),
        ("free", "yes", "has_fee", False),
        ("acces_pmr", "Oui", "accessibility", "full"),
        ("access", "Customers only", "is_customers_only", True),
        ("customers_only", "yes", "is_customers_only", True),
    ],
)
def test_column_sets_field(parse_csv, column, value, field, expected):
    [toilet] = parse_csv(f"lat,lng,{column}\n1.5,2.5,{value}").toilets.values()

    assert getattr(toilet, field) == expected


@pytest.mark.parametrize(
    ("column", "value", "expected_cause"),
    [
        ("access", "Private", "private"),
        ("statut", "Hors service", "closed"),
        ("is_closed", "TRUE", "closed"),
        ("hours", "Currently closed", "closed according to its hours"),
    ],
)
def test_unavailable_toilet_is_skipped(parse_csv, column, value, expected_cause):
    assert parse_csv(f"lat,lng,{column}\n1,2,{value}").skipped_counts == {expected_cause: 1}


def test_unrecognized_columns_are_reported(parse_csv):
    assert parse_csv("lat,lng,Showers\n1,2,yes").ignored_columns == ["Showers"]


def test_row_with_extra_cell_is_rejected(parse_csv):
    parsed_file = parse_csv("name,lat,lng\nPier,4,51.5,-0.1")

    assert parsed_file.rejected_rows == [RejectedRow("line 2", "expected 3 cells, got 4")]


def test_line_number_counts_title_empty_and_continuation_lines(parse_csv):
    parsed_file = parse_csv('Toilets\nname,lat,lng\n"Town\nHall",1,2\n\nPier,,2')

    assert parsed_file.rejected_rows == [RejectedRow("line 6", "latitude is empty")]


@pytest.mark.parametrize("text", ["", "name,easting,northing\nPier,530100,180250"])
def test_file_without_position_columns_fails(parse_csv, text):
    with pytest.raises(ToiletImportError, match="must have latitude and longitude columns"):
        parse_csv(text)


@given(
    column_order=st.permutations(range(len(HEADER))),
    convert_case=st.sampled_from([str.lower, str.upper, str.title]),
    preamble=st.sampled_from(["", "sep=,\n", "Public toilets, 2026\n\n"]),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    dialect=st.fixed_dictionaries(
        {
            "delimiter": st.sampled_from(",;\t|"),
            "lineterminator": st.sampled_from(["\n", "\r\n", "\n\n"]),
            "quoting": st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
        }
    ),
)
def test_resaved_file_gives_same_toilets(
    parse_csv, column_order, convert_case, preamble, encoding, dialect
):
    expected_toilets = parse_csv(format_csv([HEADER, *ROWS])).toilets
    table = [list(map(convert_case, HEADER)), *ROWS]
    text = format_csv([[row[index] for index in column_order] for row in table], **dialect)

    assert len(expected_toilets) == len(ROWS)
    assert parse_csv(preamble + text, encoding).toilets == expected_toilets


@given(letters=st.text(st.characters(categories=["L"]), min_size=1, max_size=30))
def test_utf8_name_is_preserved(parse_csv, letters):
    [toilet] = parse_csv(f"name,lat,lng\nPier {letters},1,2").toilets.values()

    assert toilet.name == f"Pier {letters}"


@given(rows=st.lists(st.lists(st.text(max_size=8) | st.floats().map(str), max_size=9), max_size=8))
def test_arbitrary_rows_are_all_accounted_for(parse_csv, rows):
    parsed_file = parse_csv(format_csv([HEADER, *(["Pier", *cells] for cells in rows)]))

    counts = [len(parsed_file.toilets), len(parsed_file.rejected_rows)]
    assert sum(counts) + parsed_file.skipped_counts.total() == len(rows)
