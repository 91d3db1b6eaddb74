"""Fitting foods, groups, stress and time of day jointly. docs/patterns.md explains the method."""

from dataclasses import dataclass

import numpy as np

from lovage.patterns.arrays import BoolArray, FloatArray
from lovage.patterns.baseline_hypotheses import build_baseline_hypotheses
from lovage.patterns.diary import Diary
from lovage.patterns.exposures import Exposures
from lovage.patterns.food_hypotheses import build_food_hypotheses
from lovage.patterns.sampler import sample_hypotheses
from lovage.patterns.stress import compute_daily_stress
from lovage.patterns.timeline import Timeline

MAX_TRIGGER_COUNT = 6
# Some people react to eating as such. Those flares are attributed to a candidate that every meal
# contains, instead of to a staple food. That candidate is never reported.
ANY_MEAL_PRIOR = 0.05
ANY_MEAL_DOSE = 0.5


@dataclass(frozen=True)
class Posterior:
    """Sampled explanations of a diary. A more probable explanation has more samples."""

    is_trigger: BoolArray  # [sample, candidate]
    delay_hours: FloatArray  # [sample, candidate], the median delay where `is_trigger`
    stress_probability: float


def compute_relative_stress(diary: Diary, timeline: Timeline) -> FloatArray:
    """Return each bin's stress level minus the mean, interpolated over dates with no entry."""
    daily_stress = compute_daily_stress(diary)
    if not daily_stress:
        return np.zeros(len(timeline.is_logged))
    levels = np.array(list(daily_stress.values()))
    ordinals = [day.toordinal() for day in daily_stress]
    relative_stress: FloatArray = np.interp(
        timeline.local_date_ordinals, ordinals, levels - levels.mean()
    )
    return relative_stress


def fit_posterior(diary: Diary, timeline: Timeline, exposures: Exposures) -> Posterior:
    doses = np.vstack([exposures.doses, np.full(len(diary.meals), ANY_MEAL_DOSE)])
    priors = np.array([*(candidate.prior for candidate in exposures.candidates), ANY_MEAL_PRIOR])
    # Each candidate's prior is shared among the components that could hold it.
    component_priors = priors / (MAX_TRIGGER_COUNT + priors.sum())
    food_hypotheses, food_table = build_food_hypotheses(timeline, doses, component_priors)
    baselines, baseline_table = build_baseline_hypotheses(
        timeline, compute_relative_stress(diary, timeline)
    )
    samples = sample_hypotheses(baseline_table, food_table, MAX_TRIGGER_COUNT)

    delay_hours = np.zeros((len(samples), len(doses)))
    for sample_index, sample in enumerate(samples):
        for hypothesis in filter(None, (food_hypotheses[index] for index in sample.food_indexes)):
            delay_hours[sample_index, hypothesis.candidate_index] = hypothesis.median_delay_hours
    candidate_delay_hours = delay_hours[:, : len(exposures.candidates)]
    stress_sample_count = sum(
        baselines[sample.baseline_index].stress_factor > 1 for sample in samples
    )
    return Posterior(
        is_trigger=candidate_delay_hours > 0,
        delay_hours=candidate_delay_hours,
        stress_probability=stress_sample_count / len(samples),
    )
