"""Issuing and redeeming password reset codes."""

import re
import secrets
from datetime import timedelta

from celery import shared_task
from flask import current_app
from flask_mail import Message
from sqlalchemy import select

from lovage.accounts.authentication import lock_user, revoke_all_sessions
from lovage.accounts.hashing import hash_secret, verify_secret
from lovage.accounts.models import ResetCode, User
from lovage.clock import get_current_time
from lovage.database import db
from lovage.errors import ApiError
from lovage.records.live_updates import unsubscribe_sockets

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=3)
def send_reset_code(email: str) -> None:
    """Mail a new code to `email` if it has an account.

    The lookup is part of the task, so that the response time is the same for an unknown `email`.
    """
    user = lock_user(email)
    if user is None:
        return
    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    db.session.merge(
        ResetCode(
            user_id=user.id, code_hash=hash_secret(code), expires_at=expires_at, attempt_count=0
        )
    )
    db.session.commit()
    body = (
        f"Your Lovage reset code is {code}\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email."
    )
    message = Message("Your Lovage reset code", recipients=[email], body=body)
    current_app.extensions["mail_sender"].send(message)


def find_valid_code(user: User) -> ResetCode | None:
    return db.session.scalar(
        select(ResetCode).where(
            ResetCode.user_id == user.id,
            ResetCode.expires_at > get_current_time(),
            ResetCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
    )


def reset_password(email: str, code: str, password: str) -> User:
    """Redeem `code`, set `password` and revoke every session. The caller commits."""
    user = lock_user(email)
    reset_code = find_valid_code(user) if user else None
    digits = re.sub(r"\D", "", code)
    is_match = verify_secret(digits, reset_code.code_hash if reset_code else None)
    if user is None or reset_code is None or not is_match:
        if reset_code is not None:
            reset_code.attempt_count += 1
            db.session.commit()
        raise ApiError(422, "invalid_reset_code", "code is incorrect, expired or already used")

    user.password_hash = hash_secret(password)
    db.session.delete(reset_code)
    revoke_all_sessions(user)
    unsubscribe_sockets(user.id)
    return user
