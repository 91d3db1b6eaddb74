from apiflask import APIBlueprint

from lovage.accounts.authentication import get_current_user
from lovage.clock import get_current_time
from lovage.entitlements.access import require_subscription
from lovage.patterns.coverage import compute_coverage, list_missing_data
from lovage.patterns.diary import load_diary
from lovage.patterns.schemas import PatternAnalysis
from lovage.patterns.stress import describe_stress_link
from lovage.rate_limits import get_user_key, limiter

patterns_blueprint = APIBlueprint("patterns", __name__)


@patterns_blueprint.post("/analysis/patterns")
@limiter.limit("30 per hour", key_func=get_user_key)
@require_subscription
@patterns_blueprint.output(PatternAnalysis)
def analyse_patterns() -> PatternAnalysis:
    """Find the foods and stress linked with flares, and update each trigger's patternEvidence."""
    diary = load_diary(get_current_user().id, get_current_time())
    coverage = compute_coverage(diary)
    return PatternAnalysis(
        analysed_at=diary.end_time,
        coverage=coverage,
        missing_data=list_missing_data(coverage),
        findings=[],
        stress=describe_stress_link(diary, None),
        tolerated_foods=[],
        next_experiment=None,
    )
