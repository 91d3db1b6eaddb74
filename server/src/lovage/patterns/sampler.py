"""A Gibbs sampler for a flare rate that is the sum of several components.

Each component holds one hypothesis from a table, such as "onion, after about 6 hours, in 2 of 5
meals". The sampler redraws one component at a time, favouring hypotheses that explain the flares
that the other components leave unexplained. The share of samples that hold a hypothesis
estimates its probability given the diary.
"""

from dataclasses import dataclass
from functools import lru_cache

import numpy as np

from lovage.patterns.arrays import FloatArray

# A fixed seed gives the same answer for the same diary.
RANDOM_SEED = 0
WARM_UP_COUNT = 20
SAMPLE_COUNT = 300


@dataclass(frozen=True)
class HypothesisTable:
    priors: FloatArray  # [hypothesis], the probability before the diary is read
    flare_rates: FloatArray  # [flare, hypothesis], the predicted rate when each flare began
    expected_counts: FloatArray  # [hypothesis], the predicted flare count of the whole diary


@dataclass(frozen=True)
class Sample:
    baseline_index: int
    food_indices: tuple[int, ...]


def compute_cumulative_weights(table: HypothesisTable, other_rates: FloatArray) -> FloatArray:
    """Weigh each hypothesis by prior times likelihood, given the other components' flare rates."""
    # The Poisson process likelihood rewards a high rate at each flare that happened, and
    # penalises each flare that was predicted.
    rates = table.flare_rates + other_rates[:, np.newaxis]
    log_likelihoods = np.log(rates, out=rates).sum(axis=0) - table.expected_counts
    return np.cumsum(table.priors * np.exp(log_likelihoods - log_likelihoods.max()))


def sample_hypotheses(
    baselines: HypothesisTable, foods: HypothesisTable, food_component_count: int
) -> list[Sample]:
    """Hypothesis 0 of `foods` must be "no trigger", with which every food component starts."""
    rng = np.random.default_rng(RANDOM_SEED)

    def draw_index(cumulative_weights: FloatArray) -> int:
        return int(cumulative_weights.searchsorted(rng.random() * cumulative_weights[-1]))

    # The components that hold no trigger all have the same other components.
    @lru_cache(maxsize=1)
    def weigh_foods(baseline_index: int, *other_indices: int) -> FloatArray:
        other_rates = foods.flare_rates[:, other_indices].sum(axis=1)
        other_rates += baselines.flare_rates[:, baseline_index]
        return compute_cumulative_weights(foods, other_rates)

    samples = []
    food_indices = [0] * food_component_count
    for _ in range(WARM_UP_COUNT + SAMPLE_COUNT):
        food_rates = foods.flare_rates[:, food_indices].sum(axis=1)
        baseline_index = draw_index(compute_cumulative_weights(baselines, food_rates))
        for component in range(food_component_count):
            other_indices = sorted(food_indices[:component] + food_indices[component + 1 :])
            food_indices[component] = draw_index(weigh_foods(baseline_index, *other_indices))
        samples.append(Sample(baseline_index, tuple(food_indices)))
    return samples[WARM_UP_COUNT:]
