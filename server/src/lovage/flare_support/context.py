"""Loads what the user's records say about one flare."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from lovage.database import db
from lovage.experiments.queries import find_active_experiment
from lovage.experiments.schedule import get_day_index
from lovage.journal.models import Flare, Meal, StressEntry
from lovage.records.lookup import get_record
from lovage.triggers.models import Trigger
from lovage.triggers.queries import list_avoided_triggers

CONTEXT_WINDOW = timedelta(hours=24)


@dataclass(frozen=True)
class RunningExperiment:
    trigger: Trigger
    day_index: int


@dataclass(frozen=True)
class FlareContext:
    flare: Flare
    # False for a flare that started more than CONTEXT_WINDOW ago.
    is_recent: bool
    # Latest first.
    meals: Sequence[Meal]
    stress_level: int | None
    avoided_triggers: Sequence[Trigger]
    experiment: RunningExperiment | None


def find_running_experiment(user_id: UUID, now: datetime) -> RunningExperiment | None:
    experiment = find_active_experiment(user_id, now)
    if experiment is None:
        return None
    day_index = get_day_index(experiment, now)
    if day_index < 1:
        return None
    return RunningExperiment(get_record(Trigger, user_id, experiment.trigger_id), day_index)


def load_context(flare: Flare, now: datetime) -> FlareContext:
    """Read the logs from 24 hours before `flare`, up to `now` if it is recent."""
    is_recent = now - flare.started_at <= CONTEXT_WINDOW
    start = min(flare.started_at, now) - CONTEXT_WINDOW
    end = max(flare.started_at, now) if is_recent else flare.started_at
    meals = (
        select(Meal)
        .where(Meal.user_id == flare.user_id, Meal.eaten_at.between(start, end))
        .order_by(Meal.eaten_at.desc())
    )
    latest_stress_level = (
        select(StressEntry.level)
        .where(StressEntry.user_id == flare.user_id, StressEntry.at.between(start, end))
        .order_by(StressEntry.at.desc())
        .limit(1)
    )
    return FlareContext(
        flare=flare,
        is_recent=is_recent,
        meals=db.session.scalars(meals).all(),
        stress_level=db.session.scalar(latest_stress_level),
        avoided_triggers=list_avoided_triggers(flare.user_id),
        experiment=find_running_experiment(flare.user_id, now),
    )
