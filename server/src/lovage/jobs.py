"""Celery set-up."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

BROKER_TIMEOUT_SECONDS = 1


def build_celery_config(broker_url: str | None) -> dict[str, Any]:
    return {
        "broker_url": broker_url,
        "task_ignore_result": True,
        # A request fails fast when the broker is down; a worker reconnects indefinitely.
        "broker_transport_options": {
            "max_retries": 0,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        "task_publish_retry": False,
        "broker_connection_max_retries": None,
        "beat_schedule": {
            "cleanup": {
                "task": "lovage.deletion.cleanup.run_cleanup",
                "schedule": crontab(hour=3, minute=0),
            }
        },
    }


def create_celery_app(app: Flask) -> Celery:
    """Create the default Celery app, whose tasks run in the context of `app`."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.config_from_object(app.config["CELERY"])
    celery_app.set_default()
    return celery_app
