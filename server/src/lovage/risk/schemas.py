from typing import Annotated, Literal

from pydantic import Field

from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import ApiModel, LocalDate, Note

RiskBand = Literal["low", "medium", "high"]


class RiskTerm(ApiModel):
    """A reason in the parts that Today shows: "2 flares", "in the last 7 days", 20."""

    title: Note
    detail: Note
    points: Annotated[int, Field(ge=0, le=1_000_000)]


class RiskScoreInput(RecordInput):
    date: LocalDate
    score: Annotated[int, Field(ge=0, le=100)]
    band: RiskBand
    reasons: Annotated[list[Note], Field(max_length=4)]
    terms: Annotated[list[RiskTerm], Field(max_length=4)] = []


class RiskScore(RiskScoreInput, RecordOutput):
    pass
