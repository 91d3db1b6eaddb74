from typing import Literal
from uuid import UUID

from lovage.records.schemas import RecordInput, RecordOutput
from lovage.schemas import Note, Timestamp

MessageRole = Literal["user", "assistant"]


class FlareSupportMessageInput(RecordInput):
    flare_id: UUID
    role: MessageRole
    text: Note
    at: Timestamp


class FlareSupportMessage(FlareSupportMessageInput, RecordOutput):
    pass
