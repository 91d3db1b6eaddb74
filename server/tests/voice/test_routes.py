from lovage.voice.schemas import MAX_TRANSCRIPT_LENGTH


def post_transcript(client, transcript, recorded_at="2026-05-27T09:00:00+12:00"):
    return client.post(
        "/analysis/voice", json={"transcript": transcript, "recordedAt": recorded_at}
    )


def test_free_user_gets_a_draft_in_the_offset_of_recorded_at(user):
    response = post_transcript(user, "rice without garlic last night at 8")

    assert response.json == {
        "intent": "meal",
        "meal": {
            "name": "Rice without garlic",
            "eatenAt": "2026-05-26T20:00:00+12:00",
            "ingredients": ["rice"],
            "excludedIngredients": ["garlic"],
        },
        "flare": None,
    }


def test_drafts_are_not_stored(user):
    post_transcript(user, "had pizza and now I have cramps")

    assert user.get("/sync").json["changes"] == []


def test_request_without_token_returns_401(client):
    assert post_transcript(client, "rice").status_code == 401


def test_oversized_transcript_returns_422(user):
    assert post_transcript(user, "a" * (MAX_TRANSCRIPT_LENGTH + 1)).status_code == 422


def test_recorded_at_without_offset_returns_422(user):
    assert post_transcript(user, "rice", "2026-05-27T09:00:00").status_code == 422


def test_request_121_in_an_hour_returns_429(user, create_app_variant):
    user.application = create_app_variant(RATELIMIT_ENABLED=True)

    status_codes = [post_transcript(user, "rice").status_code for _ in range(121)]

    assert status_codes == [200] * 120 + [429]
