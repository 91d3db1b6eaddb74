from lovage.meditations.library import AUDIO_DIRECTORY

AUDIO_URL = "/media/meditation-before-a-meal"
AUDIO_PATH = AUDIO_DIRECTORY / "before-a-meal.m4a"


def get_session(subscriber, session_id):
    sessions = subscriber.get("/meditations").json["items"]
    return next(session for session in sessions if session["id"] == session_id)


def test_get_meditations_describes_a_narrated_session(subscriber):
    session = get_session(subscriber, "before-a-meal")

    assert session.pop("description").startswith("A short pause at the table")
    assert session.pop("transcript")[-1] == {
        "startSec": 165,
        "text": "One more easy breath. Begin when you are ready.",
    }
    assert session == {
        "id": "before-a-meal",
        "title": "Before a meal",
        "purpose": "before-meal",
        "artwork": "fork-and-knife-with-plate",
        "durationSec": 180,
        "audioKey": "meditation-before-a-meal",
        "isNarrated": True,
        "breathing": {"startSec": 45, "endSec": 105, "inhaleSec": 4, "exhaleSec": 6},
    }


def test_session_without_a_transcript_is_not_narrated(subscriber):
    assert get_session(subscriber, "even-breathing")["isNarrated"] is False


def test_audio_requires_a_subscription(user):
    response = user.get(AUDIO_URL)

    assert (response.status_code, response.json["code"]) == (403, "subscription_required")


def test_get_media_returns_the_audio_file(subscriber):
    response = subscriber.get(AUDIO_URL)

    assert response.content_type == "audio/mp4"
    assert response.data == AUDIO_PATH.read_bytes()


def test_get_media_returns_the_requested_range(subscriber):
    response = subscriber.get(AUDIO_URL, headers={"Range": "bytes=100-199"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes 100-199/{AUDIO_PATH.stat().st_size}"
    assert response.data == AUDIO_PATH.read_bytes()[100:200]


def test_get_media_rejects_a_range_past_the_end(subscriber):
    response = subscriber.get(AUDIO_URL, headers={"Range": "bytes=99999999-"})

    assert response.status_code == 416


def test_audio_is_excluded_from_shared_caches(subscriber):
    assert subscriber.get(AUDIO_URL).cache_control.private


def test_get_media_returns_404_for_an_unknown_audio_key(subscriber):
    assert subscriber.get("/media/meditation-unknown").status_code == 404
