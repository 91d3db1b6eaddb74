"""The /dev/* routes, which stand in for a store and an inbox."""

from ipaddress import ip_address

from apiflask import APIBlueprint
from flask import abort, current_app, request

from lovage.accounts.authentication import allow_anonymous, get_current_user
from lovage.entitlements.access import check_entitlement, grant_entitlement, revoke_entitlement
from lovage.entitlements.schemas import Entitlement
from lovage.schemas import ApiModel, Name

dev_blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class EntitlementInput(ApiModel):
    active: bool
    product_id: Name = "lovage_plus_yearly"


@dev_blueprint.post("/entitlement")
@dev_blueprint.input(EntitlementInput, arg_name="body")
@dev_blueprint.output(Entitlement)
def set_entitlement(body: EntitlementInput) -> Entitlement:
    user_id = get_current_user().id
    if body.active:
        grant_entitlement(user_id, body.product_id)
    else:
        revoke_entitlement(user_id)
    return check_entitlement(user_id)


@dev_blueprint.get("/outbox/<email>")
@allow_anonymous
def list_mail(email: str) -> dict[str, list[str]]:
    """List the bodies of the mail sent to `email`. They hold reset codes, hence loopback only."""
    if not ip_address(request.remote_addr or "").is_loopback:
        abort(404)
    messages = current_app.extensions["mail_sender"].messages
    return {"items": [message.body for message in messages if email in message.recipients]}
