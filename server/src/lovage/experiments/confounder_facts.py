"""Sentences about what else may explain a result. Each is empty if it does not apply."""

from lovage.experiments.outcome import list_missed_days, list_non_adherent_days
from lovage.experiments.schedule import DAY_COUNT, get_phase
from lovage.experiments.week_logs import WeekLogs
from lovage.experiments.wording import format_days, format_frequency
from lovage.phrases import format_food, join_words

HIGH_STRESS_LEVEL = 4
MAX_NAMED_TRIGGER_COUNT = 3


def list_high_stress_days(week: WeekLogs) -> list[int]:
    return [day for day, level in week.max_stress_by_day.items() if level >= HIGH_STRESS_LEVEL]


def list_unplanned_exposure_days(week: WeekLogs) -> list[int]:
    return [day for day in week.exposure_days if get_phase(day) != "reintroduce"]


def list_confounded_days(week: WeekLogs) -> set[int]:
    """List the days on which stress or another trigger may have raised the severity."""
    return set(list_high_stress_days(week)).union(*week.other_exposure_days.values())


def describe_stress(week: WeekLogs) -> str:
    if not week.max_stress_by_day:
        return ""
    days = list_high_stress_days(week)
    if not days:
        return "Stress wasn't high on any day you logged it."
    return f"Stress was high on {format_frequency(days)}, which can stir up symptoms by itself."


def describe_other_triggers(week: WeekLogs) -> str:
    items = [
        f"{format_food(name)} ({format_frequency(days)})"
        for name, days in week.other_exposure_days.items()
    ]
    if not items:
        return ""
    if len(items) == 1:
        return f"Your meals also had {items[0]}, which is among your possible triggers."
    lead_in = ", including" if len(items) > MAX_NAMED_TRIGGER_COUNT else ":"
    names = join_words(items[:MAX_NAMED_TRIGGER_COUNT])
    return f"Your meals had other possible triggers too{lead_in} {names}."


def describe_unplanned_exposure(week: WeekLogs) -> str:
    days = list_unplanned_exposure_days(week)
    if not days:
        return ""
    food = format_food(week.trigger_name)
    return f"Your journal suggests you had {food} on {format_frequency(days)}, outside the plan."


def describe_adherence(week: WeekLogs) -> str:
    days = list_non_adherent_days(week.check_ins)
    return f"{format_days(days).capitalize()} didn't go to plan." if days else ""


def describe_missed_day(week: WeekLogs) -> str:
    days = list_missed_days(week.check_ins, DAY_COUNT + 1)
    if not days:
        return ""
    return f"{format_days(days).capitalize()} has no check-in, so the averages use the other six."
