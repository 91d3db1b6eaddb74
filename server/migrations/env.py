"""Runs the migrations in the Flask app's context."""

from alembic import context

from lovage.database import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
