import socket
import subprocess
import sys

import httpx2
import psycopg
import pytest

from dev.server.application import ConsoleMailer
from dev.server.database import (
    create_temporary_database,
    drop_database,
    generate_temporary_database_url,
)
from dev.server.process import LOOPBACK_HOST, build_environment, run_server
from tests.support import (
    LATER,
    count_rows,
    extract_reset_code,
    post_forgot,
    post_register,
    post_reset,
    register_account,
)

ACTIVE_ENTITLEMENT = {"status": "active", "currentPeriodEnd": LATER}


@pytest.fixture(scope="module")
def dev_database_url():
    """Names a database that does not exist until the dev entry creates it."""
    database_url = generate_temporary_database_url()
    yield database_url
    drop_database(database_url)


@pytest.fixture(scope="module")
def dev_client(dev_database_url):
    with (
        run_server(["dev.server"], {"DATABASE_URL": dev_database_url, "SMTP_HOST": ""}) as server,
        httpx2.Client(base_url=server.url, timeout=60, trust_env=False) as client,
    ):
        yield client


def run_module(module_name, database_url):
    return subprocess.run(
        [sys.executable, "-m", module_name],
        env=build_environment({"DATABASE_URL": database_url}),
        capture_output=True,
        text=True,
        timeout=60,
    )


def test_dev_entry_creates_and_migrates_its_database(dev_client):
    assert post_register(dev_client, "demo@daypearl.test").status_code == 201


def test_entitlement_defaults_to_none(dev_client):
    response = register_account(dev_client, "new@example.com").request("GET", "/dev/entitlement")

    assert response.json() == {"status": "none", "currentPeriodEnd": None}


def test_entitlement_is_stored_per_account(dev_client):
    subscriber = register_account(dev_client, "subscriber@example.com")
    other_account = register_account(dev_client, "other@example.com")

    subscriber.put_record("/dev/entitlement", ACTIVE_ENTITLEMENT)

    assert subscriber.request("GET", "/dev/entitlement").json() == ACTIVE_ENTITLEMENT
    assert other_account.request("GET", "/dev/entitlement").json()["status"] == "none"


def test_entitlement_is_deleted_with_the_account(dev_client, dev_database_url):
    account = register_account(dev_client, "deleted@example.com")
    account.put_record("/dev/entitlement", ACTIVE_ENTITLEMENT)

    with psycopg.connect(dev_database_url, autocommit=True) as database:
        initial_row_count = count_rows(database, "dev.entitlements")
        account.request("DELETE", "/account")

        assert count_rows(database, "dev.entitlements") == initial_row_count - 1


def test_cors_exposes_retry_after(dev_client):
    headers = dev_client.get("/health", headers={"Origin": "http://localhost:8081"}).headers

    assert headers["Access-Control-Allow-Origin"] == "*"
    assert headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_console_mailer_prints_a_usable_code(create_client, capsys):
    client = create_client(mailer=ConsoleMailer())
    register_account(client)

    post_forgot(client)

    assert post_reset(client, extract_reset_code(capsys.readouterr().out)).status_code == 200


def test_production_app_has_no_entitlement_route(account):
    assert account.request("GET", "/dev/entitlement").status_code == 404


def test_unreachable_postgresql_exits_with_one_line():
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind((LOOPBACK_HOST, 0))
        port = unlistened_socket.getsockname()[1]
        result = run_module("dev.server", f"postgresql://{LOOPBACK_HOST}:{port}/daypearl_dev")

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "start it, or set DATABASE_URL" in line


def test_drop_database_removes_the_database():
    with create_temporary_database() as database_url:
        run_module("dev.server.drop_database", database_url).check_returncode()

        with pytest.raises(psycopg.OperationalError, match="does not exist"):
            psycopg.connect(database_url)
