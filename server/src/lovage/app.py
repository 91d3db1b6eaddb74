"""The app factory."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from lovage.accounts.authentication import configure_authentication
from lovage.blueprints import BLUEPRINTS
from lovage.database import db, parse_database_url
from lovage.errors import register_error_handlers
from lovage.jobs import create_celery_app
from lovage.openapi import configure_openapi
from lovage.rate_limits import limiter
from lovage.records.live_updates import configure_live_updates
from lovage.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
MAX_JSON_BYTES = 1024 * 1024


def build_config(settings: Settings) -> dict[str, Any]:
    return {
        **{name.upper(): value for name, value in settings},
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SQLALCHEMY_DATABASE_URI": parse_database_url(settings.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # Parameters hold health text, which must stay out of the logs.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "CELERY": {"broker_url": settings.redis_url, "task_ignore_result": True},
    }


def create_app(
    settings: Settings,
    *,
    mail: Mail | None = None,
    config_overrides: Mapping[str, Any] | None = None,
) -> APIFlask:
    app = APIFlask("lovage", title="Lovage API", version="1.0.0", docs_path=None)
    app.config.update(build_config(settings))
    app.config.update(config_overrides or {})
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail_sender = mail or Mail()
    mail_sender.init_app(app)
    app.extensions["mail_sender"] = mail_sender
    app.extensions["celery"] = create_celery_app(app)

    configure_authentication(app)
    limiter.init_app(app)
    configure_live_updates(app)
    configure_openapi(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
