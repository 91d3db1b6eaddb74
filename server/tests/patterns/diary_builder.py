"""Small diaries in which the cause of each flare is known."""

from datetime import UTC, datetime, timedelta
from itertools import cycle
from operator import attrgetter
from uuid import uuid4

from lovage.journal.models import Flare, Meal, StressEntry
from lovage.patterns.analysis import analyze_diary
from lovage.patterns.diary import Diary
from lovage.patterns.playbook import Playbook
from lovage.triggers.models import Trigger

DAY_COUNT = 40
# Irregular, so that no other delay fits the same flares.
EXPOSURE_DAYS = (1, 4, 9, 12, 18, 21, 25, 31, 34, 37)
OTHER_EXPOSURE_DAYS = (2, 6, 10, 15, 19, 23, 28, 32, 35)
DELAY_FACTORS = (1, 0.8, 1.2, 0.9, 1.1)
START_TIME = datetime(2026, 3, 1, tzinfo=UTC)


class DiaryBuilder:
    """Starts with three plain meals on each of `logged_days`, and no flares."""

    def __init__(self, logged_days=range(DAY_COUNT), start_time=START_TIME):
        self.start_time = start_time
        self.end_time = self.get_time(max(logged_days, default=0) + 1, 0)
        self.meals, self.flares, self.stress_entries = [], [], []
        self.add_meals(logged_days, 8, "Breakfast", ["oats"])
        self.add_meals(logged_days, 13, "Lunch", ["rice", "carrot"])
        self.add_meals(logged_days, 19, "Dinner", ["potato", "salmon"])

    def get_time(self, day, hour):
        return (self.start_time + timedelta(days=day, hours=hour)).astimezone(UTC)

    def build_log(self, model, **fields):
        offset_minutes = self.start_time.utcoffset() // timedelta(minutes=1)
        return model(id=uuid4(), utc_offset_minutes=offset_minutes, **fields)

    def add_meals(self, days, hour, name, ingredients=(), excluded_ingredients=()):
        self.meals += [
            self.build_log(
                Meal,
                eaten_at=self.get_time(day, hour),
                name=name,
                ingredients=list(ingredients),
                excluded_ingredients=list(excluded_ingredients),
                source="manual",
            )
            for day in days
        ]
        return self

    def add_flares(self, days, hour):
        self.flares += [
            self.build_log(
                Flare, started_at=self.get_time(day, hour), severity=5, symptoms=[], source="manual"
            )
            for day in days
        ]
        return self

    def add_stress(self, days, level):
        self.stress_entries += [
            self.build_log(StressEntry, at=self.get_time(day, 12), level=level) for day in days
        ]
        return self

    def add_reactions(self, *ingredients, days=EXPOSURE_DAYS, name="Snack", delay_hours=4):
        """Add a meal at 10:00 on each of `days`, and a flare about `delay_hours` after it."""
        for day, factor in zip(days, cycle(DELAY_FACTORS), strict=False):
            self.add_flares([day], 10 + factor * delay_hours)
        return self.add_meals(days, 10, name, ingredients)

    def build_diary(self):
        return Diary(
            meals=sorted(self.meals, key=attrgetter("eaten_at")),
            flares=sorted(self.flares, key=attrgetter("started_at")),
            stress_entries=sorted(self.stress_entries, key=attrgetter("at")),
            end_time=self.end_time,
        )

    def run_analysis(self, *triggers):
        return analyze_diary(self.build_diary(), Playbook(triggers))


def build_trigger(name, status):
    return Trigger(id=uuid4(), name=name, status=status)


def list_names(subjects):
    return [subject.name for subject in subjects]
