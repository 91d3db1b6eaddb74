import pytest
from hypothesis import given
from hypothesis import strategies as st

from lovage.foods.contents import resolve_contents
from lovage.foods.mentions import find_mentions
from lovage.foods.trigger_matching import contains_trigger
from tests.shared_fixtures import load_cases

WORDS = ["no", "free", "and", "or", ",", "vegan", "gluten", "onion", "pizza", "oat milk", "soup"]
meal_names = st.lists(st.sampled_from(WORDS) | st.text(max_size=5), max_size=12).map(" ".join)


def list_names(foods):
    return [food.name for food in foods]


@pytest.mark.parametrize(
    "case",
    load_cases("trigger-matching"),
    ids=lambda case: f"{case['rule']}: {case['trigger']} in {case['meal']['name']}",
)
def test_shared_case(case):
    meal = case["meal"]
    contents = resolve_contents(
        meal["name"], meal.get("ingredients", ()), meal.get("excludedIngredients", ())
    )

    assert contains_trigger(contents, case["trigger"]) is case["expected"]


@given(meal_names, st.lists(st.sampled_from(WORDS)))
def test_listed_ingredient_matches_for_any_name_and_exclusions(name, excluded_ingredients):
    assert contains_trigger(resolve_contents(name, ["garlic"], excluded_ingredients), "garlic")


def test_find_mentions_returns_foods_in_order_with_negation():
    mentions = find_mentions("Zucchini and rice, no onions")

    assert [(mention.food.name, mention.text, mention.is_negated) for mention in mentions] == [
        ("courgette", "zucchini", False),
        ("rice", "rice", False),
        ("onion", "onions", True),
    ]


def test_resolve_contents_separates_stated_from_usual_foods():
    contents = resolve_contents("Latte", ["milk"])

    assert list_names(contents.stated_foods) == ["latte", "milk"]
    assert list_names(contents.usual_foods) == ["coffee"]


def test_resolve_contents_lists_unknown_ingredients_as_given():
    assert resolve_contents("Lunch", ["rice", "Quandong"]).unknown_ingredients == ("Quandong",)
