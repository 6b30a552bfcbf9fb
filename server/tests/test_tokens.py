import hashlib
from datetime import timedelta

import pytest

from tests.support import BUILDERS_BY_PATH, ENTRY_PATH, Account, post_login

PROTECTED_ROUTES = [
    *(("PUT", path) for path in BUILDERS_BY_PATH),
    ("DELETE", ENTRY_PATH),
    ("POST", "/entries/batch"),
    ("GET", "/changes"),
    ("POST", "/auth/logout"),
    ("DELETE", "/account"),
]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_rejects_a_missing_token(client, method, path):
    assert client.request(method, path, json={}).status_code == 401


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_rejects_an_unknown_token(client, method, path):
    assert Account(client, "unknown").request(method, path, json={}).status_code == 401


def test_token_is_stored_as_its_sha256(account, database):
    rows = database.execute("SELECT token_hash FROM access_tokens").fetchall()

    assert rows == [(hashlib.sha256(account.token.encode()).digest(),)]


def test_expired_token_is_rejected(account, database):
    database.execute("UPDATE access_tokens SET expires_at = now() - interval '1 minute'")

    assert account.request("GET", "/changes").status_code == 401


def test_using_a_token_extends_its_expiry_to_90_days(account, database):
    database.execute("UPDATE access_tokens SET expires_at = now() + interval '1 day'")

    account.get_changes()

    [remaining] = database.execute("SELECT expires_at - now() FROM access_tokens").fetchone()
    assert abs(remaining - timedelta(days=90)) < timedelta(hours=2)


def test_logout_revokes_only_the_requests_token(client, account):
    second_device = Account(client, post_login(client).json()["token"])

    assert account.request("POST", "/auth/logout").status_code == 204

    assert not account.is_authenticated()
    assert second_device.is_authenticated()
