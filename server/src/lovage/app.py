"""The app factory."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask import Response
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from lovage.accounts.authentication import configure_authentication
from lovage.blueprints import BLUEPRINTS
from lovage.database import db, parse_database_url
from lovage.errors import register_error_handlers
from lovage.jobs import build_celery_config, create_celery_app
from lovage.json_provider import ApiJsonProvider
from lovage.log_redaction import enable_log_redaction
from lovage.mail import SmtpMail
from lovage.openapi import configure_openapi
from lovage.rate_limits import limiter
from lovage.records.live_updates import configure_live_updates
from lovage.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
MAX_JSON_BYTES = 1024 * 1024
# In seconds. A request continues without Redis after these.
REDIS_TIMEOUTS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}


def build_config(settings: Settings) -> dict[str, Any]:
    return {
        **{name.upper(): value for name, value in settings},
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SQLALCHEMY_DATABASE_URI": parse_database_url(settings.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": 10,
            "max_overflow": 5,
            "pool_pre_ping": True,
            # Parameters hold health text, which must stay out of the logs.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "LIVE_UPDATES_REDIS_OPTIONS": REDIS_TIMEOUTS,
        "CELERY": build_celery_config(settings.redis_url),
    }


def forbid_caching(response: Response) -> Response:
    """Default to `no-store`: a phone's HTTP cache keeps responses on disk after a sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_app(
    settings: Settings,
    *,
    mail: Mail | None = None,
    config_overrides: Mapping[str, Any] | None = None,
) -> APIFlask:
    enable_log_redaction()
    app = APIFlask("lovage", title="Lovage API", version="1.0.0", docs_path=None)
    app.json = ApiJsonProvider(app)
    app.config.update(build_config(settings))
    app.config.update(config_overrides or {})
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail_sender = mail or SmtpMail()
    mail_sender.init_app(app)
    app.extensions["mail_sender"] = mail_sender
    app.extensions["celery"] = create_celery_app(app)

    configure_authentication(app)
    limiter.init_app(app)
    configure_live_updates(app)
    configure_openapi(app)
    register_error_handlers(app)
    app.after_request(forbid_caching)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
