"""Recognising a food whose effect a diary cannot separate from the time of day."""

import numpy as np

from lovage.patterns.arrays import BoolArray
from lovage.patterns.timeline import BINS_PER_HOUR, Timeline

ROUTINE_SHARE = 0.9
TOLERANCE_BIN_COUNT = 2 * BINS_PER_HOUR


def is_daily_routine(timeline: Timeline, is_exposed: BoolArray) -> bool:
    """Return whether one time of day has nearly all exposed meals, on nearly all logged dates."""
    if not is_exposed.any():
        return False
    dates = timeline.local_date_ordinals[timeline.meal_bins]
    times_of_day = timeline.time_of_day_bins[timeline.meal_bins[is_exposed]]
    is_at_usual_time = np.abs(times_of_day - np.median(times_of_day)) <= TOLERANCE_BIN_COUNT
    date_share = len(set(dates[is_exposed][is_at_usual_time])) / len(set(dates))
    return min(float(is_at_usual_time.mean()), date_share) >= ROUTINE_SHARE
