from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from lovage.database import check_literal
from lovage.flare_support.schemas import MessageRole
from lovage.records.models import Record, index_by_user, reference_parent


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
