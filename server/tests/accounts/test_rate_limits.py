from datetime import timedelta

import pytest
import time_machine

from tests.api_user import PASSWORD


@pytest.fixture
def client(create_app_variant, user):
    """Depends on `user`, so that the account exists before the limits apply."""
    return create_app_variant(RATELIMIT_ENABLED=True).test_client()


def post_sign_in(client, email, password=PASSWORD, forwarded_for="192.0.2.1"):
    body = {"email": email, "password": password}
    return client.post("/auth/signin", json=body, headers={"X-Forwarded-For": forwarded_for})


def exhaust_sign_in_limit(client, email):
    for _ in range(10):
        assert post_sign_in(client, email, "incorrect").status_code == 401


def test_sign_in_is_refused_after_ten_failures(client, user):
    exhaust_sign_in_limit(client, user.email)

    response = post_sign_in(client, user.email)

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")


def test_sign_in_succeeds_once_retry_after_has_elapsed(client, user):
    exhaust_sign_in_limit(client, user.email)
    delay_seconds = int(post_sign_in(client, user.email).headers["Retry-After"])

    with time_machine.travel(timedelta(seconds=delay_seconds + 1)):
        assert post_sign_in(client, user.email).status_code == 200


def test_successful_sign_ins_do_not_lock_account(client, user):
    assert {post_sign_in(client, user.email).status_code for _ in range(12)} == {200}


def test_failures_from_other_address_do_not_lock_account(client, user):
    exhaust_sign_in_limit(client, user.email)

    assert post_sign_in(client, user.email, forwarded_for="192.0.2.2").status_code == 200


def test_limit_ignores_address_that_client_prepends(client, user):
    exhaust_sign_in_limit(client, user.email)

    assert post_sign_in(client, user.email, forwarded_for="192.0.2.2, 192.0.2.1").status_code == 429


@pytest.mark.parametrize("template", [" {} ", "Ada <{}>"])
def test_limit_covers_other_spellings_of_email(client, user, template):
    exhaust_sign_in_limit(client, user.email)

    assert post_sign_in(client, template.format(user.email.upper())).status_code == 429


def test_sixth_reset_request_for_email_is_refused(client):
    body = {"email": "nobody@example.com"}

    statuses = [client.post("/auth/reset-request", json=body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/auth/signup", 30),
        ("/auth/signin", 60),
        ("/auth/reset-confirm", 60),
    ],
)
def test_public_route_is_limited_by_address(client, path, limit):
    statuses = [client.post(path, json={}).status_code for _ in range(limit + 1)]

    assert statuses == [422] * limit + [429]
