from collections import Counter
from typing import get_args

import pytest

from lovage.foods.catalog import load_catalog
from lovage.foods.content_files import DISHES_DIRECTORY, FOODS_DIRECTORY, read_category_files
from lovage.foods.mentions import find_mentions
from lovage.foods.schemas import TriggerTag
from lovage.foods.trigger_matching import KEYS_BY_FAMILY_STEM
from lovage.foods.words import normalize_phrase
from lovage.schemas import FodmapGroup

CATALOG = load_catalog()
ENTRIES = list(CATALOG.foods.values())
FOODS = [food for food in ENTRIES if not food.is_dish]
CLASSES = [*CATALOG.groups.values(), *CATALOG.tags.values()]


def list_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_catalog_has_at_least_1000_foods():
    assert len(FOODS) >= 1000


def test_catalog_has_at_least_850_dishes():
    assert len(ENTRIES) - len(FOODS) >= 850


def test_entry_names_are_unique():
    # Read as text, because the YAML loader keeps only the last of two equal keys.
    paths = [*FOODS_DIRECTORY.glob("*.yaml"), *DISHES_DIRECTORY.glob("*.yaml")]
    lines = [line for path in paths for line in path.read_text("utf-8").splitlines()]
    key_lines = [line for line in lines if line.startswith("  ") and not line.startswith("   ")]

    assert list_duplicates(key_lines) == []


def test_names_and_aliases_are_unique_after_normalisation():
    phrases = [normalize_phrase(text) for food in ENTRIES for text in (food.name, *food.aliases)]

    assert list_duplicates(phrases) == []


def test_names_are_lower_case():
    assert [food.name for food in ENTRIES if food.name != food.name.lower()] == []


def test_each_name_and_alias_is_found_in_text():
    missed_phrases = [
        phrase
        for food in ENTRIES
        for phrase in (food.name, *food.aliases)
        if [mention.food for mention in find_mentions(phrase)] != [food]
    ]

    assert missed_phrases == []


def test_each_entry_has_either_a_level_or_ingredients():
    invalid_names = [
        name
        for file in read_category_files()
        for name, entry in file.entries.items()
        if (entry.level in ("low", "moderate", "high")) == bool(entry.ingredients)
    ]

    assert invalid_names == []


def test_an_entry_has_groups_unless_it_is_low():
    assert [food.name for food in ENTRIES if bool(food.groups) == (food.level == "low")] == []


def test_each_high_food_has_a_swap():
    assert [food.name for food in FOODS if food.level == "high" and not food.swaps] == []


def test_each_swap_is_low():
    swaps = {swap for food in FOODS for swap in food.swaps}

    assert [swap for swap in swaps if CATALOG.foods[swap].level != "low"] == []


def test_low_foods_have_no_small_serving():
    assert [food.name for food in FOODS if food.level == "low" and food.small_serving] == []


def test_each_family_key_is_a_food_group_or_tag():
    keys = set().union(*KEYS_BY_FAMILY_STEM.values())

    assert keys <= {*CATALOG.foods, *CATALOG.groups, *CATALOG.tags}


def test_each_replaced_ingredient_exists():
    assert {name for food in FOODS for name in food.replaces} <= CATALOG.foods.keys()


@pytest.mark.parametrize(
    ("key", "tag"),
    [("wheat", "wheat"), ("wheat", "gluten"), ("milk", "dairy"), ("lactose", "dairy")],
)
def test_a_source_or_group_implies_its_tag(key, tag):
    foods = [food for food in FOODS if key in food.sources + food.groups]

    assert [food.name for food in foods if tag not in food.tags] == []


def test_every_group_and_tag_is_described():
    assert tuple(entry.id for entry in CLASSES) == get_args(FodmapGroup) + get_args(TriggerTag)


@pytest.mark.parametrize("group", CATALOG.groups.values(), ids=CATALOG.groups)
def test_group_test_food_carries_that_group_alone(group):
    assert CATALOG.foods[group.test_food.name].groups == (group.id,)


@pytest.mark.parametrize("entry", CLASSES, ids=lambda entry: entry.id)
def test_examples_and_test_food_belong_to_their_group_or_tag(entry):
    foods = [CATALOG.foods[name] for name in (*entry.examples, entry.test_food.name)]

    assert [food.name for food in foods if entry.id not in food.groups + food.tags] == []


@pytest.mark.parametrize("phrase", ["aubergine", "Eggplants", " EGG-PLANT "])
def test_find_food_accepts_aliases_plurals_and_any_case(phrase):
    assert CATALOG.find_food(phrase).name == "aubergine"


def test_find_food_requires_the_whole_phrase():
    assert CATALOG.find_food("aubergine surprise") is None


@pytest.mark.parametrize("word", ["green", "lay", "tender"])
def test_find_food_ignores_a_false_inflection(word):
    assert CATALOG.find_food(word) is None
