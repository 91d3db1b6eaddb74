import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lovage.experiments.outcome import compute_outcome
from lovage.experiments.summary import compose_summary
from tests.experiments.experiment_records import TRIGGER_SEVERITIES
from tests.experiments.week_builder import build_check_ins, build_week


def build_summary(severities, non_adherent_days=(), stool_forms=(4,) * 7, **logs):
    check_ins = build_check_ins(severities, non_adherent_days, stool_forms)
    verdict = compute_outcome(check_ins, day_index=8).verdict
    return compose_summary(build_week(check_ins, **logs), verdict)


def test_trigger_summary_has_symptoms_context_and_suggestion():
    summary = build_summary(TRIGGER_SEVERITIES, max_stress_by_day={1: 2, 5: 3})

    assert summary.split("\n\n") == [
        "Your symptoms averaged 2.0 out of 10 without garlic, then rose to 4.5 from day 4. "
        "Days 4 and 5 were your hardest, just after garlic came back. "
        "Stool form was much the same before and after.",
        "Stress wasn't high on any day you logged it.",
        "This points to garlic as a trigger. One week is a clue, and a repeat makes it surer.",
    ]


@pytest.mark.parametrize(
    ("severities", "expected_text"),
    [
        ([0] * 7, "no symptoms at any check-in"),
        ([2] * 7, "a normal portion of garlic suits you"),
        ([2, 2, 2, 2, 2, 2, 3], "stayed close to that from day 4, at 2.3"),
        ([5, 5, 6, 5, 5, 5, 6], "averaged 5.3 out of 10 before and after"),
        ([5] * 7, "No day stood out"),
        ([8] * 7, "strong symptoms can hide a reaction"),
        ([2, 2, 2, 5, 5, 1, 1], "a short spike on days 4 and 5, when symptoms reached 5"),
        ([2, 2, 2, 5, 5, 1, 1], "the spike makes it worth testing again"),
        ([2, 2, 3, 4, 4, 4, 3], "too small to call garlic a trigger"),
        ([7, 5, 5, 3, 3, 3, 3], "Day 1 was your hardest, before garlic came back"),
        ([7, 5, 5, 3, 3, 3, 3], "something else was behind the first days"),
        ([1, 1, 1, 6, 6, 6, 6], "Days 4 to 7 were your hardest."),
        ([1, 2, 2, 4, 4, 3, None], "Day 7 has no check-in"),
        ([2, 2, 2], "Days 4 and 5 have no check-in"),
    ],
)
def test_summary_describes_the_severities(severities, expected_text):
    assert expected_text in build_summary(severities)


@pytest.mark.parametrize(
    ("stool_forms", "expected_text"),
    [
        ([4, 4, 4, 6, 6, 5, 4], "Stools were looser"),
        ([4, 4, 4, 2, 2, 3, 3], "Stools were firmer"),
        ([4, 4, 4, None, None, None, None], "no bowel movement on days 4 to 7"),
    ],
)
def test_summary_describes_the_stool_form(stool_forms, expected_text):
    assert expected_text in build_summary(TRIGGER_SEVERITIES, stool_forms=stool_forms)


def test_non_adherence_explains_an_unclear_verdict_despite_a_rise():
    summary = build_summary(TRIGGER_SEVERITIES, non_adherent_days=[2, 6])

    assert "Days 2 and 6 didn't go to plan" in summary
    assert "can't say much about garlic" in summary


@pytest.mark.parametrize(
    "logs", [{"max_stress_by_day": {4: 5}}, {"other_exposure_days": {"onion": {5}}}]
)
def test_confounder_after_day_3_qualifies_a_trigger(logs):
    assert "other things may have played a part" in build_summary(TRIGGER_SEVERITIES, **logs)


def test_confounder_before_day_4_qualifies_a_tolerated_food():
    summary = build_summary([4] * 7, max_stress_by_day={2: 5})

    assert "may have made the first days harder" in summary


def test_summary_counts_more_than_three_days_instead_of_listing_them():
    summary = build_summary(TRIGGER_SEVERITIES, max_stress_by_day=dict.fromkeys([1, 2, 5, 7], 4))

    assert "Stress was high on 4 days" in summary


def test_summary_names_at_most_three_other_triggers():
    days = {"onion": {1, 2, 3}, "gos": {2}, "milk": {2, 6}, "apple": {7}}

    summary = build_summary(TRIGGER_SEVERITIES, other_exposure_days=days)

    assert "including onion (days 1 to 3), GOS (day 2) and milk (days 2 and 6)." in summary


@given(
    st.lists(st.sampled_from([None, *range(11)]), min_size=7, max_size=7),
    st.sets(st.integers(1, 7), max_size=2),
)
def test_summary_agrees_with_the_verdict(severities, non_adherent_days):
    verdict = compute_outcome(build_check_ins(severities, non_adherent_days), day_index=8).verdict

    summary = build_summary(severities, non_adherent_days)

    assert ("points to garlic" in summary) == (verdict == "trigger")
    assert ("a normal portion of garlic" in summary) == (verdict == "tolerated")
    assert not re.search("intoleran|allerg|diagnos", summary)


def test_severe_reaction_advises_a_clinician_before_a_repeat():
    assert "talk to a clinician before you test it again" in build_summary([2, 2, 2, 9, 2, 1, 1])


def test_four_days_with_no_stool_advise_a_clinician():
    summary = build_summary([2] * 7, stool_forms=[4, 4, 4, None, None, None, None])

    assert "worth mentioning to a clinician" in summary


def test_non_adherent_reintroduction_qualifies_a_tolerated_food():
    assert "garlic may be fine" in build_summary([2] * 7, non_adherent_days=[4])
