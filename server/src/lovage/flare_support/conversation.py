"""Stores a flare's conversation. The caller commits."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from lovage.clock import get_current_time
from lovage.database import db
from lovage.errors import ApiError
from lovage.flare_support.context import load_context
from lovage.flare_support.models import FlareSupportMessage
from lovage.flare_support.replies import compose_first_reply, compose_reply
from lovage.flare_support.schemas import FlareSupportInput
from lovage.journal.models import Flare
from lovage.records.lookup import get_record
from lovage.records.revisions import add_server_record, increment_revision


def list_messages(flare: Flare) -> list[FlareSupportMessage]:
    statement = select(FlareSupportMessage).filter_by(user_id=flare.user_id, flare_id=flare.id)
    return list(db.session.scalars(statement.order_by(FlareSupportMessage.at)))


def append_message(
    flare: Flare,
    messages: list[FlareSupportMessage],
    message: FlareSupportMessage,
    message_id: UUID | None = None,
) -> FlareSupportMessage:
    """Store `message` with a later `at` than all of `messages`, so that `at` orders them."""
    message.user_id = flare.user_id
    message.flare_id = flare.id
    message.at = get_current_time()
    if messages:
        message.at = max(message.at, messages[-1].at + timedelta(milliseconds=1))
    add_server_record(message, message_id)
    messages.append(message)
    return message


def store_user_message(
    flare: Flare, messages: list[FlareSupportMessage], text: str, message_id: UUID | None
) -> FlareSupportMessage:
    """Return the stored message with `message_id`, or store `text` under that id."""
    stored = message_id and db.session.get(FlareSupportMessage, (flare.user_id, message_id))
    if not stored:
        message = FlareSupportMessage(role="user", text=text)
        return append_message(flare, messages, message, message_id)
    if (stored.flare_id, stored.role, stored.text.strip()) != (flare.id, "user", text):
        raise ApiError(409, "conflict", f"messageId {message_id} belongs to a different message")
    return stored


def answer_message(user_id: UUID, body: FlareSupportInput) -> FlareSupportMessage:
    """Return the stored reply to `body`, composing it first unless the request is a repeat."""
    # Locks the user's records, so that concurrent repeats store one reply.
    increment_revision(user_id)
    flare = get_record(Flare, user_id, body.flare_id)
    messages = list_messages(flare)
    replies = [message for message in messages if message.role == "assistant"]
    text = (body.text or "").strip()
    reply_to_id = store_user_message(flare, messages, text, body.message_id).id if text else None
    for stored_reply in replies:
        if stored_reply.reply_to_id == reply_to_id:
            return stored_reply

    context = load_context(flare, get_current_time())
    history = "\n".join(reply.text for reply in replies)
    flags = [flag for reply in replies for flag in reply.red_flags]
    reply = compose_reply(context, text, history, flags) if text else compose_first_reply(context)
    message = FlareSupportMessage(role="assistant", reply_to_id=reply_to_id, **asdict(reply))
    return append_message(flare, messages, message)
