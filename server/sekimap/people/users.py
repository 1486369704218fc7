"""Changes to a user that end sessions. The caller holds the company's lock."""

from werkzeug.security import generate_password_hash

from sekimap.accounts.schemas import LoginResponse
from sekimap.accounts.sessions import start_session
from sekimap.database import db
from sekimap.live_updates import get_room, notify_rooms
from sekimap.models import User


def commit_and_end_sessions(user: User) -> None:
    """One last event makes each connected device pull, learn that its session ended, and close."""
    room = get_room(user.id, user.session_generation)
    user.session_generation += 1
    db.session.commit()
    notify_rooms([room])


def replace_password(user: User, password: str) -> LoginResponse:
    """Commits, and returns the only session that is valid afterwards."""
    user.password_hash = generate_password_hash(password)
    commit_and_end_sessions(user)
    return start_session(user)
