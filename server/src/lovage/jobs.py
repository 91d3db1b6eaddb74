"""Celery set-up."""

from typing import Any

from celery import Celery, Task
from flask import Flask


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
