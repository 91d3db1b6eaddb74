"""Writing the columns that the server owns: state, verdict, summary and completed_at."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import inspect, select

from lovage.clock import get_current_time
from lovage.database import db
from lovage.experiments.models import Experiment, ExperimentDay
from lovage.experiments.queries import find_stored_active_experiment, read_outcome
from lovage.experiments.schedule import DAY_COUNT, get_day_index, get_day_start
from lovage.experiments.summary import compose_summary
from lovage.experiments.week_logs import load_week_logs
from lovage.records.lookup import get_record
from lovage.records.revisions import commit_changes, increment_revision, mark_changed


def compute_completed_at(experiment: Experiment, now: datetime) -> datetime | None:
    if experiment.state == "active":
        return None
    # An experiment that was abandoned offline ended at the time of that edit.
    end_time = experiment.updated_at if experiment.state == "abandoned" else now
    return min(end_time, experiment.completed_at or now, get_day_start(experiment, DAY_COUNT + 1))


def update_result(experiment: Experiment) -> None:
    """Recompute the result. The caller holds the user's write lock, and commits."""
    now = get_current_time()
    outcome = read_outcome(experiment, now)
    has_summary = outcome.state in ("completed", "inconclusive")
    summary = compose_summary(load_week_logs(experiment), outcome.verdict) if has_summary else None

    experiment.state = outcome.state
    experiment.verdict = outcome.verdict
    experiment.summary = summary
    experiment.completed_at = compute_completed_at(experiment, now)
    if db.session.is_modified(experiment):
        mark_changed(experiment)
        db.session.flush()


def refresh_result(user_id: UUID, experiment_id: UUID) -> Experiment:
    """Recompute and commit a result outside a push."""
    increment_revision(user_id)
    # Rows that were read before the write lock may have changed.
    db.session.expire_all()
    experiment = get_record(Experiment, user_id, experiment_id)
    update_result(experiment)
    commit_changes()
    return experiment


def finish_elapsed_experiment(user_id: UUID) -> None:
    """Store the result of an experiment that the passing of time has finished."""
    experiment = find_stored_active_experiment(user_id)
    if experiment and read_outcome(experiment, get_current_time()).state != "active":
        refresh_result(user_id, experiment.id)


def replace_client_state(experiment: Experiment) -> None:
    """Ignore any `state` that a client sent except "abandoned", which is final."""
    if experiment.state == "abandoned":
        return
    stored_state = db.session.scalar(
        select(Experiment.state).filter_by(user_id=experiment.user_id, id=experiment.id)
    )
    if stored_state:
        experiment.state = stored_state
        return
    if previous_experiment := find_stored_active_experiment(experiment.user_id):
        update_result(previous_experiment)
    # Its check-ins are still queued, so within its week it is active for the unique index.
    is_week_over = get_day_index(experiment, get_current_time()) > DAY_COUNT
    experiment.state = "inconclusive" if is_week_over else "active"


def handle_experiment_change(experiment: Experiment) -> None:
    if not inspect(experiment).deleted:
        update_result(experiment)


def handle_check_in_change(check_in: ExperimentDay) -> None:
    update_result(get_record(Experiment, check_in.user_id, check_in.experiment_id))
