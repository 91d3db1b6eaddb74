"""Check-ins and a week's logs, in memory."""

from lovage.experiments.models import ExperimentDay
from lovage.experiments.week_logs import WeekLogs


def build_check_ins(severities, non_adherent_days=(), stool_forms=(4,) * 7):
    """A severity of None is a day with no check-in."""
    return [
        ExperimentDay(
            day_index=day,
            severity=severity,
            adhered=day not in non_adherent_days,
            stool_form=stool_forms[day - 1],
        )
        for day, severity in enumerate(severities, start=1)
        if severity is not None
    ]


def build_week(check_ins, **fields):
    defaults = {
        "trigger_name": "garlic",
        "flare_days": [],
        "max_stress_by_day": {},
        "exposure_days": {4, 5},
        "other_exposure_days": {},
    }
    return WeekLogs(check_ins=check_ins, **defaults | fields)
