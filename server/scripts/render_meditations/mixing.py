"""Mixing of a session's tracks into its audio file."""

import hashlib

from lovage.meditations.library import get_audio_path
from lovage.meditations.schemas import MeditationSession
from scripts.render_meditations.ffmpeg import Samples, encode_aac, normalize_loudness
from scripts.render_meditations.narration import synthesize_narration
from scripts.render_meditations.tones import (
    create_fade_envelope,
    synthesize_bed,
    synthesize_breathing_cues,
)

TARGET_LUFS = -20
BACKGROUND_CUE_LUFS = -32
BED_LUFS = -41
FADE_IN_SEC = 3
FADE_OUT_SEC = 6
SLEEP_FADE_OUT_SEC = 80


def compute_script_digest(session: MeditationSession) -> str:
    """Hash the fields of `session` that determine its audio."""
    script = session.model_dump_json(include={"purpose", "duration_sec", "breathing", "transcript"})
    return hashlib.sha256(script.encode()).hexdigest()


def mix_session(session: MeditationSession) -> Samples:
    mix = normalize_loudness(synthesize_bed(session.duration_sec), BED_LUFS)
    cues = synthesize_breathing_cues(session.breathing, session.duration_sec)
    if session.is_narrated:
        mix += normalize_loudness(cues, BACKGROUND_CUE_LUFS)
        mix += normalize_loudness(synthesize_narration(session), TARGET_LUFS)
    else:
        mix += normalize_loudness(cues, TARGET_LUFS)
    fade_out_sec = SLEEP_FADE_OUT_SEC if session.purpose == "sleep" else FADE_OUT_SEC
    mix *= create_fade_envelope(session.duration_sec, FADE_IN_SEC, fade_out_sec)
    return normalize_loudness(mix, TARGET_LUFS)


def render_session(session: MeditationSession) -> None:
    # A test reads the digest to detect a script that changed after its audio was rendered.
    digest = compute_script_digest(session)
    encode_aac(mix_session(session), get_audio_path(session), title=session.title, comment=digest)
