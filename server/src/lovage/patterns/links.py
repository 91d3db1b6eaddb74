"""Reducing a posterior to one link per cause.

Onion, garlic and fructans are in much the same meals, so the samples divide between them and
none may be probable alone. A link pools such candidates under the name of one of them.
"""

from dataclasses import dataclass

import numpy as np

from lovage.patterns.arrays import BoolArray, FloatArray
from lovage.patterns.candidates import Candidate
from lovage.patterns.delays import compute_delay_range
from lovage.patterns.exposures import Exposures
from lovage.patterns.posterior import Posterior
from lovage.patterns.routines import is_daily_routine
from lovage.patterns.schemas import DelayRange
from lovage.patterns.timeline import Timeline

MIN_CANDIDATE_PROBABILITY = 0.1
# Two candidates whose meals overlap this much are nearly always eaten together.
INSEPARABLE_OVERLAP = 0.85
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
    # Eaten at the same time nearly every day, and so inseparable from the time of day.
    is_routine: bool
    # The candidates that the diary cannot tell apart from `candidate`.
    alternatives: list[Candidate]


def compute_overlaps(exposures: Exposures, index: int) -> FloatArray:
    """Return the weighted Jaccard index of each candidate's meals with those of `index`."""
    doses = exposures.doses
    intersections = np.minimum(doses, doses[index]).sum(axis=1)
    overlaps: FloatArray = intersections / np.maximum(doses, doses[index]).sum(axis=1)
    return overlaps


def find_narrowest_index(exposures: Exposures, index: int) -> int:
    """Prefer garlic to fructans when garlic is the diary's only source of fructans."""
    key = exposures.candidates[index].key
    narrower_indices = [
        int(other)
        for other in np.flatnonzero(compute_overlaps(exposures, index) >= INSEPARABLE_OVERLAP)
        if key in exposures.candidates[other].broader_keys
    ]
    return max(narrower_indices, key=lambda other: exposures.candidates[other].prior, default=index)


def list_alternatives(exposures: Exposures, posterior: Posterior, index: int) -> list[Candidate]:
    overlaps = compute_overlaps(exposures, index)
    probabilities = (posterior.is_trigger & ~posterior.is_trigger[:, [index]]).mean(axis=0)
    is_alternative = (overlaps >= INSEPARABLE_OVERLAP) | (
        (overlaps >= MIN_ALTERNATIVE_OVERLAP) & (probabilities >= MIN_ALTERNATIVE_PROBABILITY)
    )
    alternatives = [
        exposures.candidates[other]
        for other in np.argsort(-probabilities, kind="stable")
        if is_alternative[other] and other != index
    ]
    return alternatives[:MAX_ALTERNATIVE_COUNT]


def find_links(exposures: Exposures, posterior: Posterior, timeline: Timeline) -> list[Link]:
    """Return the links in order of probability, including those too weak to report."""
    candidates = exposures.candidates
    is_trigger = posterior.is_trigger.copy()
    links: list[Link] = []
    while is_trigger.mean(axis=0).max(initial=0) >= MIN_CANDIDATE_PROBABILITY:
        top_index = int(is_trigger.sum(axis=0).argmax())
        is_related = np.array([candidates[top_index].is_related(other) for other in candidates])
        is_pooled = is_related | (compute_overlaps(exposures, top_index) >= INSEPARABLE_OVERLAP)
        delay_hours = posterior.delay_hours[is_trigger[:, top_index], top_index]
        named_index = find_narrowest_index(exposures, top_index)
        is_exposed = exposures.doses[named_index] > 0
        if all(link.candidate != candidates[named_index] for link in links):
            links.append(
                Link(
                    candidate=candidates[named_index],
                    probability=float(is_trigger[:, is_pooled].any(axis=1).mean()),
                    delay=compute_delay_range(float(np.median(delay_hours))),
                    is_exposed=is_exposed,
                    is_routine=is_daily_routine(timeline, is_exposed),
                    alternatives=list_alternatives(exposures, posterior, named_index),
                )
            )
        is_trigger[:, is_pooled] = False
    return sorted(links, key=lambda link: -link.probability)
