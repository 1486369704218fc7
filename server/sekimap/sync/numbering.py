"""The numbers that the server assigns: colliding part numbers and report file versions."""

from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import func, select

from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.limits import MAX_PROJECT_PART_COUNT, MAX_PROPOSED_PART_NUMBER
from sekimap.models import Part, ReportFile
from sekimap.sync.rows import Row
from sekimap.sync.schemas import Change


@dataclass
class ProjectParts:
    # Includes the numbers of deleted parts, which are never reused.
    used_numbers: set[int]
    highest_number: int
    live_count: int


class PartNumbering:
    """Tracks the part numbers and the part count of each project during one push."""

    def __init__(self, changes: list[Change]) -> None:
        self._parts_by_project: dict[str, ProjectParts] = {}
        self._proposals: dict[str, list[int]] = defaultdict(list)
        for change in changes:
            project_id, number = change.payload.get("projectId"), change.payload.get("partNumber")
            is_proposal = isinstance(number, int) and number <= MAX_PROPOSED_PART_NUMBER
            if is_proposal and isinstance(project_id, str):
                self._proposals[project_id].append(change.payload["partNumber"])

    def add(self, part: Row) -> int:
        """Returns the proposed number, or the next above the project's and the push's."""
        number: int = part["part_number"]
        if number > MAX_PROPOSED_PART_NUMBER:
            message = f"must be at most {MAX_PROPOSED_PART_NUMBER}"
            raise ApiError(ErrorCode.INVALID, {"partNumber": message})
        self.restore(part)
        parts = self._get_parts(part["project_id"])
        if number in parts.used_numbers:
            parts.highest_number += 1
            number = parts.highest_number
        parts.used_numbers.add(number)
        return number

    def restore(self, part: Row) -> None:
        parts = self._get_parts(part["project_id"])
        if parts.live_count >= MAX_PROJECT_PART_COUNT:
            raise ApiError(ErrorCode.LIMIT_EXCEEDED)
        parts.live_count += 1

    def remove(self, part: Row) -> None:
        self._get_parts(part["project_id"]).live_count -= 1

    def _get_parts(self, project_id: str) -> ProjectParts:
        if project_id not in self._parts_by_project:
            numbers, live_count = db.session.execute(
                select(
                    func.array_agg(Part.part_number), func.count().filter(~Part.is_deleted)
                ).where(Part.project_id == project_id)
            ).one()
            used_numbers = set(numbers or [])
            highest_number = max([0, *self._proposals[project_id], *used_numbers])
            self._parts_by_project[project_id] = ProjectParts(
                used_numbers, highest_number, live_count
            )
        return self._parts_by_project[project_id]


class ReportFileNumbering:
    """Counts the files of each name in a project during one push."""

    def __init__(self) -> None:
        self._versions: dict[tuple[str, str], int] = {}

    def add(self, report_file: Row) -> int:
        project_id, file_name = key = report_file["project_id"], report_file["file_name"]
        if key not in self._versions:
            self._versions[key] = db.session.execute(
                select(func.coalesce(func.max(ReportFile.version), 0)).where(
                    ReportFile.project_id == project_id, ReportFile.file_name == file_name
                )
            ).scalar_one()
        self._versions[key] += 1
        return self._versions[key]
