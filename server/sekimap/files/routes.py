import re
from typing import Annotated, Any

from flask import Response, send_file
from flask_openapi3.models.file import FileStorage
from pydantic import Field

from sekimap.accounts.sessions import get_current_user
from sekimap.blueprints import create_authenticated_blueprint
from sekimap.database import db
from sekimap.errors import ApiError, ErrorCode
from sekimap.files.access import authorize_upload, find_readable_file, reserve_file_key
from sekimap.files.storage import get_file_path, publish_file, stage_file
from sekimap.limits import MAX_FILE_BYTES, MAX_NAME_LENGTH
from sekimap.schemas import Id, RequestSchema, ResponseSchema
from sekimap.sync.revisions import lock_company_as

blueprint = create_authenticated_blueprint("files")

# Uploaded bytes are never served under a type that a browser would render or run.
BINARY_MIME_TYPE = "application/octet-stream"
BINARY_RESPONSE = {
    "content": {BINARY_MIME_TYPE: {"schema": {"type": "string", "format": "binary"}}}
}


class UploadForm(RequestSchema):
    file_key: Id
    project_id: Id
    sha256: Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]
    file: FileStorage


class UploadResponse(ResponseSchema):
    file_key: Id


class FilePath(RequestSchema):
    file_key: Id


@blueprint.post("/files", responses={200: UploadResponse})
def upload_file(form: UploadForm) -> dict[str, Any]:
    """Stores a file after verifying its SHA-256. An upload can be repeated."""
    if isinstance(form.file, str):
        raise ApiError(ErrorCode.INVALID, {"file": "must be a file part with a filename"})
    user = get_current_user()
    authorize_upload(user, form.project_id)

    with stage_file(form.file.stream) as staged_file:
        if staged_file.size_bytes > MAX_FILE_BYTES:
            raise ApiError(ErrorCode.FILE_TOO_LARGE)
        if staged_file.sha256 != form.sha256:
            raise ApiError(ErrorCode.CHECKSUM_MISMATCH)

        # The lock is taken after the slow copy, so access is checked again.
        lock_company_as(user)
        authorize_upload(user, form.project_id)
        stored_file = reserve_file_key(user, form.project_id, form.file_key)
        if stored_file.sha256 is None:
            stored_file.sha256 = form.sha256
            stored_file.file_name = sanitize_file_name(form.file.filename or "") or form.file_key
        elif stored_file.sha256 != form.sha256:
            raise ApiError(ErrorCode.FILE_CONFLICT)
        publish_file(staged_file, form.project_id, form.file_key)
        db.session.commit()
    return UploadResponse(file_key=form.file_key).model_dump()


@blueprint.get("/files/<fileKey>", responses={200: BINARY_RESPONSE})
def download_file(path: FilePath) -> Response:
    """Returns the file as an attachment with its original name."""
    stored_file = find_readable_file(get_current_user(), path.file_key)
    if stored_file is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    file_path = get_file_path(stored_file.project_id, stored_file.id)
    if not file_path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND)

    response = send_file(
        file_path, BINARY_MIME_TYPE, as_attachment=True, download_name=stored_file.file_name
    )
    response.headers["Cache-Control"] = "private, no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def sanitize_file_name(file_name: str) -> str:
    """Drops the characters that cannot appear in a header. The name is never used as a path."""
    return re.sub(r"[\x00-\x1f\x7f]", "", file_name)[:MAX_NAME_LENGTH]
