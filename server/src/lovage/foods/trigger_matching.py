"""Matching a trigger's name against contents. triggerMatching.ts has the same rules."""

import json
import re
from functools import lru_cache

from lovage.foods.catalog import load_catalog
from lovage.foods.content_files import REFERENCE_DIRECTORY
from lovage.foods.contents import Contents
from lovage.foods.words import normalize_phrase, stem_phrase

TRIGGER_NAMES = json.loads((REFERENCE_DIRECTORY / "trigger_names.json").read_bytes())
QUALIFIERS = frozenset(TRIGGER_NAMES["qualifiers"].split())
KEYS_BY_FAMILY_STEM: dict[str, list[str]] = {
    stem_phrase(name): family["keys"]
    for family in TRIGGER_NAMES["families"]
    for name in family["names"]
}


def find_trigger_key(trigger_name: str) -> str | None:
    """Return the group id, tag id or food name that `trigger_name` refers to."""
    catalog = load_catalog()
    phrase = normalize_phrase(trigger_name)
    return catalog.class_phrases.get(phrase) or catalog.phrases.get(phrase)


def list_phrase_keys(phrase: str) -> list[str]:
    key = find_trigger_key(phrase)
    return KEYS_BY_FAMILY_STEM.get(stem_phrase(phrase), []) + ([key] if key else [])


@lru_cache(maxsize=1024)
def list_trigger_keys(trigger_name: str) -> frozenset[str]:
    """Also read a family, a list or a qualified name: "alliums", "onion/garlic", "raw onion".

    Empty if any part is unknown, so that "chicken and leek bake" does not stand for chicken.
    """
    if keys := list_phrase_keys(normalize_phrase(trigger_name)):
        return frozenset(keys)
    phrases = [
        " ".join(word for word in normalize_phrase(part).split() if word not in QUALIFIERS)
        for part in re.split(TRIGGER_NAMES["separators"], trigger_name.lower())
    ]
    key_lists = [list_phrase_keys(phrase) for phrase in phrases if phrase]
    return frozenset().union(*key_lists) if all(key_lists) else frozenset()


def contains_trigger(contents: Contents, trigger_name: str) -> bool:
    """`trigger_name` may be a food, an alias, a tag, a group id or text that the catalog lacks."""
    keys = list_trigger_keys(trigger_name)
    if not keys:
        phrase = normalize_phrase(trigger_name)
        return bool(phrase) and f" {stem_phrase(phrase)} " in contents.stemmed_text
    food_names = [food.name for food in contents.foods]
    return not keys.isdisjoint([*contents.groups, *contents.tags, *food_names])
