from typing import Literal

from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import FodmapGroup, Name, Note

TriggerStatus = Literal["untested", "suspected", "confirmed", "tolerated"]
AVOIDED_STATUSES = ("suspected", "confirmed")


class TriggerInput(RecordInput):
    name: Name
    fodmap_group: FodmapGroup | None = None
    status: TriggerStatus
    evidence: Note = ""


class Trigger(TriggerInput, RecordOutput):
    pattern_evidence: str | None
