"""The user's triggers, as pattern analysis reads and annotates them."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy import select

from lovage.clock import get_current_time
from lovage.database import db
from lovage.experiments.queries import list_tested_trigger_ids
from lovage.patterns.candidates import Candidate, resolve_key
from lovage.patterns.schemas import PatternFinding, PatternSubject
from lovage.records.revisions import commit_changes, increment_revision, mark_changed
from lovage.triggers.models import Trigger
from lovage.triggers.schemas import TriggerStatus


@dataclass(frozen=True)
class Playbook:
    triggers: Sequence[Trigger] = ()
    # The triggers with an active experiment or a clear verdict.
    tested_trigger_ids: frozenset[UUID] = frozenset()

    @cached_property
    def trigger_by_key(self) -> dict[str, Trigger]:
        return {resolve_key(trigger.name): trigger for trigger in self.triggers}

    def get_status(self, key: str) -> TriggerStatus:
        trigger = self.trigger_by_key.get(key)
        return trigger.status if trigger else "untested"

    def needs_experiment(self, key: str) -> bool:
        trigger = self.trigger_by_key.get(key)
        if trigger is None:
            return True
        return trigger.status != "confirmed" and trigger.id not in self.tested_trigger_ids

    def build_subject(self, candidate: Candidate) -> PatternSubject:
        trigger = self.trigger_by_key.get(candidate.key)
        return PatternSubject(
            kind=candidate.kind,
            name=candidate.name,
            label=candidate.label,
            artwork=candidate.artwork,
            fodmap_group=candidate.fodmap_group,
            trigger_id=trigger.id if trigger else None,
        )


def list_triggers(user_id: UUID) -> Sequence[Trigger]:
    query = select(Trigger).filter_by(user_id=user_id).order_by(Trigger.name, Trigger.id)
    return db.session.scalars(query.execution_options(populate_existing=True)).all()


def load_playbook(user_id: UUID) -> Playbook:
    return Playbook(list_triggers(user_id), list_tested_trigger_ids(user_id, get_current_time()))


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
