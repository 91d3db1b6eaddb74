"""Checks on the size and variety of the whole set."""

from collections import Counter
from itertools import combinations
from typing import get_args

import pytest

from lovage.foods.contents import resolve_contents
from lovage.foods.trigger_matching import contains_trigger
from lovage.recipes.library import load_recipes
from lovage.recipes.schemas import MealType
from lovage.schemas import FodmapGroup

MAX_INGREDIENT_SIMILARITY = 0.7

parametrize_meal_types = pytest.mark.parametrize("meal_type", get_args(MealType))


def list_recipes(meal_type):
    return [recipe for recipe in load_recipes() if recipe.meal_type == meal_type]


def is_excluded(recipe, trigger_names):
    """Apply the phone's filter: a substring of an ingredient's name, or a catalog match."""
    names = [ingredient.name for ingredient in recipe.ingredients]
    contents = resolve_contents("", names)
    return any(
        contains_trigger(contents, trigger_name) or any(trigger_name in name for name in names)
        for trigger_name in trigger_names
    )


def count_remaining_recipes(meal_type, trigger_names):
    return sum(not is_excluded(recipe, trigger_names) for recipe in list_recipes(meal_type))


def compute_jaccard_similarity(first_recipe, second_recipe):
    first_names = {ingredient.name for ingredient in first_recipe.ingredients}
    second_names = {ingredient.name for ingredient in second_recipe.ingredients}
    return len(first_names & second_names) / len(first_names | second_names)


@parametrize_meal_types
def test_meal_type_has_at_least_32_recipes(meal_type):
    assert len(list_recipes(meal_type)) >= 32


@parametrize_meal_types
def test_at_least_a_third_are_vegetarian(meal_type):
    recipes = list_recipes(meal_type)

    assert sum(recipe.is_vegetarian for recipe in recipes) >= len(recipes) / 3


@parametrize_meal_types
def test_at_least_15_remain_with_all_six_groups_suspected(meal_type):
    assert count_remaining_recipes(meal_type, get_args(FodmapGroup)) >= 15


@parametrize_meal_types
def test_at_least_15_remain_with_the_most_common_food_triggers(meal_type):
    trigger_names = ["onion", "garlic", "wheat", "gluten", "milk", "dairy"]

    assert count_remaining_recipes(meal_type, trigger_names) >= 15


def test_no_recipe_contains_onion_or_garlic():
    assert [
        recipe.id for recipe in load_recipes() if is_excluded(recipe, ["onion", "garlic"])
    ] == []


@pytest.mark.parametrize("field_name", ["id", "title", "description"])
def test_field_is_unique(field_name):
    value_counts = Counter(getattr(recipe, field_name) for recipe in load_recipes())

    assert [value for value, count in value_counts.items() if count > 1] == []


def test_no_two_recipes_have_nearly_the_same_ingredients():
    similar_pairs = [
        (first.id, second.id)
        for first, second in combinations(load_recipes(), 2)
        if compute_jaccard_similarity(first, second) > MAX_INGREDIENT_SIMILARITY
    ]

    assert similar_pairs == []
