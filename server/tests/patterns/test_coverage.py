from tests.patterns.diary_builder import DiaryBuilder


def test_short_diary_says_how_much_is_missing():
    analysis = DiaryBuilder(logged_days=range(4)).add_flares([1, 2], 15).run_analysis()

    assert [missing.message for missing in analysis.missing_data] == [
        "Log meals on 3 more days.",
        "Log 3 more meals.",
        "Log flares if they happen. Patterns need 1 more flare on days with meals logged.",
    ]


def test_seven_days_and_three_flares_are_enough():
    analysis = DiaryBuilder(logged_days=range(7)).add_flares([1, 3, 5], 15).run_analysis()

    assert analysis.missing_data == []


def test_flares_on_dates_without_meals_do_not_count():
    builder = DiaryBuilder(logged_days=range(10, 20)).add_flares([1, 3, 5], 15)

    [missing] = builder.run_analysis().missing_data

    assert (missing.kind, missing.count, missing.required_count) == ("flares", 0, 3)
