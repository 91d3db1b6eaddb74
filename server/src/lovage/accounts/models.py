from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lovage.clock import get_current_time
from lovage.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL once deletion is requested, which frees the address for a new account.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_requested_at: Mapped[datetime | None]
    # Counts this user's record writes. It is the cursor of GET /sync.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class UserOwned(Base):
    """A row that is deleted with its user. `user_id` leads the primary key."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )


class UserSession(UserOwned):
    """A token is valid for as long as the row with its `jti` exists."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ResetCode(UserOwned):
    __tablename__ = "reset_codes"

    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
