"""The production processes on loopback ports, for the deployment tests and the benchmarks."""

import json
import os
import secrets
import signal
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psutil
import websocket

from dev import postgres
from dev.network import LOOPBACK_HOST, find_free_port, is_port_open

SERVER_DIRECTORY = Path(__file__).parents[1]
TIMEOUT_SECONDS = 90
PYTHON = [sys.executable, "-m"]

Process = subprocess.Popen[bytes]


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"timed out after {TIMEOUT_SECONDS} s waiting for {description}")
        time.sleep(0.05)


def kill_process_group(process: Process) -> None:
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def open_socket(base_url: str, token: str, ca_path: Path | None = None) -> websocket.WebSocket:
    """Open a Socket.IO connection over WebSocket, and return once it has joined its room."""
    url = f"{base_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
    ssl_options = {"ca_certs": str(ca_path)} if ca_path else {}
    socket = websocket.create_connection(url, timeout=TIMEOUT_SECONDS, sslopt=ssl_options)
    socket.recv()
    socket.send(f"40{json.dumps({'token': token})}")
    reply = str(socket.recv())
    if not reply.startswith("40"):
        raise ConnectionError(f"expected a Socket.IO CONNECT packet, got {reply!r}")
    return socket


class LocalDeployment:
    """Starts processes that share one database, Redis address and media directory."""

    def __init__(self, database_url: str, directory: Path, exit_stack: ExitStack) -> None:
        self.database_url = database_url
        self.directory = directory
        self.exit_stack = exit_stack
        self.processes: dict[str, Process] = {}
        self.redis_port = find_free_port()
        self.environment = {
            "DATABASE_URL": database_url,
            "JWT_SECRET_KEY": secrets.token_hex(32),
            "MEDIA_DIRECTORY": str(directory / "media"),
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.redis_port}",
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(find_free_port()),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "lovage@example.com",
        }

    def run_flask(self, *args: str) -> None:
        command = [*PYTHON, "flask", "--app", "lovage.wsgi", *args]
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=os.environ | self.environment, check=True)

    def start_process(self, name: str, command: list[str], **variables: str) -> None:
        with (self.directory / f"{name}.log").open("ab") as log_file:
            self.processes[name] = subprocess.Popen(
                command,
                cwd=SERVER_DIRECTORY,
                env=os.environ | self.environment | variables,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        self.exit_stack.callback(kill_process_group, self.processes[name])

    def kill_process(self, name: str) -> None:
        kill_process_group(self.processes[name])

    def list_workers(self, name: str) -> list[psutil.Process]:
        return psutil.Process(self.processes[name].pid).children()

    def get_cpu_ms(self, name: str) -> float:
        """Return the CPU time that the workers of process `name` have used."""
        cpu_times = [worker.cpu_times() for worker in self.list_workers(name)]
        return sum(times.user + times.system for times in cpu_times) * 1000

    def read_log(self, name: str) -> str:
        return (self.directory / f"{name}.log").read_text()

    def start_redis(self) -> None:
        address = ["--bind", LOOPBACK_HOST, "--port", str(self.redis_port)]
        storage = ["--dir", str(self.directory), "--save", ""]
        self.start_process("redis", ["redis-server", *address, *storage])
        wait_until(lambda: is_port_open(self.redis_port), "redis")

    def start_gunicorn(self, name: str, *args: str) -> str:
        """Start gunicorn with `args`, and return its base URL once it responds."""
        port = find_free_port()
        self.start_process(name, [*PYTHON, "gunicorn", "--bind", f"{LOOPBACK_HOST}:{port}", *args])
        wait_until(lambda: is_port_open(port), name)
        base_url = f"http://{LOOPBACK_HOST}:{port}"
        httpx.get(f"{base_url}/health", timeout=TIMEOUT_SECONDS, trust_env=False)
        return base_url

    def start_api(self, name: str = "api", worker_count: int = 1) -> str:
        return self.start_gunicorn(
            name, "--config", "deploy/gunicorn_api.py", "--workers", str(worker_count)
        )

    def start_socket_server(self) -> str:
        return self.start_gunicorn("socket", "--config", "deploy/gunicorn_socket.py")

    def start_celery(self, name: str, *args: str) -> None:
        command = [*PYTHON, "celery", "--app", "lovage.wsgi:celery_app", name, *args]
        self.start_process(name, command)


@contextmanager
def create_deployment() -> Iterator[LocalDeployment]:
    """Yield a deployment with a new, migrated database. Everything is removed on exit."""
    base_url = postgres.get_database_url()
    database_name = f"{postgres.get_database_name(base_url)}_{secrets.token_hex(4)}"
    database_url = postgres.replace_database_name(base_url, database_name)
    with ExitStack() as exit_stack:
        # SIGTERM raises KeyboardInterrupt, so that a terminated run leaves no process behind.
        previous_handler = signal.signal(signal.SIGTERM, signal.default_int_handler)
        exit_stack.callback(signal.signal, signal.SIGTERM, previous_handler)
        directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        postgres.create_database_if_missing(database_url)
        exit_stack.callback(postgres.drop_database, database_url)
        deployment = LocalDeployment(database_url, directory, exit_stack)
        deployment.run_flask("db", "upgrade")
        yield deployment
