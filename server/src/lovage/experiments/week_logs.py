"""Loads what was logged during an experiment. Every day is an index from 1 to 7."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from lovage.database import db
from lovage.experiments.models import Experiment, ExperimentDay
from lovage.experiments.queries import list_check_ins
from lovage.experiments.schedule import DAY_COUNT, get_day_index, get_day_start
from lovage.foods.catalog import load_catalog
from lovage.foods.contents import Contents, resolve_contents
from lovage.foods.trigger_matching import contains_trigger, find_trigger_key
from lovage.journal.models import Flare, Meal, StressEntry
from lovage.records.collection import RecordT
from lovage.records.lookup import get_record
from lovage.triggers.models import Trigger
from lovage.triggers.queries import list_avoided_triggers


@dataclass(frozen=True)
class WeekLogs:
    trigger_name: str
    check_ins: Sequence[ExperimentDay]
    # One item for each flare.
    flare_days: Sequence[int]
    max_stress_by_day: Mapping[int, int]
    # The days with a meal that contains the tested trigger.
    exposure_days: set[int]
    # The same for each other confirmed or suspected trigger, by name.
    other_exposure_days: Mapping[str, set[int]]


def list_logs_with_day(
    experiment: Experiment, model: type[RecordT], time_column: InstrumentedAttribute[datetime]
) -> list[tuple[int, RecordT]]:
    query = select(time_column, model).where(
        model.user_id == experiment.user_id,
        time_column >= get_day_start(experiment, 1),
        time_column < get_day_start(experiment, DAY_COUNT + 1),
    )
    rows = db.session.execute(query.order_by(time_column))
    return [(get_day_index(experiment, timestamp), log) for timestamp, log in rows]


def get_test_food_name(trigger_name: str) -> str:
    """Return the food eaten on days 4 and 5: milk for lactose, and a food trigger itself."""
    catalog = load_catalog()
    key = find_trigger_key(trigger_name) or trigger_name
    trigger_class = catalog.groups.get(key) or catalog.tags.get(key)
    return trigger_class.test_food.name if trigger_class else trigger_name


def map_other_exposure_days(
    tested: Trigger, meals: Sequence[tuple[int, Contents]]
) -> dict[str, set[int]]:
    test_food_name = get_test_food_name(tested.name)
    test_food = resolve_contents(test_food_name)
    days_by_name: dict[str, set[int]] = defaultdict(set)
    for trigger in list_avoided_triggers(tested.user_id):
        if trigger.id == tested.id:
            continue
        is_in_test_food = contains_trigger(test_food, trigger.name)
        for day, contents in meals:
            # The fructans in the garlic that is being tested are not another trigger.
            is_from_test_food = is_in_test_food and contains_trigger(contents, test_food_name)
            if contains_trigger(contents, trigger.name) and not is_from_test_food:
                days_by_name[trigger.name].add(day)
    return days_by_name


def load_week_logs(experiment: Experiment) -> WeekLogs:
    trigger = get_record(Trigger, experiment.user_id, experiment.trigger_id)
    meals = [
        (day, resolve_contents(meal.name, meal.ingredients, meal.excluded_ingredients))
        for day, meal in list_logs_with_day(experiment, Meal, Meal.eaten_at)
    ]
    max_stress_by_day: dict[int, int] = {}
    for day, entry in list_logs_with_day(experiment, StressEntry, StressEntry.at):
        max_stress_by_day[day] = max(entry.level, max_stress_by_day.get(day, 0))
    return WeekLogs(
        trigger_name=trigger.name,
        check_ins=list_check_ins(experiment),
        flare_days=[day for day, _ in list_logs_with_day(experiment, Flare, Flare.started_at)],
        max_stress_by_day=max_stress_by_day,
        exposure_days={day for day, contents in meals if contains_trigger(contents, trigger.name)},
        other_exposure_days=map_other_exposure_days(trigger, meals),
    )
