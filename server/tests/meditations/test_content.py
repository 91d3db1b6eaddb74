import struct

import pytest

from lovage.meditations.library import AUDIO_DIRECTORY, get_audio_path, load_sessions
from scripts.render_meditations.mixing import compute_script_digest
from tests.artwork import BUNDLED_ARTWORK_NAMES

SESSIONS = load_sessions()

parametrize_sessions = pytest.mark.parametrize("session", SESSIONS, ids=lambda session: session.id)


def read_mp4_duration_sec(path):
    content = path.read_bytes()
    # In a version 0 mvhd box, timescale and duration follow the type, flags and two timestamps.
    timescale, duration = struct.unpack_from(">16xII", content, content.index(b"mvhd"))
    return duration / timescale


def test_six_sessions_are_narrated_and_two_are_tones_only():
    assert [session.is_narrated for session in SESSIONS] == [True] * 6 + [False] * 2


def test_narrated_sessions_cover_a_flare_a_meal_and_sleep():
    purposes = {session.purpose for session in SESSIONS if session.is_narrated}

    assert purposes >= {"flare", "before-meal", "sleep"}


def test_audio_files_match_sessions_one_to_one():
    assert sorted(AUDIO_DIRECTORY.glob("*.m4a")) == sorted(map(get_audio_path, SESSIONS))


@parametrize_sessions
def test_session_lasts_3_to_12_minutes(session):
    assert 3 * 60 <= session.duration_sec <= 12 * 60


@parametrize_sessions
def test_artwork_is_bundled_in_the_app(session):
    assert session.artwork in BUNDLED_ARTWORK_NAMES


@parametrize_sessions
def test_paragraph_start_times_increase_within_the_session(session):
    times_sec = [paragraph.start_sec for paragraph in session.transcript] + [session.duration_sec]

    assert times_sec == sorted(set(times_sec))


@parametrize_sessions
def test_breathing_interval_is_within_the_session(session):
    assert session.breathing.start_sec < session.breathing.end_sec <= session.duration_sec


@parametrize_sessions
def test_breathing_interval_holds_whole_breaths(session):
    pace = session.breathing

    assert (pace.end_sec - pace.start_sec) % (pace.inhale_sec + pace.exhale_sec) == 0


@parametrize_sessions
def test_audio_was_rendered_from_the_current_script(session):
    has_digest = compute_script_digest(session).encode() in get_audio_path(session).read_bytes()

    assert has_digest, f"stale audio: run python -m scripts.render_meditations {session.id}"


@parametrize_sessions
def test_audio_duration_equals_duration_sec(session):
    duration_sec = read_mp4_duration_sec(get_audio_path(session))

    assert duration_sec == pytest.approx(session.duration_sec, abs=0.1)


@parametrize_sessions
def test_audio_size_is_about_2500_kb_per_ten_minutes(session):
    bytes_per_sec = get_audio_path(session).stat().st_size / session.duration_sec

    assert bytes_per_sec * 600 == pytest.approx(2_500_000, rel=0.1)


@parametrize_sessions
def test_audio_index_precedes_the_samples_for_streaming(session):
    content = get_audio_path(session).read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")
