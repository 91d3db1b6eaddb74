from tests.patterns.diary_builder import (
    OTHER_EXPOSURE_DAYS,
    DiaryBuilder,
    build_trigger,
    list_names,
)


def list_tolerated_names(food, days, *triggers):
    builder = DiaryBuilder().add_reactions("onion").add_meals(days, 10, "Snack", [food])
    return list_names(builder.run_analysis(*triggers).tolerated_foods)


def test_frequent_food_without_flares_is_tolerated():
    assert "milk" in list_tolerated_names("milk", OTHER_EXPOSURE_DAYS)


def test_rare_food_is_not_listed():
    assert "milk" not in list_tolerated_names("milk", OTHER_EXPOSURE_DAYS[:4])


def test_finding_is_not_listed():
    assert "onion" not in list_tolerated_names("milk", OTHER_EXPOSURE_DAYS)


def test_food_in_a_confirmed_group_is_not_listed():
    trigger = build_trigger("lactose", "confirmed")

    assert "milk" not in list_tolerated_names("milk", OTHER_EXPOSURE_DAYS, trigger)


def test_lactose_free_milk_does_not_list_milk():
    assert "milk" not in list_tolerated_names("lactose-free milk", OTHER_EXPOSURE_DAYS)


def test_free_from_variant_does_not_list_the_ordinary_food():
    assert "couscous" not in list_tolerated_names("gluten-free couscous", OTHER_EXPOSURE_DAYS)
