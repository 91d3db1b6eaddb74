from typing import Annotated, get_args

from pydantic import Field

from lovage.foods.schemas import CheckKind, FoodRating
from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import ApiModel, FodmapGroup, FodmapLevel, MediaKey, Name, Note, Timestamp

MAX_ITEM_COUNT = 200
MAX_LIST_LENGTH = 1000

NameList = Annotated[list[Name], Field(max_length=MAX_LIST_LENGTH)]


class PhotoAnalysisInput(ApiModel):
    photo_key: MediaKey
    kind: CheckKind


class FodmapCheckItem(FoodRating):
    description: str | None = Field(description="The description that the menu prints.")
    is_confirmed: bool = Field(description="False for a food that only the vision model named.")


class TriggerConflictInput(ApiModel):
    trigger_id: Name
    reason: Note
    is_group_only: bool = False


class FodmapCheckItemInput(ApiModel):
    """A FodmapCheckItem from a client, which may leave out the explanation of its rating."""

    name: Name
    level: FodmapLevel
    groups: Annotated[list[FodmapGroup], Field(max_length=len(get_args(FodmapGroup)))]
    conflicts_trigger_ids: NameList
    description: Note | None = None
    ingredients: NameList = []
    usual_ingredients: NameList = []
    unread_words: NameList = []
    conflicts: Annotated[list[TriggerConflictInput], Field(max_length=MAX_LIST_LENGTH)] = []
    question: Note | None = None
    is_confirmed: bool = True


class FodmapCheckFields(RecordInput):
    created_at: Timestamp
    kind: CheckKind
    photo_key: MediaKey


class FodmapCheckInput(FodmapCheckFields):
    items: Annotated[list[FodmapCheckItemInput], Field(max_length=MAX_ITEM_COUNT)]


class FodmapCheck(FodmapCheckFields, RecordOutput):
    items: list[FodmapCheckItem]
