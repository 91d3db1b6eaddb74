import math

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from lovage.toilets.geometry import EARTH_RADIUS_METERS, Position, round_position
from lovage.toilets.nearest import find_nearest_toilets
from lovage.toilets.readers.results import ToiletRecord

METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)
ORIGIN = {"lat": 51.5, "lng": 0}


def build_toilet(meters_north, **fields):
    lat = ORIGIN["lat"] + meters_north / METERS_PER_DEGREE
    return ToiletRecord(f"test/{meters_north}", lat, ORIGIN["lng"], **fields)


def get_toilets(user, **query):
    return user.get("/toilets", query_string=ORIGIN | query)


def get_distances(user, **query):
    return [item["distance"] for item in get_toilets(user, **query).json["items"]]


def test_toilets_returns_details_to_free_user(user, store_toilets):
    details = {"hours": "24/7", "has_fee": True, "fee_amount": "50p", "accessibility": "limited"}
    toilet = build_toilet(120, name="Market", is_customers_only=True, **details)
    store_toilets([toilet])

    assert get_toilets(user).json["items"] == [
        {
            "id": toilet.id,
            "name": "Market",
            "lat": toilet.lat,
            "lng": toilet.lng,
            "distance": 120,
            "hours": "24/7",
            "hasFee": True,
            "feeAmount": "50p",
            "accessibility": "limited",
            "isCustomersOnly": True,
        }
    ]


@pytest.mark.parametrize(
    ("is_customers_only", "expected_name"), [(False, "Public toilet"), (True, "Toilet")]
)
def test_unnamed_toilet_has_default_name(user, store_toilets, is_customers_only, expected_name):
    store_toilets([build_toilet(10, is_customers_only=is_customers_only)])

    assert get_toilets(user).json["items"][0]["name"] == expected_name


def test_default_limit_returns_nearest_20_in_order(user, store_toilets):
    store_toilets([build_toilet(meters) for meters in range(300, 0, -10)])

    assert get_distances(user) == list(range(10, 201, 10))


def test_default_radius_is_2000_meters(user, store_toilets):
    store_toilets([build_toilet(1999), build_toilet(2001)])

    assert get_distances(user) == [1999]


@pytest.mark.parametrize("query", [{"radius": 150}, {"limit": 1}])
def test_query_parameter_narrows_results(user, store_toilets, query):
    store_toilets([build_toilet(100), build_toilet(200)])

    assert get_distances(user, **query) == [100]


def test_tiny_coordinate_does_not_underflow(user, store_toilets):
    store_toilets([build_toilet(0)])

    assert get_distances(user, lng=1e-200) == [0]


@pytest.mark.parametrize(("meters", "expected"), [(100, True), (24_900, True), (25_100, False)])
def test_coverage_extends_25_km_from_a_toilet(user, store_toilets, meters, expected):
    store_toilets([build_toilet(meters)])

    assert get_toilets(user).json["isInCoverage"] is expected


def test_credits_list_each_source_of_the_results_once(user, store_toilets):
    store_toilets([build_toilet(10), build_toilet(20)], credit="Near council")
    store_toilets([build_toilet(9000)], credit="Far council")

    assert get_toilets(user).json["credits"] == [{"text": "Near council", "url": None}]


@pytest.mark.parametrize(
    ("name", "value"),
    [("lat", 91), ("lat", "nan"), ("lng", -181), ("lng", ""), ("radius", 2001), ("limit", 0)],
)
def test_invalid_parameter_is_named_in_422(user, name, value):
    response = get_toilets(user, **{name: value})

    assert (response.status_code, list(response.json["details"])) == (422, [name])


def compute_unit_vector(position):
    lat, lng = map(math.radians, position)
    return math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)


def compute_distance(first, second):
    """Uses the chord, so that it shares no formula with the query."""
    chord = math.dist(compute_unit_vector(first), compute_unit_vector(second))
    return 2 * EARTH_RADIUS_METERS * math.asin(chord / 2)


@pytest.mark.parametrize(
    ("lat_range", "lng_range"),
    [
        pytest.param((51.48, 51.52), (-0.03, 0.03), id="prime meridian"),
        pytest.param((-16.82, -16.78), (179.98, 180.02), id="180th meridian"),
        pytest.param((78.2, 78.24), (15.5, 15.7), id="high latitude"),
        pytest.param((89.97, 90), (-180, 180), id="north pole"),
        pytest.param((-90, -89.97), (-180, 180), id="south pole"),
    ],
)
# Each example replaces the dataset, so examples share no state.
@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    random=st.randoms(use_true_random=True),
    radius=st.sampled_from([2000, 1200, 300]),
    limit=st.integers(1, 30),
)
def test_nearest_equals_brute_force(
    app, store_toilets, lat_range, lng_range, random, radius, limit
):
    def draw_position():
        lng = math.remainder(random.uniform(*lng_range), 360)
        return round_position(Position(random.uniform(*lat_range), lng))

    origin = draw_position()
    toilets = [ToiletRecord(str(index), *draw_position()) for index in range(60)]
    store_toilets(toilets)
    ranking = sorted((compute_distance(origin, (item.lat, item.lng)), item.id) for item in toilets)
    expected_ids = [toilet_id for distance, toilet_id in ranking if distance <= radius][:limit]

    with app.app_context():
        nearest = find_nearest_toilets(origin, radius, limit)

    assert [toilet.id for toilet, _ in nearest] == expected_ids


@pytest.mark.parametrize(
    ("origin", "position"),
    [((10, 180), (10, -180)), ((10, -180), (10, 180)), ((90, 5), (90, -120))],
)
def test_equivalent_coordinates_have_distance_0(user, store_toilets, origin, position):
    store_toilets([ToiletRecord("test", *position)])

    assert get_distances(user, lat=origin[0], lng=origin[1], limit=1) == [0]
