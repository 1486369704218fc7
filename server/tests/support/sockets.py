"""A device's Socket.IO connection."""

import socketio

from tests.support.services import TIMEOUT_SECONDS, wait_until


class LiveSocket:
    def __init__(self, url: str, auth: object) -> None:
        self.events: list[tuple[object, ...]] = []
        self.client = socketio.Client(reconnection=False)
        self.client.on("changed", lambda *data: self.events.append(data))
        self.client.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)

    def wait_for_events(self, count: int = 1) -> None:
        wait_until(lambda: len(self.events) >= count)
