"""The sessions in content/meditations, each a script named <number>-<id>.yaml."""

from functools import cache
from pathlib import Path

from lovage.content import CONTENT_DIRECTORY, read_yaml
from lovage.meditations.schemas import MeditationSession

MEDITATIONS_DIRECTORY = CONTENT_DIRECTORY / "meditations"
AUDIO_DIRECTORY = MEDITATIONS_DIRECTORY / "audio"


def read_session(path: Path) -> MeditationSession:
    _, session_id = path.stem.split("-", maxsplit=1)
    script = read_yaml(path)
    return MeditationSession(
        id=session_id,
        audio_key=f"meditation-{session_id}",
        is_narrated=bool(script["transcript"]),
        **script,
    )


@cache
def load_sessions() -> list[MeditationSession]:
    return [read_session(path) for path in sorted(MEDITATIONS_DIRECTORY.glob("*.yaml"))]


def find_session_by_audio_key(audio_key: str) -> MeditationSession | None:
    return next((session for session in load_sessions() if session.audio_key == audio_key), None)


def get_audio_path(session: MeditationSession) -> Path:
    return AUDIO_DIRECTORY / f"{session.id}.m4a"
