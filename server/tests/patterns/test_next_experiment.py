from tests.patterns.diary_builder import OTHER_EXPOSURE_DAYS, DiaryBuilder, build_trigger


def test_finding_is_suggested_before_a_suspected_trigger():
    builder = DiaryBuilder().add_reactions("onion")

    assert builder.run_analysis(build_trigger("milk", "suspected")).next_experiment.name == "onion"


def test_confirmed_trigger_is_skipped():
    builder = DiaryBuilder().add_reactions("onion").add_reactions("milk", days=OTHER_EXPOSURE_DAYS)

    assert builder.run_analysis(build_trigger("onion", "confirmed")).next_experiment.name == "milk"


def test_suspected_trigger_is_suggested_without_enough_data():
    trigger = build_trigger("lactose", "suspected")

    suggestion = DiaryBuilder(logged_days=[]).run_analysis(trigger).next_experiment

    assert (suggestion.kind, suggestion.trigger_id) == ("group", trigger.id)


def test_nothing_is_suggested_without_a_link_or_a_suspected_trigger():
    assert DiaryBuilder().run_analysis(build_trigger("milk", "untested")).next_experiment is None
