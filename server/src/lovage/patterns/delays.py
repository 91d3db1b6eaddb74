"""When a flare follows the meal that caused it."""

import math
from datetime import timedelta
from functools import cache

import numpy as np

from lovage.patterns.arrays import FloatArray, IntArray
from lovage.patterns.schemas import DelayRange
from lovage.patterns.timeline import BIN_DURATION, BINS_PER_DAY, BINS_PER_HOUR

# Median delay in hours -> prior weight. Most reactions begin within a day.
DELAY_WEIGHTS = {1.3: 1, 2: 3, 3: 5, 4.5: 5, 6.5: 5, 9.5: 5, 14: 4, 21: 1, 32: 0.5}
# The standard deviation of the delay's logarithm, from one meal to the next.
DELAY_LOG_SIGMA = 0.45
USUAL_RANGE_QUANTILES = (0.1, 0.9)
MAX_USUAL_DELAY_HOURS = 48
MAX_LAG = timedelta(hours=72)
LAG_BIN_COUNT = MAX_LAG // BIN_DURATION

# Most flares that begin during sleep are logged on waking.
NIGHT_DEFERRAL_SHARE = 0.7
SLEEP_END_HOUR = 6
WAKING_HOUR_COUNT = 2


def compute_lag_probabilities(median_hours: float) -> FloatArray:
    """Return a log-normal distribution over [lag], the number of bins since the meal."""
    hours = np.arange(1, LAG_BIN_COUNT) / BINS_PER_HOUR
    densities = np.exp(-0.5 * (np.log(hours / median_hours) / DELAY_LOG_SIGMA) ** 2) / hours
    return np.concatenate([[0], densities / densities.sum()])


def defer_night_flares(probabilities: FloatArray, meal_time_of_day_bin: int) -> FloatArray:
    """Move part of `probabilities`, given as [delay, lag], from each night to its morning."""
    deferred = probabilities.copy()
    waking_bin_count = WAKING_HOUR_COUNT * BINS_PER_HOUR
    for lag in range(LAG_BIN_COUNT):
        time_of_day_bin = (meal_time_of_day_bin + lag) % BINS_PER_DAY
        waking_lag = lag + SLEEP_END_HOUR * BINS_PER_HOUR - time_of_day_bin
        if lag < waking_lag:
            moved = NIGHT_DEFERRAL_SHARE * probabilities[:, [lag]]
            deferred[:, [lag]] -= moved
            deferred[:, waking_lag : waking_lag + waking_bin_count] += moved / waking_bin_count
    return deferred


@cache
def build_delay_kernels() -> FloatArray:
    """Return the probability of each lag, as [the meal's time of day, delay, lag]."""
    probabilities = np.array([compute_lag_probabilities(hours) for hours in DELAY_WEIGHTS])
    return np.array([defer_night_flares(probabilities, index) for index in range(BINS_PER_DAY)])


def compute_delay_range(median_hours: float, meal_time_of_day_bins: IntArray) -> DelayRange:
    """Return the usual lags after meals at those times. A late meal's flare waits for morning."""
    delay_index = np.abs(np.array(list(DELAY_WEIGHTS)) - median_hours).argmin()
    probabilities = build_delay_kernels()[meal_time_of_day_bins, delay_index].mean(axis=0)
    min_lag, max_lag = probabilities.cumsum().searchsorted(USUAL_RANGE_QUANTILES)
    return DelayRange(
        min_hours=math.floor(min_lag / BINS_PER_HOUR),
        max_hours=min(MAX_USUAL_DELAY_HOURS, math.ceil(max_lag / BINS_PER_HOUR)),
    )
