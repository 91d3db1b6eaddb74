from apiflask import APIBlueprint

from lovage.accounts.authentication import get_current_user
from lovage.clock import get_current_time
from lovage.entitlements.access import require_subscription
from lovage.patterns.analysis import analyze_diary
from lovage.patterns.diary import load_diary
from lovage.patterns.evidence import store_pattern_evidence
from lovage.patterns.playbook import load_playbook
from lovage.patterns.schemas import PatternAnalysis
from lovage.rate_limits import get_user_key, limiter

patterns_blueprint = APIBlueprint("patterns", __name__)


@patterns_blueprint.post("/analysis/patterns")
@limiter.limit("30 per hour", key_func=get_user_key)
@require_subscription
@patterns_blueprint.output(PatternAnalysis)
def analyze_patterns() -> PatternAnalysis:
    """Find the foods and stress linked with flares, and update each trigger's patternEvidence."""
    user_id = get_current_user().id
    analysis = analyze_diary(load_diary(user_id, get_current_time()), load_playbook(user_id))
    store_pattern_evidence(user_id, analysis.findings)
    return analysis
