"""Reading a user's changes in revision order."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, union_all

from lovage.accounts.models import User
from lovage.clock import get_current_time
from lovage.database import db
from lovage.records.collection import RecordT
from lovage.records.models import Record, Tombstone
from lovage.records.schemas import CollectionName, RecordOutput
from lovage.sync.registry import COLLECTIONS
from lovage.sync.schemas import Change, ChangePage


def list_next_revisions(user_id: UUID, cursor: int, limit: int) -> Sequence[int]:
    """Return the first `limit` revisions after `cursor` that a record or a tombstone has."""
    models: list[type[Record]] = [Tombstone, *(collection.model for collection in COLLECTIONS)]
    queries = [
        select(model.revision)
        .where(model.user_id == user_id, model.revision > cursor)
        .order_by(model.revision)
        .limit(limit)
        for model in models
    ]
    return db.session.scalars(union_all(*queries).order_by("revision").limit(limit)).all()


def list_rows(model: type[RecordT], user_id: UUID, revisions: Sequence[int]) -> Sequence[RecordT]:
    is_in_page = model.revision.between(revisions[0], revisions[-1])
    return db.session.scalars(select(model).where(model.user_id == user_id, is_in_page)).all()


def build_change(name: CollectionName, row: Record, output: RecordOutput | None) -> Change:
    return Change(
        collection=name,
        id=row.id,
        revision=row.revision,
        updated_at=row.updated_at,
        record=output.model_dump(mode="json", by_alias=True) if output else None,
    )


def list_changes(user_id: UUID, revisions: Sequence[int]) -> list[Change]:
    tombstones = list_rows(Tombstone, user_id, revisions)
    changes = [build_change(row.collection, row, None) for row in tombstones]
    for collection in COLLECTIONS:
        for row in list_rows(collection.model, user_id, revisions):
            output = collection.output_schema.model_validate(row)
            changes.append(build_change(collection.name, row, output))
    return sorted(changes, key=lambda change: change.revision)


def read_change_page(user: User, cursor: int, limit: int) -> ChangePage:
    revisions: Sequence[int] = []
    if cursor < user.revision:
        # End the transaction of the token check, and read every table in one snapshot.
        db.session.commit()
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        revisions = list_next_revisions(user.id, cursor, limit + 1)
    changes = list_changes(user.id, revisions[:limit]) if revisions else []
    last_revision = changes[-1].revision if changes else cursor
    has_more = len(revisions) > limit
    return ChangePage(
        changes=changes,
        # A write that lost a conflict has a revision but no change. The last page skips those.
        cursor=last_revision if has_more else max(last_revision, user.revision),
        has_more=has_more,
        server_time=get_current_time(),
    )
