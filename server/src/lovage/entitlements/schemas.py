from datetime import datetime

from lovage.schemas import ApiModel


class Entitlement(ApiModel):
    active: bool
    product_id: str | None
    expires_at: datetime | None
    checked_at: datetime
