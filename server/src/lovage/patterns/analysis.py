"""Pattern analysis as a pure function of a diary and a playbook."""

from lovage.patterns.coverage import compute_coverage, list_missing_data
from lovage.patterns.delays import MAX_LAG
from lovage.patterns.diary import Diary
from lovage.patterns.exposures import build_exposures
from lovage.patterns.findings import build_finding
from lovage.patterns.links import find_links
from lovage.patterns.next_experiment import suggest_experiment
from lovage.patterns.playbook import Playbook
from lovage.patterns.posterior import fit_posterior
from lovage.patterns.schemas import PatternAnalysis
from lovage.patterns.stress import describe_stress_link, list_stress_findings
from lovage.patterns.timeline import build_timeline
from lovage.patterns.tolerated_foods import list_tolerated_foods


def analyze_diary(diary: Diary, playbook: Playbook) -> PatternAnalysis:
    coverage = compute_coverage(diary)
    if missing_data := list_missing_data(coverage):
        return PatternAnalysis(
            analysed_at=diary.end_time,
            coverage=coverage,
            missing_data=missing_data,
            findings=[],
            stress=describe_stress_link(diary, probability=None),
            tolerated_foods=[],
            next_experiment=suggest_experiment(links=[], findings=[], playbook=playbook),
        )

    exposures = build_exposures(diary.meals, [trigger.name for trigger in playbook.triggers])
    timeline = build_timeline(diary, padding=MAX_LAG)
    posterior = fit_posterior(diary, timeline, exposures)
    links = find_links(exposures, posterior, timeline)
    findings = [finding for link in links if (finding := build_finding(link, diary, playbook))]
    stress = describe_stress_link(diary, posterior.stress_probability)
    return PatternAnalysis(
        analysed_at=diary.end_time,
        coverage=coverage,
        missing_data=[],
        findings=findings + list_stress_findings(stress),
        stress=stress,
        tolerated_foods=list_tolerated_foods(diary, exposures, links, playbook),
        next_experiment=suggest_experiment(links, findings, playbook),
    )
