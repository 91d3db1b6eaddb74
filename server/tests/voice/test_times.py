from datetime import datetime

import pytest

from lovage.voice.times import resolve_time


def resolve_local_time(text, local_time):
    recorded_at = datetime.fromisoformat(f"2026-06-10T{local_time}+05:45")
    return f"{resolve_time(text, recorded_at):%dT%H:%M}"


@pytest.mark.parametrize(
    ("meal", "expected"), [("breakfast", "10T08:00"), ("lunch", "10T13:00"), ("dinner", "10T19:00")]
)
def test_meal_without_a_time_has_its_default_time(meal, expected):
    assert resolve_local_time(f"rice for {meal}", "22:00") == expected


@pytest.mark.parametrize(
    ("text", "local_time"),
    [("for breakfast", "07:10"), ("for lunch", "12:15"), ("for dinner today", "15:00")],
)
def test_default_time_in_the_future_becomes_recorded_at(text, local_time):
    assert resolve_local_time(text, local_time) == f"10T{local_time}"


def test_dinner_spoken_in_the_morning_is_on_the_previous_date():
    assert resolve_local_time("pasta for dinner", "09:00") == "09T19:00"


def test_tonight_spoken_after_midnight_is_on_the_previous_date():
    assert resolve_local_time("tonight at 9", "00:30") == "09T21:00"


def test_clock_time_later_than_recorded_at_is_on_the_previous_date():
    assert resolve_local_time("at 11 pm", "07:00") == "09T23:00"


def test_hour_without_meridiem_is_its_latest_past_reading():
    assert resolve_local_time("at 8", "21:00") == "10T20:00"
