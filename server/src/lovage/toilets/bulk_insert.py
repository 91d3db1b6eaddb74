from collections.abc import Iterable, Sequence
from typing import cast

import psycopg
from psycopg import sql

from lovage.database import db


def copy_rows(
    table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[object]]
) -> None:
    """Insert `rows` with COPY in the session's transaction, and update the planner's statistics."""
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    table = sql.Identifier(table_name)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    with connection.cursor() as cursor:
        with cursor.copy(sql.SQL("COPY {} ({}) FROM STDIN").format(table, columns)) as copy:
            for row in rows:
                copy.write_row(row)
        cursor.execute(sql.SQL("ANALYZE {}").format(table))
