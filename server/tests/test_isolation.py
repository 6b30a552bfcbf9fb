import pytest

from tests.support import (
    BUILDERS_BY_PATH,
    ENTRY_PATH,
    LATER,
    RECORD_ID,
    build_entry,
    post_login,
    register_account,
)


@pytest.fixture
def other_account(client):
    return register_account(client, "other@example.com")


@pytest.fixture
def owner_changes(account):
    account.put_every_record_type()
    return account.get_changes()


def test_feed_holds_nothing_of_another_user(account, other_account):
    expected = other_account.get_changes()

    account.put_every_record_type()

    assert other_account.get_changes() == expected


@pytest.mark.parametrize("path", BUILDERS_BY_PATH)
def test_put_cannot_write_another_users_record(client, account, other_account, owner_changes, path):
    owner_id = post_login(client).json()["user"]["id"]

    other_account.put_record(path, BUILDERS_BY_PATH[path](userId=owner_id, updatedAt=LATER))

    assert account.get_changes() == owner_changes


def test_put_response_holds_nothing_of_another_users_record(other_account, owner_changes):
    assert other_account.put_record(ENTRY_PATH, build_entry(fieldUpdatedAt={}))["note"] == ""


def test_batch_cannot_write_another_users_entry(account, other_account, owner_changes):
    batch = {"entries": [build_entry(id=RECORD_ID, updatedAt=LATER)]}

    other_account.request("POST", "/entries/batch", json=batch).raise_for_status()

    assert account.get_changes() == owner_changes


def test_delete_does_not_find_another_users_entry(other_account, owner_changes):
    assert other_account.request("DELETE", ENTRY_PATH).status_code == 404


def test_delete_with_date_cannot_clear_another_users_entry(account, other_account, owner_changes):
    parameters = {"date": "2027-02-01", "updatedAt": LATER}

    other_account.request("DELETE", ENTRY_PATH, params=parameters).raise_for_status()

    assert account.get_changes() == owner_changes
