from datetime import datetime, timedelta, timezone
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from lovage.database import check_literal, check_range
from lovage.journal.schemas import FlareSource, MealSource, Symptom
from lovage.records.models import Record, index_by_user


class Log(Record):
    __abstract__ = True

    utc_offset_minutes: Mapped[int]

    def convert_to_local_time(self, timestamp: datetime) -> datetime:
        """Return `timestamp` in the UTC offset at which this log was made."""
        return timestamp.astimezone(timezone(timedelta(minutes=self.utc_offset_minutes)))


class Meal(Log):
    __tablename__ = "meals"
    __table_args__ = (
        index_by_user("revision"),
        index_by_user("eaten_at"),
        check_literal("source", MealSource),
    )

    eaten_at: Mapped[datetime]
    name: Mapped[str]
    ingredients: Mapped[list[str]]
    excluded_ingredients: Mapped[list[str]]
    photo_key: Mapped[str | None]
    # Not a foreign key: a meal outlives the deletion of its check.
    fodmap_check_id: Mapped[UUID | None]
    source: Mapped[MealSource] = mapped_column(Text)
    recipe_id: Mapped[str | None]


class Flare(Log):
    __tablename__ = "flares"
    __table_args__ = (
        index_by_user("revision"),
        index_by_user("started_at"),
        check_range("severity", 1, 10),
        check_range("stool_form", 1, 7),
        check_literal("source", FlareSource),
    )

    started_at: Mapped[datetime]
    severity: Mapped[int]
    symptoms: Mapped[list[Symptom]] = mapped_column(ARRAY(Text))
    stool_form: Mapped[int | None]
    note: Mapped[str | None]
    source: Mapped[FlareSource] = mapped_column(Text)


class StressEntry(Log):
    __tablename__ = "stress_entries"
    __table_args__ = (index_by_user("revision"), index_by_user("at"), check_range("level", 1, 5))

    at: Mapped[datetime]
    level: Mapped[int]
    note: Mapped[str | None]
