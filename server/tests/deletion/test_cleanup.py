import shutil
from datetime import timedelta
from unittest.mock import DEFAULT, patch

import pytest
import time_machine
from sqlalchemy import func, select

from lovage.accounts.models import ResetCode, User
from lovage.clock import get_current_time
from lovage.database import db
from lovage.deletion.cleanup import run_cleanup
from lovage.media.models import MediaFile
from lovage.records.models import AppliedMutation
from lovage.sync.registry import COLLECTIONS
from tests.populated_account import get_or_create_record, upload_pdf

MEDIA_COLLECTIONS = [collection for collection in COLLECTIONS if collection.media_field]


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def run_cleanup_after(**offset):
    with time_machine.travel(timedelta(**offset)):
        run_cleanup()


@pytest.mark.usefixtures("unavailable_broker")
def test_cleanup_command_purges_account_deleted_during_broker_outage(app, user):
    user.delete("/account")

    app.test_cli_runner().invoke(args=["cleanup"])

    assert count_rows(app, User) == 0


def test_cleanup_retries_purge_that_failed_to_remove_files(settings, user):
    upload_pdf(user)
    with patch("shutil.rmtree", side_effect=PermissionError):
        user.delete("/account")

    run_cleanup()

    assert not (settings.media_directory / str(user.id)).exists()


@pytest.mark.usefixtures("unavailable_broker")
def test_cleanup_continues_after_failed_purge(app, user, other_user):
    user.delete("/account")
    other_user.delete("/account")

    with patch("shutil.rmtree", wraps=shutil.rmtree, side_effect=[PermissionError, DEFAULT]):
        run_cleanup()

    assert count_rows(app, User) == 1


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (31, 404)])
def test_unreferenced_upload_expires_after_30_days(user, day_count, expected_status):
    key = upload_pdf(user)

    run_cleanup_after(days=day_count)

    assert user.get(f"/media/{key}").status_code == expected_status


def test_cleanup_removes_file_of_expired_upload(settings, user):
    upload_pdf(user)

    run_cleanup_after(days=31)

    assert list((settings.media_directory / str(user.id)).iterdir()) == []


@pytest.mark.parametrize("collection", MEDIA_COLLECTIONS, ids=lambda collection: collection.name)
def test_cleanup_keeps_referenced_upload(app, user, collection):
    get_or_create_record(user, collection)

    run_cleanup_after(days=400)

    assert count_rows(app, MediaFile) == 1


@pytest.mark.parametrize(("day_count", "expected_count"), [(129, 1), (131, 0)])
def test_upload_retention_starts_when_record_is_deleted(app, user, day_count, expected_count):
    report = user.create_record("reports", pdfKey=upload_pdf(user))
    with time_machine.travel(timedelta(days=100)):
        user.delete_record("reports", report["id"])

    run_cleanup_after(days=day_count)

    assert count_rows(app, MediaFile) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(129, 1), (131, 0)])
def test_upload_retention_starts_when_key_is_removed(app, user, day_count, expected_count):
    report = user.create_record("reports", pdfKey=upload_pdf(user))
    with time_machine.travel(timedelta(days=100)):
        user.put_record("reports", report["id"], pdfKey=None)

    run_cleanup_after(days=day_count)

    assert count_rows(app, MediaFile) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_idempotency_key_expires_after_30_days(app, user, day_count, expected_count):
    user.create_record("meals", headers={"Idempotency-Key": "key-1"})

    run_cleanup_after(days=day_count)

    assert count_rows(app, AppliedMutation) == expected_count


@pytest.mark.parametrize(("minute_count", "expected_count"), [(14, 1), (16, 0)])
def test_cleanup_deletes_only_expired_reset_code(app, user, minute_count, expected_count):
    expires_at = get_current_time() + timedelta(minutes=15)
    with app.app_context():
        db.session.add(
            ResetCode(user_id=user.id, code_hash="hash", expires_at=expires_at, attempt_count=0)
        )
        db.session.commit()

    run_cleanup_after(minutes=minute_count)

    assert count_rows(app, ResetCode) == expected_count
