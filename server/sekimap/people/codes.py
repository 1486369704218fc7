"""One-time codes, such as `7K2M-Q9XD-41VB-HT8C-ZP3N`."""

import hashlib
import re
import secrets
from typing import TypeVar

from sqlalchemy import func, select

from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import MailedCode
from sekimap.rate_limits import RateLimit, get_client_address

# Crockford's base 32 omits the letters that resemble digits.
ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
RESEMBLING_LETTERS = str.maketrans("ILO", "110")
GROUP_COUNT = 5
GROUP_LENGTH = 4
CODE_ENTRY_LIMIT = RateLimit("code-entry", "20 per 15 minutes")

Row = TypeVar("Row", bound=MailedCode)


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_code(code: str) -> str:
    """A code has 100 random bits, so a fast hash without a salt protects it."""
    characters = re.sub(r"[^0-9A-Z]", "", code.upper()).translate(RESEMBLING_LETTERS)
    return hashlib.sha256(characters.encode()).hexdigest()


def build_code_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_CODE, {"code": "is unknown, used or expired"})


def get_row_by_code(model: type[Row], code: str) -> Row:
    query = select(model).where(model.code_hash == hash_code(code), model.expires_at > func.now())
    with CODE_ENTRY_LIMIT.count_failure(get_client_address()):
        row = db.session.scalar(query)
        if row is None:
            raise build_code_error()
    return row
