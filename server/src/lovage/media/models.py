from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lovage.accounts.models import UserOwned
from lovage.clock import get_current_time


class MediaFile(UserOwned):
    __tablename__ = "media_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The last time that a record dropped its reference to this file, or the time of the upload.
    released_at: Mapped[datetime] = mapped_column(default=get_current_time)
