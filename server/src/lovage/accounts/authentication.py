"""Bearer tokens. Every route needs one unless its view is marked with `allow_anonymous`."""

from collections.abc import Callable
from typing import Any, TypeVar, cast
from uuid import UUID, uuid4

import flask_jwt_extended
from flask import Flask, request
from sqlalchemy import bindparam, delete, select

from lovage.accounts.models import User, UserSession
from lovage.database import db
from lovage.errors import AccountDeletedError, ApiError, ErrorResponse, format_error

ViewT = TypeVar("ViewT", bound=Callable[..., Any])
Claims = dict[str, Any]

# Built once: constructing a statement costs about as much CPU time as executing it.
SELECT_SESSION_USER = (
    select(User)
    .join(UserSession)
    .where(User.id == bindparam("user_id"), UserSession.id == bindparam("session_id"))
)


def allow_anonymous(view: ViewT) -> ViewT:
    vars(view)["is_public"] = True
    return view


def is_public_view(view: Callable[..., Any]) -> bool:
    return hasattr(view, "is_public")


def get_current_user() -> User:
    return cast(User, flask_jwt_extended.get_current_user())


def lock_user(email: str) -> User | None:
    """Return the account with `email`, locked so that sign-in, reset and deletion serialize."""
    return db.session.scalar(select(User).filter_by(email=email).with_for_update())


def create_token(user: User) -> str:
    """Add a session for `user` and return its token. The caller commits."""
    session = UserSession(user_id=user.id, id=uuid4())
    db.session.add(session)
    token: str = flask_jwt_extended.create_access_token(
        str(user.id), expires_delta=False, additional_claims={"jti": str(session.id)}
    )
    return token


def revoke_current_session() -> None:
    claims = flask_jwt_extended.get_jwt()
    db.session.execute(delete(UserSession).filter_by(user_id=claims["sub"], id=claims["jti"]))


def revoke_all_sessions(user: User) -> None:
    db.session.execute(delete(UserSession).filter_by(user_id=user.id))


def find_session_user(claims: Claims) -> User | None:
    parameters = {"user_id": UUID(claims["sub"]), "session_id": UUID(claims["jti"])}
    return db.session.scalar(SELECT_SESSION_USER, parameters)


def reject_invalid_token(*_causes: object) -> ErrorResponse:
    return format_error(ApiError(401, "invalid_token", "the bearer token is missing or invalid"))


def reject_revoked_token(_header: Claims, claims: Claims) -> ErrorResponse:
    user = db.session.get(User, UUID(claims["sub"]))
    if user is None or user.deletion_requested_at is not None:
        return format_error(AccountDeletedError())
    return format_error(ApiError(401, "session_revoked", "the session was revoked"))


def configure_authentication(app: Flask) -> None:
    jwt = flask_jwt_extended.JWTManager(app)
    jwt.user_lookup_loader(lambda _header, claims: find_session_user(claims))
    jwt.user_lookup_error_loader(reject_revoked_token)
    jwt.unauthorized_loader(reject_invalid_token)
    jwt.invalid_token_loader(reject_invalid_token)
    jwt.expired_token_loader(reject_invalid_token)

    @app.before_request
    def require_token() -> None:
        if request.endpoint and not is_public_view(app.view_functions[request.endpoint]):
            flask_jwt_extended.verify_jwt_in_request()
