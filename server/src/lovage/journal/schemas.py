from datetime import datetime, timedelta
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import MediaKey, Name, Note, Timestamp

MAX_INGREDIENT_COUNT = 100
MAX_UTC_OFFSET_MINUTES = 24 * 60 - 1

MealSource = Literal["manual", "voice", "snap", "recipe"]
FlareSource = Literal["manual", "voice"]
Symptom = Literal["pain", "bloating", "gas", "diarrhoea", "constipation", "urgency", "nausea"]
StoolForm = Annotated[int, Field(ge=1, le=7)]
Ingredients = Annotated[list[Name], Field(max_length=MAX_INGREDIENT_COUNT)]
UtcOffset = Annotated[int, Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)]


class LogInput(RecordInput):
    utc_offset_minutes: UtcOffset | None = Field(
        default=None, description="Defaults to the offset of the log's timestamp."
    )

    def get_log_time(self) -> datetime:
        raise NotImplementedError

    @model_validator(mode="after")
    def set_default_offset(self) -> Self:
        if self.utc_offset_minutes is None:
            offset = self.get_log_time().utcoffset() or timedelta()
            self.utc_offset_minutes = offset // timedelta(minutes=1)
        return self


class MealInput(LogInput):
    eaten_at: Timestamp
    name: Name
    ingredients: Ingredients = []
    excluded_ingredients: Ingredients = []
    photo_key: MediaKey | None = None
    fodmap_check_id: UUID | None = None
    source: MealSource = "manual"
    recipe_id: Name | None = None

    def get_log_time(self) -> datetime:
        return self.eaten_at


class FlareInput(LogInput):
    started_at: Timestamp
    severity: Annotated[int, Field(ge=1, le=10)]
    symptoms: Annotated[list[Symptom], Field(max_length=7)] = []
    stool_form: StoolForm | None = None
    note: Note | None = None
    source: FlareSource = "manual"

    def get_log_time(self) -> datetime:
        return self.started_at


class StressEntryInput(LogInput):
    at: Timestamp
    level: Annotated[int, Field(ge=1, le=5)]
    note: Note | None = None

    def get_log_time(self) -> datetime:
        return self.at


class Meal(MealInput, RecordOutput):
    utc_offset_minutes: int


class Flare(FlareInput, RecordOutput):
    utc_offset_minutes: int


class StressEntry(StressEntryInput, RecordOutput):
    utc_offset_minutes: int
