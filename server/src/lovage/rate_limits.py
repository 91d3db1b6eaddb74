"""The rate limiter and its keys. Each route declares its own limit."""

import hashlib

from flask import request
from flask_jwt_extended import get_jwt_identity
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from pydantic import ValidationError
from werkzeug import Response

from lovage.accounts.schemas import EmailInput

# Without Redis, each process counts in its own memory and no request fails.
limiter = Limiter(
    get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True, swallow_errors=True
)


def get_user_key() -> str:
    return str(get_jwt_identity())


def get_email_key() -> str:
    """Return a digest of the request's `email`, so that the limiter's store holds no address."""
    try:
        email = EmailInput.model_validate(request.get_json(force=True, silent=True)).email
    except ValidationError:
        # The view rejects the request. It counts against its sender alone.
        return get_remote_address()
    return hashlib.sha256(email.encode()).hexdigest()


def get_email_and_address_key() -> str:
    return f"{get_email_key()}:{get_remote_address()}"


def is_unauthorized(response: Response) -> bool:
    return response.status_code == 401
