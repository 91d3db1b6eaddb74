import pytest

from lovage.patterns.exposures import MODERATE_FODMAP_DOSE, UNCERTAIN_DOSE, build_exposures
from tests.patterns.diary_builder import DiaryBuilder


def compute_dose(key, name, ingredients=(), excluded_ingredients=()):
    builder = DiaryBuilder(logged_days=[])
    builder.add_meals(range(3), 13, name, ingredients, excluded_ingredients)
    exposures = build_exposures(builder.meals, trigger_names=[])
    keys = [candidate.key for candidate in exposures.candidates]
    return exposures.doses[keys.index(key), 0] if key in keys else 0


@pytest.mark.parametrize("name", ["Rice with red onions", "Spaghetti bolognese"])
def test_meal_name_alone_is_a_full_dose(name):
    assert compute_dose("onion", name) == 1


def test_negated_ingredient_is_no_dose():
    assert compute_dose("onion", "Spaghetti bolognese without onion") == 0


def test_excluded_ingredient_is_no_dose():
    assert compute_dose("onion", "Spaghetti bolognese", excluded_ingredients=["onion"]) == 0


def test_food_in_the_name_is_a_full_dose_beside_a_recipe():
    assert compute_dose("garlic", "Rice with garlic", ["rice", "carrot", "salmon"]) == 1


def test_usual_ingredient_is_a_full_dose_beside_an_addition():
    assert compute_dose("onion", "Spaghetti bolognese", ["parmesan"]) == 1


def test_usual_ingredient_missing_from_a_recipe_is_uncertain():
    dose = compute_dose("onion", "Spaghetti bolognese", ["spaghetti", "beef", "tomato"])

    assert dose == pytest.approx(UNCERTAIN_DOSE)


def test_food_in_the_name_is_uncertain_when_an_ingredient_refines_it():
    assert compute_dose("wheat", "Noodles", ["rice noodles"]) == pytest.approx(UNCERTAIN_DOSE)


def test_moderate_food_is_a_partial_dose_of_its_group():
    assert compute_dose("sorbitol", "Avocado") == pytest.approx(MODERATE_FODMAP_DOSE)


@pytest.mark.parametrize(("key", "name"), [("egg", "Eggplant"), ("wheat", "Buckwheat")])
def test_part_of_a_word_is_no_dose(key, name):
    assert compute_dose(key, name) == 0
