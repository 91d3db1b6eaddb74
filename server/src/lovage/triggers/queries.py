from uuid import UUID

from sqlalchemy import select

from lovage.database import db
from lovage.triggers.models import Trigger


def list_avoided_triggers(user_id: UUID) -> list[Trigger]:
    """Return the user's confirmed triggers, then the suspected ones, each in order of name."""
    query = (
        select(Trigger)
        .where(Trigger.user_id == user_id, Trigger.status.in_(("confirmed", "suspected")))
        .order_by(Trigger.status, Trigger.name)
    )
    return list(db.session.scalars(query))
