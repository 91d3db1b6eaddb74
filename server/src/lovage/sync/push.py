"""Last-write-wins PUT and DELETE for every record type. The caller commits."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import Select, Uuid, and_, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from lovage.accounts.models import User
from lovage.clock import get_current_time, truncate_to_milliseconds
from lovage.database import db
from lovage.errors import ApiError
from lovage.media.storage import get_media_file
from lovage.records.collection import Collection
from lovage.records.lookup import get_record
from lovage.records.models import AppliedMutation, Record, Tombstone
from lovage.records.revisions import increment_revision
from lovage.records.schemas import RecordInput
from lovage.sync.registry import COLLECTIONS

INSERT_IDEMPOTENCY_KEY = (
    insert(AppliedMutation).on_conflict_do_nothing().returning(AppliedMutation.user_id)
)


def clamp_timestamp(updated_at: datetime) -> datetime:
    return min(truncate_to_milliseconds(updated_at), get_current_time()).astimezone(UTC)


def claim_idempotency_key(user_id: UUID, idempotency_key: str | None) -> bool:
    """Store `idempotency_key`, and return False if it was stored before."""
    if idempotency_key is None:
        return True
    row = {"user_id": user_id, "idempotency_key": idempotency_key, "applied_at": get_current_time()}
    return db.session.connection().scalar(INSERT_IDEMPOTENCY_KEY, row) is not None


@cache
def build_stored_query(collection: Collection[Any]) -> Select[Record, Tombstone]:
    """Select a record and its tombstone in one round trip. At most one of them is not NULL."""
    model = collection.model
    record_id = bindparam("record_id", type_=Uuid())
    return (
        select(model, Tombstone)
        .select_from(User)
        .outerjoin(model, and_(model.user_id == User.id, model.id == record_id))
        .outerjoin(
            Tombstone,
            and_(
                Tombstone.user_id == User.id,
                Tombstone.id == record_id,
                Tombstone.collection == collection.name,
            ),
        )
        .where(User.id == bindparam("user_id"))
    )


def find_stored(collection: Collection[Any], user_id: UUID, record_id: UUID) -> Record | None:
    """Return the record with `record_id`, its tombstone, or None."""
    parameters = {"user_id": user_id, "record_id": record_id}
    record, tombstone = db.session.execute(build_stored_query(collection), parameters).one()
    return record or tombstone


def check_references(collection: Collection[Any], user_id: UUID, values: dict[str, Any]) -> None:
    if collection.parent:
        get_record(collection.parent.collection.model, user_id, values[collection.parent.field])
    if collection.media_field and values[collection.media_field]:
        get_media_file(user_id, values[collection.media_field])


def release_media(collection: Collection[Any], record: Record) -> None:
    """Restart the retention period of the upload that `record` may be about to drop."""
    key = getattr(record, collection.media_field) if collection.media_field else None
    if key:
        get_media_file(record.user_id, key).released_at = get_current_time()


def flush_record(collection: Collection[Any], record: Record) -> None:
    if collection.before_write:
        with db.session.no_autoflush:
            collection.before_write(record)
    db.session.add(record)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ApiError(409, "conflict", collection.conflict_message) from None
    if collection.after_change:
        collection.after_change(record)


def put_record(
    collection: Collection[Any],
    user_id: UUID,
    record_id: UUID,
    body: RecordInput,
    idempotency_key: str | None = None,
) -> Record:
    """Apply `body` if it is later than what is stored. Return the winning record or tombstone."""
    revision = increment_revision(user_id)
    is_first_attempt = claim_idempotency_key(user_id, idempotency_key)
    stored = find_stored(collection, user_id, record_id)
    updated_at = clamp_timestamp(body.updated_at)
    if stored and (not is_first_attempt or updated_at <= stored.updated_at):
        return stored

    values = body.model_dump() | {"updated_at": updated_at, "revision": revision}
    check_references(collection, user_id, values)
    if isinstance(stored, Tombstone):
        db.session.delete(stored)
        stored = None
    elif stored:
        release_media(collection, stored)
    record: Record = stored or collection.model(user_id=user_id, id=record_id)
    for field, value in values.items():
        if stored is None or field not in collection.immutable_fields:
            setattr(record, field, value)
    flush_record(collection, record)
    return record


def delete_children(collection: Collection[Any], parent: Record, updated_at: datetime) -> None:
    for child_collection in COLLECTIONS:
        reference = child_collection.parent
        if reference is None or reference.collection is not collection:
            continue
        filters = {"user_id": parent.user_id, reference.field: parent.id}
        for child in db.session.scalars(select(child_collection.model).filter_by(**filters)).all():
            deleted_at = max(updated_at, child.updated_at)
            delete_record(child_collection, child.user_id, child.id, deleted_at)


def delete_record(
    collection: Collection[Any],
    user_id: UUID,
    record_id: UUID,
    updated_at: datetime,
    idempotency_key: str | None = None,
) -> None:
    """Replace the record and its children with tombstones, unless it was edited later."""
    revision = increment_revision(user_id)
    is_first_attempt = claim_idempotency_key(user_id, idempotency_key)
    stored = find_stored(collection, user_id, record_id)
    updated_at = clamp_timestamp(updated_at)
    if stored and (not is_first_attempt or updated_at < stored.updated_at):
        # The response has no body, so the phone learns the winner from its next pull.
        stored.revision = revision
        return

    if stored and not isinstance(stored, Tombstone):
        delete_children(collection, stored, updated_at)
        release_media(collection, stored)
        db.session.delete(stored)
        db.session.flush()
        if collection.after_change:
            collection.after_change(stored)
    db.session.merge(
        Tombstone(
            user_id=user_id,
            id=record_id,
            collection=collection.name,
            updated_at=updated_at,
            revision=revision,
        )
    )
