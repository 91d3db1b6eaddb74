"""Writing `Trigger.pattern_evidence`, which the server owns."""

from collections.abc import Sequence
from uuid import UUID

from lovage.patterns.candidates import resolve_key
from lovage.patterns.schemas import PatternFinding
from lovage.records.revisions import commit_changes, increment_revision, mark_changed
from lovage.triggers.models import Trigger
from lovage.triggers.queries import list_triggers


def store_pattern_evidence(user_id: UUID, findings: Sequence[PatternFinding]) -> None:
    """Give each trigger its finding's evidence, or None when it has no finding."""
    evidence_by_key = {resolve_key(finding.name): finding.evidence for finding in findings}

    def get_evidence(trigger: Trigger) -> str | None:
        return evidence_by_key.get(resolve_key(trigger.name))

    def list_outdated_triggers() -> list[Trigger]:
        return [
            trigger
            for trigger in list_triggers(user_id)
            if trigger.pattern_evidence != get_evidence(trigger)
        ]

    if not list_outdated_triggers():
        return
    # Read again under the write lock, so that no trigger is deleted before its update.
    increment_revision(user_id)
    for trigger in list_outdated_triggers():
        trigger.pattern_evidence = get_evidence(trigger)
        mark_changed(trigger)
    commit_changes()
