"""Formatting for the sentences of a summary."""

from collections.abc import Iterable
from fractions import Fraction
from math import floor

from lovage.experiments.schedule import DAY_COUNT
from lovage.phrases import join_words

MIN_RANGE_LENGTH = 3
MAX_LISTED_DAY_COUNT = 3


def format_days(day_indexes: Iterable[int]) -> str:
    """Return, for example, "day 4", "days 2 and 5" or "days 4 to 7"."""
    days = sorted(set(day_indexes))
    if len(days) == 1:
        return f"day {days[0]}"
    if len(days) >= MIN_RANGE_LENGTH and days[-1] - days[0] + 1 == len(days):
        return f"days {days[0]} to {days[-1]}"
    return f"days {join_words([str(day) for day in days])}"


def format_frequency(day_indexes: Iterable[int]) -> str:
    """Name a few days, and count more: "days 2 and 5", "5 days" or "all 7 days"."""
    days = set(day_indexes)
    if len(days) <= MAX_LISTED_DAY_COUNT:
        return format_days(days)
    return f"all {DAY_COUNT} days" if len(days) == DAY_COUNT else f"{len(days)} days"


def format_mean(mean: Fraction) -> str:
    """Round half up, as the phone does. Python's own formatting turns 2.25 into 2.2."""
    return f"{floor(mean * 10 + Fraction(1, 2)) / 10:.1f}"
