"""The user's triggers, as pattern analysis reads them."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from lovage.clock import get_current_time
from lovage.experiments.queries import list_tested_trigger_ids
from lovage.patterns.candidates import Candidate, resolve_key
from lovage.patterns.schemas import PatternSubject
from lovage.triggers.models import Trigger
from lovage.triggers.queries import list_triggers
from lovage.triggers.schemas import AVOIDED_STATUSES, TriggerStatus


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

    def is_avoided(self, key: str) -> bool:
        return self.get_status(key) in AVOIDED_STATUSES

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


def load_playbook(user_id: UUID) -> Playbook:
    return Playbook(list_triggers(user_id), list_tested_trigger_ids(user_id, get_current_time()))
