"""Prompts connected devices to pull, with a Socket.IO event that carries no data.

A socket joins one room, named after its user and session generation. The rooms of each event are
read from the users' current rows, so a removed user or a replaced password receives nothing more.
"""

from collections.abc import Collection

from flask import Flask, current_app
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from sqlalchemy import ColumnElement, select
from sqlalchemy.exc import SQLAlchemyError

from sekimap.accounts.sessions import find_session_user
from sekimap.database import db
from sekimap.models import User
from sekimap.sync.signals import records_changed

# A device sends nothing but its token.
MAX_MESSAGE_BYTES = 4096


def get_room(user_id: str, session_generation: int) -> str:
    return f"{user_id}/{session_generation}"


def find_token_user(token: str) -> User | None:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    return find_session_user(claims) if claims["type"] == "access" else None


def accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    user = find_token_user(token) if isinstance(token, str) and token.isascii() else None
    if user:
        join_room(get_room(user.id, user.session_generation))
    return user is not None


def notify_rooms(rooms: list[str]) -> None:
    # Socket.IO would send an event without rooms to every socket.
    if rooms:
        socketio: SocketIO = current_app.extensions["socketio"]
        # A thread publishes, so that an unresponsive Redis cannot delay the response.
        socketio.start_background_task(socketio.emit, "changed", to=rooms)


def notify_users(*conditions: ColumnElement[bool]) -> None:
    """Notifies the matching active users. It runs after a commit, so it never raises."""
    query = select(User.id, User.session_generation).where(User.is_active, *conditions)
    try:
        rows = db.session.execute(query).all()
    except SQLAlchemyError as error:
        db.session.rollback()
        current_app.logger.warning("Cannot send live updates: %s", type(error).__name__)
        return
    notify_rooms([get_room(user_id, session_generation) for user_id, session_generation in rows])


@records_changed.connect
def notify_readers(
    _sender: None, owner_company_id: str, partner_company_ids: Collection[str]
) -> None:
    notify_users(User.company_id.in_([owner_company_id, *partner_company_ids]))


def init_live_updates(app: Flask) -> None:
    socketio = SocketIO(
        app,
        message_queue=app.config["SOCKETIO_MESSAGE_QUEUE"],
        async_mode="threading",
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # The credential is a token, never a cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", accept_connection)
