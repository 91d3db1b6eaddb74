"""Checks that apply to each file in content/recipes."""

import re

import pytest

from lovage.foods.catalog import load_catalog
from lovage.foods.contents import resolve_contents
from lovage.foods.mentions import find_mentions
from lovage.foods.words import normalize_phrase
from lovage.recipes.library import load_recipes

MEASURE_PATTERN = re.compile(
    r"(\d+(\.\d)?|\d?[¼½¾])( small| large)?"
    r"( (g|kg|ml|tsp|tbsp|pinch|leaves|(handful|slice|sheet|stalk|rasher|fillet)s?))?"
)
# Catalog phrases that in a step name an action, a utensil or a mixture that the recipe makes.
COOKING_TERM_PATTERN = re.compile(
    r"\b(lay|mash|melt|roast|roll|rub|shake|toast|wrap"
    r"|across the grain|muffin tin|skewers|tea towel|waffle iron"
    r"|the (batter|dressing|sauce))\b",
    re.IGNORECASE,
)
NON_VEGETARIAN_CATEGORIES = {"meat and eggs", "fish and seafood"}
ANIMAL_RENNET_CHEESES = ("parmesan", "gruyère")
# An ingredient that is raw when bought, and the cue that shows when it is safely cooked.
DONENESS_PATTERNS = [
    (r"^(chicken|turkey|pork)", r"\b75°C"),
    (r"mince$", r"\b75°C|no pink"),
    (r"^(beef|lamb chops|sirloin steak)$", r"\b63°C|falls apart"),
    (r"^(cod|trout|salmon fillets|(smoked )?haddock)$", r"\bopaque\b"),
]

parametrize_recipes = pytest.mark.parametrize(
    "recipe", load_recipes(), ids=lambda recipe: recipe.id
)


def list_ingredient_names(recipe):
    return [ingredient.name for ingredient in recipe.ingredients]


def find_step_mentions(recipe):
    return find_mentions(COOKING_TERM_PATTERN.sub(",", recipe.instructions))


def refers_to_ingredient(mention, ingredient_name):
    """Accept an alias, or part of the name: "rice" refers to "jasmine rice"."""
    is_part_of_name = f" {mention.text} " in f" {normalize_phrase(ingredient_name)} "
    return is_part_of_name or mention.food == load_catalog().find_food(ingredient_name)


def is_vegetarian_food(food):
    if food in map(load_catalog().find_food, ANIMAL_RENNET_CHEESES):
        return False
    return food.name == "egg" or food.category not in NON_VEGETARIAN_CATEGORIES


@parametrize_recipes
def test_every_ingredient_resolves_in_the_catalog(recipe):
    names = list_ingredient_names(recipe)

    assert [name for name in names if load_catalog().find_food(name) is None] == []


@parametrize_recipes
def test_no_ingredient_is_listed_twice(recipe):
    names = list_ingredient_names(recipe)

    assert sorted(names) == sorted(set(names))


@parametrize_recipes
def test_steps_use_every_ingredient(recipe):
    mentions = find_step_mentions(recipe)

    unused_names = [
        name
        for name in list_ingredient_names(recipe)
        if not any(refers_to_ingredient(mention, name) for mention in mentions)
    ]

    assert unused_names == []


@parametrize_recipes
def test_steps_use_no_unlisted_food_except_water(recipe):
    allowed_names = [*list_ingredient_names(recipe), "water"]

    unlisted_phrases = [
        mention.text
        for mention in find_step_mentions(recipe)
        if not any(refers_to_ingredient(mention, name) for name in allowed_names)
    ]

    assert unlisted_phrases == []


@parametrize_recipes
def test_measures_are_metric_units_spoons_or_counts(recipe):
    measures = [ingredient.measure for ingredient in recipe.ingredients]

    assert [measure for measure in measures if not MEASURE_PATTERN.fullmatch(measure)] == []


@parametrize_recipes
def test_no_step_takes_longer_than_the_recipe(recipe):
    step_minutes = [int(number) for number in re.findall(r"(\d+) minutes", recipe.instructions)]

    assert max(step_minutes, default=0) <= recipe.minutes


@parametrize_recipes
def test_is_vegetarian_agrees_with_the_ingredients(recipe):
    foods = resolve_contents("", list_ingredient_names(recipe)).foods

    assert recipe.is_vegetarian == all(map(is_vegetarian_food, foods))


@parametrize_recipes
def test_level_is_low_or_moderate(recipe):
    assert recipe.level in {"low", "moderate"}


@pytest.mark.parametrize(("ingredient_pattern", "cue_pattern"), DONENESS_PATTERNS)
def test_raw_meat_and_fish_have_a_doneness_cue(ingredient_pattern, cue_pattern):
    ids_without_cue = [
        recipe.id
        for recipe in load_recipes()
        if any(re.search(ingredient_pattern, name) for name in list_ingredient_names(recipe))
        and not re.search(cue_pattern, recipe.instructions)
    ]

    assert ids_without_cue == []
