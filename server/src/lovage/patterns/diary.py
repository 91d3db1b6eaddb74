"""The logs that pattern analysis reads."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from lovage.database import db
from lovage.journal.models import Flare, Log, Meal, StressEntry

# Tolerance changes over the years, so older logs say little about today.
ANALYSIS_PERIOD = timedelta(days=365)

LogT = TypeVar("LogT", bound=Log)


@dataclass(frozen=True)
class Diary:
    """One user's logs up to `end_time`, each sequence in time order."""

    meals: Sequence[Meal]
    flares: Sequence[Flare]
    stress_entries: Sequence[StressEntry]
    end_time: datetime

    @cached_property
    def logged_dates(self) -> list[date]:
        """The local dates with a meal, in order. Every other date is missing data."""
        return sorted({meal.convert_to_local_time(meal.eaten_at).date() for meal in self.meals})

    @cached_property
    def flare_dates(self) -> list[date]:
        """The local date of each flare."""
        return [flare.convert_to_local_time(flare.started_at).date() for flare in self.flares]


def load_diary(user_id: UUID, end_time: datetime) -> Diary:
    def list_logs(model: type[LogT], time: InstrumentedAttribute[datetime]) -> Sequence[LogT]:
        return db.session.scalars(
            select(model)
            .where(model.user_id == user_id, time.between(end_time - ANALYSIS_PERIOD, end_time))
            .order_by(time, model.id)
        ).all()

    return Diary(
        meals=list_logs(Meal, Meal.eaten_at),
        flares=list_logs(Flare, Flare.started_at),
        stress_entries=list_logs(StressEntry, StressEntry.at),
        end_time=end_time,
    )
