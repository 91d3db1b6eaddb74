from apiflask import APIBlueprint

from lovage.entitlements.access import require_subscription
from lovage.meditations.library import load_sessions
from lovage.meditations.schemas import MeditationSessionList

meditations_blueprint = APIBlueprint("meditations", __name__)


@meditations_blueprint.get("/meditations")
@require_subscription
@meditations_blueprint.output(MeditationSessionList)
def list_meditations() -> MeditationSessionList:
    return MeditationSessionList(items=load_sessions())
