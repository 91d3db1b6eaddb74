from datetime import timedelta

import pytest
import time_machine

from lovage.accounts.models import ResetCode
from lovage.database import db
from tests.api_user import PASSWORD

NEW_PASSWORD = "a new password"
INCORRECT_CODE = "0"


@pytest.fixture
def client(create_app_variant, mailbox):
    return create_app_variant(MAIL_PORT=mailbox.port).test_client()


@pytest.fixture
def code(client, user, mailbox):
    request_code(client, user.email)
    return mailbox.get_reset_code()


def request_code(client, email):
    return client.post("/auth/reset-request", json={"email": email})


def confirm_code(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-confirm", json=body)


def test_code_is_mailed_to_normalized_email(client, user, mailbox):
    request_code(client, f" {user.email.upper()} ")

    assert [message["To"] for message in mailbox.messages] == [user.email]


def test_response_is_identical_for_unknown_email(client, user):
    known = request_code(client, user.email)
    unknown = request_code(client, "nobody@example.com")

    assert (unknown.status_code, unknown.data) == (known.status_code, known.data) == (204, b"")


def test_unknown_email_gets_no_mail(client, mailbox):
    request_code(client, "nobody@example.com")

    assert mailbox.messages == []


@pytest.mark.usefixtures("code")
def test_code_is_stored_hashed(app, user):
    with app.app_context():
        assert db.session.get(ResetCode, user.id).code_hash.startswith("$argon2id$")


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_reset_replaces_password(client, user, code, password, expected_status):
    confirm_code(client, user.email, code)

    response = client.post("/auth/signin", json={"email": user.email, "password": password})
    assert response.status_code == expected_status


def test_reset_revokes_existing_sessions(client, user, code):
    confirm_code(client, user.email, code)

    assert user.get("/sync").json["code"] == "session_revoked"


def test_reset_returns_valid_token(client, user, code):
    token = confirm_code(client, user.email, code).json["token"]

    assert client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_code_may_contain_separators(client, user, code):
    assert confirm_code(client, user.email, f" {code[:3]}-{code[3:]} ").status_code == 200


def test_code_is_single_use(client, user, code):
    confirm_code(client, user.email, code)

    assert confirm_code(client, user.email, code).json["code"] == "invalid_reset_code"


def test_code_is_invalid_for_other_account(client, other_user, code):
    assert confirm_code(client, other_user.email, code).status_code == 422


def test_new_code_invalidates_previous_code(client, user, code):
    request_code(client, user.email)

    assert confirm_code(client, user.email, code).status_code == 422


@pytest.mark.parametrize(("minute_count", "expected_status"), [(14, 200), (15, 422)])
def test_code_expires_after_15_minutes(client, user, code, minute_count, expected_status):
    with time_machine.travel(timedelta(minutes=minute_count)):
        assert confirm_code(client, user.email, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, user, code, failure_count, expected_status):
    for _ in range(failure_count):
        confirm_code(client, user.email, INCORRECT_CODE)

    assert confirm_code(client, user.email, code).status_code == expected_status
