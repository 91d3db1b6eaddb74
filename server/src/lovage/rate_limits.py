"""The rate limiter and its keys. Each route declares its own limit."""

import hashlib

from flask import request
from flask_jwt_extended import get_jwt_identity
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)


def get_user_key() -> str:
    return str(get_jwt_identity())


def get_email_key() -> str:
    """Return a digest of the request's `email`, so that the limiter's store holds no address."""
    body = request.get_json(force=True, silent=True)
    email = str(body.get("email")) if isinstance(body, dict) else ""
    return hashlib.sha256(email.strip().lower().encode(errors="replace")).hexdigest()
