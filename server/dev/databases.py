"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import URL

from dev.settings import load_dev_settings
from planloom.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5


def create_database(url: URL) -> None:
    """Create the database of url unless it exists."""
    with connect_to_server(url) as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(str(url.database))))


def drop_database(url: URL) -> None:
    with connect_to_server(url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(str(url.database))))


@contextmanager
def create_temporary_database() -> Iterator[Settings]:
    """Yield the dev settings with a new, empty database and a Redis prefix of their own."""
    name = f"planloom_temporary_{uuid4().hex}"
    settings = load_dev_settings()
    url = settings.sqlalchemy_url.set(database=name)
    create_database(url)
    try:
        database_url = url.render_as_string(hide_password=False)
        yield settings.model_copy(update={"database_url": database_url, "redis_key_prefix": name})
    finally:
        drop_database(url)


def connect_to_server(url: URL) -> psycopg.Connection:
    server_url = url.set(drivername="postgresql", database="postgres")
    address = server_url.render_as_string(hide_password=False)
    return psycopg.connect(address, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)
