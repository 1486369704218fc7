"""Gives each request an id, which appears in its log lines and its X-Request-Id header."""

import logging
import time
import uuid

from flask import Flask, Response, current_app, g, has_request_context, request
from flask.logging import default_handler

LOG_FORMAT = "%(asctime)s %(levelname)s request_id=%(request_id)s %(message)s"


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def start_request() -> None:
    g.request_id = uuid.uuid4().hex
    g.start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    # The route's pattern is logged instead of the URL, which can hold a one-time code.
    route = request.url_rule.rule if request.url_rule else "(unknown route)"
    duration_ms = (time.perf_counter() - g.start_time) * 1000
    current_app.logger.info(
        "%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms
    )
    response.headers["X-Request-Id"] = g.request_id
    return response


def init_request_logging(app: Flask) -> None:
    default_handler.addFilter(add_request_id)
    default_handler.setFormatter(logging.Formatter(LOG_FORMAT))
    app.logger.addHandler(default_handler)
    app.logger.setLevel(logging.INFO)
    app.before_request(start_request)
    app.after_request(log_response)
