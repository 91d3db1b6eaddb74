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
WARM_UP_COUNT = 15
SAMPLE_COUNT = 300
SHORTLIST_SIZE = 600


@dataclass(frozen=True)
class HypothesisTable:
    priors: FloatArray  # [hypothesis], the probability before the diary is read
    flare_rates: FloatArray  # [flare, hypothesis], the predicted rate when each flare began
    expected_counts: FloatArray  # [hypothesis], the predicted flare count of the whole diary

    def select_hypotheses(self, indexes: list[int]) -> "HypothesisTable":
        return HypothesisTable(
            priors=self.priors[indexes],
            flare_rates=self.flare_rates.take(indexes, axis=1),
            expected_counts=self.expected_counts[indexes],
        )


@dataclass(frozen=True)
class Sample:
    baseline_index: int
    food_indexes: list[int]


def compute_probabilities(table: HypothesisTable, other_rates: FloatArray) -> FloatArray:
    """Return each hypothesis's probability, given the other components' rate at each flare."""
    # The Poisson process likelihood rewards a high rate at each flare that happened, and
    # penalises each flare that was predicted.
    rates = table.flare_rates + other_rates[:, np.newaxis]
    log_likelihoods = np.log(rates, out=rates).sum(axis=0) - table.expected_counts
    weights: FloatArray = table.priors * np.exp(log_likelihoods - log_likelihoods.max())
    return weights / float(weights.sum())


def run_gibbs_sampler(
    baselines: HypothesisTable, foods: HypothesisTable, initial_indexes: list[int], sweep_count: int
) -> tuple[list[Sample], FloatArray]:
    """Return a sample per sweep, and the highest probability that each food hypothesis reached."""
    rng = np.random.default_rng(RANDOM_SEED)

    def draw_index(probabilities: FloatArray) -> int:
        return int(probabilities[:-1].cumsum().searchsorted(rng.random()))

    # The components that hold no trigger all have the same other components.
    @lru_cache(maxsize=len(initial_indexes))
    def compute_food_probabilities(baseline_index: int, *other_indexes: int) -> FloatArray:
        other_rates = foods.flare_rates[:, other_indexes].sum(axis=1)
        return compute_probabilities(foods, other_rates + baselines.flare_rates[:, baseline_index])

    samples = []
    max_probabilities = np.zeros(len(foods.priors))
    food_indexes = list(initial_indexes)
    for _ in range(sweep_count):
        food_rates = foods.flare_rates[:, food_indexes].sum(axis=1)
        baseline_index = draw_index(compute_probabilities(baselines, food_rates))
        for component in range(len(food_indexes)):
            other_indexes = sorted(food_indexes[:component] + food_indexes[component + 1 :])
            probabilities = compute_food_probabilities(baseline_index, *other_indexes)
            food_indexes[component] = draw_index(probabilities)
            max_probabilities = np.maximum(max_probabilities, probabilities)
        samples.append(Sample(baseline_index, list(food_indexes)))
    return samples, max_probabilities


def sample_hypotheses(
    baselines: HypothesisTable, foods: HypothesisTable, food_component_count: int
) -> list[Sample]:
    """Hypothesis 0 of `foods` must be "no trigger", with which every food component starts."""
    warm_up_samples, max_probabilities = run_gibbs_sampler(
        baselines, foods, [0] * food_component_count, WARM_UP_COUNT
    )
    # Most hypotheses prove improbable during the warm-up, so sampling continues without them.
    current_indexes = warm_up_samples[-1].food_indexes
    best_indexes = np.argsort(-max_probabilities, kind="stable")[:SHORTLIST_SIZE]
    shortlist: list[int] = np.union1d(best_indexes, [0, *current_indexes]).tolist()
    samples, _ = run_gibbs_sampler(
        baselines,
        foods.select_hypotheses(shortlist),
        [shortlist.index(index) for index in current_indexes],
        SAMPLE_COUNT,
    )
    return [
        Sample(sample.baseline_index, [shortlist[index] for index in sample.food_indexes])
        for sample in samples
    ]
