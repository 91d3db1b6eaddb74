from uuid import uuid4

import pytest

from lovage.foods.rating import rate_item
from lovage.triggers.models import Trigger


def build_trigger(name, fodmap_group=None):
    return Trigger(id=uuid4(), name=name, fodmap_group=fodmap_group)


@pytest.mark.parametrize(
    ("name", "expected_level"),
    [
        ("Grilled salmon with steamed rice", "low"),
        ("2 large boiled eggs, 100g spinach", "low"),
        ("Salmon with avocado", "moderate"),
        ("Salmon with avocado and onion", "high"),
        ("Quandong with garlic", "high"),
    ],
)
def test_level_is_the_highest_of_the_ingredients(name, expected_level):
    assert rate_item(name, "", []).level == expected_level


def test_a_group_named_in_the_text_is_high():
    assert rate_item("Water", "sweetened with sorbitol", []).level == "high"


@pytest.mark.parametrize("name", ["Chef's special", "🍜", "No onion"])
def test_text_without_a_food_is_unknown(name):
    assert rate_item(name, "", []).level == "unknown"


@pytest.mark.parametrize(
    ("name", "description"),
    [("Chicken xacuti", ""), ("Chicken", "in a rich sauce"), ("Stuffed tomatoes", "")],
)
def test_a_low_food_beside_an_unread_word_is_unknown(name, description):
    assert rate_item(name, description, []).level == "unknown"


def test_unread_words_are_reported():
    assert rate_item("Grilled chicken xacuti", "", []).unread_words == ["xacuti"]


def test_dictionary_words_are_not_reported_as_unread():
    assert rate_item("Chef's special", "", []).unread_words == []


@pytest.mark.parametrize("name", ["Clams in white wine", "Rosemary lamb", "Chili"])
def test_a_recipe_title_without_a_description_is_unknown(name):
    assert rate_item(name, "", []).level == "unknown"


def test_a_recipe_title_with_a_fully_read_description_can_be_low():
    assert rate_item("Rosemary lamb", "With carrots and new potatoes", []).level == "low"


def test_a_dish_is_rated_on_its_usual_ingredients():
    rating = rate_item("Hummus", "", [])

    assert (rating.level, rating.groups) == ("high", ["fructans", "gos"])


def test_a_negated_usual_ingredient_lowers_the_level():
    assert rate_item("Greek salad", "No onion", []).level == "low"


def test_stated_ingredients_are_listed_before_usual_ones():
    rating = rate_item("Aioli", "with lemon", [])

    assert rating.ingredients == ["lemon", "mayonnaise", "garlic"]
    assert rating.usual_ingredients == ["mayonnaise", "garlic"]


@pytest.mark.parametrize(
    ("name", "expected_ingredients"),
    [
        ("brocolli", ["broccoli"]),
        ("onoin", ["onion"]),
        ("garlik", ["garlic"]),
        ("chiken and avacado", ["chicken", "avocado"]),
        ("peanutbutter", ["peanut butter"]),
        ("eggsalmonrice", ["egg", "salmon", "rice"]),
    ],
)
def test_typos_are_corrected(name, expected_ingredients):
    assert rate_item(name, "", []).ingredients == expected_ingredients


@pytest.mark.parametrize("word", ["shallow", "better", "brand", "hamper", "applewood"])
def test_an_english_word_is_not_corrected_to_a_food(word):
    assert rate_item(word, "", []).ingredients == []


def test_a_misspelt_food_can_be_negated():
    assert rate_item("Steak, no garlik", "", [build_trigger("garlic")]).conflicts == []


def test_a_trigger_name_is_not_corrected_to_a_catalog_food():
    assert len(rate_item("Chocolata", "", [build_trigger("chocolata")]).conflicts) == 1


@pytest.mark.parametrize(
    ("name", "trigger", "expected_reason"),
    [
        ("French onion soup", build_trigger("onion"), "Onion is on the menu"),
        ("Garbanzo beans", build_trigger("chickpea"), "Chickpeas are on the menu"),
        ("Pesto", build_trigger("Garlic"), "Usually made with garlic"),
        ("Latte", build_trigger("lactose", "lactose"), "Usually made with milk (lactose)"),
        ("Leeks", build_trigger("garlic", "fructans"), "Same group as garlic"),
        ("Quandong pie", build_trigger("Quandong"), "Matches your trigger “Quandong”"),
        ("Fries", build_trigger("fatty food"), "Matches your trigger “fatty food”"),
    ],
)
def test_conflict_reason(name, trigger, expected_reason):
    assert rate_item(name, "", [trigger]).conflicts[0].reason == expected_reason


def test_conflict_reason_names_the_plate_for_kind_plate():
    [conflict] = rate_item("Onion", "", [build_trigger("onion")], "plate").conflicts

    assert conflict.reason == "Onion is on your plate"


@pytest.mark.parametrize(("name", "is_group_only"), [("Leeks", True), ("Pesto", False)])
def test_conflict_is_group_only_without_the_trigger_food(name, is_group_only):
    [conflict] = rate_item(name, "", [build_trigger("garlic", "fructans")]).conflicts

    assert conflict.is_group_only is is_group_only


def test_a_food_trigger_without_a_group_does_not_flag_its_group():
    assert rate_item("Leeks", "", [build_trigger("garlic")]).conflicts == []


@pytest.mark.parametrize(
    ("name", "expected_question"),
    [
        ("Lasagne", "Is this made with garlic or onion?"),
        ("Steak with onions", "Can this be made without onion?"),
        ("Garlic bread", "Is there something similar without garlic?"),
        ("Chef's special", "What is this made with?"),
        ("Steamed rice", None),
    ],
)
def test_question_for_the_staff(name, expected_question):
    triggers = [build_trigger("garlic"), build_trigger("onion")]

    assert rate_item(name, "", triggers).question == expected_question
