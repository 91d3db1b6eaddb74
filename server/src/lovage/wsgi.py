"""The production entry, for gunicorn, Celery and the `flask` command."""

from pydantic import ValidationError

from lovage.app import create_app
from lovage.settings import Settings

try:
    settings = Settings()
except ValidationError as error:
    causes = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
    raise SystemExit(f"invalid environment: {'; '.join(causes)}") from None

app = create_app(settings)
celery_app = app.extensions["celery"]
