from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import contextmanager
from uuid import uuid4

import httpx2
from psycopg import sql

from dev.server.database import connect_to_maintenance_database, get_database_name
from tests.support import ENTRY_PATH, Account, build_entry, register_account


@contextmanager
def interrupt_database(database_url):
    """Close every connection to the test database and refuse new ones, as a restart does."""
    name = get_database_name(database_url)
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
                "WHERE datname = %s AND usename = current_user",
                [name],
            )
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))


def put_new_entry(account):
    """Return (id, status). The status is None when the connection fails."""
    entry_id = str(uuid4())
    try:
        response = account.request("PUT", f"/entries/{entry_id}", json=build_entry())
    except httpx2.TransportError:
        return entry_id, None
    return entry_id, response.status_code


@contextmanager
def write_entries_in_background(account):
    """Enter once writes are in flight. The yielded dict maps id to status after the block."""
    statuses = {}
    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(put_new_entry, account) for _ in range(200)]
        next(as_completed(futures[8:]))
        yield statuses
        statuses.update(future.result() for future in futures)


def list_lost_entry_ids(account, statuses):
    stored_ids = {entry["id"] for entry in account.get_changes()["entries"]}
    return {entry_id for entry_id, status in statuses.items() if status == 200} - stored_ids


def test_health_reports_an_available_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_reports_an_unavailable_database(client, database_url):
    with interrupt_database(database_url):
        assert client.get("/health").status_code == 503


def test_unavailable_database_gets_503_with_retry_after(account, database_url):
    with interrupt_database(database_url):
        response = account.request("PUT", ENTRY_PATH, json=build_entry())

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_first_request_after_a_database_restart_succeeds(account, database_url):
    with interrupt_database(database_url):
        pass

    assert account.request("PUT", ENTRY_PATH, json=build_entry()).status_code == 200


def test_database_interruption_loses_no_acknowledged_write(account, database_url):
    with write_entries_in_background(account) as statuses, interrupt_database(database_url):
        pass

    assert set(statuses.values()) <= {200, 503}
    assert list_lost_entry_ids(account, statuses) == set()


def test_killing_the_server_loses_no_acknowledged_write(start_server):
    process, client = start_server()
    account = register_account(client)

    with write_entries_in_background(account) as statuses:
        process.kill()

    _, restarted_client = start_server()
    assert set(statuses.values()) == {200, None}
    assert list_lost_entry_ids(Account(restarted_client, account.token), statuses) == set()
