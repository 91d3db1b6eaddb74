"""The API's one error shape."""

from typing import Any

from apiflask import APIFlask, HTTPError
from flask import request
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.http import HTTP_STATUS_CODES

ErrorResponse = tuple[dict[str, Any], int, Any]

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "details": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


class ApiError(HTTPError):
    """An error response whose `code` a client can branch on."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(status_code, message)
        self.code = code


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "the account was deleted")


def format_error(error: HTTPError) -> ErrorResponse:
    body: dict[str, Any]
    if isinstance(error, ApiError):
        body = {"code": error.code, "message": error.message}
    elif error.detail:
        # APIFlask nests validation messages under their location: {"json": {field: [message]}}.
        [details] = error.detail.values()
        message = "; ".join(f"{field}: {messages[0]}" for field, messages in details.items())
        body = {"code": "validation_failed", "message": message, "details": details}
    else:
        code = HTTP_STATUS_CODES[error.status_code].lower().replace(" ", "_")
        body = {"code": code, "message": error.message}
    return body, error.status_code, error.headers


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(format_error)

    @app.errorhandler(RequestEntityTooLarge)
    def handle_oversized_body(_error: RequestEntityTooLarge) -> ErrorResponse:
        message = f"request body must be at most {request.max_content_length} bytes"
        return format_error(ApiError(413, "body_too_large", message))

    @app.errorhandler(OperationalError)
    def handle_database_outage(error: OperationalError) -> ErrorResponse:
        app.logger.error("database operation failed with %s", type(error.orig).__name__)
        return format_error(ApiError(503, "database_unavailable", "the database is unavailable"))

    @app.errorhandler(BrokerError)
    def handle_broker_outage(_error: BrokerError) -> ErrorResponse:
        app.logger.error("publishing a task to the broker failed")
        return format_error(ApiError(503, "broker_unavailable", "the task broker is unavailable"))
