"""Bounds the size and the nesting depth of JSON request bodies."""

from typing import Any

from flask import Flask, request
from flask.json.provider import DefaultJSONProvider

from sekimap.limits import MAX_JSON_BYTES


class JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("The JSON document is nested too deeply") from None


def limit_json_size() -> None:
    if request.is_json:
        request.max_content_length = MAX_JSON_BYTES


def init_json_requests(app: Flask) -> None:
    app.json = JsonProvider(app)
    app.before_request(limit_json_size)
