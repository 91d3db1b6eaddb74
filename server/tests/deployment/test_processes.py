"""Two API processes, a socket process and a Celery worker that share a private Redis."""

import psycopg
import pytest

from dev.local_deployment import open_socket, wait_until
from tests.http_user import HttpUser
from tests.populated_account import PDF_CONTENT
from tests.smtp_server import serve_smtp

pytestmark = pytest.mark.deployment


@pytest.fixture(scope="module")
def api_urls(deployment):
    deployment.start_redis()
    return [deployment.start_api("api-1"), deployment.start_api("api-2")]


@pytest.fixture(scope="module")
def socket_url(deployment, api_urls):
    return deployment.start_socket_server()


@pytest.fixture(scope="module")
def mailbox():
    with serve_smtp() as mailbox:
        yield mailbox


@pytest.fixture(scope="module")
def worker(deployment, api_urls, mailbox):
    deployment.environment["MAIL_PORT"] = str(mailbox.port)
    deployment.start_celery("worker", "--concurrency", "1", "--loglevel", "info")


@pytest.fixture
def user(api_urls):
    return HttpUser(api_urls[0])


def has_user_row(deployment, user):
    with psycopg.connect(deployment.database_url) as connection:
        return connection.execute("SELECT FROM users WHERE id = %s", [user.id]).rowcount > 0


def test_write_to_one_process_is_read_from_the_other(user, api_urls):
    meal = user.create_record("meals")

    assert user.get(f"{api_urls[1]}/meals").json()["items"] == [meal]


def test_upload_to_one_process_is_read_from_the_other(user, api_urls):
    key = user.upload_file(PDF_CONTENT).json()["key"]

    assert user.get(f"{api_urls[1]}/media/{key}").content == PDF_CONTENT


@pytest.mark.parametrize("process_index", [0, 1])
def test_write_reaches_socket_process(user, api_urls, socket_url, process_index):
    socket = open_socket(socket_url, user.token)
    user.base_url = api_urls[process_index]

    user.create_record("meals")

    assert socket.recv() == '42["revision",{"revision":1}]'


def test_rate_limit_is_shared_between_processes(user, api_urls):
    for _ in range(10):
        user.post("/auth/signin", json={"email": user.email, "password": "incorrect"})

    assert user.post(f"{api_urls[1]}/auth/signin", json=user.credentials).status_code == 429


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/dev/entitlement"), ("GET", "/dev/outbox/ada@example.com")]
)
def test_dev_route_gives_404(user, api_urls, method, path):
    assert [user.request(method, f"{url}{path}").status_code for url in api_urls] == [404, 404]


def test_operator_command_grants_entitlement(deployment, user):
    deployment.run_flask("entitlements", "grant", user.email)

    assert user.get("/entitlement").json()["active"] is True


@pytest.mark.usefixtures("worker")
def test_worker_purges_deleted_account(deployment, user):
    user.create_record("reports", pdfKey=user.upload_file(PDF_CONTENT).json()["key"])

    user.delete("/account")

    wait_until(lambda: not has_user_row(deployment, user), "the purge")
    assert not (deployment.directory / "media" / user.id).exists()


@pytest.mark.usefixtures("worker")
def test_worker_mails_valid_reset_code(user, mailbox):
    user.post("/auth/reset-request", json={"email": user.email})
    wait_until(lambda: mailbox.messages, "the reset mail")

    body = user.credentials | {"code": mailbox.get_reset_code()}
    assert user.post("/auth/reset-confirm", json=body).status_code == 200


@pytest.mark.usefixtures("worker")
def test_worker_reconnects_after_redis_outage(deployment, user):
    wait_until(lambda: "ready." in deployment.read_log("worker"), "the worker")
    deployment.kill_process("redis")
    wait_until(lambda: "Trying again" in deployment.read_log("worker"), "a failed reconnection")
    deployment.start_redis()

    user.delete("/account")

    wait_until(lambda: not has_user_row(deployment, user), "the purge")


@pytest.mark.usefixtures("api_urls")
def test_scheduler_loads_cleanup_entry(deployment):
    schedule_path = deployment.directory / "schedule"

    deployment.start_celery("beat", "--schedule", str(schedule_path), "--loglevel", "debug")

    wait_until(lambda: "Waking up" in deployment.read_log("beat"), "the scheduler")
    assert "lovage.deletion.cleanup.run_cleanup" in deployment.read_log("beat")
