"""Creates and drops the databases of the dev entry, the tests and the benchmarks."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

from dev.settings import SERVER_DIRECTORY
from remaison.database import parse_database_url
from remaison.settings import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"settings": settings})


def prepare_database(settings: DatabaseSettings) -> None:
    """Create the database if it is missing, and migrate it."""
    name = parse_database_url(settings.database_url).database or ""
    with _connect_to_server(settings) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(settings), "head")


def drop_database(settings: DatabaseSettings) -> None:
    name = parse_database_url(settings.database_url).database or ""
    with _connect_to_server(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def _connect_to_server(settings: DatabaseSettings) -> psycopg.Connection:
    url = parse_database_url(settings.database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5)
