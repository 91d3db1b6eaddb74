import json

import pytest

from dev.demo_accounts import ACCOUNTS_PATH, seed_demo_accounts
from dev.migration import migrate_dev_database
from tests.api_user import ApiUser


def seed_and_sign_in(app):
    with app.app_context():
        seed_demo_accounts()
    [account] = [item for item in json.loads(ACCOUNTS_PATH.read_bytes()) if item["isSubscriber"]]
    return ApiUser(app, app.test_client().post("/auth/signin", json=account).json)


def test_subscriber_has_completed_and_active_experiments(app):
    experiments = seed_and_sign_in(app).list_records("experiments")

    assert sorted(experiment["state"] for experiment in experiments) == ["active", "completed"]


def test_completed_experiment_is_added_to_playbook(app):
    experiments = seed_and_sign_in(app).list_records("experiments")

    assert [item["state"] for item in experiments if item["addedToPlaybookAt"]] == ["completed"]


def test_subscriber_history_has_onion_pattern(app):
    findings = seed_and_sign_in(app).post("/analysis/patterns", json={}).json["findings"]

    assert "onion" in [finding["name"] for finding in findings]


def test_second_seeding_adds_nothing(app):
    cursor = seed_and_sign_in(app).get("/sync").json["cursor"]

    assert seed_and_sign_in(app).get(f"/sync?cursor={cursor}").json["changes"] == []


def test_dev_server_refuses_database_that_it_did_not_initialize(app):
    with app.app_context(), pytest.raises(SystemExit, match="did not initialise"):
        migrate_dev_database()
