"""The days and phases of an experiment. schedule.ts has the same rules."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from lovage.experiments.models import Experiment
from lovage.experiments.schemas import Phase

DAY_COUNT = 7
DAY_INDEXES = range(1, DAY_COUNT + 1)
LAST_ELIMINATE_DAY_INDEX = 3
LAST_REINTRODUCE_DAY_INDEX = 5


def get_phase(day_index: int) -> Phase:
    if day_index <= LAST_ELIMINATE_DAY_INDEX:
        return "eliminate"
    return "reintroduce" if day_index <= LAST_REINTRODUCE_DAY_INDEX else "observe"


def get_day_index(experiment: Experiment, timestamp: datetime) -> int:
    """Count in the experiment's time zone: below 1 before it starts, and above 7 after it ends."""
    local_date = timestamp.astimezone(ZoneInfo(experiment.time_zone)).date()
    return (local_date - experiment.start_date).days + 1


def get_day_start(experiment: Experiment, day_index: int) -> datetime:
    local_date = experiment.start_date + timedelta(days=day_index - 1)
    return datetime.combine(local_date, time.min, ZoneInfo(experiment.time_zone)).astimezone(UTC)
