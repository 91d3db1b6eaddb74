"""Speech synthesis of a transcript with RHVoice."""

import re
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from lovage.meditations.schemas import MeditationSession
from scripts.render_meditations.ffmpeg import SAMPLE_RATE, Samples, decode_audio

# Check the licence before changing this: several RHVoice voices forbid commercial use.
VOICE = "slt"
SPEECH_RATE_PERCENT = 78
# Removes low-frequency noise and reduces peaks.
VOICE_FILTER = "highpass=f=90,acompressor=threshold=0.1:ratio=2:attack=5"
SENTENCE_PAUSE_SEC = 1.4


def synthesize_sentence(sentence: str) -> Samples:
    with TemporaryDirectory() as directory:
        output_path = Path(directory) / "sentence.wav"
        options = ["--profile", VOICE, "--rate", str(SPEECH_RATE_PERCENT), "--quality", "max"]
        command = ["RHVoice-test", *options, "--output", str(output_path)]
        subprocess.run(command, input=sentence.encode(), check=True)
        return decode_audio(output_path, VOICE_FILTER)


def synthesize_paragraph(text: str) -> Samples:
    """Return the speech of `text`, with a pause after each sentence."""
    pause_length = round(SENTENCE_PAUSE_SEC * SAMPLE_RATE)
    clips = [synthesize_sentence(sentence) for sentence in re.split(r"(?<=[.?]) ", text)]
    return np.concatenate([np.pad(clip, (0, pause_length)) for clip in clips])


def arrange_clips(clips: list[Samples], start_times_sec: list[int], duration_sec: int) -> Samples:
    """Return `duration_sec` of audio with each clip at its start time. Clips must not overlap."""
    track = np.zeros(duration_sec * SAMPLE_RATE)
    limits_sec = [*start_times_sec[1:], duration_sec]
    for clip, start_sec, limit_sec in zip(clips, start_times_sec, limits_sec, strict=True):
        end_sec = start_sec + len(clip) / SAMPLE_RATE
        if end_sec > limit_sec:
            raise ValueError(
                f"paragraph with start_sec {start_sec} must end by {limit_sec}, got {end_sec:.1f}"
            )
        start_index = start_sec * SAMPLE_RATE
        track[start_index : start_index + len(clip)] = clip
    return track


def synthesize_narration(session: MeditationSession) -> Samples:
    return arrange_clips(
        [synthesize_paragraph(paragraph.text) for paragraph in session.transcript],
        [paragraph.start_sec for paragraph in session.transcript],
        session.duration_sec,
    )
