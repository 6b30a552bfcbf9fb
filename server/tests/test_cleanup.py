from daypearl.cleanup import delete_expired_rows
from tests.support import count_rows, post_forgot, register_account, wait_until

EXPIRING_TABLES = ["access_tokens", "password_reset_codes", "rate_limit_attempts"]


def count_expiring_rows(database):
    return [count_rows(database, table_name) for table_name in EXPIRING_TABLES]


def test_running_server_deletes_expired_rows(create_client, database):
    client = create_client(cleanup_interval_seconds=1)
    register_account(client)
    post_forgot(client)

    for table_name in EXPIRING_TABLES:
        database.execute(f"UPDATE {table_name} SET expires_at = now() - interval '1 minute'")

    wait_until(lambda: not any(count_expiring_rows(database)))
    assert count_expiring_rows(database) == [0, 0, 0]


def test_cleanup_keeps_unexpired_rows(client, account, database):
    post_forgot(client)

    client.portal.call(delete_expired_rows, client.app.state.engine)

    assert count_expiring_rows(database) == [1, 1, 2]
