from datetime import timedelta
from functools import partial

import pytest

from tests.support import (
    NEW_PASSWORD,
    Account,
    extract_reset_code,
    get_error_fields,
    post_forgot,
    post_login,
    post_reset,
    register_account,
    run_concurrently,
)


@pytest.fixture
def code(client, account, mailer):
    post_forgot(client)
    return extract_reset_code(mailer.bodies[0])


def create_wrong_code(code):
    return f"{(int(code) + 1) % 10**8:08d}"


def test_forgot_answers_the_same_for_an_unknown_email(client, account):
    known = post_forgot(client)
    unknown = post_forgot(client, "unknown@example.com")

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (202, b"")
    )


def test_forgot_sends_no_mail_to_an_unknown_email(client, mailer):
    post_forgot(client, "unknown@example.com")

    assert mailer.bodies == []


def test_code_is_stored_as_an_argon2id_hash(code, database):
    [code_hash] = database.execute("SELECT code_hash FROM password_reset_codes").fetchone()

    assert code_hash.startswith("$argon2id$")


def test_code_lasts_15_minutes(code, database):
    [remaining] = database.execute("SELECT expires_at - now() FROM password_reset_codes").fetchone()

    assert timedelta(minutes=14) < remaining <= timedelta(minutes=15)


def test_reset_replaces_the_password(client, code):
    assert post_reset(client, code).status_code == 200

    assert post_login(client).status_code == 401
    assert post_login(client, password=NEW_PASSWORD).status_code == 200


def test_reset_leaves_only_the_returned_token_valid(client, account, code):
    token = post_reset(client, code).json()["token"]

    assert not account.is_authenticated()
    assert Account(client, token).is_authenticated()


def test_code_works_once(client, code):
    assert [post_reset(client, code).status_code for _ in range(2)] == [200, 400]


def test_code_works_once_under_concurrent_requests(client, code):
    responses = run_concurrently(partial(post_reset, client), [code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_code_is_rejected(client, code, database):
    database.execute("UPDATE password_reset_codes SET expires_at = now() - interval '1 minute'")

    assert post_reset(client, code).status_code == 400


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        assert post_reset(client, create_wrong_code(code)).status_code == 400

    assert post_reset(client, code).status_code == expected_status


def test_new_code_invalidates_the_previous_code(client, code):
    post_forgot(client)

    assert post_reset(client, code).status_code == 400


def test_new_code_starts_with_no_attempts(client, code, mailer, database):
    database.execute("UPDATE password_reset_codes SET attempt_count = 5")

    post_forgot(client)

    assert post_reset(client, extract_reset_code(mailer.bodies[1])).status_code == 200


def test_code_does_not_reset_another_account(client, code):
    register_account(client, "other@example.com")

    assert post_reset(client, code, "other@example.com").status_code == 400


def test_reset_answers_an_unknown_email_and_a_wrong_code_alike(client, code):
    unknown_email = post_reset(client, code, "unknown@example.com")
    wrong_code = post_reset(client, create_wrong_code(code))

    assert unknown_email.status_code == wrong_code.status_code == 400
    assert unknown_email.json() == wrong_code.json()


@pytest.mark.parametrize("malformed_code", ["1234567", "123456789", "1234567a", 12345678])
def test_reset_rejects_a_malformed_code(client, malformed_code):
    assert get_error_fields(post_reset(client, malformed_code)) == ["code"]
