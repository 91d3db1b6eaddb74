from typing import Literal
from uuid import UUID

from pydantic import Field

from lovage.records.schemas import RecordInput, RecordOutput
from lovage.safety.red_flags import RedFlag
from lovage.schemas import ApiModel, Note, Timestamp

MessageRole = Literal["user", "assistant"]
Shortcut = Literal["toilets", "meditation"]


class FlareSupportInput(ApiModel):
    flare_id: UUID
    text: Note | None = Field(default=None, description="Blank or missing for the first reply.")
    message_id: UUID | None = Field(
        default=None,
        description="The id under which `text` is stored. A repeated id returns the stored reply.",
    )


class FlareSupportMessageInput(RecordInput):
    flare_id: UUID
    role: MessageRole
    text: Note
    at: Timestamp


class FlareSupportMessage(FlareSupportMessageInput, RecordOutput):
    """Blank lines separate a reply's paragraphs. The last one is the clinician line."""

    reply_to_id: UUID | None = Field(description="Null for the first reply and a user's message.")
    red_flags: list[RedFlag] = Field(
        description="If not empty, the first paragraph is the prompt to seek medical care."
    )
    is_crisis: bool = Field(description="True if the reply points to emergency or crisis help.")
    quick_replies: list[str] = Field(description="Each can be sent as `text`.")
    shortcuts: list[Shortcut]
