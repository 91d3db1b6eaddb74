from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from lovage.accounts.models import UserOwned
from lovage.records.schemas import CollectionName


def index_by_user(column_name: str) -> Index:
    return Index(None, "user_id", column_name)


def reference_parent(column_name: str, table_name: str) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["user_id", column_name], [f"{table_name}.user_id", f"{table_name}.id"], ondelete="CASCADE"
    )


class Record(UserOwned):
    """A row that syncs with the phones. Each subclass declares `index_by_user("revision")`."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # The time of the user's last edit, which decides conflicts.
    updated_at: Mapped[datetime]
    # The user's revision at the last write, by the user or by the server.
    revision: Mapped[int] = mapped_column(BigInteger)


class Tombstone(Record):
    __tablename__ = "tombstones"
    __table_args__ = (index_by_user("revision"),)

    collection: Mapped[CollectionName] = mapped_column(Text, primary_key=True)


class AppliedMutation(UserOwned):
    __tablename__ = "applied_mutations"

    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime]
