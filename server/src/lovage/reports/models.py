from datetime import date, datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from lovage.records.models import Record, index_by_user


class Report(Record):
    __tablename__ = "reports"
    __table_args__ = (
        index_by_user("revision"),
        CheckConstraint("from_date <= to_date", name="date_order"),
    )

    from_date: Mapped[date]
    to_date: Mapped[date]
    pdf_key: Mapped[str | None]
    created_at: Mapped[datetime]
