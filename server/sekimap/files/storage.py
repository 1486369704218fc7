"""The storage volume, laid out as `<STORAGE_DIRECTORY>/projects/<project id>/<file key>`.

An upload stays in `<STORAGE_DIRECTORY>/staging` until it is verified.
"""

import hashlib
import os
import shutil
import time
import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO

from flask import current_app

MAX_STAGING_SECONDS = 60 * 60


@dataclass(frozen=True)
class StagedFile:
    path: Path
    size_bytes: int
    sha256: str


def get_storage_directory() -> Path:
    storage_directory: Path = current_app.config["STORAGE_DIRECTORY"]
    return storage_directory


def get_project_directory(project_id: str) -> Path:
    return get_storage_directory() / "projects" / project_id


def get_file_path(project_id: str, file_key: str) -> Path:
    return get_project_directory(project_id) / file_key


def remove_abandoned_files(staging_directory: Path) -> None:
    """Removes what a process left behind when it was killed during an upload."""
    for path in staging_directory.glob("*.tmp"):
        # Another process may publish or remove the file meanwhile.
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime > MAX_STAGING_SECONDS:
                path.unlink()


@contextmanager
def stage_file(stream: IO[bytes]) -> Iterator[StagedFile]:
    """Copies `stream` to a temporary name, which is removed unless `publish_file` renames it."""
    directory = get_storage_directory() / "staging"
    directory.mkdir(parents=True, exist_ok=True)
    remove_abandoned_files(directory)
    path = directory / f"{uuid.uuid4()}.tmp"
    try:
        with path.open("w+b") as file:
            shutil.copyfileobj(stream, file)
            file.flush()
            os.fsync(file.fileno())
            file.seek(0)
            sha256 = hashlib.file_digest(file, "sha256").hexdigest()
        yield StagedFile(path, path.stat().st_size, sha256)
    finally:
        path.unlink(missing_ok=True)


def publish_file(staged_file: StagedFile, project_id: str, file_key: str) -> None:
    get_project_directory(project_id).mkdir(parents=True, exist_ok=True)
    path = staged_file.path.replace(get_file_path(project_id, file_key))
    # The rename is durable only after its directory is synced.
    directory_descriptor = os.open(path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


def remove_project_files(project_id: str) -> None:
    directory = get_project_directory(project_id)
    if directory.exists():
        shutil.rmtree(directory)
