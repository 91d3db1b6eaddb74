from datetime import datetime, timedelta, timezone
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.voice_cases import RECORDED_AT, build_case, read_cases
from lovage.foods.contents import resolve_contents
from lovage.foods.trigger_matching import contains_trigger
from lovage.journal.schemas import FlareInput, MealInput
from lovage.voice.transcript import parse_transcript

CASES = read_cases(Path(__file__).with_name("cases.csv"))
VOCABULARY = sorted({word for case in CASES for word in case["transcript"].split()})

spoken_words = st.sampled_from(VOCABULARY) | st.integers(0, 2500).map(str)
arbitrary_words = st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=8)
offsets = st.integers(-12 * 60, 14 * 60).map(lambda minutes: timezone(timedelta(minutes=minutes)))
timestamps = st.builds(datetime.fromtimestamp, st.integers(10**9, 4 * 10**9), offsets)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["transcript"])
def test_parse_transcript_returns_expected_draft(case):
    assert build_case(case["transcript"]) == case


def test_negated_foods_are_excluded_ingredients():
    meal = parse_transcript("chicken with rice no onions or garlic", RECORDED_AT).meal

    assert (meal.ingredients, meal.excluded_ingredients) == (
        ["chicken", "rice"],
        ["onion", "garlic"],
    )


@pytest.mark.parametrize(
    ("transcript", "trigger_name"),
    [
        ("gluten free bagel for breakfast", "wheat"),
        ("a latte with oat milk", "lactose"),
        ("burger hold the onions", "onion"),
    ],
)
def test_meal_draft_does_not_restore_a_removed_ingredient(transcript, trigger_name):
    meal = parse_transcript(transcript, RECORDED_AT).meal

    contents = resolve_contents(meal.name, meal.ingredients, meal.excluded_ingredients)

    assert not contains_trigger(contents, trigger_name)


@pytest.mark.parametrize(
    ("transcript", "expected_stool_form"),
    [
        ("diarrhoea bristol six", 6),
        ("type 7 this morning", 7),
        ("constipated, a two on the Bristol scale", 2),
        ("watery diarrhea", 7),
        ("just a few pellets", 1),
        ("cramps six out of ten", None),
    ],
)
def test_flare_draft_has_spoken_stool_form(transcript, expected_stool_form):
    assert parse_transcript(transcript, RECORDED_AT).flare.stool_form == expected_stool_form


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("had pizza at 1 and now I'm bloated", ("Pizza", "10T13:00", "10T15:00")),
        ("curry last night and this morning I have cramps", ("Curry", "09T20:00", "10T08:00")),
        ("bloated since 2 after eating beans at noon", ("Beans", "10T12:00", "10T14:00")),
        (
            "ate toast and zorblax at 9 my tummy hurts",
            ("Toast and zorblax", "10T09:00", "10T15:00"),
        ),
        ("that milkshake gave me cramps", ("Milkshake", "10T15:00", "10T15:00")),
    ],
)
def test_meal_and_flare_in_one_transcript_keep_their_own_times(transcript, expected):
    drafts = parse_transcript(transcript, RECORDED_AT)

    times = [f"{time:%dT%H:%M}" for time in (drafts.meal.eaten_at, drafts.flare.started_at)]
    assert (drafts.meal.name, *times) == expected


def test_unknown_food_after_had_is_unclear_with_a_meal_draft():
    drafts = parse_transcript("I had some zorblax", RECORDED_AT)

    assert (drafts.intent, drafts.meal.name) == ("unclear", "Zorblax")


@settings(max_examples=500)
@given(st.lists(spoken_words | arbitrary_words, max_size=80).map(" ".join), timestamps)
def test_every_draft_is_a_valid_record_that_is_not_in_the_future(transcript, recorded_at):
    drafts = parse_transcript(transcript, recorded_at)

    records = []
    if drafts.meal:
        records.append(MealInput(updated_at=recorded_at, **drafts.meal.model_dump()))
    if drafts.flare:
        fields = {"severity": 5} | drafts.flare.model_dump(exclude_none=True)
        records.append(FlareInput(updated_at=recorded_at, **fields))
    for record in records:
        assert record.get_log_time() <= recorded_at
        assert record.get_log_time().utcoffset() == recorded_at.utcoffset()


@given(st.lists(spoken_words, max_size=20))
def test_letter_case_and_spacing_change_neither_intent_nor_flare(words):
    lower_case = parse_transcript(" ".join(words).lower(), RECORDED_AT)
    upper_case = parse_transcript(" \n ".join(words).upper(), RECORDED_AT)

    assert (upper_case.intent, upper_case.flare) == (lower_case.intent, lower_case.flare)
