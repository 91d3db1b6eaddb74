"""Removing everything that a deleted account owned."""

import shutil
from contextlib import suppress
from uuid import UUID

from celery import shared_task

from lovage.accounts.models import User
from lovage.database import db
from lovage.media.storage import get_user_directory


def delete_user_data(user_id: UUID) -> None:
    """Delete the files and rows of `user_id`, provided that its deletion was requested."""
    user = db.session.get(User, user_id, with_for_update=True)
    if user is not None and user.deletion_requested_at is not None:
        # The row goes last, so that the cleanup finds it again if removing a file fails.
        with suppress(FileNotFoundError):
            shutil.rmtree(get_user_directory(user_id))
        db.session.delete(user)
    db.session.commit()


@shared_task
def purge_account(user_id: UUID) -> None:
    delete_user_data(user_id)
