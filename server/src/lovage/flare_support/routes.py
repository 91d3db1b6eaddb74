from apiflask import APIBlueprint

from lovage.accounts.authentication import get_current_user
from lovage.entitlements.access import require_subscription
from lovage.flare_support.conversation import answer_message
from lovage.flare_support.schemas import FlareSupportInput, FlareSupportMessage
from lovage.rate_limits import get_user_key, limiter
from lovage.records.revisions import commit_changes

flare_support_blueprint = APIBlueprint("flare_support", __name__)


@flare_support_blueprint.post("/analysis/flare-support")
@limiter.limit("240 per hour", key_func=get_user_key)
@require_subscription
@flare_support_blueprint.input(FlareSupportInput, arg_name="body")
@flare_support_blueprint.output(FlareSupportMessage)
def request_flare_support(body: FlareSupportInput) -> FlareSupportMessage:
    """Store `text` and a reply to it in the flare's conversation, and return the reply."""
    reply = answer_message(get_current_user().id, body)
    commit_changes()
    return FlareSupportMessage.model_validate(reply)
