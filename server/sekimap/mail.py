"""Sends plain-text e-mail from the templates in `templates/mail`."""

import smtplib
import ssl

from flask import current_app, render_template
from flask_mail import Connection, Message

from sekimap.enums import Language

SMTP_TIMEOUT_SECONDS = 15
FIRST_PERMANENT_SMTP_STATUS = 500


class MailRefusedError(Exception):
    """The mail server refused the recipient or the message, and would do so again."""


class MailUnavailableError(Exception):
    """The message may be accepted later. The cause is omitted, because it can quote an address."""


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = config["MAIL_SERVER"], config["MAIL_PORT"]
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if config["MAIL_USE_SSL"]
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if config["MAIL_USE_TLS"]:
            host.starttls(context=context)
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


def send_mail(recipient: str, template_name: str, language: Language, **values: str) -> None:
    """A template's first line is the subject. Each value is put on one line, so it adds none."""
    single_line_values = {name: " ".join(value.split()) for name, value in values.items()}
    text = render_template(f"mail/{template_name}.{language}.txt", **single_line_values)
    subject, body = text.split("\n\n", maxsplit=1)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, recipients=[recipient], body=body))
    except (OSError, UnicodeError) as error:
        error_type = MailRefusedError if is_permanent_error(error) else MailUnavailableError
        raise error_type(type(error).__name__) from None


def is_permanent_error(error: Exception) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(status >= FIRST_PERMANENT_SMTP_STATUS for status, _ in error.recipients.values())
    if isinstance(error, smtplib.SMTPDataError):
        return error.smtp_code >= FIRST_PERMANENT_SMTP_STATUS
    # The recipient's address cannot be encoded.
    return isinstance(error, UnicodeError)
