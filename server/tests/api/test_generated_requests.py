"""Seeded valid and invalid requests to every operation in openapi.json."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis import GenerationMode

EXAMPLE_COUNT = 20

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_gives_no_server_error(app, subscriber, operation):
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    def check_case(case):
        response = case.call(app=app, headers={"Authorization": f"Bearer {subscriber.token}"})

        assert response.status_code < 500, response.text

    check_case()
    # A pull validates every record that the requests stored.
    assert subscriber.get("/sync").status_code < 500
