"""Every record type that syncs."""

from typing import Any

from lovage.experiments.collections import EXPERIMENT_DAYS, EXPERIMENTS
from lovage.flare_support.collections import FLARE_SUPPORT_MESSAGES
from lovage.journal.collections import FLARES, MEALS, STRESS_ENTRIES
from lovage.profiles.collections import PROFILES
from lovage.records.collection import Collection
from lovage.reports.collections import REPORTS
from lovage.risk.collections import RISK_SCORES
from lovage.snap_check.collections import FODMAP_CHECKS
from lovage.triggers.collections import TRIGGERS

COLLECTIONS: list[Collection[Any]] = [
    PROFILES,
    MEALS,
    FLARES,
    STRESS_ENTRIES,
    TRIGGERS,
    EXPERIMENTS,
    EXPERIMENT_DAYS,
    RISK_SCORES,
    FODMAP_CHECKS,
    FLARE_SUPPORT_MESSAGES,
    REPORTS,
]
