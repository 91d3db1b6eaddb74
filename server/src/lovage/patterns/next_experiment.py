"""Choosing the experiment that is most likely to find a trigger."""

from collections.abc import Iterator, Sequence

from lovage.patterns.candidates import Candidate, build_candidate
from lovage.patterns.links import Link
from lovage.patterns.playbook import Playbook
from lovage.patterns.schemas import PatternFinding, SuggestedExperiment


def format_reason(link: Link, is_finding: bool) -> str:
    if link.is_routine:
        return "You have this at about the same time most days, so only a test can tell."
    if not is_finding:
        return "Your journal hints at a link, but it is too early to tell."
    if link.alternatives:
        other_label = link.alternatives[0].inline_label
        return f"Your journal can't yet tell this apart from {other_label}. A test can help."
    return "This stands out in your journal. A test can show whether the link holds."


def list_options(
    links: Sequence[Link], findings: Sequence[PatternFinding], playbook: Playbook
) -> Iterator[tuple[Candidate, str]]:
    """Yield (candidate, reason) pairs, best first."""
    finding_names = {finding.name for finding in findings}
    for link in links:
        is_finding = link.candidate.name in finding_names
        if is_finding or playbook.get_status(link.candidate.key) != "tolerated":
            yield link.candidate, format_reason(link, is_finding)
    for trigger in playbook.triggers:
        if trigger.status == "suspected":
            yield build_candidate(trigger.name), "You suspect this, and no test has settled it yet."


def suggest_experiment(
    links: Sequence[Link], findings: Sequence[PatternFinding], playbook: Playbook
) -> SuggestedExperiment | None:
    for candidate, reason in list_options(links, findings, playbook):
        if playbook.needs_experiment(candidate.key):
            return SuggestedExperiment(**dict(playbook.build_subject(candidate)), reason=reason)
    return None
