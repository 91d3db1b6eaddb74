"""Ownership and subscription rules of every registered collection."""

import pytest

from lovage.sync.registry import COLLECTIONS
from tests.populated_account import create_references, get_or_create_record


def parametrize_collections(collections):
    return pytest.mark.parametrize("collection", collections, ids=lambda item: item.name)


@parametrize_collections(COLLECTIONS)
class TestEveryCollection:
    def test_list_omits_records_of_other_user(self, user, other_user, collection):
        get_or_create_record(other_user, collection)

        assert user.list_records(collection.name) == []

    def test_sync_omits_records_of_other_user(self, user, other_user, collection):
        get_or_create_record(user, collection)
        other_record = get_or_create_record(other_user, collection)

        assert other_record["id"] not in user.get("/sync").text

    def test_put_with_same_id_keeps_record_of_other_user(self, user, other_user, collection):
        record = get_or_create_record(other_user, collection)

        user.put_record(collection.name, record["id"], **create_references(user, collection))

        assert other_user.list_records(collection.name) == [record]

    def test_delete_with_same_id_keeps_record_of_other_user(self, user, other_user, collection):
        record = get_or_create_record(other_user, collection)

        user.delete_record(collection.name, record["id"])

        assert other_user.list_records(collection.name) == [record]

    def test_put_ignores_client_user_id(self, user, other_user, collection):
        fields = create_references(user, collection) | {"userId": str(other_user.id)}

        assert user.create_record(collection.name, **fields)["userId"] == str(user.id)

    def test_put_needs_no_subscription(self, user, collection):
        response = user.put_record(collection.name, **create_references(user, collection))

        assert response.status_code == 200

    def test_delete_needs_no_subscription(self, user, collection):
        record = get_or_create_record(user, collection)

        user.delete_record(collection.name, record["id"])

        assert user.list_records(collection.name) == []


@parametrize_collections([item for item in COLLECTIONS if item.parent or item.media_field])
def test_put_rejects_reference_to_data_of_other_user(user, other_user, collection):
    response = user.put_record(collection.name, **create_references(other_user, collection))

    assert response.status_code == 404


def test_put_ignores_client_verdict_and_summary(user):
    trigger = user.create_record("triggers")

    experiment = user.create_record(
        "experiments", triggerId=trigger["id"], verdict="tolerated", summary="Client text"
    )

    assert (experiment["verdict"], experiment["summary"]) == (None, None)
