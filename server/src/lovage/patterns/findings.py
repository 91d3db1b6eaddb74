"""Describing a link with counts, meals and a proposed status."""

from lovage.patterns.confidence import (
    POSSIBLE_PROBABILITY,
    classify_confidence,
    has_higher_flare_share,
)
from lovage.patterns.diary import Diary
from lovage.patterns.links import Link
from lovage.patterns.outcomes import count_flares, list_outcomes, select_known_outcomes
from lovage.patterns.playbook import Playbook
from lovage.patterns.schemas import FlareCounts, PatternFinding

MAX_MEAL_COUNT = 30
MIN_FLARE_COUNT = 2


def format_evidence(link: Link, exposed: FlareCounts, unexposed: FlareCounts) -> str:
    return (
        f"A flare followed {exposed.flare_count} of {exposed.total_count} meals with "
        f"{link.candidate.inline_label}, {link.delay.min_hours}–{link.delay.max_hours} hours "
        f"later, and {unexposed.flare_count} of {unexposed.total_count} without."
    )


def build_finding(link: Link, diary: Diary, playbook: Playbook) -> PatternFinding | None:
    """Return None unless both the model and the plain counts support `link`."""
    if link.probability < POSSIBLE_PROBABILITY or link.is_routine:
        return None
    outcomes = list_outcomes(diary, link.delay)
    exposed_meals = select_known_outcomes(outcomes, link.is_exposed)
    exposed = count_flares(exposed_meals)
    unexposed = count_flares(select_known_outcomes(outcomes, link.is_unexposed))
    if exposed.flare_count < MIN_FLARE_COUNT or not has_higher_flare_share(exposed, unexposed):
        return None

    return PatternFinding(
        **dict(playbook.build_subject(link.candidate)),
        confidence=classify_confidence(link.probability),
        proposed_status=None if playbook.is_avoided(link.candidate.key) else "suspected",
        exposed=exposed,
        unexposed=unexposed,
        delay=link.delay,
        meals=exposed_meals[::-1][:MAX_MEAL_COUNT],
        indistinguishable_from=[playbook.build_subject(other) for other in link.alternatives],
        evidence=format_evidence(link, exposed, unexposed),
    )
