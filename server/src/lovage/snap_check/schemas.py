from typing import Annotated, Literal

from pydantic import Field

from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import ApiModel, FodmapGroup, FodmapLevel, MediaKey, Name, Timestamp

MAX_ITEM_COUNT = 200

CheckKind = Literal["plate", "menu"]


class FodmapCheckItem(ApiModel):
    name: Name
    level: FodmapLevel
    groups: list[FodmapGroup]
    conflicts_trigger_ids: list[Name]


class FodmapCheckInput(RecordInput):
    created_at: Timestamp
    kind: CheckKind
    photo_key: MediaKey
    items: Annotated[list[FodmapCheckItem], Field(max_length=MAX_ITEM_COUNT)]


class FodmapCheck(FodmapCheckInput, RecordOutput):
    pass
