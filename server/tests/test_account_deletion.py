from sqlmodel import SQLModel

from tests.support import (
    count_rows,
    post_forgot,
    post_login,
    register_account,
    run_concurrently,
)


def list_nonempty_tables(database):
    return {name for name in SQLModel.metadata.tables if count_rows(database, name) > 0}


def test_no_table_keeps_a_row_of_the_deleted_user(client, account, database):
    account.put_every_record_type()
    post_forgot(client)
    post_login(client, password="wrong-password")
    assert list_nonempty_tables(database) == set(SQLModel.metadata.tables)

    assert account.request("DELETE", "/account").status_code == 204

    assert list_nonempty_tables(database) == set()


def test_login_fails_after_deletion(client, account):
    account.request("DELETE", "/account")

    assert post_login(client).status_code == 401


def test_deletion_keeps_the_records_of_other_users(client, account):
    other_account = register_account(client, "other@example.com")
    other_account.put_every_record_type()
    expected = other_account.get_changes()

    account.request("DELETE", "/account")

    assert other_account.get_changes() == expected


def test_email_can_register_an_empty_account_after_deletion(client, account):
    account.create_entry()
    account.request("DELETE", "/account")

    assert register_account(client).get_changes()["entries"] == []


def test_writes_concurrent_with_deletion_leave_no_row(account, database):
    tombstones = [f"/entries/{index:032x}?date=2027-02-01" for index in range(16)]
    paths = [*tombstones[:8], "/account", *tombstones[8:]]

    responses = run_concurrently(lambda path: account.request("DELETE", path), paths)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert list_nonempty_tables(database) == set()
