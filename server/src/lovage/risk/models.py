import datetime
from typing import Any

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lovage.database import check_literal, check_range
from lovage.records.models import Record, index_by_user
from lovage.risk.schemas import RiskBand


class RiskScore(Record):
    __tablename__ = "risk_scores"
    __table_args__ = (
        index_by_user("revision"),
        UniqueConstraint("user_id", "date"),
        check_range("score", 0, 100),
        check_literal("band", RiskBand),
    )

    date: Mapped[datetime.date]
    score: Mapped[int]
    band: Mapped[RiskBand] = mapped_column(Text)
    reasons: Mapped[list[str]]
    terms: Mapped[list[dict[str, Any]]]
