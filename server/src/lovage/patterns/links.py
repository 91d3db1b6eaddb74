"""Reducing a posterior to one link per cause.

Onion, garlic and fructans are in much the same meals, so the samples divide between them and
none may be probable alone. A link pools such candidates under the name of one of them.
"""

from dataclasses import dataclass

import numpy as np

from lovage.patterns.arrays import BoolArray, FloatArray
from lovage.patterns.candidates import Candidate
from lovage.patterns.confidence import LEAD_PROBABILITY
from lovage.patterns.delays import compute_delay_range
from lovage.patterns.exposures import Exposures
from lovage.patterns.posterior import Posterior
from lovage.patterns.routines import is_daily_routine
from lovage.patterns.schemas import DelayRange
from lovage.patterns.timeline import Timeline

# A link is named after the candidate with the highest pooled probability plus this share of its
# own, so that a group is not replaced by one of its foods for a marginal gain.
OWN_PROBABILITY_WEIGHT = 0.5
# Two candidates whose meals overlap this much are nearly always eaten together.
INSEPARABLE_OVERLAP = 0.95
# An alternative shares this much of the meals, and replaces the named candidate this often.
MIN_ALTERNATIVE_OVERLAP = 0.3
MIN_ALTERNATIVE_PROBABILITY = 0.1
MAX_ALTERNATIVE_COUNT = 4


@dataclass(frozen=True)
class Link:
    candidate: Candidate
    probability: float
    delay: DelayRange
    is_exposed: BoolArray  # [meal]
    is_unexposed: BoolArray  # [meal]
    # Eaten at the same time nearly every day, and so inseparable from the time of day.
    is_routine: bool
    # The candidates that the diary cannot tell apart from `candidate`.
    alternatives: list[Candidate]


def compute_overlaps(doses: FloatArray) -> FloatArray:
    """Return the weighted Jaccard index of the meals of each [candidate, candidate] pair."""
    overlaps = np.empty((len(doses), len(doses)))
    for index, row in enumerate(doses):
        overlaps[index] = np.minimum(doses, row).sum(axis=1) / np.maximum(doses, row).sum(axis=1)
    return overlaps


def find_narrowest_index(candidates: list[Candidate], overlaps: FloatArray, index: int) -> int:
    """Prefer garlic to fructans when garlic is the diary's only source of fructans."""
    broad_keys = {key for candidate in candidates for key in candidate.broader_keys}
    narrower_indexes = [
        other_index
        for other_index, other in enumerate(candidates)
        if overlaps[index, other_index] >= INSEPARABLE_OVERLAP
        and candidates[index].key in other.broader_keys
        and other.key not in broad_keys
    ]
    return max(narrower_indexes, key=lambda other: candidates[other].prior, default=index)


def list_alternative_indexes(posterior: Posterior, overlaps: FloatArray, index: int) -> list[int]:
    probabilities = (posterior.is_trigger & ~posterior.is_trigger[:, [index]]).mean(axis=0)
    is_alternative = (overlaps[index] >= INSEPARABLE_OVERLAP) | (
        (overlaps[index] >= MIN_ALTERNATIVE_OVERLAP)
        & (probabilities >= MIN_ALTERNATIVE_PROBABILITY)
    )
    indexes = [int(other) for other in np.flatnonzero(is_alternative) if other != index]
    return sorted(indexes, key=lambda other: -probabilities[other])[:MAX_ALTERNATIVE_COUNT]


def build_pools(candidates: list[Candidate], overlaps: FloatArray) -> BoolArray:
    """Return [candidate, other]: whether evidence for `other` counts for `candidate`."""
    pools = overlaps >= INSEPARABLE_OVERLAP
    for index, candidate in enumerate(candidates):
        if candidate.kind == "group":
            pools[index] |= [candidate.key in other.broader_keys for other in candidates]
        else:
            pools[index] |= [other.key in candidate.broader_keys for other in candidates]
    return pools


def find_links(exposures: Exposures, posterior: Posterior, timeline: Timeline) -> list[Link]:
    """Return the links in order of probability, including leads that are too weak to report."""
    candidates = exposures.candidates
    overlaps = compute_overlaps(exposures.doses)
    pools = build_pools(candidates, overlaps)
    # Each link removes its pool from here, so that no evidence counts twice.
    is_trigger = posterior.is_trigger.copy()
    link_by_index: dict[int, Link] = {}
    while is_trigger.any():
        pooled_probabilities = (is_trigger @ pools.T).mean(axis=0)
        scores = pooled_probabilities + OWN_PROBABILITY_WEIGHT * is_trigger.mean(axis=0)
        best_index = int(scores.argmax())
        if pooled_probabilities[best_index] < LEAD_PROBABILITY:
            break
        index = find_narrowest_index(candidates, overlaps, best_index)
        is_exposed = exposures.is_exposed[index]
        delay_hours = float(np.median(posterior.delay_hours[is_trigger & pools[best_index]]))
        meal_bins = timeline.meal_bins[~exposures.is_unexposed[index]]
        alternative_indexes = list_alternative_indexes(posterior, overlaps, index)
        link = Link(
            candidate=candidates[index],
            probability=float(pooled_probabilities[best_index]),
            delay=compute_delay_range(delay_hours, timeline.time_of_day_bins[meal_bins]),
            is_exposed=is_exposed,
            is_unexposed=exposures.is_unexposed[index],
            is_routine=is_daily_routine(timeline, is_exposed),
            alternatives=[candidates[other] for other in alternative_indexes],
        )
        link_by_index.setdefault(index, link)
        is_trigger[:, pools[best_index]] = False
    return sorted(link_by_index.values(), key=lambda link: -link.probability)
