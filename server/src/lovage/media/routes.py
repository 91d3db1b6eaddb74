from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file

from lovage.accounts.authentication import get_current_user
from lovage.errors import ApiError
from lovage.media.photos import reencode_photo
from lovage.media.schemas import MediaInput, StoredMedia
from lovage.media.storage import get_media_file, get_media_path, store_media_file
from lovage.meditations.audio import send_session_audio
from lovage.meditations.library import find_session_by_audio_key
from lovage.rate_limits import get_user_key, limiter

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096

media_blueprint = APIBlueprint("media", __name__)


class FileTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "file_too_large", f"file must be at most {MAX_UPLOAD_BYTES} bytes")


@media_blueprint.before_request
def limit_upload_size() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    if (request.content_length or 0) > request.max_content_length:
        raise FileTooLargeError


@media_blueprint.post("/media")
@limiter.limit("300 per hour", key_func=get_user_key)
@media_blueprint.input(MediaInput, location="files", arg_name="body")
@media_blueprint.output(StoredMedia, status_code=201)
def upload_media(body: MediaInput) -> StoredMedia:
    """Store a PDF as it is, or a JPEG, PNG or WebP photo as a JPEG."""
    user_id = get_current_user().id
    content = body.file.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise FileTooLargeError
    if content.startswith(b"%PDF-"):
        media_file = store_media_file(user_id, content, "application/pdf")
    else:
        media_file = store_media_file(user_id, reencode_photo(content), "image/jpeg")
    return StoredMedia(key=media_file.key)


@media_blueprint.get("/media/<key>")
@media_blueprint.output(FileSchema(), content_type="application/octet-stream")
def download_media(key: str) -> Response:
    """Return the caller's upload or, to a subscriber, meditation audio. Supports Range."""
    if meditation_session := find_session_by_audio_key(key):
        return send_session_audio(meditation_session)
    media_file = get_media_file(get_current_user().id, key)
    response = send_file(get_media_path(media_file), mimetype=media_file.content_type)
    response.cache_control.private = True
    response.cache_control.no_store = True
    return response
