"""Six weeks of logs for the demo subscriber, whose flares follow onion and garlic."""

import random
from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4, uuid5

from tzlocal import get_localzone

from lovage.content import read_yaml
from lovage.experiments.collections import EXPERIMENT_DAYS, EXPERIMENTS
from lovage.experiments.schedule import get_phase
from lovage.journal.collections import FLARES, MEALS, STRESS_ENTRIES
from lovage.records.collection import Collection
from lovage.sync.push import put_record
from lovage.triggers.collections import TRIGGERS

DAY_COUNT = 42
RANDOM_SEED = 1
MEAL_HOURS = {"breakfast": 7.5, "snack": 10.5, "lunch": 12.5, "dinner": 18.5}
SYMPTOM_SETS = [["bloating", "pain"], ["bloating", "gas"], ["pain", "diarrhoea", "urgency"]]


def put_demo_record(
    collection: Collection[Any], user_id: UUID, natural_key: str | None = None, **fields: Any
) -> UUID:
    """Store a record under the id that a phone would give it."""
    record_id = (
        uuid4() if natural_key is None else uuid5(user_id, f"{collection.name}/{natural_key}")
    )
    body = collection.input_schema(updated_at=datetime.now(get_localzone()), **fields)
    return put_record(collection, user_id, record_id, body).id


class DemoHistory:
    def __init__(self, user_id: UUID) -> None:
        self.user_id = user_id
        self.random = random.Random(RANDOM_SEED)
        self.zone = get_localzone()
        self.now = datetime.now(self.zone)

    def choose_time(self, day: date, hour: float) -> datetime:
        offset = timedelta(hours=hour, minutes=5 * self.random.randrange(10))
        return datetime.combine(day, time(), self.zone) + offset

    def add_meal(self, eaten_at: datetime, name: str, ingredients: list[str]) -> None:
        if eaten_at <= self.now:
            put_demo_record(
                MEALS, self.user_id, eaten_at=eaten_at, name=name, ingredients=ingredients
            )

    def add_flare(self, started_at: datetime, severity: int) -> None:
        symptoms = self.random.choice(SYMPTOM_SETS)
        if started_at <= self.now:
            put_demo_record(
                FLARES,
                self.user_id,
                started_at=started_at,
                severity=severity,
                symptoms=symptoms,
                stool_form=6 if "diarrhoea" in symptoms else None,
            )

    def add_stress_entry(self, logged_at: datetime, level: int) -> None:
        if logged_at <= self.now:
            put_demo_record(STRESS_ENTRIES, self.user_id, at=logged_at, level=level)

    def add_day(self, day: date, menus: dict[str, dict[str, list[str]]], has_onion: bool) -> None:
        for meal_type, menu in menus.items():
            names = [name for name in menu if has_onion or "onion" not in menu[name]]
            [name] = self.random.choices(names, [12 - index for index in range(len(names))])
            eaten_at = self.choose_time(day, MEAL_HOURS[meal_type])
            self.add_meal(eaten_at, name, menu[name])
            if "onion" in menu[name] and self.random.random() < 0.75:
                delay = timedelta(minutes=self.random.randrange(180, 300, 5))
                self.add_flare(eaten_at + delay, self.random.randint(4, 8))

        [level] = self.random.choices([1, 2, 3, 4], [3, 5, 3, 1])
        self.add_stress_entry(self.choose_time(day, 17), level)
        if level == 4:
            self.add_flare(self.choose_time(day, 9), self.random.randint(2, 3))

    def add_trigger(self, name: str, group: str, status: str, evidence: str = "") -> UUID:
        return put_demo_record(
            TRIGGERS,
            self.user_id,
            name,
            name=name,
            fodmap_group=group,
            status=status,
            evidence=evidence,
        )

    def add_experiment(
        self,
        trigger_id: UUID,
        start_date: date,
        severities: list[int],
        added_to_playbook_at: datetime | None = None,
    ) -> None:
        experiment_id = put_demo_record(
            EXPERIMENTS,
            self.user_id,
            trigger_id=trigger_id,
            start_date=start_date,
            time_zone=self.zone.key,
            added_to_playbook_at=added_to_playbook_at,
        )
        for day_index, severity in enumerate(severities, start=1):
            put_demo_record(
                EXPERIMENT_DAYS,
                self.user_id,
                f"{experiment_id}/{day_index}",
                experiment_id=experiment_id,
                day_index=day_index,
                phase=get_phase(day_index),
                severity=severity,
                stool_form=6 if severity >= 5 else 4,
                adhered=True,
            )

    def add_all_records(self) -> None:
        days = [self.now.date() - timedelta(days=age) for age in reversed(range(DAY_COUNT))]
        garlic_days, milk_days = days[14:21], days[-4:]
        menus = read_yaml(Path(__file__).with_name("demo_meals.yaml"))
        for day in days:
            self.add_day(day, menus, has_onion=day not in garlic_days + milk_days)
        for day in garlic_days[3:5]:
            self.add_meal(self.choose_time(day, 14), "Garlic prawns", ["prawns", "garlic"])
            self.add_flare(self.choose_time(day, 19.5), 5)
        # With the week's flares, these give today's risk three reasons.
        self.add_meal(self.choose_time(days[-2], 16), "Vegetable samosa", ["potato", "onion"])
        self.add_stress_entry(self.choose_time(days[-2], 21), 3)

        garlic_id = self.add_trigger("garlic", "fructans", "confirmed")
        self.add_experiment(
            garlic_id,
            garlic_days[0],
            [2, 2, 2, 5, 5, 4, 4],
            added_to_playbook_at=self.choose_time(garlic_days[-1], 20),
        )
        self.add_experiment(
            self.add_trigger("milk", "lactose", "suspected"), milk_days[0], [3, 2, 2]
        )
        self.add_trigger("onion", "fructans", "suspected")
        self.add_trigger("apple", "fructose", "tolerated", "A small one has never been a problem.")
