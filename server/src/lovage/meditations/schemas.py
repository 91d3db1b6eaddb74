from typing import Literal

from pydantic import Field, NonNegativeInt, PositiveInt

from lovage.schemas import ApiModel, MediaKey

MeditationPurpose = Literal[
    "flare", "before-meal", "going-out", "morning", "unwind", "sleep", "breathing"
]


class BreathingPace(ApiModel):
    """Whole breaths from startSec to endSec, each cued by rising and then falling tones."""

    start_sec: NonNegativeInt
    end_sec: PositiveInt
    inhale_sec: PositiveInt
    exhale_sec: PositiveInt


class TranscriptParagraph(ApiModel):
    start_sec: NonNegativeInt
    text: str


class MeditationSession(ApiModel):
    id: str
    title: str
    description: str
    purpose: MeditationPurpose
    artwork: str = Field(description="An icon name in @iconify-json/noto.")
    duration_sec: PositiveInt
    audio_key: MediaKey = Field(description="The key of an .m4a file at GET /media/{key}.")
    is_narrated: bool = Field(description="Whether a synthesised voice reads the transcript.")
    breathing: BreathingPace
    transcript: list[TranscriptParagraph] = Field(description="Empty unless isNarrated.")


class MeditationSessionList(ApiModel):
    items: list[MeditationSession]
