"""Sentences about the meals, stress and experiment around a flare."""

from datetime import timedelta

from lovage.experiments.schedule import get_phase
from lovage.flare_support.context import FlareContext
from lovage.flare_support.wording import format_fact, format_trigger_name, shorten_name
from lovage.foods.contents import resolve_contents
from lovage.foods.trigger_matching import contains_trigger
from lovage.journal.models import Meal
from lovage.phrases import join_words
from lovage.triggers.models import Trigger

HIGH_STRESS_LEVEL = 4
SEVERE_SEVERITY = 8
MAX_NAMED_MEAL_COUNT = 3
MAX_NAMED_TRIGGER_COUNT = 3


def has_high_stress(context: FlareContext) -> bool:
    return (context.stress_level or 0) >= HIGH_STRESS_LEVEL


def describe_timing(time_before_flare: timedelta) -> str:
    if time_before_flare < timedelta(minutes=-1):
        return format_fact("after_start")
    hours = round(time_before_flare / timedelta(hours=1))
    return format_fact({0: "just_before", 1: "hour_before"}.get(hours, "hours_before"), hours=hours)


def list_meal_triggers(context: FlareContext, meal: Meal) -> list[Trigger]:
    contents = resolve_contents(meal.name, meal.ingredients, meal.excluded_ingredients)
    return [
        trigger for trigger in context.avoided_triggers if contains_trigger(contents, trigger.name)
    ]


def describe_meals(context: FlareContext) -> str:
    if not context.meals:
        return format_fact("no_meals")
    if not context.avoided_triggers:
        return format_fact("no_triggers")
    lines = [
        format_fact(
            "trigger_meal",
            meal=shorten_name(meal.name),
            timing=describe_timing(context.flare.started_at - meal.eaten_at),
            triggers=join_words(list(map(format_trigger_name, triggers[:MAX_NAMED_TRIGGER_COUNT]))),
        )
        for meal in context.meals
        if (triggers := list_meal_triggers(context, meal))
    ]
    if not lines:
        return format_fact("no_trigger_meal")
    if len(lines) > MAX_NAMED_MEAL_COUNT:
        more_line = format_fact("more_meals", count=len(lines) - MAX_NAMED_MEAL_COUNT)
        lines = [*lines[:MAX_NAMED_MEAL_COUNT], more_line]
    return "\n• ".join([format_fact("trigger_meals_heading"), *lines])


def describe_stress(context: FlareContext) -> str:
    if context.stress_level is None:
        return ""
    key = "high_stress" if has_high_stress(context) else "low_stress"
    return format_fact(key, level=context.stress_level)


def describe_experiment(context: FlareContext) -> str:
    experiment = context.experiment
    if experiment is None or not context.is_recent:
        return ""
    key = "experiment"
    if get_phase(experiment.day_index) == "reintroduce":
        is_severe = context.flare.severity >= SEVERE_SEVERITY
        key = "severe_reintroduction" if is_severe else "reintroduction"
    trigger_name = format_trigger_name(experiment.trigger)
    return format_fact(key, day=experiment.day_index, trigger=trigger_name)
