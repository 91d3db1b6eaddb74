"""Hypotheses about the flares that have nothing to do with food."""

from itertools import product
from typing import NamedTuple

import numpy as np

from lovage.patterns.arrays import FloatArray
from lovage.patterns.delays import SLEEP_END_HOUR
from lovage.patterns.sampler import HypothesisTable
from lovage.patterns.timeline import BINS_PER_DAY, BINS_PER_HOUR, Timeline


class Peak(NamedTuple):
    """`share` of the flares cluster around one local `hour`."""

    hour: float
    share: float
    sigma_hours: float


class BaselineHypothesis(NamedTuple):
    peak: Peak | None
    stress_factor: float
    daily_rate: float


# Each of these maps a value to its prior weight.
DAILY_RATE_WEIGHTS = {0.04: 2, 0.08: 4, 0.14: 5, 0.24: 3, 0.42: 1, 0.75: 0.4, 1.5: 0.1}
# The factor by which one more stress level multiplies the rate.
STRESS_FACTOR_WEIGHTS = {1: 5, 1.6: 3, 2.3: 2}
PEAK_WEIGHTS: dict[Peak | None, float] = {
    None: 4,
    **{Peak(hour, share=0.6, sigma_hours=1.5): 1 for hour in range(7, 23)},
    **{Peak(hour, share=0.9, sigma_hours=0.6): 0.15 for hour in range(24)},
}

NIGHT_RATE_FACTOR = 0.2


def compute_daily_profile(peak: Peak | None) -> FloatArray:
    """Return the share of a day's flares in each time-of-day bin."""
    hours = (np.arange(BINS_PER_DAY) + 0.5) / BINS_PER_HOUR
    profile: FloatArray = np.where(hours < SLEEP_END_HOUR, NIGHT_RATE_FACTOR, 1.0)
    profile /= profile.sum()
    if peak is not None:
        distance_hours = (hours - peak.hour + 12) % 24 - 12
        densities = np.exp(-0.5 * (distance_hours / peak.sigma_hours) ** 2)
        profile = (1 - peak.share) * profile + peak.share * densities / densities.sum()
    return profile


def build_baseline_hypotheses(
    timeline: Timeline, relative_stress: FloatArray
) -> tuple[list[BaselineHypothesis], HypothesisTable]:
    """`relative_stress` is each bin's stress level minus the user's mean level."""
    hypotheses, priors, flare_rates, expected_counts = [], [], [], []
    for peak, stress_factor in product(PEAK_WEIGHTS, STRESS_FACTOR_WEIGHTS):
        profile = compute_daily_profile(peak)[timeline.time_of_day_bins]
        unit_rates = profile * stress_factor**relative_stress
        unit_count = unit_rates[timeline.is_at_risk].sum()
        weight = PEAK_WEIGHTS[peak] * STRESS_FACTOR_WEIGHTS[stress_factor]
        for daily_rate, rate_weight in DAILY_RATE_WEIGHTS.items():
            hypotheses.append(BaselineHypothesis(peak, stress_factor, daily_rate))
            priors.append(weight * rate_weight)
            flare_rates.append(daily_rate * unit_rates[timeline.flare_bins])
            expected_counts.append(daily_rate * unit_count)
    return hypotheses, HypothesisTable(
        priors=np.array(priors) / sum(priors),
        flare_rates=np.stack(flare_rates, axis=1, dtype=np.float32),
        expected_counts=np.array(expected_counts),
    )
