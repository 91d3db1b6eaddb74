"""The state and verdict of an experiment. outcome.ts has the same rules."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from fractions import Fraction

from lovage.experiments.models import ExperimentDay
from lovage.experiments.schedule import DAY_COUNT, DAY_INDEXES, get_phase
from lovage.experiments.schemas import ExperimentState, Verdict

MAX_MISSED_DAY_COUNT = 1
MAX_NON_ADHERENT_DAY_COUNT = 1
MIN_TRIGGER_RISE = 2
MAX_TOLERATED_CHANGE = 1


@dataclass(frozen=True)
class Outcome:
    state: ExperimentState
    # None unless `state` is "completed".
    verdict: Verdict | None = None


@dataclass(frozen=True)
class PeriodMeans:
    """Fractions, because a float mean misclassifies a rise of exactly 2."""

    # The mean of the recorded days from 1 to 3.
    baseline: Fraction
    # The mean of the recorded days from 4 to 7.
    challenge: Fraction

    @property
    def change(self) -> Fraction:
        return self.challenge - self.baseline


def compute_means(value_by_day: Mapping[int, int]) -> PeriodMeans | None:
    """Return None unless both periods have a value."""
    baseline = [value for day, value in value_by_day.items() if get_phase(day) == "eliminate"]
    challenge = [value for day, value in value_by_day.items() if get_phase(day) != "eliminate"]
    if not baseline or not challenge:
        return None
    return PeriodMeans(
        Fraction(sum(baseline), len(baseline)), Fraction(sum(challenge), len(challenge))
    )


def map_severities(check_ins: Sequence[ExperimentDay]) -> dict[int, int]:
    return {check_in.day_index: check_in.severity for check_in in check_ins}


def list_non_adherent_days(check_ins: Sequence[ExperimentDay]) -> list[int]:
    return [check_in.day_index for check_in in check_ins if not check_in.adhered]


def list_missed_days(check_ins: Sequence[ExperimentDay], day_index: int) -> list[int]:
    """List the days before `day_index` that have no check-in."""
    recorded_days = {check_in.day_index for check_in in check_ins}
    return [day for day in DAY_INDEXES if day < day_index and day not in recorded_days]


def compute_verdict(check_ins: Sequence[ExperimentDay]) -> Verdict:
    means = compute_means(map_severities(check_ins))
    if means is None or len(list_non_adherent_days(check_ins)) > MAX_NON_ADHERENT_DAY_COUNT:
        return "unclear"
    if means.change >= MIN_TRIGGER_RISE:
        return "trigger"
    return "tolerated" if abs(means.change) <= MAX_TOLERATED_CHANGE else "unclear"


def compute_outcome(
    check_ins: Sequence[ExperimentDay], day_index: int, *, is_abandoned: bool = False
) -> Outcome:
    if is_abandoned:
        return Outcome("abandoned")
    is_finished = day_index > DAY_COUNT or DAY_COUNT in map_severities(check_ins)
    missed_days = list_missed_days(check_ins, DAY_COUNT + 1 if is_finished else day_index)
    if len(missed_days) > MAX_MISSED_DAY_COUNT:
        return Outcome("inconclusive")
    return Outcome("completed", compute_verdict(check_ins)) if is_finished else Outcome("active")
