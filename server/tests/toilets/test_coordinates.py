import pytest
from hypothesis import given
from hypothesis import strategies as st

from lovage.toilets.readers.coordinates import LATITUDE, parse_degrees, parse_point, parse_position

POINT_TEMPLATES = [
    "{lat}, {lng}",
    "({lat},{lng})",
    "1 Main Street\n({lat}, {lng})",
    "POINT ({lng} {lat})",
    "SRID=4326;MULTIPOINT(({lng} {lat}))",
    "[{lng},{lat}]",
    '{{"coordinates": [{lng}, {lat}], "type": "Point"}}',
]


@pytest.mark.parametrize(
    "text",
    ["-33.86", " -33,86 ", "−33.86°", "－３３．８６", "-3.386E1", "33.86 s", "33° 51' 36\" S"],
)
def test_notations_of_one_latitude_are_equal(text):
    assert parse_degrees(text, LATITUDE) == pytest.approx(-33.86)


@pytest.mark.parametrize(
    ("lat", "lng", "expected_cause"),
    [
        ("", "1", "latitude is empty"),
        ("NaN", "1", "latitude must be a number of degrees, got 'NaN'"),
        ("51 E", "1", "latitude must be a number of degrees"),
        ("180250", "530100", "latitude must be between -90 and 90"),
        ("1", "1e999", "longitude must be between -180 and 180"),
        ("0", "0.0", "both 0"),
    ],
)
def test_invalid_position_names_cause(lat, lng, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_position(lat, lng)


@given(
    lat=st.floats(-90, 90).filter(lambda lat: abs(lat) > 0.001),
    lng=st.floats(-180, 180),
    template=st.sampled_from(POINT_TEMPLATES),
)
def test_point_round_trips_through_every_notation(lat, lng, template):
    assert parse_point(template.format(lat=lat, lng=lng)) == pytest.approx((lat, lng), abs=1e-7)


@pytest.mark.parametrize(
    "text", ["Platforms (1, 2)", "Meeting point 3 4", "Levels [2, 3]", "48,85"]
)
def test_text_with_two_integers_is_not_a_point(text):
    with pytest.raises(ValueError, match="position must be"):
        parse_point(text)
