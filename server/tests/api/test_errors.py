from uuid import uuid4

import pytest

from dev.network import LOOPBACK_HOST, find_free_port
from lovage.app import MAX_JSON_BYTES
from tests.api_user import sign_in

MEAL_PATH = f"/meals/{uuid4()}"


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status", "expected_code"),
    [
        pytest.param("PUT", MEAL_PATH, "{", 400, "bad_request", id="truncated JSON"),
        pytest.param("PUT", MEAL_PATH, b"\xff{}", 400, "bad_request", id="invalid UTF-8"),
        pytest.param("PUT", MEAL_PATH, "[" * 200_000, 400, "bad_request", id="deep nesting"),
        pytest.param("GET", "/unknown", None, 404, "not_found", id="unknown path"),
        pytest.param("PUT", "/meals/1", "{}", 404, "not_found", id="id is no UUID"),
        pytest.param("POST", "/meals", "{}", 405, "method_not_allowed", id="unknown method"),
        pytest.param("PUT", MEAL_PATH, "[]", 422, "validation_failed", id="body is no object"),
        pytest.param("GET", "/sync?cursor=-1", None, 422, "validation_failed", id="invalid query"),
    ],
)
def test_error_has_code_and_message(user, method, path, body, expected_status, expected_code):
    response = user.open(path, method=method, data=body)

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert response.json["message"]


def test_oversized_body_error_names_limit(user):
    response = user.put_record("meals", name="x" * MAX_JSON_BYTES)

    assert response.status_code == 413
    assert response.json == {
        "code": "body_too_large",
        "message": f"request body must be at most {MAX_JSON_BYTES} bytes",
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("name", " ", id="blank"),
        pytest.param("name", "x" * 201, id="too long"),
        pytest.param("name", "a\0b", id="U+0000"),
        pytest.param("name", "\ud83d", id="lone surrogate"),
        pytest.param("eatenAt", "2026-05-27T08:00:00", id="no offset"),
        pytest.param("eatenAt", "0001-01-01T00:00:00+14:00", id="year 1"),
        pytest.param("eatenAt", "1970-01-01T00:30:00+01:00", id="year 1969 in UTC"),
        pytest.param("eatenAt", "2999-12-31T23:00:00-05:00", id="year 3000 in UTC"),
    ],
)
def test_validation_error_names_field(user, field, value):
    response = user.put_record("meals", **{field: value})

    assert (response.status_code, list(response.json["details"])) == (422, [field])


def test_unhandled_exception_gives_500_without_its_message(create_app_variant, user):
    app = create_app_variant(PROPAGATE_EXCEPTIONS=False)
    app.add_url_rule("/failing", view_func=lambda: int("private text"))

    response = sign_in(app, user.email).get("/failing")

    assert response.status_code == 500
    assert response.json == {"code": "internal_server_error", "message": "Internal Server Error"}


@pytest.mark.parametrize("path", ["/health", "/sync"])
def test_database_outage_gives_503(create_app_variant, user, path):
    database_url = f"postgresql+psycopg://{LOOPBACK_HOST}:{find_free_port()}/lovage"
    client = create_app_variant(SQLALCHEMY_DATABASE_URI=database_url).test_client()

    response = client.get(path, headers={"Authorization": f"Bearer {user.token}"})

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")
