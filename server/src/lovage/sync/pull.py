"""Reading a user's changes in revision order."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import CompoundSelect, Integer, Row, bindparam, literal, select, union_all

from lovage.accounts.models import User
from lovage.clock import get_current_time
from lovage.database import db
from lovage.records.collection import RecordT
from lovage.records.models import Record, Tombstone
from lovage.records.schemas import CollectionName, RecordOutput
from lovage.sync.registry import COLLECTIONS
from lovage.sync.schemas import Change, ChangePage

# A revision, and the name of the table whose row has it.
IndexEntry = Row[int, str]


@cache
def build_index_query() -> CompoundSelect[int, str]:
    """Select the first `limit` index entries of `user_id` after `cursor`, across all tables."""
    models: list[type[Record]] = [Tombstone, *(collection.model for collection in COLLECTIONS)]
    limit = bindparam("limit", type_=Integer())
    queries = [
        select(model.revision, literal(model.__tablename__).label("table_name"))
        .where(model.user_id == bindparam("user_id"), model.revision > bindparam("cursor"))
        .order_by(model.revision)
        .limit(limit)
        for model in models
    ]
    return union_all(*queries).order_by("revision").limit(limit)


def list_rows(
    model: type[RecordT], user_id: UUID, entries: Sequence[IndexEntry]
) -> Sequence[RecordT]:
    revisions = [revision for revision, table_name in entries if table_name == model.__tablename__]
    if not revisions:
        return []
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


def list_changes(user_id: UUID, entries: Sequence[IndexEntry]) -> list[Change]:
    tombstones = list_rows(Tombstone, user_id, entries)
    changes = [build_change(row.collection, row, None) for row in tombstones]
    for collection in COLLECTIONS:
        for row in list_rows(collection.model, user_id, entries):
            output = collection.output_schema.model_validate(row)
            changes.append(build_change(collection.name, row, output))
    return sorted(changes, key=lambda change: change.revision)


def read_change_page(user: User, cursor: int, limit: int) -> ChangePage:
    entries: Sequence[IndexEntry] = []
    if cursor < user.revision:
        # End the transaction of the token check, and read every table in one snapshot.
        db.session.commit()
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        parameters = {"user_id": user.id, "cursor": cursor, "limit": limit + 1}
        entries = db.session.execute(build_index_query(), parameters).all()
    changes = list_changes(user.id, entries[:limit]) if entries else []
    last_revision = changes[-1].revision if changes else cursor
    has_more = len(entries) > limit
    return ChangePage(
        changes=changes,
        # A write that lost a conflict has a revision but no change. The last page skips those.
        cursor=last_revision if has_more else max(last_revision, user.revision),
        has_more=has_more,
        server_time=get_current_time(),
    )
