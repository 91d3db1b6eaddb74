"""The evidence that a link needs before it is reported."""

from lovage.patterns.schemas import Confidence, FlareCounts

# Too weak for a finding, but enough to suggest an experiment.
LEAD_PROBABILITY = 0.35
POSSIBLE_PROBABILITY = 0.55
LIKELY_PROBABILITY = 0.9


def classify_confidence(probability: float) -> Confidence:
    return "likely" if probability >= LIKELY_PROBABILITY else "possible"


def has_higher_flare_share(counts: FlareCounts, other: FlareCounts) -> bool:
    return counts.flare_count * other.total_count > other.flare_count * counts.total_count
