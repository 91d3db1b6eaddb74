"""Run as `python -m scripts.render_meditations [SESSION_IDS]...`."""

import shutil

import click

from lovage.meditations.library import load_sessions
from scripts.render_meditations.mixing import render_session

REQUIRED_EXECUTABLES = ["ffmpeg", "RHVoice-test"]
SESSIONS_BY_ID = {session.id: session for session in load_sessions()}


@click.command()
@click.argument("session_ids", nargs=-1, type=click.Choice(list(SESSIONS_BY_ID)))
def render_meditations(session_ids: tuple[str, ...]) -> None:
    """Render the audio of the given sessions, or of all sessions."""
    for executable in REQUIRED_EXECUTABLES:
        if shutil.which(executable) is None:
            raise click.ClickException(f"{executable} must be on PATH")
    for session_id in session_ids or SESSIONS_BY_ID:
        click.echo(f"Rendering {session_id}")
        render_session(SESSIONS_BY_ID[session_id])


if __name__ == "__main__":
    render_meditations()
