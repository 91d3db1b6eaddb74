"""The daily cleanup."""

from collections.abc import Callable, Sequence
from datetime import timedelta
from uuid import UUID

import click
from celery import shared_task
from flask import current_app
from flask.cli import with_appcontext
from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.exc import SQLAlchemyError

from lovage.accounts.models import ResetCode, User
from lovage.clock import get_current_time
from lovage.database import db
from lovage.deletion.purge import delete_user_data
from lovage.media.models import MediaFile
from lovage.media.storage import get_media_path
from lovage.records.models import AppliedMutation
from lovage.sync.registry import COLLECTIONS

UPLOAD_RETENTION = timedelta(days=30)
IDEMPOTENCY_KEY_RETENTION = timedelta(days=30)


def build_expired_upload_filter() -> ColumnElement[bool]:
    references = [
        exists().where(
            collection.model.user_id == MediaFile.user_id,
            getattr(collection.model, collection.media_field) == MediaFile.key,
        )
        for collection in COLLECTIONS
        if collection.media_field
    ]
    return and_(
        MediaFile.released_at <= get_current_time() - UPLOAD_RETENTION,
        *(~reference for reference in references),
    )


def delete_expired_uploads(user_id: UUID) -> None:
    # Every record write takes this lock, so none can reference an upload during its deletion.
    db.session.get(User, user_id, with_for_update=True)
    statement = delete(MediaFile).where(MediaFile.user_id == user_id, build_expired_upload_filter())
    for media_file in db.session.scalars(statement.returning(MediaFile)):
        get_media_path(media_file).unlink(missing_ok=True)
    db.session.commit()


def run_for_each_user(step: Callable[[UUID], None], user_ids: Sequence[UUID]) -> None:
    """Call `step` with each of `user_ids`. A failure is logged and left for the next run."""
    for user_id in user_ids:
        try:
            step(user_id)
        except (OSError, SQLAlchemyError):
            db.session.rollback()
            current_app.logger.exception("%s failed for user %s", step.__name__, user_id)


def delete_expired_rows() -> None:
    now = get_current_time()
    key_cutoff = now - IDEMPOTENCY_KEY_RETENTION
    db.session.execute(delete(AppliedMutation).where(AppliedMutation.applied_at <= key_cutoff))
    db.session.execute(delete(ResetCode).where(ResetCode.expires_at <= now))
    db.session.commit()


@shared_task
def run_cleanup() -> None:
    """Retry pending purges, and delete expired uploads, idempotency keys and reset codes."""
    deleted_users = select(User.id).where(User.deletion_requested_at.is_not(None))
    run_for_each_user(delete_user_data, db.session.scalars(deleted_users).all())
    upload_owners = select(MediaFile.user_id).where(build_expired_upload_filter()).distinct()
    run_for_each_user(delete_expired_uploads, db.session.scalars(upload_owners).all())
    delete_expired_rows()


@click.command("cleanup")
@with_appcontext
def run_cleanup_command() -> None:
    """Run the daily cleanup now, without the broker."""
    run_cleanup.run()
