"""Explaining how a menu item conflicts with a person's triggers."""

from dataclasses import dataclass

from lovage.foods.catalog import Food
from lovage.foods.contents import Contents, list_keys
from lovage.foods.schemas import CheckKind
from lovage.foods.trigger_matching import contains_trigger, find_trigger_key
from lovage.foods.words import is_plural, normalize_phrase, stem_phrase
from lovage.phrases import format_food
from lovage.triggers.models import Trigger

LOCATION_PHRASES: dict[CheckKind, str] = {"menu": "on the menu", "plate": "on your plate"}


@dataclass(frozen=True)
class Conflict:
    trigger_id: str
    reason: str
    # The name of the ingredient that causes the conflict.
    ingredient: str
    is_stated: bool
    is_group_only: bool = False


def find_conflict(contents: Contents, trigger: Trigger, kind: CheckKind) -> Conflict | None:
    """Match `trigger` by its name and, failing that, by its FODMAP group."""
    trigger_name = trigger.name.lower()
    if contains_trigger(contents, trigger.name):
        key = find_trigger_key(trigger.name) or trigger_name
        food = find_carrier(contents, key)
        if food is None or (food.is_dish and key in food.tags):
            is_stated = food is None
            reason = f"Matches your trigger “{trigger.name}”"
            return Conflict(str(trigger.id), reason, trigger_name, is_stated)
        is_stated = is_stated_food(contents, food)
        reason = describe_match(food, key, is_stated, kind)
        return Conflict(str(trigger.id), reason, food.name, is_stated)
    if trigger.fodmap_group and (food := find_carrier(contents, trigger.fodmap_group)):
        reason = f"Same group as {trigger_name}"
        is_stated = is_stated_food(contents, food)
        return Conflict(str(trigger.id), reason, food.name, is_stated, is_group_only=True)
    return None


def is_stated_food(contents: Contents, food: Food) -> bool:
    """Return whether the text names `food`, also within a dish's name: "French onion soup"."""
    stems = stem_phrase(normalize_phrase(food.name))
    return food in contents.stated_foods or f" {stems} " in contents.stemmed_text


def find_carrier(contents: Contents, key: str) -> Food | None:
    """Return the food that brings `key` into `contents`, preferring a stated one."""
    foods = contents.stated_foods + contents.usual_foods
    carriers = [food for food in foods if key in list_keys(food)]
    return max(carriers, key=lambda food: is_stated_food(contents, food), default=None)


def describe_match(food: Food, key: str, is_stated: bool, kind: CheckKind) -> str:
    subject = food.name if key in food.name else f"{food.name} ({format_food(key)})"
    if not is_stated:
        return f"Usually made with {subject}"
    verb = "are" if is_plural(food.name) else "is"
    return f"{subject[0].upper()}{subject[1:]} {verb} {LOCATION_PHRASES[kind]}"
