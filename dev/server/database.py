"""Creates, migrates and drops development and test databases."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "server" / "alembic.ini"
# libpq takes the host, port and user from PGHOST, PGPORT and PGUSER.
DEFAULT_DATABASE_URL = "postgresql:///daypearl_dev"
CONNECT_TIMEOUT_SECONDS = 5


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    database_name = conninfo_to_dict(database_url).get("dbname")
    if not database_name:
        raise psycopg.ProgrammingError("DATABASE_URL has no database name")
    return str(database_name)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    # Trying the database first lets a role without CREATEDB use an existing one.
    with suppress(psycopg.OperationalError):
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
        return
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(name)
        )


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def generate_temporary_database_url() -> str:
    """Return a URL with a unique database name on DATABASE_URL's server."""
    url = make_url(get_database_url()).set(database=f"daypearl_temporary_{uuid4().hex}")
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database, and drop it afterwards."""
    database_url = generate_temporary_database_url()
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """Replace a PostgreSQL error's traceback with one line and exit status 1."""
    try:
        yield
    except psycopg.Error as error:
        cause = str(error).partition("\n")[0]
        sys.exit(
            "Cannot use PostgreSQL: start it, or set DATABASE_URL to "
            f"postgresql://user:password@host:5432/daypearl_dev ({cause})"
        )
