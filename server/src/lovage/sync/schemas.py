from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, field_validator

from lovage.records.schemas import CollectionName
from lovage.schemas import ApiModel, Name, Timestamp

MAX_PAGE_SIZE = 1000


class PageQuery(ApiModel):
    cursor: Annotated[int, Field(ge=0, lt=2**53)] = 0
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE

    @field_validator("cursor", mode="before")
    @classmethod
    def replace_empty_cursor(cls, cursor: object) -> object:
        return cursor or 0


class DeleteQuery(ApiModel):
    updated_at: Timestamp


class MutationHeaders(ApiModel):
    idempotency_key: Name | None = Field(default=None, alias="Idempotency-Key")


class Change(ApiModel):
    collection: CollectionName
    id: UUID
    revision: int
    updated_at: datetime
    record: dict[str, Any] | None = Field(description="Null when the record was deleted.")


class ChangePage(ApiModel):
    changes: list[Change]
    cursor: int
    has_more: bool
    server_time: datetime
