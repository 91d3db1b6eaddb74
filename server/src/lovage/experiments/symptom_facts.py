"""Sentences about the symptoms of a completed experiment. Each is empty if it does not apply."""

from lovage.experiments.outcome import (
    MAX_TOLERATED_CHANGE,
    MIN_TRIGGER_RISE,
    PeriodMeans,
    compute_means,
    map_severities,
)
from lovage.experiments.schedule import get_phase
from lovage.experiments.week_logs import WeekLogs
from lovage.experiments.wording import format_days, format_frequency, format_mean
from lovage.phrases import format_food

MAX_MILD_SEVERITY = 3
MAX_NAMED_HARD_DAY_COUNT = 4
MAX_SPIKE_DAY_COUNT = 2
MIN_STOOL_FORM_CHANGE = 1
MIN_NAMED_NO_STOOL_DAY_COUNT = 2


def describe_change(week: WeekLogs, means: PeriodMeans) -> str:
    food = format_food(week.trigger_name)
    baseline, challenge = format_mean(means.baseline), format_mean(means.challenge)
    if means.baseline == means.challenge == 0:
        return f"You had no symptoms at any check-in, with or without {food}."
    if baseline == challenge:
        return f"Your symptoms averaged {baseline} out of 10 before and after {food} came back."
    if abs(means.change) <= MAX_TOLERATED_CHANGE:
        ending = f"and stayed close to that from day 4, at {challenge}"
    else:
        ending = f"then {'rose' if means.change > 0 else 'eased'} to {challenge} from day 4"
    return f"Your symptoms averaged {baseline} out of 10 without {food}, {ending}."


def describe_hard_days(week: WeekLogs) -> str:
    severity_by_day = map_severities(week.check_ins)
    peak = max(severity_by_day.values())
    if peak <= MAX_MILD_SEVERITY:
        return "No day was more than mild." if peak else ""
    days = [day for day, severity in severity_by_day.items() if severity == peak]
    if len(days) > MAX_NAMED_HARD_DAY_COUNT:
        return "No day stood out as harder than the rest."
    timing = ""
    if len({get_phase(day) for day in days}) == 1:
        relation = {
            "eliminate": "before",
            "reintroduce": "just after",
            "observe": "a little while after",
        }[get_phase(days[0])]
        timing = f", {relation} {format_food(week.trigger_name)} came back"
    verb = "was" if len(days) == 1 else "were"
    return f"{format_days(days).capitalize()} {verb} your hardest{timing}."


def describe_spike(week: WeekLogs, means: PeriodMeans) -> str:
    """Point out a rise that was large enough for a trigger, but too short to move the mean."""
    severity_by_day = map_severities(week.check_ins)
    baseline_peak = max(
        severity for day, severity in severity_by_day.items() if get_phase(day) == "eliminate"
    )
    days = [
        day
        for day, severity in severity_by_day.items()
        if severity > baseline_peak and severity - means.baseline >= MIN_TRIGGER_RISE
    ]
    if means.change >= MIN_TRIGGER_RISE or not 1 <= len(days) <= MAX_SPIKE_DAY_COUNT:
        return ""
    peak = max(severity_by_day.values())
    return f"The average hides a short spike on {format_days(days)}, when symptoms reached {peak}."


def describe_stool_form(week: WeekLogs) -> str:
    means = compute_means(
        {day.day_index: day.stool_form for day in week.check_ins if day.stool_form is not None}
    )
    if means is None:
        return ""
    if abs(means.change) < MIN_STOOL_FORM_CHANGE:
        return "Stool form was much the same before and after."
    return f"Stools were {'looser' if means.change > 0 else 'firmer'} later in the week."


def describe_days_without_stool(week: WeekLogs) -> str:
    days = [day.day_index for day in week.check_ins if day.stool_form is None]
    if len(days) < MIN_NAMED_NO_STOOL_DAY_COUNT:
        return ""
    return f"You had no bowel movement on {format_days(days)}."


def describe_flares(week: WeekLogs) -> str:
    if not week.flare_days:
        return ""
    flares = "a flare" if len(week.flare_days) == 1 else "flares"
    return f"You logged {flares} on {format_frequency(week.flare_days)}."
