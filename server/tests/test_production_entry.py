import runpy

import pytest

from lovage.jobs import build_celery_config

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://lovage:database-password@/lovage",
    "JWT_SECRET_KEY": "s" * 32,
    "MEDIA_DIRECTORY": "media",
    "REDIS_URL": "redis://redis.invalid",
    "MAIL_SERVER": "smtp.invalid",
    "MAIL_DEFAULT_SENDER": "lovage@example.com",
}


@pytest.fixture(autouse=True)
def set_required_environment(monkeypatch):
    for name, value in REQUIRED_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        runpy.run_module("lovage.wsgi")
    return str(exit_info.value)


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_entry_exits_when_variable_is_missing(monkeypatch, name):
    monkeypatch.delenv(name)

    assert get_exit_message() == f"invalid environment: {name}: Field required"


def test_entry_treats_empty_variable_as_missing(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "")

    assert get_exit_message() == "invalid environment: REDIS_URL: Field required"


def test_entry_rejects_short_secret_without_printing_it(monkeypatch):
    monkeypatch.setenv("JWT_SECRET_KEY", "short-secret")

    assert get_exit_message() == (
        "invalid environment: JWT_SECRET_KEY: String should have at least 32 characters"
    )


def test_scheduled_task_is_registered(app):
    [entry] = build_celery_config(None)["beat_schedule"].values()

    assert entry["task"] in app.extensions["celery"].tasks
