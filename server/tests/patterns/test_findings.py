import pytest

from lovage.patterns.schemas import FlareCounts
from tests.patterns.diary_builder import (
    DAY_COUNT,
    OTHER_EXPOSURE_DAYS,
    DiaryBuilder,
    build_trigger,
    list_names,
)


def test_counts_compare_meals_with_and_without_the_food():
    builder = DiaryBuilder().add_reactions("onion").add_meals([6, 15], 10, "Snack", ["onion"])

    [finding] = builder.run_analysis().findings

    assert finding.exposed == FlareCounts(flare_count=10, total_count=12)
    # Each flare is also 6 hours after a breakfast.
    assert finding.unexposed == FlareCounts(flare_count=10, total_count=119)


def test_consistent_reaction_is_likely():
    [finding] = DiaryBuilder().add_reactions("onion").run_analysis().findings

    assert finding.confidence == "likely"


def test_finding_describes_the_food_from_the_catalog():
    [finding] = DiaryBuilder().add_reactions("ONIONS").run_analysis().findings

    assert (finding.kind, finding.name, finding.label) == ("food", "onion", "Onion")
    assert (finding.artwork, finding.fodmap_group) == ("onion", "fructans")


def test_meals_start_with_the_latest_and_its_flare():
    builder = DiaryBuilder().add_reactions("onion")

    latest = builder.run_analysis().findings[0].meals[0]

    assert (latest.meal_id, latest.flare_id) == (builder.meals[-1].id, builder.flares[-1].id)


def test_meals_are_limited_to_30():
    builder = DiaryBuilder(logged_days=range(120)).add_reactions("onion", days=range(0, 120, 3))

    [finding] = builder.run_analysis().findings

    assert (len(finding.meals), finding.exposed.total_count) == (30, 40)


@pytest.mark.parametrize("foods", [("onion", "garlic"), ("zorblet", "quuxberry")])
def test_foods_always_eaten_together_are_indistinguishable(foods):
    [finding] = DiaryBuilder().add_reactions(*foods).run_analysis().findings

    assert set(foods) <= {finding.name, *list_names(finding.indistinguishable_from)}


def test_food_also_eaten_alone_without_flares_is_distinguishable():
    builder = DiaryBuilder().add_reactions("onion", "garlic")
    builder.add_meals(OTHER_EXPOSURE_DAYS, 10, "Snack", ["garlic"])

    [finding] = builder.run_analysis().findings

    assert (finding.name, finding.indistinguishable_from) == ("onion", [])


def test_meal_whose_window_ends_on_an_unlogged_date_is_not_counted():
    builder = DiaryBuilder(logged_days=set(range(DAY_COUNT)) - {16})
    builder.add_reactions("onion").add_meals([15], 22, "Snack", ["onion"])

    [finding] = builder.run_analysis().findings

    assert finding.exposed == FlareCounts(flare_count=10, total_count=10)


def test_meal_whose_window_has_not_ended_is_not_counted():
    builder = DiaryBuilder().add_reactions("onion").add_meals([DAY_COUNT], 10, "Snack", ["onion"])
    builder.end_time = builder.get_time(DAY_COUNT, 11)

    [finding] = builder.run_analysis().findings

    assert finding.exposed == FlareCounts(flare_count=10, total_count=10)


def test_trigger_is_matched_through_an_alias():
    trigger = build_trigger("Garbanzo beans", "untested")

    [finding] = DiaryBuilder().add_reactions("chickpeas").run_analysis(trigger).findings

    assert finding.trigger_id == trigger.id


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("untested", "suspected"),
        ("tolerated", "suspected"),
        ("suspected", None),
        ("confirmed", None),
    ],
)
def test_proposed_status_depends_on_the_current_status(status, expected_status):
    builder = DiaryBuilder().add_reactions("onion")

    [finding] = builder.run_analysis(build_trigger("onion", status)).findings

    assert finding.proposed_status == expected_status
