import pytest

from tests.support import ENTRY_PATH


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [
        ("GET", "/changes", 200),
        ("DELETE", "/account", 204),
        ("GET", "/unknown", 404),
        ("PUT", ENTRY_PATH, 422),
    ],
)
def test_response_forbids_caching(account, method, path, expected_status):
    response = account.request(method, path)

    assert response.status_code == expected_status
    assert response.headers["Cache-Control"] == "no-store"


def test_unhandled_error_forbids_caching(account, database):
    account.create_entry()
    database.execute("UPDATE entries SET flow = 'invalid'")

    response = account.request("GET", "/changes")

    assert response.status_code == 500
    assert response.headers["Cache-Control"] == "no-store"
