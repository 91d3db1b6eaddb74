"""Reading, changing and enforcing a user's subscription."""

from collections.abc import Callable
from datetime import datetime
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from sqlalchemy import update

from lovage.accounts.authentication import get_current_user
from lovage.clock import get_current_time
from lovage.database import db
from lovage.entitlements import schemas
from lovage.entitlements.models import Entitlement
from lovage.errors import ApiError

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def check_entitlement(user_id: UUID) -> schemas.Entitlement:
    now = get_current_time()
    stored = db.session.get(Entitlement, user_id)
    if stored is None:
        return schemas.Entitlement(active=False, product_id=None, expires_at=None, checked_at=now)
    return schemas.Entitlement(
        active=stored.expires_at is None or stored.expires_at > now,
        product_id=stored.product_id,
        expires_at=stored.expires_at,
        checked_at=now,
    )


def grant_entitlement(user_id: UUID, product_id: str, expires_at: datetime | None = None) -> None:
    db.session.merge(Entitlement(user_id=user_id, product_id=product_id, expires_at=expires_at))
    db.session.commit()


def revoke_entitlement(user_id: UUID) -> None:
    db.session.execute(
        update(Entitlement).filter_by(user_id=user_id).values(expires_at=get_current_time())
    )
    db.session.commit()


def require_subscription(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Respond with 403 unless the caller's entitlement is active."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        if not check_entitlement(get_current_user().id).active:
            raise ApiError(403, "subscription_required", "this route needs an active entitlement")
        return view(*args, **kwargs)

    return call_view
