"""The API while Redis refuses connections (SIGKILL) or never responds (SIGSTOP)."""

import signal

import pytest

from tests.http_user import HttpUser

pytestmark = pytest.mark.deployment

# Far above a healthy response time, and below the default timeouts and retries of the libraries.
REQUEST_TIMEOUT_SECONDS = 5


@pytest.fixture(scope="module")
def api_url(deployment):
    return deployment.start_api()


@pytest.fixture(params=[signal.SIGKILL, signal.SIGSTOP], ids=lambda item: item.name)
def user(deployment, api_url, request):
    """A user whose requests opened the API's Redis connections before the outage."""
    deployment.start_redis()
    user = HttpUser(api_url)
    user.create_record("flares")
    user.post("/auth/reset-request", json={"email": user.email}).raise_for_status()
    deployment.processes["redis"].send_signal(request.param)
    user.timeout = REQUEST_TIMEOUT_SECONDS
    yield user
    deployment.kill_process("redis")


def test_sign_in_succeeds(user):
    assert user.post("/auth/signin", json=user.credentials).status_code == 200


def test_log_is_stored_and_pulled(user):
    meal = user.create_record("meals")

    assert user.get("/sync").json()["changes"][-1]["record"] == meal


def test_deletion_succeeds(user):
    assert user.delete("/account").status_code == 204


def test_reset_request_gives_503(user):
    response = user.post("/auth/reset-request", json={"email": user.email})

    assert (response.status_code, response.json()["code"]) == (503, "broker_unavailable")
