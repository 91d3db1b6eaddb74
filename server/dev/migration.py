"""Migrates the dev database, and refuses any other."""

import flask_migrate
from sqlalchemy import inspect, text

from lovage.database import db

# An empty schema that marks a database as one that the dev server initialised.
MARKER_SCHEMA = "lovage_dev"


def migrate_dev_database() -> None:
    """Migrate the database, or exit if it has tables that the dev server did not create."""
    inspector = inspect(db.engine)
    if not inspector.has_schema(MARKER_SCHEMA):
        if inspector.get_table_names():
            raise SystemExit(
                f"DATABASE_URL={db.engine.url} names a database that the dev server did not "
                "initialise; name a new or empty one"
            )
        db.session.execute(text(f"CREATE SCHEMA {MARKER_SCHEMA}"))
        db.session.commit()
    flask_migrate.upgrade()
