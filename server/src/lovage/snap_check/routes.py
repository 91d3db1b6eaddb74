from apiflask import APIBlueprint

from lovage.accounts.authentication import get_current_user
from lovage.entitlements.access import require_subscription
from lovage.rate_limits import get_user_key, limiter
from lovage.snap_check.checks import create_check
from lovage.snap_check.schemas import FodmapCheck, PhotoAnalysisInput

snap_check_blueprint = APIBlueprint("snap_check", __name__)


@snap_check_blueprint.post("/analysis/photo")
@limiter.limit("12 per minute; 120 per day", key_func=get_user_key)
@require_subscription
@snap_check_blueprint.input(PhotoAnalysisInput, arg_name="body")
@snap_check_blueprint.output(FodmapCheck)
def analyze_photo(body: PhotoAnalysisInput) -> FodmapCheck:
    """Rate the foods in an uploaded photo of a menu or a plate, and store the check."""
    check = create_check(get_current_user().id, body.photo_key, body.kind)
    return FodmapCheck.model_validate(check)
