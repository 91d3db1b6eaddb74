"""Reading experiments as of a given time. A stored "active" state may be outdated."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, or_, select

from lovage.database import db
from lovage.experiments.models import Experiment, ExperimentDay
from lovage.experiments.outcome import Outcome, compute_outcome
from lovage.experiments.schedule import DAY_COUNT, get_day_index

CLEAR_VERDICTS = ("trigger", "tolerated")


def list_check_ins(experiment: Experiment) -> Sequence[ExperimentDay]:
    query = select(ExperimentDay).filter_by(user_id=experiment.user_id, experiment_id=experiment.id)
    return db.session.scalars(query.order_by(ExperimentDay.day_index)).all()


def is_superseded(experiment: Experiment) -> bool:
    """A finished experiment stays finished once another has started, even if a check-in arrives."""
    if experiment.state == "active":
        return False
    has_successor = exists().where(
        Experiment.user_id == experiment.user_id,
        Experiment.state != "abandoned",
        or_(Experiment.state == "active", Experiment.start_date > experiment.start_date),
    )
    return bool(db.session.scalar(select(has_successor)))


def read_outcome(experiment: Experiment, now: datetime) -> Outcome:
    day_index = DAY_COUNT + 1 if is_superseded(experiment) else get_day_index(experiment, now)
    is_abandoned = experiment.state == "abandoned"
    return compute_outcome(list_check_ins(experiment), day_index, is_abandoned=is_abandoned)


def find_stored_active_experiment(user_id: UUID) -> Experiment | None:
    return db.session.scalar(select(Experiment).filter_by(user_id=user_id, state="active"))


def find_active_experiment(user_id: UUID, now: datetime) -> Experiment | None:
    """Return the experiment that is active at `now`. It may start tomorrow."""
    experiment = find_stored_active_experiment(user_id)
    return experiment if experiment and read_outcome(experiment, now).state == "active" else None


def list_tested_trigger_ids(user_id: UUID, now: datetime) -> frozenset[UUID]:
    """List the triggers that have an active experiment or a clear verdict at `now`."""
    query = select(Experiment.trigger_id).filter_by(user_id=user_id)
    trigger_ids = set(db.session.scalars(query.where(Experiment.verdict.in_(CLEAR_VERDICTS))))
    if experiment := find_stored_active_experiment(user_id):
        outcome = read_outcome(experiment, now)
        if outcome.state == "active" or outcome.verdict in CLEAR_VERDICTS:
            trigger_ids.add(experiment.trigger_id)
    return frozenset(trigger_ids)
