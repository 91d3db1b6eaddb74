"""How much a diary holds, and what it lacks for an analysis."""

from typing import NamedTuple

from lovage.patterns.diary import Diary
from lovage.patterns.schemas import MissingData, MissingDataKind, PatternCoverage


class Requirement(NamedTuple):
    required_count: int
    noun: str
    message_template: str


REQUIREMENTS: dict[MissingDataKind, Requirement] = {
    "days": Requirement(7, "day", "Log meals on {remainder}."),
    "meals": Requirement(15, "meal", "Log {remainder}."),
    "flares": Requirement(
        3,
        "flare",
        "Log flares if they happen. Patterns need {remainder} on days with meals logged.",
    ),
}


def compute_coverage(diary: Diary) -> PatternCoverage:
    logged_dates = set(diary.logged_dates)
    return PatternCoverage(
        first_date=min(diary.logged_dates, default=None),
        last_date=max(diary.logged_dates, default=None),
        day_count=len(diary.logged_dates),
        meal_count=len(diary.meals),
        flare_count=sum(day in logged_dates for day in diary.flare_dates),
    )


def list_missing_data(coverage: PatternCoverage) -> list[MissingData]:
    counts: dict[MissingDataKind, int] = {
        "days": coverage.day_count,
        "meals": coverage.meal_count,
        "flares": coverage.flare_count,
    }
    return [
        describe_missing_data(kind, count)
        for kind, count in counts.items()
        if count < REQUIREMENTS[kind].required_count
    ]


def describe_missing_data(kind: MissingDataKind, count: int) -> MissingData:
    required_count, noun, message_template = REQUIREMENTS[kind]
    missing_count = required_count - count
    remainder = f"1 more {noun}" if missing_count == 1 else f"{missing_count} more {noun}s"
    return MissingData(
        kind=kind,
        count=count,
        required_count=required_count,
        message=message_template.format(remainder=remainder),
    )
