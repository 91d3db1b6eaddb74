from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from lovage.database import check_literal
from lovage.flare_support.schemas import MessageRole, Shortcut
from lovage.records.models import Record, index_by_user, reference_parent
from lovage.safety.red_flags import RedFlag


class FlareSupportMessage(Record):
    __tablename__ = "flare_support_messages"
    __table_args__ = (
        index_by_user("revision"),
        index_by_user("flare_id"),
        reference_parent("flare_id", "flares"),
        check_literal("role", MessageRole),
    )

    flare_id: Mapped[UUID]
    role: Mapped[MessageRole] = mapped_column(Text)
    text: Mapped[str]
    at: Mapped[datetime]
    # Written by the server, on its replies.
    reply_to_id: Mapped[UUID | None]
    red_flags: Mapped[list[RedFlag]] = mapped_column(ARRAY(Text), default=list)
    is_crisis: Mapped[bool] = mapped_column(default=False)
    quick_replies: Mapped[list[str]] = mapped_column(default=list)
    shortcuts: Mapped[list[Shortcut]] = mapped_column(ARRAY(Text), default=list)
