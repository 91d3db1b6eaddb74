from typing import Annotated, Literal

from pydantic import Field

from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import LocalDate, Note

RiskBand = Literal["low", "medium", "high"]


class RiskScoreInput(RecordInput):
    date: LocalDate
    score: Annotated[int, Field(ge=0, le=100)]
    band: RiskBand
    reasons: Annotated[list[Note], Field(max_length=4)]


class RiskScore(RiskScoreInput, RecordOutput):
    pass
