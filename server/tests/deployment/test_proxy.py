"""deploy/Caddyfile in front of the API and socket processes, with Caddy's local CA."""

import ssl

import pytest

from dev.local_deployment import SERVER_DIRECTORY, open_socket, wait_until
from dev.network import LOOPBACK_HOST, find_free_port
from lovage.media.routes import MAX_UPLOAD_BYTES
from tests.http_user import HttpUser
from tests.populated_account import PDF_CONTENT

pytestmark = pytest.mark.deployment


@pytest.fixture(scope="module")
def ca_path(deployment):
    return deployment.directory / "caddy/pki/authorities/local/root.crt"


def write_loopback_config(directory):
    """Copy the Caddyfile with global options that keep Caddy on free loopback ports."""
    options = f"\n{{\n\tdefault_bind {LOOPBACK_HOST}\n\tauto_https disable_redirects\n"
    path = directory / "Caddyfile"
    path.write_text((SERVER_DIRECTORY / "deploy/Caddyfile").read_text().replace("\n{\n", options))
    return path


@pytest.fixture(scope="module")
def proxy_url(deployment):
    deployment.start_redis()
    url = f"https://localhost:{find_free_port()}"
    deployment.start_process(
        "proxy",
        ["caddy", "run", "--config", str(write_loopback_config(deployment.directory))],
        SITE_ADDRESS=url,
        API_ADDRESS=deployment.start_api(),
        SOCKET_ADDRESS=deployment.start_socket_server(),
        XDG_DATA_HOME=str(deployment.directory),
        XDG_CONFIG_HOME=str(deployment.directory),
    )
    wait_until(lambda: "releasing lock" in deployment.read_log("proxy"), "the certificate")
    return url


@pytest.fixture
def user(proxy_url, ca_path):
    return HttpUser(proxy_url, verify=ssl.create_default_context(cafile=ca_path))


def test_sync_page_is_compressed(user):
    for _ in range(5):
        user.create_record("meals")

    assert user.get("/sync").headers["Content-Encoding"] == "gzip"


def test_largest_upload_is_accepted(user):
    assert user.upload_file(PDF_CONTENT.ljust(MAX_UPLOAD_BYTES)).status_code == 201


def test_socket_receives_revision(user, proxy_url, ca_path):
    socket = open_socket(proxy_url, user.token, ca_path)

    user.create_record("meals")

    assert socket.recv() == '42["revision",{"revision":1}]'


def test_error_log_omits_query_string(deployment, user):
    deployment.kill_process("socket")

    user.get("/socket.io/?lat=51.50741")

    wait_until(lambda: '"status":502' in deployment.read_log("proxy"), "the error entry")
    assert "51.50741" not in deployment.read_log("proxy")
