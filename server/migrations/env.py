"""Runs migrations against DATABASE_URL, or the URL in Config.attributes["database_url"]."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

# Importing the application registers every table in SQLModel.metadata.
import daypearl.application  # noqa: F401
from daypearl.database import build_database_url
from daypearl.settings import Settings

database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_engine(build_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
