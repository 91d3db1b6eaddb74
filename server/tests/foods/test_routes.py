import gzip

import pytest

from lovage.foods.schemas import MAX_DESCRIPTION_LENGTH, MAX_ITEM_COUNT


def analyze_foods(client, *names):
    return client.post("/analysis/foods", json={"items": [{"name": name} for name in names]})


def test_get_catalog_requires_a_token(client):
    assert client.get("/catalog").status_code == 401


def test_get_catalog_expands_aliases_and_plurals_for_a_free_user(user):
    catalog = user.get("/catalog").json

    assert catalog["phrases"]["eggplants"] == "aubergine"
    assert catalog["classPhrases"]["spicy foods"] == "spicy"


def test_get_catalog_returns_304_for_the_current_version(user):
    version = user.get("/catalog").json["version"]

    response = user.get("/catalog", headers={"If-None-Match": f'"{version}"'})

    assert (response.status_code, response.data) == (304, b"")


def test_get_catalog_returns_200_for_another_version(user):
    assert user.get("/catalog", headers={"If-None-Match": '"outdated"'}).status_code == 200


def test_get_catalog_is_compressed_when_the_client_accepts_gzip(user):
    response = user.get("/catalog", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == user.get("/catalog").data


def test_analyze_foods_requires_a_subscription(user):
    assert analyze_foods(user, "Rice").status_code == 403


def test_analyze_foods_rates_each_item_in_order(subscriber):
    items = analyze_foods(subscriber, "Rice", "Quandong", "Garlic").json["items"]

    assert [(item["name"], item["level"]) for item in items] == [
        ("Rice", "low"),
        ("Quandong", "unknown"),
        ("Garlic", "high"),
    ]


@pytest.mark.parametrize(
    ("status", "is_conflict"),
    [("confirmed", True), ("suspected", True), ("tolerated", False), ("untested", False)],
)
def test_analyze_foods_flags_confirmed_and_suspected_triggers(subscriber, status, is_conflict):
    trigger = subscriber.create_record("triggers", name="onion", status=status)

    [item] = analyze_foods(subscriber, "French onion soup").json["items"]

    assert (trigger["id"] in item["conflictsTriggerIds"]) is is_conflict


def test_analyze_foods_ignores_a_deleted_trigger(subscriber):
    trigger = subscriber.create_record("triggers", name="onion")
    subscriber.delete_record("triggers", trigger["id"])

    assert analyze_foods(subscriber, "Onion").json["items"][0]["conflicts"] == []


def test_analyze_foods_ignores_another_users_trigger(subscriber, other_user):
    other_user.create_record("triggers", name="onion")

    assert analyze_foods(subscriber, "Onion").json["items"][0]["conflicts"] == []


@pytest.mark.parametrize(
    "items",
    [
        [{"name": "Rice"}] * (MAX_ITEM_COUNT + 1),
        [{"name": "Rice", "description": "x" * (MAX_DESCRIPTION_LENGTH + 1)}],
        [{"name": " "}],
    ],
    ids=["item count", "description length", "blank name"],
)
def test_analyze_foods_rejects_invalid_items(subscriber, items):
    assert subscriber.post("/analysis/foods", json={"items": items}).status_code == 422
