from typing import Self

from pydantic import Field, model_validator

from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import LocalDate, MediaKey, Timestamp

MAX_REPORT_DAY_COUNT = 180


class ReportInput(RecordInput):
    from_date: LocalDate = Field(alias="from")
    to_date: LocalDate = Field(alias="to")
    pdf_key: MediaKey | None = Field(default=None, description="Null until the PDF is uploaded.")
    created_at: Timestamp

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        day_count = (self.to_date - self.from_date).days + 1
        if not 1 <= day_count <= MAX_REPORT_DAY_COUNT:
            raise ValueError(
                f"from and to must span 1 to {MAX_REPORT_DAY_COUNT} days, got {day_count}"
            )
        return self


class Report(ReportInput, RecordOutput):
    pass
