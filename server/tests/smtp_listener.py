"""A Twisted SMTP server on loopback that writes the last message to a file. Run by test_mail.py."""

from argparse import ArgumentParser
from pathlib import Path

from twisted.cred.checkers import InMemoryUsernamePasswordDatabaseDontUse
from twisted.cred.portal import IRealm, Portal
from twisted.internet import defer, reactor, ssl
from twisted.mail import imap4, smtp
from zope.interface import implementer


@implementer(smtp.IMessage)
class FileMessage:
    def __init__(self, path):
        self.path = path
        self.lines = []

    def lineReceived(self, line):
        self.lines.append(line + b"\n")

    def eomReceived(self):
        self.path.write_bytes(b"".join(self.lines))
        return defer.succeed(None)

    def connectionLost(self):
        pass


@implementer(IRealm, smtp.IMessageDelivery)
class FileDelivery:
    def __init__(self, path):
        self.path = path

    def requestAvatar(self, avatar_id, mind, *interfaces):
        return smtp.IMessageDelivery, self, lambda: None

    def receivedHeader(self, helo, origin, recipients):
        return b"X-Envelope-To: " + bytes(recipients[0])

    def validateFrom(self, helo, origin):
        return origin

    def validateTo(self, user):
        return lambda: FileMessage(self.path)


def main():
    parser = ArgumentParser()
    parser.add_argument("--security", choices=["starttls", "tls", "none"], required=True)
    parser.add_argument("--certificate", type=Path, required=True)
    parser.add_argument("--message-path", type=Path, required=True)
    parser.add_argument("--password", required=True)
    parser.add_argument("--port", type=int, required=True)
    arguments = parser.parse_args()

    tls_options = ssl.PrivateCertificate.loadPEM(arguments.certificate.read_bytes()).options()
    checker = InMemoryUsernamePasswordDatabaseDontUse()
    checker.addUser(b"daypearl", arguments.password.encode())
    factory = smtp.SMTPFactory(Portal(FileDelivery(arguments.message_path), [checker]))
    factory.protocol = lambda: smtp.ESMTP(
        {b"PLAIN": imap4.PLAINCredentials},
        tls_options if arguments.security == "starttls" else None,
    )
    if arguments.security == "tls":
        reactor.listenSSL(arguments.port, factory, tls_options, interface="127.0.0.1")
    else:
        reactor.listenTCP(arguments.port, factory, interface="127.0.0.1")
    reactor.run()


if __name__ == "__main__":
    main()
