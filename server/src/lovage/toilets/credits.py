"""The attributions that the data's licences require."""

from collections.abc import Collection

from sqlalchemy import select

from lovage.database import db
from lovage.toilets.models import Toilet, ToiletDataset
from lovage.toilets.schemas import SourceCredit

CC_BY_URL = "https://creativecommons.org/licenses/by/4.0/"

DEUTSCHE_BAHN_CREDIT = SourceCredit(text="Deutsche Bahn (CC BY 4.0)", url=CC_BY_URL)
GEONAMES_CREDIT = SourceCredit(text="GeoNames (CC BY 4.0)", url=CC_BY_URL)
OPENSTREETMAP_CREDIT = SourceCredit(
    text="© OpenStreetMap contributors (ODbL)", url="https://www.openstreetmap.org/copyright"
)


def list_credits(toilet_ids: Collection[str]) -> list[SourceCredit]:
    """Return the distinct credits of the datasets that hold `toilet_ids`."""
    rows = db.session.execute(
        select(ToiletDataset.credit, ToiletDataset.credit_url)
        .join(Toilet)
        .where(Toilet.id.in_(toilet_ids))
        .distinct()
        .order_by(ToiletDataset.credit)
    )
    return [SourceCredit(text=text, url=url) for text, url in rows]
