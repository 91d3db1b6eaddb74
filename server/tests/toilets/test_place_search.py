import pytest

from lovage.toilets.place_index import PlaceRecord
from lovage.toilets.readers.results import ToiletRecord

LOCALITIES = [
    PlaceRecord("Paris", 33.66, -95.56, "Texas", "United States", population=25_000),
    PlaceRecord("Paris", 48.85, 2.35, "Île-de-France", "France", population=2_000_000),
    PlaceRecord("Köln", 50.93, 6.95, country="Germany", population=1_000_000, aliases=["Cologne"]),
    PlaceRecord("Gießen", 50.59, 8.68, country="Germany", population=90_000),
    PlaceRecord("Łódź", 51.77, 19.47, country="Poland", population=660_000),
    PlaceRecord("York", 53.96, -1.08, "England", "United Kingdom", population=150_000),
    PlaceRecord("New York City", 40.71, -74.01, country="United States", population=8_000_000),
    PlaceRecord("St Albans", 51.75, -0.33, "England", "United Kingdom", population=80_000),
    PlaceRecord("King's Lynn", 52.75, 0.4, "England", "United Kingdom", population=45_000),
]


@pytest.fixture(autouse=True)
def store_default_localities(store_localities):
    store_localities(LOCALITIES)


def get_places(user, query, **parameters):
    return user.get("/places", query_string={"query": query, **parameters})


def list_field(user, query, field, **parameters):
    return [item[field] for item in get_places(user, query, **parameters).json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        pytest.param(" KOLN ", "Köln", id="case and accent"),
        pytest.param("Ko\u0308ln", "Köln", id="combining accent"),
        pytest.param("giessen", "Gießen", id="ligature"),
        pytest.param("lodz", "Łódź", id="stroke"),
        pytest.param("king’s-lynn", "King's Lynn", id="punctuation"),
        pytest.param("cologne", "Köln", id="alias"),
        pytest.param("new y", "New York City", id="prefix"),
        pytest.param("saint albans", "St Albans", id="abbreviation"),
        pytest.param("york, UK", "York", id="country"),
        pytest.param("lodz:* & !(", "Łódź", id="tsquery operators"),
    ],
)
def test_query_form_matches_place(user, query, expected_name):
    assert list_field(user, query, "name") == [expected_name]


def test_exact_match_ranks_above_larger_partial_match(user):
    assert list_field(user, "york", "name") == ["York", "New York City"]


def test_phrase_match_ranks_above_larger_scattered_match(user, store_localities):
    store_localities(
        [
            PlaceRecord(
                "Buffalo", 42.9, -78.9, "New York", population=250_000, aliases=["New Amsterdam"]
            ),
            PlaceRecord("West New York", 40.8, -74, "New Jersey", population=50_000),
        ]
    )

    assert list_field(user, "new york", "name") == ["New York City", "West New York", "Buffalo"]


def test_name_prefix_ranks_above_region_prefix(user, store_localities, store_toilets):
    store_localities([PlaceRecord("Berlin", 44.5, -71.2, "New Hampshire", population=9000)])
    store_toilets([ToiletRecord("1", 52.5, 13.4, "Berlin Hauptbahnhof")])

    assert list_field(user, "berlin h", "name") == ["Berlin Hauptbahnhof", "Berlin"]


def test_namesakes_are_ordered_by_population(user):
    assert list_field(user, "paris", "country") == ["France", "United States"]


def test_region_selects_namesake(user):
    assert list_field(user, "paris texas", "region") == ["Texas"]


def test_limit_keeps_best_matches(user):
    assert list_field(user, "paris", "country", limit=1) == ["France"]


@pytest.mark.parametrize("query", ["england", "%", "atlantis"])
def test_query_without_name_match_returns_no_items(user, query):
    assert list_field(user, query, "name") == []


@pytest.mark.parametrize("query", ["", "  ", "a" * 201, "a\0"])
def test_invalid_query_returns_422(user, query):
    assert get_places(user, query).status_code == 422


def test_named_toilet_has_context_of_nearest_locality(user, store_toilets):
    store_toilets([ToiletRecord("1", 53.95, -1.09, "Rowntree Park")])

    [item] = get_places(user, "rowntree").json["items"]

    assert (item["kind"], item["locality"], item["region"]) == ("toilet", "York", "England")


def test_remote_toilet_has_no_locality(user, store_toilets):
    store_toilets([ToiletRecord("1", -25, 131, "Sunset Viewing Area")])

    assert list_field(user, "sunset", "locality") == [None]


def test_toilets_with_one_name_appear_once_per_locality(user, store_toilets):
    positions = [(53.95, -1.09), (53.951, -1.09), (52.75, 0.41)]
    store_toilets([ToiletRecord(str(lat), lat, lng, "Market") for lat, lng in positions])

    assert sorted(list_field(user, "market", "locality")) == ["King's Lynn", "York"]


def test_credits_include_source_of_matched_toilet(user, store_toilets):
    store_toilets([ToiletRecord("1", 53.95, -1.09, "Market")], credit="City of York")

    credits = get_places(user, "market").json["credits"]

    assert [credit["text"] for credit in credits] == ["GeoNames (CC BY 4.0)", "City of York"]
