import email
import email.policy
import re

import pytest
from pydantic import ValidationError

from daypearl.settings import Settings
from dev.server.process import LOOPBACK_HOST, run_server
from tests.certificates import write_self_signed_certificate
from tests.support import EMAIL, extract_reset_code, post_forgot, post_reset, register_account

SMTP_PASSWORD = "listener-password"


@pytest.fixture
def message_path(tmp_path):
    return tmp_path / "message.eml"


@pytest.fixture
def create_smtp_client(create_client, exit_stack, tmp_path, message_path):
    """Starts an SMTP listener, and an application with one account that sends mail to it."""

    def start_listener_and_app(security="starttls", certificate_address=LOOPBACK_HOST, **overrides):
        certificate_path = tmp_path / "listener.pem"
        write_self_signed_certificate(certificate_path, certificate_address)
        arguments = [
            "tests.smtp_listener",
            f"--security={security}",
            f"--certificate={certificate_path}",
            f"--message-path={message_path}",
            f"--password={SMTP_PASSWORD}",
        ]
        listener = exit_stack.enter_context(run_server(arguments, {}))
        settings = {
            "smtp_host": LOOPBACK_HOST,
            "smtp_port": listener.port,
            "smtp_username": "daypearl",
            "smtp_password": SMTP_PASSWORD,
            "smtp_from": "Daypearl <no-reply@example.com>",
            "smtp_ca_file": certificate_path,
        }
        client = create_client(mailer=None, **settings | overrides)
        register_account(client)
        return client

    return start_listener_and_app


def read_message(path):
    return email.message_from_bytes(path.read_bytes(), policy=email.policy.default)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_reset_works_end_to_end_over_smtp(create_smtp_client, message_path, security):
    client = create_smtp_client(security, smtp_security=security)

    post_forgot(client)

    message = read_message(message_path)
    assert message["X-Envelope-To"] == message["To"] == EMAIL
    assert post_reset(client, extract_reset_code(message.get_content())).status_code == 200


def test_mail_names_nothing_about_health(create_smtp_client, message_path):
    post_forgot(create_smtp_client())

    health_terms = r"health|pill|period|cycle|birth|symptom|journal|contracep"
    assert not re.search(health_terms, message_path.read_text(), re.IGNORECASE)


@pytest.mark.parametrize(
    ("options", "expected_error"),
    [
        pytest.param({"smtp_ca_file": None}, "SSLCertVerificationError", id="untrusted issuer"),
        pytest.param(
            {"certificate_address": "192.0.2.9"}, "SSLCertVerificationError", id="other host"
        ),
        pytest.param({"security": "none"}, "SMTPNotSupportedError", id="no STARTTLS"),
    ],
)
def test_mail_is_not_sent_without_verified_tls(
    create_smtp_client, message_path, caplog, options, expected_error
):
    post_forgot(create_smtp_client(**options))

    assert not message_path.exists()
    assert expected_error in caplog.text


def test_smtp_failure_is_logged_and_does_not_change_the_response(create_smtp_client, caplog):
    client = create_smtp_client(smtp_password="wrong-password")

    assert post_forgot(client).status_code == 202
    assert "SMTPAuthenticationError" in caplog.text


def test_missing_smtp_host_is_logged(create_client, caplog):
    client = create_client(mailer=None)
    register_account(client)

    post_forgot(client)

    assert "SMTP_HOST is not set" in caplog.text


def test_smtp_host_requires_a_sender():
    with pytest.raises(ValidationError, match="SMTP_FROM is required"):
        Settings(database_url="postgresql://", smtp_host=LOOPBACK_HOST)
