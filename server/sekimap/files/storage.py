"""The storage volume, laid out as `<STORAGE_DIRECTORY>/projects/<project id>/<file key>`."""

import hashlib
import os
import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import IO

from flask import current_app


@dataclass(frozen=True)
class StagedFile:
    path: Path
    size_bytes: int
    sha256: str


def get_project_directory(project_id: str) -> Path:
    storage_directory: Path = current_app.config["STORAGE_DIRECTORY"]
    return storage_directory / "projects" / project_id


def get_file_path(project_id: str, file_key: str) -> Path:
    return get_project_directory(project_id) / file_key


@contextmanager
def stage_file(stream: IO[bytes], project_id: str) -> Iterator[StagedFile]:
    """Copies `stream` to a temporary name, which is removed unless `publish_file` renames it."""
    directory = get_project_directory(project_id)
    directory.mkdir(parents=True, exist_ok=True)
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
