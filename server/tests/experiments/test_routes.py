from datetime import timedelta

import pytest
import time_machine

from tests.api_user import get_timestamp
from tests.experiments.experiment_records import (
    TRIGGER_SEVERITIES,
    create_experiment,
    pull_experiment,
    request_summary,
)

CURRENT_DAY_INDEX = 10


@pytest.fixture
def experiment(subscriber):
    return create_experiment(subscriber, CURRENT_DAY_INDEX, TRIGGER_SEVERITIES)


def get_noon(day_index):
    return f"{get_timestamp(days=day_index - CURRENT_DAY_INDEX)[:10]}T12:00:00Z"


def get_summary(user, experiment):
    return request_summary(user, experiment).json["summary"]


def test_response_has_the_state_and_verdict(subscriber, experiment):
    body = request_summary(subscriber, experiment).json

    assert (body["state"], body["verdict"]) == ("completed", "trigger")


def test_active_experiment_has_no_summary(subscriber):
    body = request_summary(subscriber, create_experiment(subscriber)).json

    assert body == {"state": "active", "verdict": None, "summary": None}


def test_state_follows_the_clock(subscriber):
    experiment = create_experiment(subscriber, day_index=3, severities=[2, 2, 2])

    with time_machine.travel(timedelta(days=3)):
        assert request_summary(subscriber, experiment).json["state"] == "inconclusive"


def test_experiment_of_another_user_gives_404(subscriber, other_user):
    assert request_summary(subscriber, create_experiment(other_user)).status_code == 404


def test_backdated_log_reaches_the_stored_summary(subscriber, experiment):
    subscriber.create_record("flares", startedAt=get_noon(4))

    request_summary(subscriber, experiment)

    assert "a flare on day 4" in pull_experiment(subscriber, experiment)["summary"]


@pytest.mark.parametrize("day_index", [0, 8])
def test_log_outside_the_week_is_ignored(subscriber, experiment, day_index):
    subscriber.create_record("flares", startedAt=get_noon(day_index))

    assert "flare" not in get_summary(subscriber, experiment)


def test_log_of_another_user_is_ignored(subscriber, other_user, experiment):
    other_user.create_record("flares", startedAt=get_noon(4))

    assert "flare" not in get_summary(subscriber, experiment)


def test_log_is_dated_in_the_time_zone_of_the_experiment(subscriber):
    experiment = create_experiment(
        subscriber, CURRENT_DAY_INDEX, TRIGGER_SEVERITIES, timeZone="Pacific/Kiritimati"
    )
    subscriber.create_record("flares", startedAt=get_noon(4))

    assert "a flare on day 5" in get_summary(subscriber, experiment)


def test_stress_of_a_day_is_its_highest_entry(subscriber, experiment):
    subscriber.create_record("stress-entries", at=get_noon(5), level=5)
    subscriber.create_record("stress-entries", at=get_noon(5).replace("T12", "T20"), level=1)

    assert "Stress was high on day 5" in get_summary(subscriber, experiment)


def test_other_trigger_is_found_in_a_dish(subscriber, experiment):
    subscriber.create_record("triggers", name="Onion", status="confirmed")
    subscriber.create_record("meals", name="French onion soup", eatenAt=get_noon(4))

    assert "also had onion (day 4)" in get_summary(subscriber, experiment)


@pytest.mark.parametrize(
    ("tested_name", "other_name", "meal_name"),
    [("garlic", "fructans", "Rice with garlic"), ("lactose", "milk", "Glass of milk")],
)
def test_test_food_is_not_another_trigger(subscriber, tested_name, other_name, meal_name):
    experiment = create_experiment(
        subscriber, CURRENT_DAY_INDEX, TRIGGER_SEVERITIES, trigger_name=tested_name
    )
    subscriber.create_record("triggers", name=other_name)
    subscriber.create_record("meals", name=meal_name, eatenAt=get_noon(4))

    assert other_name not in get_summary(subscriber, experiment)


def test_tested_food_is_reported_outside_days_4_and_5(subscriber, experiment):
    for day_index in (2, 4):
        subscriber.create_record("meals", name="Garlic bread", eatenAt=get_noon(day_index))

    assert "you had garlic on day 2, outside the plan" in get_summary(subscriber, experiment)
