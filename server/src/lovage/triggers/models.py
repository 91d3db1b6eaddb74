from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from lovage.database import check_literal
from lovage.records.models import Record, index_by_user
from lovage.schemas import FodmapGroup
from lovage.triggers.schemas import TriggerStatus


class Trigger(Record):
    """A food, or a whole FODMAP group when `name` equals `fodmap_group`."""

    __tablename__ = "triggers"
    __table_args__ = (
        index_by_user("revision"),
        check_literal("fodmap_group", FodmapGroup),
        check_literal("status", TriggerStatus),
    )

    name: Mapped[str]
    fodmap_group: Mapped[FodmapGroup | None] = mapped_column(Text)
    status: Mapped[TriggerStatus] = mapped_column(Text)
    evidence: Mapped[str]
    # Written by the server's pattern analysis.
    pattern_evidence: Mapped[str | None]
