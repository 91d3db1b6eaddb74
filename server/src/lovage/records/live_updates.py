"""The socket that tells a user's phones to pull. It carries only the revision."""

from uuid import UUID

from flask import Flask, current_app
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from socketio import RedisManager  # type: ignore[import-untyped]

from lovage.accounts.authentication import find_session_user

CHANNEL = "lovage-revisions"
MAX_MESSAGE_BYTES = 4096


def accept_connection(auth: object = None) -> bool:
    """Join the room of the user whose token is in `auth`, or refuse the connection."""
    if not isinstance(auth, dict):
        return False
    try:
        user = find_session_user(decode_token(str(auth.get("token"))))
    except (PyJWTError, JWTExtendedException, UnicodeEncodeError):
        return False
    if user is None:
        return False
    join_room(str(user.id))
    return True


def publish_revision(user_id: UUID, revision: int) -> None:
    publisher = current_app.extensions["socket_publisher"]
    publisher.emit("revision", {"revision": revision}, namespace="/", to=str(user_id))


def unsubscribe_sockets(user_id: UUID) -> None:
    """Stop the updates to every socket of `user_id` that is open now."""
    current_app.extensions["socket_publisher"].close_room(str(user_id), namespace="/")


def configure_live_updates(app: Flask) -> None:
    redis_url = app.config["REDIS_URL"]
    socketio = SocketIO(
        app,
        async_mode="threading",
        message_queue=redis_url,
        channel=CHANNEL,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # The origin is not checked because the socket authenticates by token, never by cookie.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", accept_connection)
    # Publishing has its own connection, because a timeout would interrupt an idle subscription.
    redis_options = app.config["LIVE_UPDATES_REDIS_OPTIONS"]
    app.extensions["socket_publisher"] = (
        RedisManager(redis_url, CHANNEL, write_only=True, redis_options=redis_options)
        if redis_url
        else socketio
    )
