"""Checks suggested foods, and the food in a message, against what the user avoids."""

from lovage.flare_support.context import FlareContext
from lovage.flare_support.log_facts import MAX_NAMED_TRIGGER_COUNT
from lovage.flare_support.wording import format_fact, format_trigger_name
from lovage.foods.contents import resolve_contents
from lovage.foods.trigger_matching import contains_trigger
from lovage.foods.vocabulary import correct_spelling
from lovage.phrases import join_words

MAX_NAMED_FOOD_COUNT = 3


def list_conflicting_names(context: FlareContext, text: str) -> list[str]:
    """Return the avoided triggers in `text`. The running experiment's trigger counts as one."""
    triggers = list(context.avoided_triggers)
    if context.experiment and context.experiment.trigger not in triggers:
        triggers.append(context.experiment.trigger)
    contents = resolve_contents(text)
    return [
        format_trigger_name(trigger)
        for trigger in triggers
        if contains_trigger(contents, trigger.name)
    ]


def suggest_foods(context: FlareContext, food_names: list[str]) -> str:
    allowed_names = [name for name in food_names if not list_conflicting_names(context, name)]
    return join_words(allowed_names[:MAX_NAMED_FOOD_COUNT], "or")


def describe_named_foods(context: FlareContext, message: str) -> str:
    """Answer "can I eat a banana?". Return "" if `message` names no food."""
    message = correct_spelling(message, [trigger.name for trigger in context.avoided_triggers])
    contents = resolve_contents(message)
    if not contents.stated_foods:
        return ""
    food_names = [food.name for food in contents.stated_foods]
    conflicting_names = [name for name in food_names if list_conflicting_names(context, name)]
    foods = join_words((conflicting_names or food_names)[:MAX_NAMED_FOOD_COUNT])
    if trigger_names := list_conflicting_names(context, message):
        triggers = join_words(trigger_names[:MAX_NAMED_TRIGGER_COUNT])
        return format_fact("conflicting_food", foods=foods, triggers=triggers)
    is_gentle = not contents.groups and not contents.tags
    is_rated_low = all(food.level == "low" for food in contents.stated_foods)
    return format_fact("gentle_food" if is_gentle and is_rated_low else "harsh_food", foods=foods)
