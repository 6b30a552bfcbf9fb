import psycopg
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from daypearl.database import build_database_url
from dev.server.database import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(database_url):
    engine = create_engine(build_database_url(database_url), poolclass=NullPool)

    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            tables = connection.execute(
                "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            )
            assert tables.fetchall() == [("alembic_version",)]
