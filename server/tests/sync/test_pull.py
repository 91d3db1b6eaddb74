from concurrent.futures import ThreadPoolExecutor


def get_ids(page):
    return [change["id"] for change in page["changes"]]


def test_sync_pages_across_collections_in_revision_order(user):
    expected_ids = [user.create_record(name)["id"] for name in ("flares", "meals", "flares")]

    first_page = user.get("/sync?limit=2").json
    second_page = user.get(f"/sync?limit=2&cursor={first_page['cursor']}").json

    assert get_ids(first_page) + get_ids(second_page) == expected_ids
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_sync_returns_no_changes_at_current_cursor(user):
    user.create_record("meals")
    cursor = user.get("/sync").json["cursor"]

    page = user.get(f"/sync?cursor={cursor}").json

    assert (page["changes"], page["cursor"]) == ([], cursor)


def test_sync_starts_from_the_beginning_with_empty_cursor(user):
    meal = user.create_record("meals")

    assert get_ids(user.get("/sync?cursor=").json) == [meal["id"]]


def test_sync_skips_no_record_during_concurrent_writes(user):
    pulled_ids = set()
    cursor = 0
    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(user.create_record, "meals") for _ in range(120)]
        is_finished = False
        while not is_finished:
            is_finished = all(write.done() for write in writes)
            page = user.get(f"/sync?cursor={cursor}").json
            pulled_ids.update(get_ids(page))
            cursor = page["cursor"]

    assert pulled_ids == {write.result()["id"] for write in writes}


def test_list_pages_with_next_cursor(user):
    meals = [user.create_record("meals") for _ in range(3)]

    first_page = user.get("/meals?limit=2").json
    second_page = user.get(f"/meals?limit=2&cursor={first_page['nextCursor']}").json

    assert first_page["items"] + second_page["items"] == meals
    assert second_page["nextCursor"] is None


def test_sync_cursor_passes_revision_of_ignored_write(user):
    meal = user.create_record("meals")
    user.put_record("meals", meal["id"], updatedAt=meal["updatedAt"])

    assert user.get("/sync").json["cursor"] == 2


def test_sync_forbids_http_caching(user):
    assert user.get("/sync").cache_control.no_store
