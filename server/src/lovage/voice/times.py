"""Turns the time phrases of a transcript into one timestamp that is never in the future."""

from datetime import datetime, time, timedelta

from lovage.voice.time_phrases import (
    NOW_PATTERN,
    TODAY_PATTERN,
    Period,
    find_clock_times,
    find_days_ago,
    find_elapsed_time,
    find_period,
)

ONE_DAY = timedelta(days=1)
# "At three", said at 14:55, means now.
CLOCK_TOLERANCE = timedelta(minutes=15)
# "Dinner", said at 17:00, means now. Said at 09:00, it means yesterday's.
PERIOD_TOLERANCE = timedelta(hours=3)
AFTER_MEAL_DELAY = timedelta(minutes=30)
MIDDLE_OF_WAKING_DAY = time(14, 30)
EVENING_START = time(18)
NIGHT_END = time(6)


def set_time(day: datetime, time_of_day: time) -> datetime:
    return datetime.combine(day.date(), time_of_day, day.tzinfo)


def find_nearest_time(reference: datetime, clock_times: list[time]) -> datetime:
    """Return the reading nearest to `reference`. An evening continues into the next date."""
    candidates = []
    for clock_time in clock_times:
        is_next_date = reference.time() >= EVENING_START and clock_time < NIGHT_END
        candidates.append(set_time(reference + ONE_DAY if is_next_date else reference, clock_time))
    if reference.time() > time(19):
        # "Last night at 3" is not in the afternoon.
        candidates = [
            candidate for candidate in candidates if not NIGHT_END <= candidate.time() < time(17)
        ] or candidates
    return min(candidates, key=lambda candidate: abs(candidate - reference))


def find_latest_time(recorded_at: datetime, clock_times: list[time]) -> datetime:
    days = (recorded_at - ONE_DAY, recorded_at)
    candidates = (set_time(day, clock_time) for day in days for clock_time in clock_times)
    return max(candidate for candidate in candidates if candidate <= recorded_at + CLOCK_TOLERANCE)


def resolve_on_day(day: datetime, period: Period | None, clock_times: list[time]) -> datetime:
    reference = set_time(day, period.default_time if period else MIDDLE_OF_WAKING_DAY)
    if clock_times:
        return find_nearest_time(reference, clock_times)
    if period is None:
        return day
    return reference + AFTER_MEAL_DELAY if period.is_after_meal else reference


def resolve_recent_period(
    text: str, recorded_at: datetime, period: Period, clock_times: list[time]
) -> datetime:
    """Choose between today's and yesterday's `period`, where `text` names no earlier day."""
    today_time = resolve_on_day(recorded_at, period, clock_times)
    if (
        NOW_PATTERN.search(text)
        and not clock_times
        and today_time >= recorded_at - PERIOD_TOLERANCE
    ):
        return recorded_at
    # After midnight, "tonight" and "today" still mean the date that has just ended.
    is_today = TODAY_PATTERN.search(text) and recorded_at.time() >= NIGHT_END
    tolerance = CLOCK_TOLERANCE if clock_times else PERIOD_TOLERANCE
    return today_time if is_today or today_time <= recorded_at + tolerance else today_time - ONE_DAY


def resolve_time(text: str, recorded_at: datetime, *, is_ongoing: bool = False) -> datetime:
    """Return the time that `text` names, in the offset of `recorded_at` and no later than it.

    If `is_ongoing`, as a flare is, a duration such as "for two hours" gives the start.
    """
    text = text.lower()
    elapsed_time = find_elapsed_time(text, is_ongoing)
    days_ago = find_days_ago(text, recorded_at.weekday())
    period = find_period(text)
    clock_times = find_clock_times(text)

    if days_ago:
        resolved = resolve_on_day(recorded_at - days_ago * ONE_DAY, period, clock_times)
    elif elapsed_time and elapsed_time >= ONE_DAY:
        resolved = resolve_on_day(recorded_at - elapsed_time, period, clock_times)
    elif elapsed_time and not clock_times:
        resolved = recorded_at - elapsed_time
    elif period:
        resolved = resolve_recent_period(text, recorded_at, period, clock_times)
    elif clock_times:
        resolved = find_latest_time(recorded_at, clock_times)
    else:
        resolved = recorded_at
    return min(resolved, recorded_at)
