from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from lovage.records.models import Record, index_by_user


class Profile(Record):
    """The fields of a user that the phones edit offline. A user has at most one."""

    __tablename__ = "profiles"
    __table_args__ = (index_by_user("revision"), UniqueConstraint("user_id"))

    risk_time: Mapped[str]
    disclaimer_accepted_at: Mapped[datetime]
    is_risk_reminder_enabled: Mapped[bool]
    check_in_time: Mapped[str]
    is_check_in_reminder_enabled: Mapped[bool]
