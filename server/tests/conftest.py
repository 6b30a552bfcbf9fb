from contextlib import ExitStack

import httpx2
import psycopg
import pytest
from fastapi.testclient import TestClient

from daypearl.application import create_app
from daypearl.settings import Settings
from dev.server.database import create_temporary_database
from dev.server.process import run_server
from tests.support import FakeMailer, register_account


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(autouse=True)
def clear_settings_from_environment(monkeypatch):
    """Keeps the developer's SMTP server and limits out of the tests."""
    for name in Settings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def database(database_url):
    """A connection to the test database, which starts each test empty."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("DELETE FROM users; DELETE FROM rate_limit_attempts")
        yield connection


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def create_client(database, database_url, mailer, exit_stack):
    """Starts an in-process application; keyword arguments override settings."""

    def create_test_client(address="192.0.2.1", mailer=mailer, **overrides):
        app = create_app(Settings(**{"database_url": database_url, **overrides}), mailer)
        return exit_stack.enter_context(TestClient(app, client=(address, 50000)))

    return create_test_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def account(client):
    return register_account(client)


@pytest.fixture
def start_server(database, database_url, exit_stack):
    """Starts the production entry point in a child process and returns (process, client)."""

    def start_uvicorn(output=None, **environment):
        environment = {"DATABASE_URL": database_url, **environment}
        server = exit_stack.enter_context(
            run_server(["uvicorn", "daypearl.main:app"], environment, output)
        )
        client = httpx2.Client(base_url=server.url, timeout=60, trust_env=False)
        return server.process, exit_stack.enter_context(client)

    return start_uvicorn
