from lovage.patterns.schemas import FlareCounts
from tests.patterns.diary_builder import DAY_COUNT, EXPOSURE_DAYS, DiaryBuilder, list_names

HIGH_STRESS_DAYS = EXPOSURE_DAYS


def create_builder():
    other_days = set(range(DAY_COUNT)) - set(HIGH_STRESS_DAYS)
    return DiaryBuilder().add_stress(HIGH_STRESS_DAYS, 5).add_stress(other_days, 2)


def test_flares_on_high_stress_days_are_a_stress_finding():
    [finding] = create_builder().add_flares(HIGH_STRESS_DAYS[:8], 15).run_analysis().findings

    assert (finding.kind, finding.confidence) == ("stress", "likely")
    assert finding.exposed == FlareCounts(flare_count=8, total_count=10)
    assert finding.unexposed == FlareCounts(flare_count=0, total_count=30)


def test_food_eaten_under_stress_is_not_reported():
    builder = create_builder().add_flares(HIGH_STRESS_DAYS, 15)
    builder.add_meals([*HIGH_STRESS_DAYS[:5], 6, 15], 10, "Snack", ["dark chocolate"])

    assert list_names(builder.run_analysis().findings) == ["stress"]


def test_flares_on_low_stress_days_show_no_link():
    assert create_builder().add_flares([2, 6, 15, 23], 15).run_analysis().stress.status == "none"


def test_link_is_unknown_without_stress_entries():
    assert DiaryBuilder().add_reactions("onion").run_analysis().stress.status == "unknown"
