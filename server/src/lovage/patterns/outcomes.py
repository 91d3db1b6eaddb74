"""The counts that a user can check against their journal."""

from bisect import bisect_left
from collections.abc import Iterable, Sequence
from datetime import timedelta
from itertools import compress

from lovage.journal.models import Meal
from lovage.patterns.diary import Diary
from lovage.patterns.schemas import DelayRange, FlareCounts, PatternMeal


def list_outcomes(diary: Diary, delay: DelayRange) -> list[PatternMeal | None]:
    """Pair each meal with the first flare within `delay`.

    The outcome is unknown, and so None, when no flare followed and the window ends in the future
    or on an unlogged date.
    """
    flare_times = [flare.started_at for flare in diary.flares]
    logged_dates = set(diary.logged_dates)

    def find_outcome(meal: Meal) -> PatternMeal | None:
        start_time = meal.eaten_at + timedelta(hours=delay.min_hours)
        end_time = meal.convert_to_local_time(meal.eaten_at + timedelta(hours=delay.max_hours))
        flare_index = bisect_left(flare_times, start_time)
        if flare_index < len(flare_times) and flare_times[flare_index] <= end_time:
            return PatternMeal(meal_id=meal.id, flare_id=diary.flares[flare_index].id)
        if end_time <= diary.end_time and end_time.date() in logged_dates:
            return PatternMeal(meal_id=meal.id, flare_id=None)
        return None

    return [find_outcome(meal) for meal in diary.meals]


def select_known_outcomes(
    outcomes: Sequence[PatternMeal | None], is_selected: Iterable[bool]
) -> list[PatternMeal]:
    return [outcome for outcome in compress(outcomes, is_selected) if outcome is not None]


def count_flares(outcomes: Sequence[PatternMeal]) -> FlareCounts:
    flare_count = sum(outcome.flare_id is not None for outcome in outcomes)
    return FlareCounts(flare_count=flare_count, total_count=len(outcomes))
