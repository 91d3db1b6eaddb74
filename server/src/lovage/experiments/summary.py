"""Composes an experiment's summary. It explains the verdict, and has no part in deciding it."""

from lovage.experiments import confounder_facts, symptom_facts
from lovage.experiments.outcome import (
    MAX_MISSED_DAY_COUNT,
    MAX_NON_ADHERENT_DAY_COUNT,
    PeriodMeans,
    compute_means,
    list_missed_days,
    list_non_adherent_days,
    map_severities,
)
from lovage.experiments.schedule import DAY_COUNT, get_phase
from lovage.experiments.schemas import Verdict
from lovage.experiments.week_logs import WeekLogs
from lovage.experiments.wording import format_days
from lovage.phrases import format_food

# From this baseline upwards, the scale leaves little room for a rise.
HIGH_BASELINE_SEVERITY = 6
SEVERE_SEVERITY = 8
MIN_NO_STOOL_DAY_COUNT = 4


def interpret_trigger(week: WeekLogs) -> str:
    finding = f"This points to {format_food(week.trigger_name)} as a trigger"
    if any(get_phase(day) != "eliminate" for day in confounder_facts.list_confounded_days(week)):
        return f"{finding}, but other things may have played a part. A repeat would help to tell."
    return f"{finding}. One week is a clue, and a repeat makes it surer."


def interpret_tolerated(week: WeekLogs, means: PeriodMeans) -> str:
    finding = f"This suggests that a normal portion of {format_food(week.trigger_name)}"
    uncertain_days = [
        *confounder_facts.list_confounded_days(week),
        *confounder_facts.list_unplanned_exposure_days(week),
    ]
    if symptom_facts.describe_spike(week, means):
        return f"{finding} may be fine, but the spike makes it worth testing again."
    if means.baseline >= HIGH_BASELINE_SEVERITY:
        return (
            f"{finding} made little difference, but strong symptoms can hide a reaction. "
            "Try again in a calmer week, and talk to a clinician if they stay this strong."
        )
    if any(get_phase(day) == "reintroduce" for day in list_non_adherent_days(week.check_ins)):
        return (
            f"{finding} may be fine. A day for eating it didn't go to plan, "
            "so a repeat would make it surer."
        )
    is_mild = means.baseline <= symptom_facts.MAX_MILD_SEVERITY
    if not is_mild and any(get_phase(day) == "eliminate" for day in uncertain_days):
        return (
            f"{finding} may be fine. Other things may have made the first days harder, "
            "so a repeat would make it surer."
        )
    return f"{finding} suits you. A larger one may feel different."


def interpret_unclear(week: WeekLogs, means: PeriodMeans) -> str:
    food = format_food(week.trigger_name)
    if len(list_non_adherent_days(week.check_ins)) > MAX_NON_ADHERENT_DAY_COUNT:
        return (
            f"With more than one day off the plan, this week can't say much about {food}. "
            "A repeat in an easier week would give a clearer answer."
        )
    if means.change < 0:
        return (
            f"Feeling better after {food} came back suggests that something else was behind the "
            "first days. A repeat in a steadier week would give a clearer answer."
        )
    return (
        f"The rise is too small to call {food} a trigger, and too large to ignore. "
        "A repeat would show whether it happens again."
    )


def interpret_verdict(week: WeekLogs, means: PeriodMeans, verdict: Verdict) -> str:
    match verdict:
        case "trigger":
            return interpret_trigger(week)
        case "tolerated":
            return interpret_tolerated(week, means)
        case "unclear":
            return interpret_unclear(week, means)


def advise_clinician(week: WeekLogs, means: PeriodMeans) -> str:
    """Return a caution after a severe reaction or several days with no stool, or ""."""
    has_severe_day = any(
        day.severity >= SEVERE_SEVERITY and get_phase(day.day_index) != "eliminate"
        for day in week.check_ins
    )
    if has_severe_day and means.baseline < HIGH_BASELINE_SEVERITY:
        return "After symptoms that strong, talk to a clinician before you test it again."
    if sum(day.stool_form is None for day in week.check_ins) >= MIN_NO_STOOL_DAY_COUNT:
        return "That many days without a bowel movement is worth mentioning to a clinician."
    return ""


def describe_inconclusive_week(week: WeekLogs) -> str:
    # The experiment ended with the second missed day, so the later ones were not missed.
    missed_days = list_missed_days(week.check_ins, DAY_COUNT + 1)[: MAX_MISSED_DAY_COUNT + 1]
    return (
        f"{format_days(missed_days).capitalize()} have no check-in, which leaves too little to "
        f"compare. This week says nothing either way about {format_food(week.trigger_name)}. "
        "You can try again whenever it suits you."
    )


def compose_summary(week: WeekLogs, verdict: Verdict | None) -> str:
    """Return what happened, what else may explain it and what it suggests, as paragraphs."""
    means = compute_means(map_severities(week.check_ins))
    if verdict is None or means is None:
        return describe_inconclusive_week(week)
    paragraphs = [
        [
            symptom_facts.describe_change(week, means),
            symptom_facts.describe_spike(week, means) or symptom_facts.describe_hard_days(week),
            symptom_facts.describe_stool_form(week),
            symptom_facts.describe_days_without_stool(week),
            symptom_facts.describe_flares(week),
        ],
        [
            confounder_facts.describe_stress(week),
            confounder_facts.describe_other_triggers(week),
            confounder_facts.describe_unplanned_exposure(week),
            confounder_facts.describe_adherence(week),
            confounder_facts.describe_missed_day(week),
        ],
        [interpret_verdict(week, means, verdict), advise_clinician(week, means)],
    ]
    return "\n\n".join(
        " ".join(filter(None, sentences)) for sentences in paragraphs if any(sentences)
    )
