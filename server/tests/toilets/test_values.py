import pytest

from lovage.toilets.readers import values


@pytest.mark.parametrize(
    ("expected", "texts"),
    [
        ("full", ["yes", "TRUE", "Oui", "1", "designated", "Fully Accessible", "Yes, no key"]),
        ("limited", ["limited", "Partially Accessible", "eingeschränkt"]),
        ("none", ["no", "Non", "0", "Not Accessible", "nicht barrierefrei"]),
        (None, ["", "unknown", "N/A", "No data", "non renseigné", "RADAR key"]),
    ],
)
def test_parse_accessibility(expected, texts):
    assert [values.parse_accessibility(text) for text in texts] == [expected] * len(texts)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", (None, None)),
        ("donation", (None, None)),
        ("No", (False, None)),
        ("Gratuit", (False, None)),
        ("£0.00", (False, None)),
        ("yes", (True, None)),
        ("Payant", (True, None)),
        ("0.5", (True, None)),
        ("0,05 €", (True, "0,05 €")),
        ("30p", (True, "30p")),
    ],
)
def test_parse_fee(text, expected):
    assert values.parse_fee(text) == expected


@pytest.mark.parametrize(
    "text", ["Closed for Construction", "NOT OPERATIONAL", "Fermé", "außer Betrieb", "false"]
)
def test_status_is_closed(text):
    assert values.is_closed_status(text)


@pytest.mark.parametrize("text", ["", "Operational", "En service", "Enclosed", "No issues", "None"])
def test_status_is_not_closed(text):
    assert not values.is_closed_status(text)


@pytest.mark.parametrize("text", ["closed", "off", "Currently closed", "Temp. Closed"])
def test_hours_mean_closed(text):
    assert values.is_closed_hours(text)


@pytest.mark.parametrize(
    "text", ["Closed Sundays", "Mo-Sa 09:00-17:00; Su off", "Closed in winter"]
)
def test_hours_with_closed_period_do_not_mean_closed(text):
    assert not values.is_closed_hours(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("OPEN: 24 hours", "24 hours"),
        ("Mon\t9-5 \r\nTue 9-1\n", "Mon 9-5; Tue 9-1"),
        ("n/a", None),
        ('[["09:00", "17:00"]]', None),
    ],
)
def test_parse_hours(text, expected):
    assert values.parse_hours(text) == expected


@pytest.mark.parametrize("text", ["WC", "Public Toilets", " toilettes "])
def test_generic_name_is_dropped(text):
    assert values.parse_name(text) is None


def test_long_name_is_truncated():
    assert values.parse_name("a" * 500) == "a" * 199 + "…"


def test_nul_character_is_removed():
    assert values.parse_name("Town\0Hall") == "Town Hall"
