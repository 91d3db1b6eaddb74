from datetime import datetime, timedelta, timezone

import pytest

from tests.patterns.diary_builder import (
    DAY_COUNT,
    EXPOSURE_DAYS,
    OTHER_EXPOSURE_DAYS,
    DiaryBuilder,
    build_trigger,
    list_names,
)


def list_finding_names(builder, *triggers):
    return list_names(builder.run_analysis(*triggers).findings)


def test_rice_served_with_onion_is_not_reported():
    assert list_finding_names(DiaryBuilder().add_reactions("onion", "rice")) == ["onion"]


@pytest.mark.parametrize("delay_hours", [1, 4, 11, 24, 46])
def test_delay_range_includes_the_true_delay(delay_hours):
    builder = DiaryBuilder(logged_days=range(100))
    builder.add_reactions("onion", days=range(1, 95, 7), delay_hours=delay_hours)

    [finding] = builder.run_analysis().findings

    assert finding.delay.min_hours <= delay_hours <= finding.delay.max_hours


def test_two_triggers_have_separate_delays():
    builder = DiaryBuilder().add_reactions("coffee", delay_hours=2)
    builder.add_reactions("onion", days=OTHER_EXPOSURE_DAYS, delay_hours=11)

    delays = {finding.name: finding.delay for finding in builder.run_analysis().findings}

    assert delays["coffee"].max_hours < delays["onion"].min_hours


def test_several_foods_of_one_group_are_reported_as_the_group():
    builder = DiaryBuilder().add_reactions("mushrooms")
    builder.add_reactions("cauliflower", days=OTHER_EXPOSURE_DAYS)

    [finding] = builder.run_analysis().findings

    assert (finding.kind, finding.name, finding.fodmap_group) == ("group", "mannitol", "mannitol")


def test_group_is_not_reported_when_its_other_foods_cause_no_flares():
    builder = DiaryBuilder().add_reactions("onion")
    builder.add_meals(range(DAY_COUNT), 10, "Snack", ["bread"])

    assert list_finding_names(builder) == ["onion"]


def test_several_foods_with_one_tag_are_reported_as_the_tag():
    builder = DiaryBuilder().add_reactions("chilli")
    builder.add_reactions(name="Spicy chicken", days=OTHER_EXPOSURE_DAYS)

    assert list_finding_names(builder) == ["spicy food"]


def test_ingredient_outside_the_catalog_is_found_across_spellings():
    builder = DiaryBuilder().add_reactions("Zorblet", days=EXPOSURE_DAYS[:5])
    builder.add_reactions("ZÓRBLETS", days=EXPOSURE_DAYS[5:])

    [finding] = builder.run_analysis().findings

    assert (finding.label, finding.exposed.total_count) == ("Zorblet", 10)


def test_meal_name_outside_the_catalog_is_a_candidate():
    assert list_finding_names(DiaryBuilder().add_reactions(name="Zorblet")) == ["zorblet"]


def test_meal_occasion_is_not_a_candidate():
    assert list_finding_names(DiaryBuilder().add_reactions(name="Brunch")) == []


def test_free_text_trigger_is_found_within_a_meal_name():
    builder = DiaryBuilder().add_reactions(name="Rice with zorblet")

    assert list_finding_names(builder, build_trigger("Zorblet", "untested")) == ["zorblet"]


def test_flares_at_a_fixed_hour_are_not_attributed_to_the_daily_breakfast():
    assert list_finding_names(DiaryBuilder().add_flares(range(0, DAY_COUNT, 2), 10)) == []


def test_daily_food_at_a_fixed_hour_is_suggested_for_a_test_instead_of_reported():
    builder = DiaryBuilder().add_meals(range(DAY_COUNT), 16, "Snack", ["milk"])
    builder.add_flares(EXPOSURE_DAYS, 17.5).add_flares(OTHER_EXPOSURE_DAYS, 18.5)

    analysis = builder.run_analysis()

    assert (analysis.findings, analysis.next_experiment.name) == ([], "milk")


def test_flares_before_a_food_are_not_attributed_to_it():
    builder = DiaryBuilder().add_meals(EXPOSURE_DAYS, 16, "Snack", ["onion"])

    assert list_finding_names(builder.add_flares(EXPOSURE_DAYS, 14)) == []


def test_one_flare_logged_repeatedly_is_not_a_pattern():
    builder = DiaryBuilder().add_meals(EXPOSURE_DAYS, 10, "Snack", ["onion"])
    for hour in (13, 13.1, 13.2, 14, 15):
        builder.add_flares(EXPOSURE_DAYS[:1], hour)

    assert list_finding_names(builder) == []


def test_diary_without_a_recognizable_food_has_no_findings():
    builder = DiaryBuilder(logged_days=[]).add_meals(range(20), 13, "Lunch")
    builder.end_time = builder.get_time(20, 0)

    assert list_finding_names(builder.add_flares([2, 7, 11], 16)) == []


def test_same_diary_gives_the_same_analysis():
    builder = DiaryBuilder().add_reactions("onion", "garlic").add_flares(OTHER_EXPOSURE_DAYS, 21)

    assert builder.run_analysis() == builder.run_analysis()


@pytest.mark.parametrize("offset_minutes", [-600, 345, 780])
def test_evidence_does_not_depend_on_the_utc_offset(offset_minutes):
    start_time = datetime(2026, 3, 1, tzinfo=timezone(timedelta(minutes=offset_minutes)))

    [expected] = DiaryBuilder().add_reactions("onion").run_analysis().findings
    [finding] = DiaryBuilder(start_time=start_time).add_reactions("onion").run_analysis().findings

    assert finding.evidence == expected.evidence
