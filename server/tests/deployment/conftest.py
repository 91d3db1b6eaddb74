import pytest

from dev.local_deployment import create_deployment


@pytest.fixture(scope="module")
def deployment():
    with create_deployment() as deployment:
        yield deployment


@pytest.fixture(autouse=True)
def print_process_logs(deployment):
    """Add each process's log to the captured output, which pytest shows on failure."""
    yield
    for name in deployment.processes:
        print(f"{name} log:\n{deployment.read_log(name)[-3000:]}")
