"""Drops DATABASE_URL's database: `python -m dev.server.drop_database`."""

from dev.server.database import drop_database, exit_on_database_error, get_database_url

if __name__ == "__main__":
    with exit_on_database_error():
        drop_database(get_database_url())
