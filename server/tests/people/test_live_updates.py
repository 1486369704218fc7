import secrets
import signal
import threading
from collections.abc import Callable, Iterator

import pytest
import redis
import requests
from flask import Flask
from flask_socketio import SocketIO, SocketIOTestClient

from tests.people.conftest import AppFactory
from tests.people.support import invite
from tests.support.companies import OwnerCompany, SurveyProject
from tests.support.devices import Device, build_bearer_header
from tests.support.payloads import build_create
from tests.support.services import RedisServer, run_gunicorn, wait_until
from tests.support.sockets import LiveSocket

Connect = Callable[[Device], SocketIOTestClient]


@pytest.fixture
def connect(app: Flask, monkeypatch: pytest.MonkeyPatch) -> Connect:
    """Events are emitted before the response, so that a test can assert their absence."""
    socketio: SocketIO = app.extensions["socketio"]
    monkeypatch.setattr(
        socketio, "start_background_task", lambda task, *args, **kwargs: task(*args, **kwargs)
    )
    return lambda device: socketio.test_client(app, auth={"token": device.access_token})


def count_events(*sockets: SocketIOTestClient) -> list[int]:
    return [len(socket.get_received()) for socket in sockets]


def test_push_notifies_only_those_who_read_the_project(
    connect: Connect,
    company: OwnerCompany,
    other_company: OwnerCompany,
    shared_project: SurveyProject,
) -> None:
    devices = company.surveyor, company.partner, company.other_partner, other_company.admin
    sockets = [connect(device) for device in devices]

    company.admin.apply(shared_project.build_create("part"))

    assert count_events(*sockets) == [1, 1, 0, 0]


def test_unassigned_partner_is_notified_once(
    connect: Connect, admin: Device, partner: Device, shared_project: SurveyProject
) -> None:
    socket = connect(partner)

    admin.update("project", shared_project.id, partnerCompanyIds=[])
    admin.apply(shared_project.build_create("part"))

    assert count_events(socket) == [1]


def test_removed_user_is_notified_once(connect: Connect, admin: Device, surveyor: Device) -> None:
    socket = connect(surveyor)

    admin.request("DELETE", f"/users/{surveyor.user_id}")
    admin.create("client")

    assert count_events(socket) == [1]


def test_session_ended_by_a_password_change_is_notified_once(
    connect: Connect, admin: Device, surveyor: Device
) -> None:
    socket = connect(surveyor)
    body = {"currentPassword": surveyor.password, "newPassword": secrets.token_urlsafe()}

    surveyor.request("PUT", "/account/password", json=body)
    admin.create("client")

    assert count_events(socket) == [1]


def test_invitation_notifies_only_admins(connect: Connect, company: OwnerCompany) -> None:
    sockets = [connect(device) for device in (company.admin, company.surveyor, company.partner)]

    invite(company.admin)

    assert [count > 0 for count in count_events(*sockets)] == [True, False, False]


@pytest.mark.usefixtures("shared_project")
def test_member_profile_notifies_only_assigned_partners(
    connect: Connect, company: OwnerCompany
) -> None:
    sockets = [connect(device) for device in (company.partner, company.other_partner)]

    company.admin.request("PUT", "/account/profile", json={"displayName": "Renamed"})

    assert count_events(*sockets) == [1, 0]


@pytest.mark.parametrize(
    "auth", [None, "token", {}, {"token": 1}, {"token": "a.b.c"}, {"token": "鍵"}]
)
def test_connection_without_a_valid_token_is_refused(app: Flask, auth: object) -> None:
    assert not app.extensions["socketio"].test_client(app, auth=auth).is_connected()


def test_refresh_token_is_refused(app: Flask, admin: Device) -> None:
    auth = {"token": admin.refresh_token}

    assert not app.extensions["socketio"].test_client(app, auth=auth).is_connected()


def test_token_of_a_removed_user_is_refused(
    connect: Connect, admin: Device, surveyor: Device
) -> None:
    admin.request("DELETE", f"/users/{surveyor.user_id}")

    assert not connect(surveyor).is_connected()


def test_push_succeeds_while_redis_is_stopped(
    create_instance: AppFactory, redis_server: RedisServer, admin: Device
) -> None:
    device = Device(create_instance(), admin.email, admin.password)
    redis_server.stop()

    assert device.push_one(build_create("client"))["status"] == "applied"


def test_push_does_not_wait_for_an_unresponsive_redis(
    create_instance: AppFactory, redis_server: RedisServer, admin: Device
) -> None:
    device = Device(create_instance(), admin.email, admin.password)
    redis_server.process.send_signal(signal.SIGSTOP)
    earlier_threads = set(threading.enumerate())

    assert device.push_one(build_create("client"))["status"] == "applied"
    assert set(threading.enumerate()) - earlier_threads, "The publication is still running"


class TestTwoGunicornInstances:
    @pytest.fixture
    def urls(self, production_environment: dict[str, str]) -> Iterator[tuple[str, str]]:
        with (
            run_gunicorn(production_environment) as first,
            run_gunicorn(production_environment) as second,
        ):
            yield first, second

    @pytest.fixture
    def socket(
        self, urls: tuple[str, str], surveyor: Device, redis_server: RedisServer
    ) -> Iterator[LiveSocket]:
        socket = LiveSocket(urls[0], {"token": surveyor.access_token})
        self.wait_for_subscriber(redis_server)
        yield socket
        socket.client.disconnect()

    def wait_for_subscriber(self, redis_server: RedisServer) -> None:
        with redis.Redis.from_url(redis_server.url) as connection:
            wait_until(connection.pubsub_channels)

    def push_change(self, url: str, device: Device) -> None:
        body = {"changes": [build_create("client")]}
        headers = build_bearer_header(device.access_token)
        requests.post(f"{url}/sync/push", json=body, headers=headers, timeout=60).raise_for_status()

    def test_event_without_data_crosses_instances(
        self, urls: tuple[str, str], socket: LiveSocket, admin: Device
    ) -> None:
        self.push_change(urls[1], admin)

        socket.wait_for_events()
        assert socket.events == [()]

    def test_events_resume_after_redis_restarts(
        self, urls: tuple[str, str], socket: LiveSocket, admin: Device, redis_server: RedisServer
    ) -> None:
        redis_server.stop()
        redis_server.start()
        self.wait_for_subscriber(redis_server)

        self.push_change(urls[1], admin)

        socket.wait_for_events()
        assert socket.events == [()]
