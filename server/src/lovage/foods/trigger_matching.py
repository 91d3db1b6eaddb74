"""Matching a trigger's name against contents. triggerMatching.ts has the same rules."""

from lovage.foods.catalog import load_catalog
from lovage.foods.contents import Contents
from lovage.foods.words import normalize_phrase, stem_phrase


def find_trigger_key(trigger_name: str) -> str | None:
    """Return the group id, tag id or food name that `trigger_name` refers to."""
    catalog = load_catalog()
    phrase = normalize_phrase(trigger_name)
    return catalog.class_phrases.get(phrase) or catalog.phrases.get(phrase)


def contains_trigger(contents: Contents, trigger_name: str) -> bool:
    """`trigger_name` may be a food, an alias, a tag, a group id or text that the catalog lacks."""
    key = find_trigger_key(trigger_name)
    if key is None:
        phrase = normalize_phrase(trigger_name)
        return bool(phrase) and f" {stem_phrase(phrase)} " in contents.stemmed_text
    return key in contents.groups + contents.tags or any(
        food.name == key for food in contents.foods
    )
