from datetime import datetime

from sqlalchemy.orm import Mapped

from lovage.accounts.models import UserOwned


class Entitlement(UserOwned):
    __tablename__ = "entitlements"

    product_id: Mapped[str]
    # NULL never expires.
    expires_at: Mapped[datetime | None]
