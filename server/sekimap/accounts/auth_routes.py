import secrets
from functools import cache
from typing import Any

from flask import Response
from flask_jwt_extended import verify_jwt_in_request
from werkzeug.security import check_password_hash, generate_password_hash

from sekimap.accounts.companies import find_active_user
from sekimap.accounts.schemas import LoginRequest, LoginResponse, TokenPair
from sekimap.accounts.sessions import (
    get_current_user,
    get_session_id,
    issue_tokens,
    revoke_session,
    start_session,
)
from sekimap.accounts.sign_in_limits import limit_password_attempts
from sekimap.blueprints import BEARER_SECURITY, create_public_blueprint
from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode

blueprint = create_public_blueprint("auth")


@cache
def get_dummy_password_hash() -> str:
    """Checked for an unknown address, so that response time does not reveal which ones exist."""
    return generate_password_hash(secrets.token_hex())


@blueprint.post("/auth/login", responses={200: LoginResponse})
def log_in(body: LoginRequest) -> dict[str, Any]:
    """Starts a session."""
    with limit_password_attempts(body.email):
        user = find_active_user(body.email)
        password_hash = user.password_hash if user else get_dummy_password_hash()
        if not check_password_hash(password_hash, body.password) or user is None:
            raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    return start_session(user).model_dump()


@blueprint.post("/auth/refresh", responses={200: TokenPair}, security=BEARER_SECURITY)
def refresh_tokens() -> dict[str, Any]:
    """Issues new tokens. The bearer token is the refresh token."""
    verify_jwt_in_request(refresh=True)
    return issue_tokens(get_current_user(), get_session_id()).model_dump()


@blueprint.post("/auth/logout", responses={204: None}, security=BEARER_SECURITY)
def log_out() -> Response:
    """Ends the session of the bearer token, which may be its access or its refresh token."""
    verify_jwt_in_request(verify_type=False)
    revoke_session(get_session_id())
    db.session.commit()
    return Response(status=204)
