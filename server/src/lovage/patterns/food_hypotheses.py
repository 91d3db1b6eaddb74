"""Hypotheses that one candidate causes flares, after some delay and with some strength."""

from itertools import product
from typing import NamedTuple

import numpy as np

from lovage.patterns.arrays import FloatArray
from lovage.patterns.delays import DELAY_WEIGHTS, LAG_BIN_COUNT, build_delay_kernels
from lovage.patterns.sampler import HypothesisTable
from lovage.patterns.timeline import BINS_PER_DAY, Timeline

# Flares per meal that contains the candidate -> prior weight.
STRENGTH_WEIGHTS = {0.3: 2, 0.5: 3, 0.8: 1}
# Unlogged meals per logged meal, on a logged date.
UNLOGGED_MEAL_RATIO = 0.15


class FoodHypothesis(NamedTuple):
    candidate_index: int
    median_delay_hours: float
    strength: float


def estimate_doses(timeline: Timeline, exposures: FloatArray) -> FloatArray:
    """Convert `exposures` from [candidate, meal] to [candidate, bin], adding unlogged meals.

    People eat on the days that they skip, too. Assuming their usual diet there keeps a flare on
    the next morning from being attributed to that morning's breakfast.
    """
    doses = np.zeros((len(timeline.is_logged), len(exposures)), dtype=np.float32)
    np.add.at(doses, timeline.meal_bins, exposures.T)

    usual_doses = np.zeros((BINS_PER_DAY, len(exposures)), dtype=np.float32)
    np.add.at(usual_doses, timeline.time_of_day_bins[timeline.meal_bins], exposures.T)
    usual_doses /= timeline.is_logged.sum() / BINS_PER_DAY

    unlogged_ratios = np.where(timeline.is_logged, UNLOGGED_MEAL_RATIO, 1).astype(np.float32)
    doses += usual_doses[timeline.time_of_day_bins] * unlogged_ratios[:, np.newaxis]
    return doses.T


def compute_unit_rates(timeline: Timeline, doses: FloatArray) -> FloatArray:
    """Return the rate at each flare for a strength of 1, as [flare, candidate, delay]."""
    kernels = build_delay_kernels()
    lags = np.arange(LAG_BIN_COUNT)
    rates = np.empty((len(timeline.flare_bins), len(doses), len(DELAY_WEIGHTS)), dtype=np.float32)
    for index, flare_bin in enumerate(timeline.flare_bins):
        dose_bins = flare_bin - lags
        rates[index] = doses[:, dose_bins] @ kernels[timeline.time_of_day_bins[dose_bins], :, lags]
    return rates


def compute_unit_counts(timeline: Timeline, doses: FloatArray) -> FloatArray:
    """Return the flares expected in at-risk bins for a strength of 1, as [candidate, delay]."""
    kernels = build_delay_kernels()
    at_risk_shares = np.zeros((len(timeline.is_at_risk), len(DELAY_WEIGHTS)), dtype=np.float32)
    for lag in range(1, LAG_BIN_COUNT):
        probabilities = kernels[:, :, lag][timeline.time_of_day_bins[:-lag]]
        at_risk_shares[:-lag] += probabilities * timeline.is_at_risk[lag:, np.newaxis]
    return doses @ at_risk_shares


def build_food_hypotheses(
    timeline: Timeline, exposures: FloatArray, candidate_priors: FloatArray
) -> tuple[list[FoodHypothesis | None], HypothesisTable]:
    """Return every combination of candidate, delay and strength, after None for "no trigger"."""
    doses = estimate_doses(timeline, exposures)
    strengths = np.array(list(STRENGTH_WEIGHTS), dtype=np.float32)
    weights = np.outer(list(DELAY_WEIGHTS.values()), list(STRENGTH_WEIGHTS.values()))

    # The last axes of all three are [candidate, delay, strength], in the order of `product`.
    priors = np.multiply.outer(candidate_priors, weights / weights.sum())
    counts = np.multiply.outer(compute_unit_counts(timeline, doses), strengths)
    rates = np.multiply.outer(compute_unit_rates(timeline, doses), strengths)

    combinations = product(range(len(exposures)), DELAY_WEIGHTS, STRENGTH_WEIGHTS)
    return [None, *map(FoodHypothesis._make, combinations)], HypothesisTable(
        priors=np.append(1 - priors.sum(), priors),
        flare_rates=np.insert(rates.reshape(len(rates), priors.size), 0, 0, axis=1),
        expected_counts=np.append(0, counts),
    )
