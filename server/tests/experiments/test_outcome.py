from dataclasses import asdict
from datetime import date, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lovage.experiments.models import Experiment
from lovage.experiments.outcome import compute_outcome
from lovage.experiments.schedule import get_day_index
from tests.experiments.week_builder import build_check_ins
from tests.shared_fixtures import load_cases


@st.composite
def draw_completed_week(draw, max_severity=10):
    """Draw seven severities, at most one of them None."""
    severities = draw(st.lists(st.integers(0, max_severity), min_size=7, max_size=7))
    missed_index = draw(st.none() | st.integers(0, 6))
    return [None if index == missed_index else value for index, value in enumerate(severities)]


def get_verdict(severities, non_adherent_days=()):
    return compute_outcome(build_check_ins(severities, non_adherent_days), day_index=8).verdict


def add_offset(severities, offset):
    return [None if severity is None else severity + offset for severity in severities]


@pytest.mark.parametrize("case", load_cases("verdicts"), ids=lambda case: case["name"])
def test_outcome_matches_the_shared_case(case):
    check_ins = build_check_ins(case["severities"], case["nonAdherentDays"])

    outcome = compute_outcome(check_ins, case["dayIndex"], is_abandoned=case["isAbandoned"])

    assert asdict(outcome) == case["expected"]


@pytest.mark.parametrize("case", load_cases("experiment-days"), ids=lambda case: case["name"])
def test_day_index_matches_the_shared_case(case):
    start_date = date.fromisoformat(case["startDate"])
    experiment = Experiment(start_date=start_date, time_zone=case["timeZone"])

    assert (
        get_day_index(experiment, datetime.fromisoformat(case["now"])) == case["expectedDayIndex"]
    )


@given(draw_completed_week(max_severity=5), st.integers(1, 5))
def test_verdict_is_unchanged_by_an_offset_to_every_day(severities, offset):
    assert get_verdict(add_offset(severities, offset)) == get_verdict(severities)


@given(draw_completed_week(), st.data())
def test_verdict_is_unchanged_by_the_order_within_a_period(severities, data):
    baseline = data.draw(st.permutations(severities[:3]))
    challenge = data.draw(st.permutations(severities[3:]))

    assert get_verdict(baseline + challenge) == get_verdict(severities)


@given(draw_completed_week(max_severity=4))
def test_verdict_is_trigger_when_every_later_day_is_2_above_every_earlier_day(severities):
    assert get_verdict(severities[:3] + add_offset(severities[3:], 6)) == "trigger"


@given(st.lists(st.integers(0, 10), min_size=7, max_size=7), st.sets(st.integers(1, 7), min_size=2))
def test_verdict_is_unclear_with_two_non_adherent_days(severities, non_adherent_days):
    assert get_verdict(severities, non_adherent_days) == "unclear"
