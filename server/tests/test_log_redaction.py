import logging
from uuid import uuid4

import pytest
from flask import request
from sqlalchemy import insert

from lovage.database import db
from lovage.journal import models, schemas
from tests.api_user import sign_in

NOTE = "Cramps after garlic"
LATITUDE = "51.50741"


def violate_constraint():
    db.session.execute(insert(models.Flare).values(user_id=uuid4(), id=uuid4(), **request.json))


def fail_validation():
    schemas.FlareInput.model_validate(request.json)


def raise_chained_error():
    raise RuntimeError from KeyError(request.json, request.url, request.headers)


@pytest.fixture
def call_failing_view(create_app_variant, user):
    def call_view(view):
        app = create_app_variant(PROPAGATE_EXCEPTIONS=False)
        app.add_url_rule("/failing", view_func=view, methods=["POST"])
        phone = sign_in(app, user.email)
        phone.post("/failing", query_string={"lat": LATITUDE}, json={"note": NOTE})
        return phone

    return call_view


@pytest.mark.parametrize(
    ("view", "expected_type"),
    [
        (violate_constraint, "NotNullViolation"),
        (fail_validation, "ValidationError"),
        (raise_chained_error, "KeyError"),
    ],
)
def test_traceback_has_error_type_but_no_request_data(
    call_failing_view, caplog, view, expected_type
):
    phone = call_failing_view(view)

    assert expected_type in caplog.text
    assert [text for text in (NOTE, LATITUDE, phone.token) if text in caplog.text] == []


def test_traceback_names_failing_function(call_failing_view, caplog):
    call_failing_view(violate_constraint)

    assert "in violate_constraint" in caplog.text


def test_failed_task_logs_no_exception_message(app, caplog):
    @app.extensions["celery"].task(shared=False)
    def raise_error():
        raise ValueError(NOTE)

    raise_error.delay()

    assert "ValueError" in caplog.text
    assert NOTE not in caplog.text


def test_library_log_omits_query_string(app, caplog):
    logging.getLogger("library").error("Error handling request %s", f"/toilets?lat={LATITUDE}")

    assert caplog.messages == ["Error handling request /toilets"]


def test_rejected_input_is_not_logged(user, caplog):
    with caplog.at_level(logging.DEBUG):
        user.put_record("flares", severity=11, note=NOTE)

    assert NOTE not in caplog.text
