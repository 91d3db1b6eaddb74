"""The description of a record type, from which its routes and its sync are derived."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from lovage.records.models import Record
from lovage.records.schemas import CollectionName, RecordInput, RecordOutput

RecordT = TypeVar("RecordT", bound=Record)


@dataclass(frozen=True)
class ParentReference:
    """The parent must exist when its child is written, and its deletion deletes the child."""

    collection: "Collection[Any]"
    field: str


@dataclass(frozen=True)
class Collection(Generic[RecordT]):
    name: CollectionName
    model: type[RecordT]
    input_schema: type[RecordInput]
    output_schema: type[RecordOutput]
    parent: ParentReference | None = None
    # The field that holds a media key, whose ownership is checked on each write.
    media_field: str | None = None
    # Fields that keep their first stored value.
    immutable_fields: frozenset[str] = frozenset()
    # The message of the 409 response to a write that violates a unique constraint.
    conflict_message: str = "a record with another id has the same unique key"
    # Called with the record after the client's values are set on it, before it is flushed.
    before_write: Callable[[RecordT], None] | None = None
    # Called with the record after its write or deletion is flushed, in the same transaction.
    after_change: Callable[[RecordT], None] | None = None
    # Called with the user's id before the list route reads, to store what time has changed.
    before_list: Callable[[UUID], None] | None = None
