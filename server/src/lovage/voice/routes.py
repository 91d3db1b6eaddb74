from apiflask import APIBlueprint

from lovage.rate_limits import get_user_key, limiter
from lovage.voice.schemas import VoiceDrafts, VoiceInput
from lovage.voice.transcript import parse_transcript

voice_blueprint = APIBlueprint("voice", __name__)


@voice_blueprint.post("/analysis/voice")
@limiter.limit("120 per hour", key_func=get_user_key)
@voice_blueprint.input(VoiceInput, arg_name="body")
@voice_blueprint.output(VoiceDrafts)
def analyze_voice(body: VoiceInput) -> VoiceDrafts:
    """Read a meal draft, a flare draft or both from a transcript. Nothing is stored."""
    return parse_transcript(body.transcript, body.recorded_at)
