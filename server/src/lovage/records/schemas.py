from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict

from lovage.schemas import ApiModel, Timestamp

CollectionName = Literal[
    "profiles",
    "meals",
    "flares",
    "stress-entries",
    "triggers",
    "experiments",
    "experiment-days",
    "risk-scores",
    "fodmap-checks",
    "flare-support-messages",
    "reports",
]


class RecordInput(ApiModel):
    """The fields that a client owns. Any other field in a request is ignored."""

    updated_at: Timestamp


class RecordOutput(ApiModel):
    # A response has every field, so openapi.json lists those with a default as required too.
    model_config = ConfigDict(
        json_schema_mode_override="serialization", json_schema_serialization_defaults_required=True
    )

    id: UUID
    user_id: UUID


class Tombstone(ApiModel):
    id: UUID
    updated_at: datetime
    deleted: Literal[True] = True
