from apiflask import APIBlueprint
from sqlalchemy import select

from lovage.accounts.authentication import allow_anonymous
from lovage.database import db

health_blueprint = APIBlueprint("health", __name__)


@health_blueprint.get("/health")
@allow_anonymous
def get_health() -> dict[str, str]:
    """Respond with 200 when the database answers, and with 503 otherwise."""
    db.session.execute(select(1))
    return {"status": "ok"}
