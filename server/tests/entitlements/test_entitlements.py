from datetime import timedelta

import pytest
import time_machine


def run_command(app, *args):
    return app.test_cli_runner().invoke(args=["entitlements", *args], catch_exceptions=False)


def is_active(user):
    return user.get("/entitlement").json["active"]


def test_new_account_has_no_entitlement(user):
    assert not is_active(user)


@pytest.mark.parametrize("method", ["PUT", "POST"])
def test_client_cannot_write_entitlement(user, method):
    user.open("/entitlement", method=method, json={"active": True})

    assert not is_active(user)


def test_grant_activates_only_that_account(app, user, other_user):
    run_command(app, "grant", f" {user.email.upper()}")

    assert (is_active(user), is_active(other_user)) == (True, False)


@pytest.mark.parametrize(("day_count", "expected_active"), [(29, True), (30, False)])
def test_grant_expires_after_days(app, user, day_count, expected_active):
    run_command(app, "grant", user.email, "--days", "30")

    with time_machine.travel(timedelta(days=day_count)):
        assert is_active(user) is expected_active


def test_revoke_deactivates_entitlement(app, subscriber):
    run_command(app, "revoke", subscriber.email)

    assert not is_active(subscriber)


def test_grant_reactivates_revoked_entitlement(app, subscriber):
    run_command(app, "revoke", subscriber.email)

    run_command(app, "grant", subscriber.email)

    assert is_active(subscriber)


@pytest.mark.parametrize("command", ["grant", "revoke"])
def test_command_names_unknown_email(app, command):
    result = run_command(app, command, "nobody@example.com")

    assert result.exit_code == 1
    assert "no account has email 'nobody@example.com'" in result.output


def test_gate_admits_subscriber(subscriber):
    assert subscriber.get("/meditations").status_code == 200


def test_gate_refuses_lapsed_subscriber(app, subscriber):
    run_command(app, "revoke", subscriber.email)

    response = subscriber.get("/meditations")

    assert (response.status_code, response.json["code"]) == (403, "subscription_required")
