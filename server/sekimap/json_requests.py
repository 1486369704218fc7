"""Bounds the size and the nesting depth of JSON request bodies."""

from typing import Any

from flask import Flask, request
from flask.json.provider import DefaultJSONProvider
from werkzeug.exceptions import RequestEntityTooLarge

from sekimap.limits import MAX_JSON_BYTES


class JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("The JSON document is nested too deeply") from None


def limit_json_size() -> None:
    if not request.is_json:
        return
    request.max_content_length = MAX_JSON_BYTES
    if request.content_length is None:
        # Werkzeug truncates a chunked body at the limit, so one more byte reveals the excess.
        request.max_content_length += 1
        if len(request.get_data()) > MAX_JSON_BYTES:
            raise RequestEntityTooLarge


def init_json_requests(app: Flask) -> None:
    app.json = JsonProvider(app)
    app.before_request(limit_json_size)
