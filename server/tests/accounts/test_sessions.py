from datetime import timedelta
from unicodedata import normalize

import jwt
import pytest
import time_machine

from lovage.accounts.models import User
from lovage.database import db
from tests.api_user import PASSWORD, sign_in, sign_up

EMAIL = "ada@example.com"


def post_credentials(client, path, email=EMAIL, password=PASSWORD, **fields):
    return client.post(path, json={"email": email, "password": password, **fields})


def test_sign_up_returns_user_before_onboarding(client):
    account = post_credentials(client, "/auth/signup").json["user"]

    assert (account["riskTime"], account["disclaimerAcceptedAt"]) == ("07:00", None)


def test_sign_in_returns_profile_fields(client, user):
    profile = user.create_record("profiles", riskTime="08:30")

    account = post_credentials(client, "/auth/signin", user.email).json["user"]

    assert account["riskTime"] == "08:30"
    assert account["disclaimerAcceptedAt"] == profile["disclaimerAcceptedAt"]


def test_sign_up_ignores_deletion_requested_at(client):
    response = post_credentials(client, "/auth/signup", deletionRequestedAt="2026-01-01T00:00:00Z")

    assert response.json["user"]["deletionRequestedAt"] is None


def test_sign_up_stores_argon2_hash(app, user):
    with app.app_context():
        assert db.session.get(User, user.id).password_hash.startswith("$argon2id$")


def test_sign_up_rejects_taken_email_in_other_case(app, client):
    sign_up(app, EMAIL)

    response = post_credentials(client, "/auth/signup", EMAIL.upper())

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ada"),
        ("email", "ada@example.com\r\nBcc: eve@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 201),
        ("password", "password\ud83d"),
    ],
)
def test_sign_up_names_invalid_field(client, field, value):
    response = post_credentials(client, "/auth/signup", **{field: value})

    assert (response.status_code, list(response.json["details"])) == (422, [field])


def test_sign_in_ignores_email_case_and_spaces(app):
    user = sign_up(app, EMAIL)

    assert sign_in(app, "  Ada@Example.COM ").id == user.id


def test_sign_in_ignores_unicode_composition_of_password(client):
    post_credentials(client, "/auth/signup", password=normalize("NFC", "crème brûlée"))

    response = post_credentials(client, "/auth/signin", password=normalize("NFD", "crème brûlée"))

    assert response.status_code == 200


def test_sign_in_rejects_wrong_password_and_unknown_email_alike(client, user):
    wrong_password = post_credentials(client, "/auth/signin", user.email, "incorrect")
    unknown_email = post_credentials(client, "/auth/signin", "nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json == unknown_email.json


def test_token_is_valid_after_a_year(user):
    with time_machine.travel(timedelta(days=365)):
        assert user.get("/sync").status_code == 200


def test_sign_out_revokes_token(user):
    user.post("/auth/signout")

    response = user.get("/sync")
    assert (response.status_code, response.json["code"]) == (401, "session_revoked")


def test_sign_out_keeps_session_of_second_phone(app, user):
    second_phone = sign_in(app, user.email)

    user.post("/auth/signout")

    assert second_phone.get("/sync").status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer a b", "Basic YTpi", ","])
def test_malformed_authorization_header_gives_401(client, header):
    response = client.get("/sync", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_token_signed_with_other_secret_gives_401(client, user):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    token = jwt.encode(claims, "other-secret-" * 4, algorithm="HS256")

    assert client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 401
