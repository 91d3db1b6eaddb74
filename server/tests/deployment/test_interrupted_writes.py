"""A queue of writes that is replayed while the API and its database connections are killed."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from uuid import uuid4

import httpx
import psycopg
import pytest

from dev.local_deployment import wait_until
from tests.api_user import build_record
from tests.http_user import HttpUser

pytestmark = pytest.mark.deployment

WRITE_COUNT = 1000


def put_until_acknowledged(user, meal_id):
    request = {"json": build_record("meals"), "headers": {"Idempotency-Key": meal_id}}

    def attempt_put():
        with suppress(httpx.TransportError):
            return user.put(f"/meals/{meal_id}", **request).status_code == 200

    wait_until(attempt_put, f"the acknowledgement of meal {meal_id}")


def terminate_database_connections(deployment):
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
        )


def test_no_acknowledged_write_is_lost_or_duplicated(deployment):
    deployment.start_redis()
    user = HttpUser(deployment.start_api())
    meal_ids = [str(uuid4()) for _ in range(WRITE_COUNT)]

    with ThreadPoolExecutor(max_workers=1) as queue:
        writes = [queue.submit(put_until_acknowledged, user, meal_id) for meal_id in meal_ids]
        writes[300].result()
        deployment.kill_process("api")
        user.base_url = deployment.start_api()
        writes[600].result()
        terminate_database_connections(deployment)

    assert [change["id"] for change in user.get("/sync").json()["changes"]] == meal_ids
