"""Writes and deletes datasets. The caller commits, so that a failure changes nothing."""

from collections.abc import Collection

from sqlalchemy import ARRAY, Text, any_, delete, literal, text

from lovage.clock import get_current_time
from lovage.database import db
from lovage.toilets.bulk_insert import copy_rows
from lovage.toilets.models import Toilet, ToiletDataset
from lovage.toilets.place_index import index_named_toilets
from lovage.toilets.readers.results import ToiletRecord
from lovage.toilets.schemas import SourceCredit


def lock_datasets() -> None:
    """Wait for other writers, and exclude them until the transaction ends. Readers continue."""
    db.session.execute(text("LOCK TABLE toilet_datasets IN EXCLUSIVE MODE"))


def delete_dataset(name: str) -> None:
    """Delete the dataset, and by cascade its toilets and their places."""
    db.session.execute(delete(ToiletDataset).filter_by(name=name))


def replace_dataset(
    name: str, credit: SourceCredit, toilets: Collection[ToiletRecord], checksum: str | None = None
) -> None:
    """Make `toilets` the content of dataset `name`, moving any that another dataset holds."""
    delete_dataset(name)
    toilet_ids = literal([toilet.id for toilet in toilets], ARRAY(Text))
    db.session.execute(
        delete(Toilet).where(Toilet.id == any_(toilet_ids)),
        execution_options={"synchronize_session": False},
    )
    db.session.add(
        ToiletDataset(
            name=name,
            credit=credit.text,
            credit_url=credit.url,
            imported_at=get_current_time(),
            checksum=checksum,
        )
    )
    db.session.flush()
    rows = ((name, *toilet) for toilet in toilets)
    copy_rows(Toilet.__tablename__, ["dataset_name", *ToiletRecord._fields], rows)
    index_named_toilets()
