import pytest

from daypearl.rate_limits.dependencies import normalize_client_address
from tests.support import (
    count_rows,
    post_forgot,
    post_login,
    post_register,
    post_reset,
    register_account,
    run_concurrently,
)


def post_wrong_login(client, **options):
    return post_login(client, password="wrong-password", **options)


def post_wrong_reset(client):
    return post_reset(client, "00000000")


@pytest.mark.parametrize("send", [post_register, post_wrong_login, post_forgot, post_wrong_reset])
def test_request_over_the_email_limit_gets_429(create_client, send):
    client = create_client(rate_limit_per_email=2, rate_limit_forgot_per_email=2)

    assert [send(client).status_code == 429 for _ in range(3)] == [False, False, True]


def test_retry_after_is_the_time_until_the_attempt_expires(create_client, database):
    client = create_client(rate_limit_per_email=1)
    post_wrong_login(client)
    database.execute("UPDATE rate_limit_attempts SET expires_at = now() + interval '5 minutes'")

    assert 240 < int(post_wrong_login(client).headers["Retry-After"]) <= 301


def test_limit_ends_when_the_attempts_expire(create_client, database):
    client = create_client(rate_limit_per_email=1)
    register_account(client)
    post_wrong_login(client)
    database.execute("UPDATE rate_limit_attempts SET expires_at = now() - interval '1 minute'")

    assert post_login(client).status_code == 200


def test_refused_requests_are_not_counted(create_client, database):
    client = create_client(rate_limit_per_email=1)

    for _ in range(3):
        post_wrong_login(client)

    assert count_rows(database, "rate_limit_attempts") == 1


def test_successful_logins_are_not_counted(create_client):
    client = create_client(rate_limit_per_email=1)
    register_account(client)

    assert [post_login(client).status_code for _ in range(3)] == [200, 200, 200]


def test_failed_logins_at_another_address_do_not_lock_out_the_owner(create_client):
    owner = create_client(rate_limit_per_email=1)
    stranger = create_client(address="192.0.2.2", rate_limit_per_email=1)
    register_account(owner)

    for _ in range(10):
        post_wrong_login(stranger)

    assert post_login(owner).status_code == 200


def test_email_is_limited_across_addresses(create_client):
    clients = [create_client(f"192.0.2.{index}", rate_limit_per_email=1) for index in range(4)]

    assert [post_wrong_login(client).status_code for client in clients] == [401, 401, 401, 429]


def test_address_is_limited_across_emails(create_client):
    client = create_client(rate_limit_per_address=2)

    responses = [post_wrong_login(client, email=f"{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


def test_exhausted_login_limit_leaves_password_reset_available(create_client):
    client = create_client(rate_limit_per_email=1, rate_limit_forgot_per_email=1)
    post_wrong_login(client)

    assert post_forgot(client).status_code == 202


def test_concurrent_requests_to_two_instances_share_one_limit(create_client):
    clients = [create_client(rate_limit_per_email=3) for _ in range(2)]

    responses = run_concurrently(post_wrong_login, clients * 6)

    assert sorted(response.status_code for response in responses) == [401] * 3 + [429] * 9


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
    ],
)
def test_normalize_client_address(host, expected):
    assert normalize_client_address(host) == expected
