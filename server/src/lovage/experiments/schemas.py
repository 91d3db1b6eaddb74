from datetime import datetime
from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from lovage.journal.schemas import StoolForm
from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import ApiModel, LocalDate, Name, Note, Timestamp

ExperimentState = Literal["active", "completed", "abandoned", "inconclusive"]
Verdict = Literal["trigger", "tolerated", "unclear"]
Phase = Literal["eliminate", "reintroduce", "observe"]

list_time_zones = cache(available_timezones)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError(f"timeZone must be an IANA time zone name, got {time_zone!r}")
    return time_zone


class ExperimentInput(RecordInput):
    trigger_id: UUID
    start_date: LocalDate
    time_zone: Annotated[Name, AfterValidator(validate_time_zone)]
    state: ExperimentState = Field(
        default="active", description="The server ignores any value that it is sent but abandoned."
    )
    added_to_playbook_at: Timestamp | None = None


class Experiment(ExperimentInput, RecordOutput):
    verdict: Verdict | None
    summary: str | None
    completed_at: datetime | None


class ExperimentDayInput(RecordInput):
    experiment_id: UUID
    day_index: Annotated[int, Field(ge=1, le=7)]
    phase: Phase
    severity: Annotated[int, Field(ge=0, le=10)]
    stool_form: StoolForm | None = Field(default=None, description="Null for no bowel movement.")
    adhered: bool
    note: Note | None = None


class ExperimentDay(ExperimentDayInput, RecordOutput):
    pass


class ExperimentSummaryInput(ApiModel):
    experiment_id: UUID


class ExperimentSummary(ApiModel):
    state: ExperimentState
    verdict: Verdict | None
    summary: str | None = Field(description="Null for an active or abandoned experiment.")
