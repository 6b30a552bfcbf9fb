from unittest.mock import ANY, Mock

import pytest

from daypearl.auth import passwords, service
from tests.support import (
    EMAIL,
    PASSWORD,
    Account,
    build_profile,
    get_error_fields,
    post_login,
    post_register,
    run_concurrently,
)


def test_register_returns_a_token_and_the_default_user(client):
    response = post_register(client)

    assert response.status_code == 201
    assert response.json() == {
        "token": ANY,
        "user": {
            "id": ANY,
            "email": EMAIL,
            "createdAt": ANY,
            "homeTimeZone": "UTC",
            "travelMode": "local",
            "enabledConditions": [],
        },
    }


def test_register_rejects_an_existing_email_in_any_letter_case(client, account):
    assert post_register(client, "Ada@EXAMPLE.com").status_code == 409


def test_concurrent_registrations_of_one_email_create_one_account(client):
    responses = run_concurrently(post_register, [client] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("length", [7, 129])
def test_register_rejects_a_password_length_outside_the_range(client, length):
    assert get_error_fields(post_register(client, password="x" * length)) == ["password"]


@pytest.mark.parametrize("length", [8, 128])
def test_register_accepts_a_password_length_at_the_limit(client, length):
    assert post_register(client, password="x" * length).status_code == 201


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@example",
        "Ada <ada@example.com>",
        "ada@example.com\nBcc: x",
        "=?utf-8?q?ada?=@example.com",
    ],
)
def test_register_rejects_an_invalid_email(client, email):
    assert get_error_fields(post_register(client, email)) == ["email"]


def test_password_is_stored_as_an_argon2id_hash(account, database):
    [password_hash] = database.execute("SELECT password_hash FROM users").fetchone()

    assert password_hash.startswith("$argon2id$")


def test_login_returns_a_usable_token(client, account):
    assert Account(client, post_login(client).json()["token"]).is_authenticated()


def test_login_trims_the_email_and_ignores_its_letter_case(client, account):
    assert post_login(client, "  ADA@example.com ").status_code == 200


def test_login_returns_the_current_profile(client, account):
    account.put_record("/profile", build_profile(homeTimeZone="Asia/Tokyo"))

    assert post_login(client).json()["user"]["homeTimeZone"] == "Asia/Tokyo"


def test_login_answers_a_wrong_password_and_an_unknown_email_alike(client, account):
    wrong_password = post_login(client, password="wrong-password")
    unknown_email = post_login(client, "unknown@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_login_verifies_a_hash_for_an_unknown_email(client, monkeypatch):
    password_hasher = Mock(wraps=passwords.password_hasher)
    monkeypatch.setattr(passwords, "password_hasher", password_hasher)

    post_login(client, "unknown@example.com")

    password_hasher.verify.assert_called_once_with(passwords.DUMMY_HASH, PASSWORD)


def test_login_fails_when_the_password_changes_during_verification(
    client, account, database, monkeypatch
):
    async def verify_during_reset(secret_hash, secret):
        database.execute("UPDATE users SET password_hash = %s", [passwords.DUMMY_HASH])
        return await passwords.verify_secret(secret_hash, secret)

    monkeypatch.setattr(service, "verify_secret", verify_during_reset)

    assert post_login(client).status_code == 401
