from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from lovage.journal.schemas import StoolForm, Symptom
from lovage.schemas import ApiModel, Timestamp, WithoutNul

# A minute of fast speech is about 1,300 characters.
MAX_TRANSCRIPT_LENGTH = 4000

VoiceIntent = Literal["meal", "flare", "unclear"]


class VoiceInput(ApiModel):
    transcript: Annotated[str, StringConstraints(max_length=MAX_TRANSCRIPT_LENGTH), WithoutNul]
    recorded_at: Timestamp = Field(description="Spoken times are read in this timestamp's offset.")


class MealDraft(ApiModel):
    name: str
    eaten_at: datetime
    ingredients: list[str] = Field(description="Catalog names of the foods and dishes spoken.")
    excluded_ingredients: list[str]


class FlareDraft(ApiModel):
    started_at: datetime
    severity: Annotated[int, Field(ge=1, le=10)] | None
    symptoms: list[Symptom]
    stool_form: StoolForm | None


class VoiceDrafts(ApiModel):
    intent: VoiceIntent = Field(description="`unclear` comes with no draft, one or both.")
    meal: MealDraft | None
    flare: FlareDraft | None
