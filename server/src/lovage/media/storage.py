"""Uploaded files, stored at MEDIA_DIRECTORY/<user id>/<key>."""

import secrets
from pathlib import Path
from uuid import UUID

from flask import current_app

from lovage.accounts.models import User
from lovage.database import db
from lovage.errors import AccountDeletedError, ApiError
from lovage.media.models import MediaFile


def get_user_directory(user_id: UUID) -> Path:
    return Path(current_app.config["MEDIA_DIRECTORY"]).absolute() / str(user_id)


def get_media_path(media_file: MediaFile) -> Path:
    return get_user_directory(media_file.user_id) / media_file.key


def get_media_file(user_id: UUID, key: str) -> MediaFile:
    """Return the upload with `key`, or raise a 404 error unless `user_id` owns it."""
    media_file = db.session.get(MediaFile, (user_id, key)) if key.isprintable() else None
    if media_file is None:
        raise ApiError(404, "media_not_found", f"no media file has key {key!r}")
    return media_file


def store_media_file(user_id: UUID, content: bytes, content_type: str) -> MediaFile:
    media_file = MediaFile(user_id=user_id, key=secrets.token_hex(16), content_type=content_type)
    # The row is committed first, so that the cleanup task can find every file.
    db.session.add(media_file)
    db.session.commit()
    # The purge takes the same lock, so it cannot finish before the file is written.
    if db.session.get(User, user_id, with_for_update=True) is None:
        raise AccountDeletedError
    path = get_media_path(media_file)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    db.session.commit()
    return media_file
