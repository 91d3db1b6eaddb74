"""Loading one record on behalf of its owner."""

from uuid import UUID

from lovage.database import db
from lovage.errors import ApiError
from lovage.records.collection import RecordT


def get_record(model: type[RecordT], user_id: UUID, record_id: UUID) -> RecordT:
    """Return the record with `record_id`, or raise a 404 error unless `user_id` owns it."""
    record = db.session.get(model, (user_id, record_id))
    if record is None:
        raise ApiError(404, "record_not_found", f"no {model.__name__} has id {record_id}")
    return record
