"""The dev app, also for the `flask` command: `flask --app dev.app ...`."""

import os
import secrets
from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS

import lovage.app
from dev.outbox import PrintingOutbox
from dev.postgres import get_database_url
from dev.routes import dev_blueprint
from lovage.settings import Settings

STATE_DIRECTORY = Path(__file__).parent / ".state"


def load_jwt_secret() -> str:
    """Return this checkout's random secret, which is created on first use."""
    path = STATE_DIRECTORY / "jwt-secret"
    if not path.exists():
        STATE_DIRECTORY.mkdir(mode=0o700, exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def create_app() -> APIFlask:
    settings = Settings(
        database_url=get_database_url(),
        jwt_secret_key=load_jwt_secret(),
        media_directory=STATE_DIRECTORY / "media",
        redis_url=None,
        trusted_proxy_count=0,
        mail_server="localhost",
        mail_default_sender="lovage@example.com",
    )
    app = lovage.app.create_app(
        settings,
        mail=PrintingOutbox(),
        config_overrides={"RATELIMIT_ENABLED": False, "CELERY": {"task_always_eager": True}},
    )
    app.register_blueprint(dev_blueprint)
    preview_port = os.environ.get("RCT_METRO_PORT", "8081")
    CORS(app, origins=[f"http://localhost:{preview_port}"], expose_headers=["Retry-After"])
    return app
