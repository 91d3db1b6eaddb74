from datetime import UTC, datetime
from uuid import uuid4

from tests.api_user import get_timestamp


def test_put_returns_stored_record_with_defaults(user):
    meal = user.create_record("meals", name="Crème brûlée, 🍮")

    assert (meal["name"], meal["source"], meal["ingredients"]) == ("Crème brûlée, 🍮", "manual", [])


def test_put_defaults_utc_offset_to_timestamp_offset(user):
    meal = user.create_record("meals", eatenAt="2026-05-27T08:00:00+05:45")

    assert meal["utcOffsetMinutes"] == 345


def test_put_ignores_client_user_id(user, other_user):
    meal = user.create_record("meals", userId=str(other_user.id))

    assert meal["userId"] == str(user.id)


def test_put_applies_later_updated_at(user):
    meal = user.create_record("meals", updatedAt=get_timestamp(minutes=-5))

    assert user.put_record("meals", meal["id"], name="Toast").json["name"] == "Toast"


def test_put_ignores_older_updated_at(user):
    meal = user.create_record("meals")

    response = user.put_record("meals", meal["id"], name="Toast", updatedAt=get_timestamp(hours=-1))

    assert response.json == meal


def test_put_keeps_stored_row_on_equal_updated_at(user):
    meal = user.create_record("meals")

    response = user.put_record("meals", meal["id"], name="Toast", updatedAt=meal["updatedAt"])

    assert response.json == meal


def test_put_clamps_future_updated_at(user):
    meal = user.create_record("meals", updatedAt=get_timestamp(hours=1))

    assert datetime.fromisoformat(meal["updatedAt"]) <= datetime.now(UTC)


def test_put_applies_repeated_idempotency_key_once(user):
    meal_id = uuid4()
    request = {"headers": {"Idempotency-Key": "key-1"}, "updatedAt": get_timestamp(hours=1)}
    user.put_record("meals", meal_id, **request)
    user.put_record("meals", meal_id, name="Toast")

    assert user.put_record("meals", meal_id, **request).json["name"] == "Toast"


def test_put_names_invalid_field(user):
    response = user.put_record("flares", severity=11)

    assert response.status_code == 422
    assert list(response.json["details"]) == ["severity"]


def test_put_rejects_parent_of_other_user(user, other_user):
    trigger = other_user.create_record("triggers")

    assert user.put_record("experiments", triggerId=trigger["id"]).status_code == 404


def test_put_keeps_first_risk_score(user):
    score = user.create_record("risk-scores", score=20, updatedAt=get_timestamp(minutes=-5))

    assert user.put_record("risk-scores", score["id"], score=30).json["score"] == 20


def test_put_returns_tombstone_when_deletion_is_later(user):
    meal_id = uuid4()
    user.delete_record("meals", meal_id)

    response = user.put_record("meals", meal_id, updatedAt=get_timestamp(minutes=-1))

    assert response.json["deleted"] is True
    assert user.list_records("meals") == []


def test_put_restores_record_when_deletion_is_older(user):
    meal_id = uuid4()
    user.delete_record("meals", meal_id, get_timestamp(minutes=-1))

    meal = user.put_record("meals", meal_id).json

    assert [change["record"] for change in user.get("/sync").json["changes"]] == [meal]


def test_delete_wins_on_equal_updated_at(user):
    meal = user.create_record("meals")

    assert user.delete_record("meals", meal["id"], meal["updatedAt"]).status_code == 204
    assert user.list_records("meals") == []


def test_delete_ignores_older_updated_at(user):
    meal = user.create_record("meals")

    user.delete_record("meals", meal["id"], get_timestamp(minutes=-1))

    assert user.list_records("meals") == [meal]


def test_ignored_delete_repeats_record_in_next_pull(user):
    meal = user.create_record("meals")
    cursor = user.get("/sync").json["cursor"]

    user.delete_record("meals", meal["id"], get_timestamp(minutes=-1))

    [change] = user.get(f"/sync?cursor={cursor}").json["changes"]
    assert change["record"] == meal


def test_delete_leaves_tombstones_for_children(user):
    flare = user.create_record("flares")
    message = user.create_record("flare-support-messages", flareId=flare["id"])

    user.delete_record("flares", flare["id"])

    records = {change["id"]: change["record"] for change in user.get("/sync").json["changes"]}
    assert records == {flare["id"]: None, message["id"]: None}
