"""Tasks that e-mail one-time codes.

The row in PostgreSQL is the record of what must be sent, and a task is only a prompt to send it.
An e-mail therefore survives an outage of Redis, the worker or the mail server until it expires.
"""

from datetime import timedelta

from celery import shared_task
from flask import current_app
from sqlalchemy import ColumnElement, and_, delete, func, or_, select, update

from sekimap.database import db
from sekimap.enums import DeliveryState
from sekimap.mail import MailRefusedError, MailUnavailableError, send_mail
from sekimap.models import Company, Invitation, MailedCode, PasswordReset, User
from sekimap.people.codes import Row, generate_code, hash_code
from sekimap.people.landing_pages import PageName, build_link
from sekimap.people.notifications import notify_admins
from sekimap.tasks import queue_task

CLAIM_DURATION = timedelta(minutes=3)

mail_task = shared_task(autoretry_for=(MailUnavailableError,), max_retries=3, retry_backoff=4)


@mail_task
def send_invitation(invitation_id: str) -> None:
    code = generate_code()
    invitation = claim_row(Invitation, invitation_id, code)
    if invitation is None:
        return
    deliver_code(
        invitation,
        code,
        "invitation",
        inviter_name=db.session.get_one(User, invitation.invited_by).display_name,
        owner_company_name=db.session.get_one(Company, invitation.owner_company_id).name,
    )
    notify_admins(invitation.owner_company_id)


@mail_task
def send_password_reset(reset_id: str) -> None:
    code = generate_code()
    reset = claim_row(PasswordReset, reset_id, code)
    if reset is None:
        return
    if reset.user_id is None:
        db.session.delete(reset)
        db.session.commit()
    else:
        deliver_code(reset, code, "password-reset")


@shared_task
def queue_unsent_mail() -> None:
    for model, task in ((Invitation, send_invitation), (PasswordReset, send_password_reset)):
        for row_id in db.session.scalars(select(model.id).where(build_unsent_condition(model))):
            queue_task(task, row_id)


@shared_task
def remove_expired_password_resets() -> None:
    db.session.execute(delete(PasswordReset).where(PasswordReset.expires_at < func.now()))
    db.session.commit()


def build_unsent_condition(model: type[MailedCode]) -> ColumnElement[bool]:
    is_unclaimed = or_(model.claimed_until.is_(None), model.claimed_until < func.now())
    return and_(model.delivery_state == "queued", model.expires_at > func.now(), is_unclaimed)


def claim_row(model: type[Row], row_id: str, code: str) -> Row | None:
    """Stores the hash of `code`. Returns None when the row needs no e-mail from this worker."""
    return db.session.scalar(
        update(model)
        .where(model.id == row_id, build_unsent_condition(model))
        .values(code_hash=hash_code(code), claimed_until=func.now() + CLAIM_DURATION)
        .returning(model)
    )


def deliver_code(row: MailedCode, code: str, page_name: PageName, **values: str) -> None:
    # The code must work when the e-mail arrives, and no lock may wait for the mail server.
    db.session.commit()
    link = build_link(page_name, row.language, code)
    delivery_state: DeliveryState = "queued"
    try:
        send_mail(row.email, page_name, row.language, code=code, link=link, **values)
        delivery_state = "sent"
    except MailRefusedError as error:
        current_app.logger.warning("The mail server refused %s %s: %s", page_name, row.id, error)
        delivery_state = "failed"
    finally:
        release_claim(type(row), code, delivery_state)


def release_claim(model: type[MailedCode], code: str, delivery_state: DeliveryState) -> None:
    """Changes nothing when the invitation was resent or revoked during the delivery."""
    db.session.execute(
        update(model)
        .where(model.code_hash == hash_code(code))
        .values(delivery_state=delivery_state, claimed_until=None)
    )
    db.session.commit()
