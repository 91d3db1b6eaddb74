"""The per-user revision, which orders every write to a user's records."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, update

from lovage.accounts.models import User
from lovage.clock import get_current_time
from lovage.database import db
from lovage.errors import AccountDeletedError
from lovage.records.live_updates import publish_revision
from lovage.records.models import Record

INCREMENT_REVISION = (
    update(User)
    .where(User.id == bindparam("user_id"), User.deletion_requested_at.is_(None))
    .values(revision=User.revision + 1)
    .returning(User.revision)
    .execution_options(dml_strategy="core_only")
)


def increment_revision(user_id: UUID) -> int:
    """Return the user's next revision, and lock out their other writers until the commit.

    The row lock makes revisions commit in order, so that a pull never skips one. Call this
    before reading the records that the write depends on.
    """
    revision = db.session.scalar(INCREMENT_REVISION, {"user_id": user_id})
    if revision is None:
        raise AccountDeletedError
    db.session.info.setdefault("revisions", {})[user_id] = revision
    return revision


def mark_changed(record: Record) -> None:
    """Make the phones pull a server-side change to `record`. `updated_at` stays as it is."""
    record.revision = increment_revision(record.user_id)


def add_server_record(record: Record, record_id: UUID | None = None) -> None:
    """Add `record`, which the server created, under `record_id` or a new id."""
    record.id = record_id or uuid4()
    record.updated_at = get_current_time()
    mark_changed(record)
    db.session.add(record)


def commit_changes() -> None:
    """Commit, and tell the connected phones about the revisions of this transaction."""
    db.session.commit()
    for user_id, revision in db.session.info.pop("revisions", {}).items():
        publish_revision(user_id, revision)
