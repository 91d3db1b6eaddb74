from apiflask import APIBlueprint

from lovage.accounts.authentication import get_current_user
from lovage.entitlements.access import check_entitlement
from lovage.entitlements.commands import grant_access, revoke_access
from lovage.entitlements.schemas import Entitlement

entitlements_blueprint = APIBlueprint("entitlements", __name__, cli_group="entitlements")
entitlements_blueprint.cli.add_command(grant_access)
entitlements_blueprint.cli.add_command(revoke_access)


@entitlements_blueprint.get("/entitlement")
@entitlements_blueprint.output(Entitlement)
def get_entitlement() -> Entitlement:
    return check_entitlement(get_current_user().id)
