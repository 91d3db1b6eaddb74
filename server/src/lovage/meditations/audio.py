from flask import Response, send_file

from lovage.entitlements.access import require_subscription
from lovage.meditations.library import get_audio_path
from lovage.meditations.schemas import MeditationSession


@require_subscription
def send_session_audio(session: MeditationSession) -> Response:
    response = send_file(get_audio_path(session), mimetype="audio/mp4")
    response.cache_control.private = True
    return response
