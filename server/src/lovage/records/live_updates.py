"""The socket that tells a user's phones to pull. It carries only the revision."""

from uuid import UUID

from flask import Flask, current_app
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError

from lovage.accounts.authentication import find_session_user


def accept_connection(auth: object = None) -> bool:
    """Join the room of the user whose token is in `auth`, or refuse the connection."""
    if not isinstance(auth, dict):
        return False
    try:
        user = find_session_user(decode_token(str(auth.get("token"))))
    except (PyJWTError, JWTExtendedException):
        return False
    if user is None:
        return False
    join_room(str(user.id))
    return True


def publish_revision(user_id: UUID, revision: int) -> None:
    current_app.extensions["socketio"].emit("revision", {"revision": revision}, to=str(user_id))


def configure_live_updates(app: Flask) -> None:
    # The origin is not checked because the socket authenticates by token and never by cookie.
    socketio = SocketIO(
        app, async_mode="threading", message_queue=app.config["REDIS_URL"], cors_allowed_origins="*"
    )
    socketio.on_event("connect", accept_connection)
