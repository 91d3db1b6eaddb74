"""Daily stress levels, and their link with flares."""

from collections import defaultdict
from datetime import date
from statistics import fmean
from typing import Literal

from lovage.patterns.confidence import classify_confidence, has_higher_flare_share
from lovage.patterns.diary import Diary
from lovage.patterns.schemas import Confidence, FlareCounts, PatternFinding, StressLink

HIGH_STRESS_LEVEL = 3.5
MIN_DAY_COUNT = 3
# Higher than for a food, because a link with stress starts at a probability of 0.5.
MIN_PROBABILITY = 0.75
STRESS_ARTWORK = "cyclone"


def compute_daily_stress(diary: Diary) -> dict[date, float]:
    """Return the mean level of each local date that has a stress entry, in date order."""
    levels_by_date = defaultdict(list)
    for entry in diary.stress_entries:
        levels_by_date[entry.convert_to_local_time(entry.at).date()].append(entry.level)
    return {day: fmean(levels) for day, levels in sorted(levels_by_date.items())}


def count_flare_days(diary: Diary, dates: set[date]) -> FlareCounts:
    return FlareCounts(flare_count=len(dates & set(diary.flare_dates)), total_count=len(dates))


def describe_stress_link(diary: Diary, probability: float | None) -> StressLink:
    """`probability` is that of stress raising the flare rate, or None without a fitted model."""
    daily_stress = compute_daily_stress(diary)
    high_stress_dates = {day for day, level in daily_stress.items() if level >= HIGH_STRESS_LEVEL}
    high = count_flare_days(diary, high_stress_dates)
    other = count_flare_days(diary, daily_stress.keys() - high_stress_dates)

    status: Confidence | Literal["none", "unknown"]
    if min(high.total_count, other.total_count) < MIN_DAY_COUNT:
        status = "unknown"
        message = "Log stress on a few more days, both calm and stressful, to compare them."
    elif probability is None:
        status = "unknown"
        message = "Stress is compared once there are enough meals and flares in your journal."
    elif probability >= MIN_PROBABILITY and has_higher_flare_share(high, other):
        status = classify_confidence(probability)
        message = (
            f"You had a flare on {high.flare_count} of {high.total_count} high-stress days, "
            f"and on {other.flare_count} of {other.total_count} other days."
        )
    else:
        status = "none"
        message = "No clear link between stress and your flares so far."
    return StressLink(status=status, high_stress_days=high, other_days=other, message=message)


def list_stress_findings(link: StressLink) -> list[PatternFinding]:
    if link.status == "none" or link.status == "unknown":
        return []
    return [
        PatternFinding(
            kind="stress",
            name="stress",
            label="Stress",
            artwork=STRESS_ARTWORK,
            fodmap_group=None,
            trigger_id=None,
            confidence=link.status,
            proposed_status=None,
            exposed=link.high_stress_days,
            unexposed=link.other_days,
            delay=None,
            meals=[],
            indistinguishable_from=[],
            evidence=link.message,
        )
    ]
