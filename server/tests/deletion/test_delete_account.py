from uuid import uuid4

import pytest
from sqlalchemy import event, exists, select

from lovage.accounts.models import ResetCode
from lovage.clock import get_current_time
from lovage.database import db
from lovage.deletion.purge import purge_account
from lovage.errors import AccountDeletedError
from lovage.media.storage import store_media_file
from tests.api_user import PASSWORD, sign_in, sign_up
from tests.populated_account import PDF_CONTENT, populate_collections, upload_pdf

# Tables of public data. Any other table must have a user_id column.
SHARED_TABLES = {"toilet_datasets", "toilets", "places"}
USER_TABLES = {
    name: table for name, table in db.metadata.tables.items() if name not in SHARED_TABLES
}


def list_tables_with_rows(app, user_id):
    with app.app_context():
        return {
            name
            for name, table in USER_TABLES.items()
            if db.session.scalar(
                select(exists().where(table.c["id" if name == "users" else "user_id"] == user_id))
            )
        }


@pytest.fixture
def populated_user(app, subscriber):
    populate_collections(subscriber)
    subscriber.delete_record("meals", uuid4(), headers={"Idempotency-Key": "key-1"})
    with app.app_context():
        now = get_current_time()
        db.session.add(
            ResetCode(user_id=subscriber.id, code_hash="hash", expires_at=now, attempt_count=0)
        )
        db.session.commit()
    return subscriber


def test_populated_user_has_row_in_every_table(app, populated_user):
    assert list_tables_with_rows(app, populated_user.id) == set(USER_TABLES)


def test_deletion_leaves_no_row_in_any_table(app, populated_user):
    assert populated_user.delete("/account").status_code == 204
    assert list_tables_with_rows(app, populated_user.id) == set()


def test_deletion_removes_media_directory(settings, user):
    upload_pdf(user)

    user.delete("/account")

    assert not (settings.media_directory / str(user.id)).exists()


def test_upload_that_overlaps_purge_writes_no_file(app, settings, user):
    def delete_account(_session):
        with app.app_context():
            user.delete("/account")

    with app.app_context():
        event.listen(db.session(), "after_commit", delete_account, once=True)
        with pytest.raises(AccountDeletedError):
            store_media_file(user.id, PDF_CONTENT, "application/pdf")

    assert not (settings.media_directory / str(user.id)).exists()


def test_deletion_keeps_data_of_other_user(app, user, populated_user):
    key = upload_pdf(populated_user)

    user.delete("/account")

    assert list_tables_with_rows(app, populated_user.id) == set(USER_TABLES)
    assert populated_user.get(f"/media/{key}").data == PDF_CONTENT


def test_purge_ignores_account_with_no_deletion_request(user):
    meal = user.create_record("meals")

    purge_account.delay(user.id)

    assert user.list_records("meals") == [meal]


def test_second_phone_gets_account_deleted_after_purge(app, user):
    second_phone = sign_in(app, user.email)

    user.delete("/account")

    response = second_phone.get("/sync")
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


@pytest.mark.usefixtures("unavailable_broker")
class TestBeforePurge:
    def test_deletion_succeeds(self, user):
        assert user.delete("/account").status_code == 204

    def test_token_gets_account_deleted(self, user):
        user.delete("/account")

        response = user.get("/sync")
        assert (response.status_code, response.json["code"]) == (401, "account_deleted")

    def test_sign_in_fails(self, client, user):
        user.delete("/account")

        response = client.post("/auth/signin", json={"email": user.email, "password": PASSWORD})
        assert response.status_code == 401

    def test_email_opens_new_empty_account(self, app, user):
        user.create_record("meals")

        user.delete("/account")

        assert sign_up(app, user.email).get("/sync").json["changes"] == []
