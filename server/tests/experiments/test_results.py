from datetime import timedelta

import pytest
import time_machine

from tests.api_user import get_timestamp
from tests.experiments.experiment_records import (
    TRIGGER_SEVERITIES,
    create_experiment,
    edit_record,
    pull_experiment,
    put_check_in,
    put_experiment,
)


def test_last_check_in_completes_the_experiment_without_a_subscription(user):
    experiment = create_experiment(user, day_index=7, severities=TRIGGER_SEVERITIES)

    stored = pull_experiment(user, experiment)

    assert (stored["state"], stored["verdict"]) == ("completed", "trigger")
    assert stored["completedAt"] is not None


def test_result_changes_the_revision_and_not_updated_at(user):
    experiment = create_experiment(user, day_index=7, severities=TRIGGER_SEVERITIES[:6])
    cursor = user.get("/sync").json["cursor"]

    put_check_in(user, experiment, day_index=7)

    change = user.get("/sync", query_string={"cursor": cursor}).json["changes"][-1]
    assert (change["id"], change["updatedAt"]) == (experiment["id"], experiment["updatedAt"])


def test_edited_check_in_changes_the_verdict(user):
    experiment = create_experiment(user, day_index=7, severities=TRIGGER_SEVERITIES[:6])
    check_in = put_check_in(user, experiment, day_index=7, severity=4)

    edit_record(user, "experiment-days", check_in, severity=0)

    assert pull_experiment(user, experiment)["verdict"] == "unclear"


def test_deleted_check_in_counts_as_missed(user):
    experiment = create_experiment(user, day_index=3)
    check_in = put_check_in(user, experiment, day_index=1)

    user.delete_record("experiment-days", check_in["id"])

    assert pull_experiment(user, experiment)["state"] == "inconclusive"


def test_deleting_the_trigger_deletes_a_completed_experiment(user):
    experiment = create_experiment(user, day_index=7, severities=TRIGGER_SEVERITIES)

    user.delete_record("triggers", experiment["triggerId"])

    assert pull_experiment(user, experiment) is None


@pytest.mark.parametrize("state", ["completed", "inconclusive"])
def test_client_state_is_ignored_on_creation(user, state):
    assert create_experiment(user, state=state)["state"] == "active"


def test_outdated_client_state_does_not_conflict_with_a_newer_experiment(user):
    experiment = create_experiment(user, day_index=7, severities=TRIGGER_SEVERITIES)
    create_experiment(user, trigger_name="milk")

    assert edit_record(user, "experiments", experiment, state="active")["state"] == "completed"


def test_abandoned_experiment_has_no_verdict_or_summary(user):
    experiment = create_experiment(user, day_index=7, severities=TRIGGER_SEVERITIES)

    stored = edit_record(user, "experiments", experiment, state="abandoned")

    assert (stored["state"], stored["verdict"], stored["summary"]) == ("abandoned", None, None)


def test_experiment_abandoned_offline_is_completed_at_the_time_of_that_edit(user):
    updated_at = get_timestamp(days=-3)

    experiment = create_experiment(user, day_index=5, state="abandoned", updatedAt=updated_at)

    assert experiment["completedAt"] == experiment["updatedAt"]


def test_abandoned_experiment_ignores_a_queued_check_in(user):
    experiment = create_experiment(user, 7, TRIGGER_SEVERITIES, state="abandoned")

    assert pull_experiment(user, experiment)["state"] == "abandoned"


def test_abandoned_experiment_ignores_a_later_client_state(user):
    experiment = create_experiment(user, state="abandoned")

    assert edit_record(user, "experiments", experiment, state="active")["state"] == "abandoned"


@pytest.mark.parametrize("day_index", [0, 1, 5])
def test_second_experiment_in_its_week_is_rejected(user, day_index):
    create_experiment(user, day_index=3, severities=[2, 2])

    response = put_experiment(user, day_index, trigger_name="milk")

    assert response.status_code == 409
    assert response.json["message"] == "Finish or end your current experiment"


def test_past_experiment_is_accepted_beside_an_active_one(user):
    create_experiment(user, trigger_name="milk")

    experiment = create_experiment(user, day_index=8, severities=TRIGGER_SEVERITIES)

    assert pull_experiment(user, experiment)["verdict"] == "trigger"


def test_experiment_starts_after_the_active_one_is_abandoned(user):
    edit_record(user, "experiments", create_experiment(user), state="abandoned")

    assert create_experiment(user, trigger_name="milk")["state"] == "active"


def test_start_finishes_an_elapsed_experiment(user):
    experiment = create_experiment(user)

    with time_machine.travel(timedelta(days=2)):
        create_experiment(user, trigger_name="milk")

    assert pull_experiment(user, experiment)["state"] == "inconclusive"


def test_queued_check_in_reactivates_an_inconclusive_experiment(user):
    experiment = create_experiment(user, day_index=4, severities=[2])

    put_check_in(user, experiment, day_index=2)

    stored = pull_experiment(user, experiment)
    assert (stored["state"], stored["summary"], stored["completedAt"]) == ("active", None, None)


def test_queued_check_in_does_not_reactivate_beside_a_newer_experiment(user):
    experiment = create_experiment(user, day_index=4, severities=[2])
    create_experiment(user, trigger_name="milk")

    put_check_in(user, experiment, day_index=2)

    assert pull_experiment(user, experiment)["state"] == "inconclusive"


def test_queued_check_in_reactivates_beside_an_abandoned_experiment(user):
    experiment = create_experiment(user, day_index=4, severities=[2])
    create_experiment(user, trigger_name="milk", state="abandoned")

    put_check_in(user, experiment, day_index=2)

    assert pull_experiment(user, experiment)["state"] == "active"


def test_list_stores_the_result_once_day_7_has_ended(user):
    experiment = create_experiment(user, day_index=7, severities=[1, 2, 2, 4, 4, 3])

    with time_machine.travel(timedelta(days=1)):
        [listed] = user.list_records("experiments")

    assert (listed["state"], listed["verdict"]) == ("completed", "trigger")
    assert pull_experiment(user, experiment) == listed


def test_list_writes_nothing_while_the_experiment_is_active(user):
    create_experiment(user)
    cursor = user.get("/sync").json["cursor"]

    user.list_records("experiments")

    assert user.get("/sync").json["cursor"] == cursor
