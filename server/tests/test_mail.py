import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from flask_mail import Message

from dev.network import LOOPBACK_HOST
from tests.smtp_server import serve_smtp


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"lovage", b"smtp-password"))


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def mailbox(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    with serve_smtp(
        tls_context=context, auth_required=True, authenticator=check_credentials
    ) as mailbox:
        yield mailbox


@pytest.fixture
def tls_app(create_app_variant, mailbox):
    return create_app_variant(
        MAIL_PORT=mailbox.port,
        MAIL_USE_TLS=True,
        MAIL_USERNAME="lovage",
        MAIL_PASSWORD="smtp-password",
    )


def send_message(app):
    with app.app_context():
        app.extensions["mail_sender"].send(Message("Subject", ["ada@example.com"], "Body"))


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_mail_is_sent_with_starttls_and_login(tls_app, mailbox, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        send_message(tls_app)

    assert [message["Subject"] for message in mailbox.messages] == ["Subject"]


def test_mail_is_not_sent_to_server_with_untrusted_certificate(tls_app):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_message(tls_app)
