import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from daypearl.settings import Settings

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Deliver a plain-text message. May block, so callers use a worker thread."""


class SmtpMailer:
    """Sends over TLS with a verified certificate and never falls back to plaintext."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        if not settings.smtp_host or not settings.smtp_from:
            logger.error("Mail was not sent because SMTP_HOST is not set")
            return

        message = EmailMessage()
        message["From"] = settings.smtp_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.smtp_from)[1].split("@")[-1])
        message.set_content(body)

        context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        host, port, timeout = settings.smtp_host, settings.smtp_port, settings.smtp_timeout_seconds
        with (
            smtplib.SMTP_SSL(host, port, timeout=timeout, context=context)
            if settings.smtp_security == "tls"
            else smtplib.SMTP(host, port, timeout=timeout)
        ) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message, to_addrs=[recipient])
