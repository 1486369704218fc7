from collections.abc import Iterator

import pytest
from flask import Flask
from sqlalchemy import delete

from sekimap.database import db
from sekimap.models import Invitation, PasswordReset
from sekimap.people.delivery import queue_unsent_mail
from sekimap.tasks import SCHEDULE, get_celery, queue_task
from tests.people.conftest import AppFactory
from tests.people.support import accept_invitation, find_code, invite, list_invitations
from tests.support.devices import Device
from tests.support.services import RedisServer, SmtpServer, run_module, wait_until


@pytest.fixture(autouse=True)
def delete_unsent_mail(app: Flask) -> None:
    with app.app_context():
        db.session.execute(delete(Invitation))
        db.session.execute(delete(PasswordReset))
        db.session.commit()


@pytest.fixture
def inline_admin(create_instance: AppFactory, admin: Device) -> Device:
    """An admin whose instance runs tasks inline, against the real mail server."""
    instance = create_instance()
    get_celery(instance).conf.task_always_eager = True
    return Device(instance, admin.email, admin.password)


@pytest.fixture
def queued_admin(create_instance: AppFactory, admin: Device) -> Device:
    """An admin whose instance queues tasks in Redis."""
    return Device(create_instance(), admin.email, admin.password)


@pytest.fixture
def worker(production_environment: dict[str, str]) -> Iterator[None]:
    options = ["--pool=solo", "--without-mingle", "--without-gossip", "--without-heartbeat"]
    with run_module(["celery", "--app=sekimap.worker", "worker", *options], production_environment):
        yield


def run_schedule(app: Flask) -> None:
    with app.app_context():
        queue_task(queue_unsent_mail)


def get_status(admin: Device) -> str:
    return list_invitations(admin)[0]["status"]


def test_every_scheduled_task_exists(app: Flask) -> None:
    celery = get_celery(app)
    celery.loader.import_default_modules()

    assert set(SCHEDULE) <= set(celery.tasks)


@pytest.mark.usefixtures("worker")
def test_worker_delivers_a_working_code(
    app: Flask, queued_admin: Device, smtp_server: SmtpServer
) -> None:
    invite(queued_admin)
    wait_until(lambda: get_status(queued_admin) == "sent")

    code = find_code(smtp_server.messages[0].get_content())
    assert accept_invitation(app, code).status_code == 200


@pytest.mark.usefixtures("worker")
def test_invitation_made_during_a_redis_outage_is_sent_later(
    queued_admin: Device, redis_server: RedisServer, smtp_server: SmtpServer
) -> None:
    redis_server.stop()
    assert invite(queued_admin).get_json()["status"] == "queued"

    redis_server.start()
    run_schedule(queued_admin.app)

    wait_until(lambda: get_status(queued_admin) == "sent")
    assert len(smtp_server.messages) == 1


def test_japanese_email_arrives_intact(inline_admin: Device, smtp_server: SmtpServer) -> None:
    invite(inline_admin, language="ja")

    message = smtp_server.messages[0]
    code = find_code(message.get_content())
    assert message["Subject"] == "【Sekimap】招待が届きました"
    assert message.get_content().startswith("調査会社のadminさんから")
    assert f"https://sekimap.example/invitation?language=ja#{code}" in message.get_content()


def test_temporary_refusal_is_retried(inline_admin: Device, smtp_server: SmtpServer) -> None:
    smtp_server.refusals = ["451 Try again later"] * 2

    invite(inline_admin)

    assert (get_status(inline_admin), len(smtp_server.messages)) == ("sent", 1)


def test_permanent_refusal_is_reported_and_not_retried(
    inline_admin: Device, smtp_server: SmtpServer
) -> None:
    smtp_server.refusals = ["550 No such user"]

    invite(inline_admin)
    run_schedule(inline_admin.app)

    assert (get_status(inline_admin), smtp_server.messages) == ("failed", [])


def test_invitation_made_during_a_mail_outage_is_sent_later(
    inline_admin: Device, smtp_server: SmtpServer
) -> None:
    smtp_server.stop()
    invite(inline_admin)
    assert get_status(inline_admin) == "queued"

    smtp_server.start()
    run_schedule(inline_admin.app)

    assert (get_status(inline_admin), len(smtp_server.messages)) == ("sent", 1)


def test_sent_invitation_is_not_sent_again(inline_admin: Device, smtp_server: SmtpServer) -> None:
    invite(inline_admin)
    run_schedule(inline_admin.app)

    assert len(smtp_server.messages) == 1


def test_code_is_not_sent_in_clear_text_by_default(
    create_instance: AppFactory, admin: Device, smtp_server: SmtpServer
) -> None:
    instance = create_instance(MAIL_USE_TLS="")
    get_celery(instance).conf.task_always_eager = True

    invite(Device(instance, admin.email, admin.password))

    assert (get_status(admin), smtp_server.messages) == ("queued", [])
