import pytest

from tests.populated_account import PDF_CONTENT

MEDIA_FIELDS = [("meals", "photoKey"), ("fodmap-checks", "photoKey"), ("reports", "pdfKey")]


@pytest.fixture
def media_key(user):
    return user.upload_file(PDF_CONTENT).json["key"]


def test_same_content_gets_a_new_key(user, media_key):
    assert user.upload_file(PDF_CONTENT).json["key"] != media_key


def test_download_returns_the_requested_range(user, media_key):
    response = user.get(f"/media/{media_key}", headers={"Range": "bytes=1-3"})

    assert (response.status_code, response.data) == (206, b"PDF")
    assert response.headers["Content-Range"] == f"bytes 1-3/{len(PDF_CONTENT)}"


def test_range_past_the_end_returns_416(user, media_key):
    assert user.get(f"/media/{media_key}", headers={"Range": "bytes=100-"}).status_code == 416


def test_download_is_excluded_from_shared_caches(user, media_key):
    assert user.get(f"/media/{media_key}").cache_control.private


def test_download_by_another_user_is_not_found(other_user, media_key):
    assert other_user.get(f"/media/{media_key}").status_code == 404


@pytest.mark.parametrize("key", ["unknown", "%00"])
def test_unknown_key_is_not_found(user, key):
    assert user.get(f"/media/{key}").status_code == 404


@pytest.mark.parametrize(("collection", "field"), MEDIA_FIELDS)
def test_owner_can_reference_a_key(user, media_key, collection, field):
    assert user.create_record(collection, **{field: media_key})[field] == media_key


@pytest.mark.parametrize(("collection", "field"), MEDIA_FIELDS)
def test_another_user_cannot_reference_a_key(other_user, media_key, collection, field):
    response = other_user.put_record(collection, **{field: media_key})

    assert (response.status_code, response.json["code"]) == (404, "media_not_found")


def test_download_forbids_http_caching(user, media_key):
    assert user.get(f"/media/{media_key}").cache_control.no_store
