import secrets

from flask import Flask
from flask.testing import FlaskClient

from sekimap.people.codes import generate_code
from tests.people.conftest import AppFactory
from tests.people.support import accept_invitation, generate_email, get_error_code, log_in
from tests.support.devices import Device
from tests.support.services import RedisServer

SIGN_IN_ATTEMPT_COUNT = 10
CODE_ATTEMPT_COUNT = 20


def fail_sign_in(app: Flask, email: str, count: int = SIGN_IN_ATTEMPT_COUNT) -> None:
    statuses = {log_in(app, email, secrets.token_urlsafe()).status_code for _ in range(count)}
    assert statuses == {401}


def preview_unknown_code(app: Flask, forwarded_for: str) -> int:
    headers = {"X-Forwarded-For": forwarded_for}
    body = {"code": generate_code()}
    return (
        app.test_client().post("/auth/invitation/preview", json=body, headers=headers).status_code
    )


def test_failures_block_even_the_correct_password(app: Flask, surveyor: Device) -> None:
    fail_sign_in(app, surveyor.email.upper())

    assert get_error_code(log_in(app, surveyor.email, surveyor.password)) == "rate_limited"


def test_failures_from_one_address_do_not_block_another(app: Flask, surveyor: Device) -> None:
    fail_sign_in(app, surveyor.email)

    assert log_in(app, surveyor.email, surveyor.password, "192.0.2.2").status_code == 200


def test_failures_for_one_account_do_not_block_a_colleague(app: Flask, surveyor: Device) -> None:
    fail_sign_in(app, generate_email())

    assert log_in(app, surveyor.email, surveyor.password).status_code == 200


def test_successful_sign_in_resets_the_count(app: Flask, surveyor: Device) -> None:
    fail_sign_in(app, surveyor.email, SIGN_IN_ATTEMPT_COUNT - 1)

    statuses = [log_in(app, surveyor.email, surveyor.password).status_code for _ in range(2)]

    assert statuses == [200, 200]


def test_code_entry_is_limited(app: Flask) -> None:
    responses = [accept_invitation(app, generate_code()) for _ in range(CODE_ATTEMPT_COUNT + 1)]

    assert [response.status_code for response in responses] == [422] * CODE_ATTEMPT_COUNT + [429]


def test_reset_emails_to_one_address_are_limited(client: FlaskClient) -> None:
    body = {"email": generate_email()}

    statuses = [client.post("/auth/password-reset", json=body).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_instances_share_one_count(create_instance: AppFactory, surveyor: Device) -> None:
    fail_sign_in(create_instance(), surveyor.email)

    assert log_in(create_instance(), surveyor.email, surveyor.password).status_code == 429


def test_sign_in_works_without_redis(
    create_instance: AppFactory, redis_server: RedisServer, surveyor: Device
) -> None:
    instance = create_instance()
    redis_server.stop()

    assert log_in(instance, surveyor.email, surveyor.password).status_code == 200


def test_sign_in_is_limited_without_redis(
    create_instance: AppFactory, redis_server: RedisServer, surveyor: Device
) -> None:
    instance = create_instance()
    redis_server.stop()
    fail_sign_in(instance, surveyor.email)

    assert log_in(instance, surveyor.email, surveyor.password).status_code == 429


def test_forwarded_address_is_ignored_by_default(app: Flask) -> None:
    for index in range(CODE_ATTEMPT_COUNT):
        preview_unknown_code(app, f"192.0.2.{index}")

    assert preview_unknown_code(app, "192.0.2.200") == 429


def test_trusted_proxy_supplies_the_client_address(create_instance: AppFactory) -> None:
    instance = create_instance(TRUSTED_PROXY_COUNT="1")
    for _ in range(CODE_ATTEMPT_COUNT):
        preview_unknown_code(instance, "192.0.2.1")

    assert preview_unknown_code(instance, "192.0.2.2, 192.0.2.1") == 429
    assert preview_unknown_code(instance, "192.0.2.2") == 422
