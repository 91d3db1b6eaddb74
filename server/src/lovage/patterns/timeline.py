"""A diary on a grid of half-hour bins."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from lovage.patterns.arrays import BoolArray, IntArray
from lovage.patterns.diary import Diary

BINS_PER_HOUR = 2
BINS_PER_DAY = 24 * BINS_PER_HOUR
BIN_DURATION = timedelta(hours=1) / BINS_PER_HOUR
# Symptoms this soon after a flare belong to that flare, whether or not they are logged again.
REFRACTORY_BIN_COUNT = timedelta(hours=3.5) // BIN_DURATION


@dataclass(frozen=True)
class Timeline:
    meal_bins: IntArray  # [meal]
    flare_bins: IntArray  # [flare], only the flares in an at-risk bin
    local_date_ordinals: IntArray  # [bin]
    time_of_day_bins: IntArray  # [bin], counted from local midnight
    is_logged: BoolArray  # [bin], in the past and on a local date with a meal
    is_at_risk: BoolArray  # [bin], logged and outside every refractory period


def build_timeline(diary: Diary, padding: timedelta) -> Timeline:
    """Cover the dates of `diary`'s meals, with unlogged bins for `padding` at both ends."""
    local_times = [meal.convert_to_local_time(meal.eaten_at) for meal in diary.meals]
    midnights = {time.replace(hour=0, minute=0, second=0, microsecond=0) for time in local_times}
    start_time = min(midnights) - padding

    def convert_to_bin(time: datetime) -> int:
        return (time - start_time) // BIN_DURATION

    bins = np.arange(convert_to_bin(max(midnights) + padding) + BINS_PER_DAY)
    is_logged = np.zeros(len(bins), dtype=np.bool_)
    for midnight_bin in map(convert_to_bin, midnights):
        is_logged[midnight_bin : midnight_bin + BINS_PER_DAY] = True
    is_logged[convert_to_bin(diary.end_time) + 1 :] = False

    is_at_risk = is_logged.copy()
    flare_bins = []
    for flare in diary.flares:
        flare_bin = convert_to_bin(flare.started_at)
        if 0 <= flare_bin < len(bins) and is_at_risk[flare_bin]:
            flare_bins.append(flare_bin)
            is_at_risk[flare_bin + 1 : flare_bin + 1 + REFRACTORY_BIN_COUNT] = False

    # Local time runs on from the latest meal, so it follows travel and clock changes.
    meal_bins = np.array([convert_to_bin(time) for time in local_times])
    meal_offsets = np.array([convert_to_local_bin(time) for time in local_times]) - meal_bins
    latest_meal_indexes = np.maximum(np.searchsorted(meal_bins, bins, side="right") - 1, 0)
    local_bins = bins + meal_offsets[latest_meal_indexes]

    return Timeline(
        meal_bins=meal_bins,
        flare_bins=np.array(flare_bins, dtype=np.int64),
        local_date_ordinals=local_bins // BINS_PER_DAY,
        time_of_day_bins=local_bins % BINS_PER_DAY,
        is_logged=is_logged,
        is_at_risk=is_at_risk,
    )


def convert_to_local_bin(local_time: datetime) -> int:
    time_of_day = timedelta(hours=local_time.hour, minutes=local_time.minute)
    return local_time.toordinal() * BINS_PER_DAY + time_of_day // BIN_DURATION
