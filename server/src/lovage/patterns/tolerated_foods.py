"""The foods that a user often eats without trouble."""

from collections.abc import Sequence

from lovage.patterns.candidates import Candidate
from lovage.patterns.confidence import has_higher_flare_share
from lovage.patterns.diary import Diary
from lovage.patterns.exposures import Exposures
from lovage.patterns.links import Link
from lovage.patterns.outcomes import count_flares, list_outcomes, select_known_outcomes
from lovage.patterns.playbook import Playbook
from lovage.patterns.schemas import DelayRange, ToleratedFood

COUNTING_WINDOW = DelayRange(min_hours=1, max_hours=8)
MIN_MEAL_COUNT = 8
MAX_FLARE_SHARE = 0.25
MAX_FOOD_COUNT = 8


def is_suspected(candidate: Candidate, links: Sequence[Link], playbook: Playbook) -> bool:
    """Return whether the model or the user suspects `candidate`, or something that includes it."""
    linked_keys = {other.key for link in links for other in (link.candidate, *link.alternatives)}
    return any(
        key in linked_keys or playbook.is_avoided(key)
        for key in (candidate.key, *candidate.broader_keys)
    )


def list_tolerated_foods(
    diary: Diary, exposures: Exposures, links: Sequence[Link], playbook: Playbook
) -> list[ToleratedFood]:
    """Return the unsuspected foods that flares follow no more than other meals, commonest first."""
    outcomes = list_outcomes(diary, COUNTING_WINDOW)
    foods = []
    for index, candidate in enumerate(exposures.candidates):
        if candidate.key not in exposures.stated_keys or is_suspected(candidate, links, playbook):
            continue
        counts = count_flares(select_known_outcomes(outcomes, exposures.is_exposed[index]))
        other_counts = count_flares(select_known_outcomes(outcomes, exposures.is_unexposed[index]))
        if (
            counts.total_count >= MIN_MEAL_COUNT
            and counts.flare_count <= MAX_FLARE_SHARE * counts.total_count
            and not has_higher_flare_share(counts, other_counts)
        ):
            subject = playbook.build_subject(candidate)
            foods.append(ToleratedFood(**dict(subject), counts=counts, delay=COUNTING_WINDOW))
    return sorted(foods, key=lambda food: -food.counts.total_count)[:MAX_FOOD_COUNT]
