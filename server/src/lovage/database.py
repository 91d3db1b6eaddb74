"""The SQLAlchemy base class, session and column utilities."""

from datetime import datetime
from typing import Any, get_args

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, CheckConstraint, DateTime, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, registry


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text),
            list[dict[str, Any]]: JSONB,
        },
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg 3 driver, whichever PostgreSQL scheme it names."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def check_range(column_name: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(f"{column_name} BETWEEN {minimum} AND {maximum}", name=column_name)


def check_literal(column_name: str, literal_type: object) -> CheckConstraint:
    """Restrict `column_name` to the strings of `literal_type`, a typing.Literal."""
    values = ", ".join(f"'{value}'" for value in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)
