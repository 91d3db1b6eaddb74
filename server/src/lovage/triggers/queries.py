from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from lovage.database import db
from lovage.triggers.models import Trigger
from lovage.triggers.schemas import AVOIDED_STATUSES


def list_triggers(user_id: UUID) -> Sequence[Trigger]:
    query = select(Trigger).filter_by(user_id=user_id).order_by(Trigger.name, Trigger.id)
    return db.session.scalars(query.execution_options(populate_existing=True)).all()


def list_avoided_triggers(user_id: UUID) -> list[Trigger]:
    """Return the user's confirmed triggers, then the suspected ones, each in order of name."""
    query = (
        select(Trigger)
        .where(Trigger.user_id == user_id, Trigger.status.in_(AVOIDED_STATUSES))
        .order_by(Trigger.status, Trigger.name)
    )
    return list(db.session.scalars(query))
