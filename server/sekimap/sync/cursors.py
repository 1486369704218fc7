"""The opaque pull cursor, `<epoch>.<revision>`."""

from dataclasses import dataclass

from sqlalchemy import func, select, true, update

from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.models import RevisionCounter, SyncEpoch

CURSOR_PATTERN = r"^([0-9a-f-]{36}\.[0-9]{1,18})?$"


@dataclass(frozen=True)
class Cursor:
    epoch: str
    revision: int

    def __str__(self) -> str:
        return f"{self.epoch}.{self.revision}"


def get_latest_cursor(owner_company_id: str) -> Cursor:
    epoch, revision = db.session.execute(
        select(SyncEpoch.epoch, RevisionCounter.revision)
        .join_from(SyncEpoch, RevisionCounter, true())
        .where(RevisionCounter.owner_company_id == owner_company_id)
    ).one()
    return Cursor(epoch, revision)


def resolve_cursor(cursor_text: str | None, latest_cursor: Cursor) -> int:
    """Returns the revision that the device has reached, or 0 when it has no cursor."""
    if not cursor_text:
        return 0
    epoch, revision = cursor_text.split(".")
    # A revision beyond the counter also means a restore, even before the epoch is advanced.
    if epoch != latest_cursor.epoch or int(revision) > latest_cursor.revision:
        raise ApiError(ErrorCode.EPOCH_MISMATCH)
    return int(revision)


def advance_epoch() -> None:
    db.session.execute(update(SyncEpoch).values(epoch=func.gen_random_uuid()))
