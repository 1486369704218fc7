"""Answers every failure with a JSON error from the catalogue."""

import errno
import traceback

from flask import Flask, Response, current_app, jsonify, request
from pydantic import ValidationError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from sekimap.errors import ApiError, ErrorCode, convert_validation_error

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    429: ErrorCode.RATE_LIMITED,
}


def build_error_response(error: ApiError) -> Response:
    response = jsonify(error=error.to_json())
    response.status_code = error.code.status
    return response


def handle_validation_error(error: ValidationError) -> Response:
    return build_error_response(convert_validation_error(error))


def handle_http_error(error: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(error.code or 400, ErrorCode.BAD_REQUEST)
    response = build_error_response(ApiError(code))
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    is_upload = request.mimetype == "multipart/form-data"
    code = ErrorCode.FILE_TOO_LARGE if is_upload else ErrorCode.REQUEST_TOO_LARGE
    return build_error_response(ApiError(code))


def handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("Database unavailable: %s", type(error).__name__)
    return build_error_response(ApiError(ErrorCode.UNAVAILABLE))


def handle_os_error(error: OSError) -> Response:
    if error.errno not in (errno.ENOSPC, errno.EDQUOT, errno.EFBIG):
        return handle_unexpected_error(error)
    current_app.logger.error("No space left in STORAGE_DIRECTORY or the temporary directory")
    return build_error_response(ApiError(ErrorCode.STORAGE_FULL))


def handle_unexpected_error(error: Exception) -> Response:
    # The exception's message is omitted, because it can quote survey text or a secret.
    stack = "".join(traceback.format_tb(error.__traceback__))
    current_app.logger.error("Unhandled %s\n%s", type(error).__name__, stack)
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    for outage_type in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(outage_type, handle_database_outage)
    app.register_error_handler(OSError, handle_os_error)
    app.register_error_handler(Exception, handle_unexpected_error)
