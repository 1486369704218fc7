"""Issues tokens and resolves them to the user's current row.

Refresh tokens are not rotated: each stays valid until it expires or its session ends, so a lost
refresh response costs nothing.
"""

import uuid
from datetime import UTC, datetime
from typing import Any

import flask_jwt_extended
from flask import Response, current_app
from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from sekimap.accounts.schemas import LoginResponse, TokenPair, UserRecord
from sekimap.database import db
from sekimap.error_handlers import build_error_response
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import RevokedSession, User

jwt = flask_jwt_extended.JWTManager()


def issue_tokens(user: User, session_id: str) -> TokenPair:
    claims = {"sid": session_id, "generation": user.session_generation}
    return TokenPair(
        access_token=flask_jwt_extended.create_access_token(user.id, additional_claims=claims),
        refresh_token=flask_jwt_extended.create_refresh_token(user.id, additional_claims=claims),
    )


def start_session(user: User) -> LoginResponse:
    tokens = issue_tokens(user, session_id=str(uuid.uuid4()))
    return LoginResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=UserRecord.model_validate(user),
    )


def revoke_session(session_id: str) -> None:
    now = datetime.now(UTC)
    expires_at = now + current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    db.session.execute(delete(RevokedSession).where(RevokedSession.expires_at < now))
    db.session.execute(
        insert(RevokedSession).values(id=session_id, expires_at=expires_at).on_conflict_do_nothing()
    )


def find_session_user(claims: dict[str, Any]) -> User | None:
    """Returns the user of a decoded token, or None when its session has ended."""
    return db.session.scalar(
        select(User).where(
            User.id == claims["sub"],
            User.is_active,
            User.session_generation == claims["generation"],
            ~exists().where(RevokedSession.id == claims["sid"]),
        )
    )


def authenticate_request() -> None:
    flask_jwt_extended.verify_jwt_in_request()
    # Returns the connection to the pool while a slow client sends the request body.
    db.session.commit()


def get_current_user() -> User:
    user: User = flask_jwt_extended.get_current_user()
    return user


def get_session_id() -> str:
    session_id: str = flask_jwt_extended.get_jwt()["sid"]
    return session_id


@jwt.user_lookup_loader
def load_token_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    return find_session_user(claims)


@jwt.expired_token_loader
def handle_expired_token(*_arguments: object) -> Response:
    return build_error_response(ApiError(ErrorCode.TOKEN_EXPIRED))


@jwt.unauthorized_loader
@jwt.invalid_token_loader
@jwt.user_lookup_error_loader
def handle_rejected_token(*_arguments: object) -> Response:
    return build_error_response(ApiError(ErrorCode.UNAUTHENTICATED))
