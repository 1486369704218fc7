import re
from urllib.parse import urlsplit

import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_mail import Message

from tests.people.support import accept_invitation, find_code, invite
from tests.support.devices import Device


@pytest.mark.parametrize("page_name", ["invitation", "password-reset"])
def test_page_leads_into_the_app(client: FlaskClient, page_name: str) -> None:
    assert f'href="sekimap://{page_name}"' in client.get(f"/{page_name}").text


def test_page_uses_the_language_of_the_link(client: FlaskClient) -> None:
    assert "Sekimapを開く" in client.get("/invitation?language=ja").text


def test_page_repeats_nothing_from_the_request(client: FlaskClient) -> None:
    assert "marker" not in client.get("/invitation?language=<marker>&code=marker").text


def test_code_is_only_in_the_fragment_of_the_link(admin: Device, outbox: list[Message]) -> None:
    invite(admin)

    link = urlsplit(re.findall(r"https://\S+", outbox[0].body or "")[0])
    assert (link.path, link.query) == ("/invitation", "language=en")
    assert link.fragment == find_code(outbox[0].body)


def test_log_has_neither_code_nor_address(
    app: Flask, admin: Device, outbox: list[Message], caplog: pytest.LogCaptureFixture
) -> None:
    email = invite(admin).get_json()["email"]
    code = find_code(outbox[0].body)
    accept_invitation(app, code)

    assert "/auth/invitation/accept 200" in caplog.text
    assert code not in caplog.text
    assert email not in caplog.text
