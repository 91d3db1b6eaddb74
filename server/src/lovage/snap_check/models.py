from datetime import datetime
from typing import Any

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from lovage.database import check_literal
from lovage.foods.schemas import CheckKind
from lovage.records.models import Record, index_by_user


class FodmapCheck(Record):
    __tablename__ = "fodmap_checks"
    __table_args__ = (index_by_user("revision"), check_literal("kind", CheckKind))

    created_at: Mapped[datetime]
    kind: Mapped[CheckKind] = mapped_column(Text)
    photo_key: Mapped[str]
    items: Mapped[list[dict[str, Any]]]
