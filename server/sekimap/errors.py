"""The catalogue of coded errors. The app words each error for its user from the code."""

from enum import Enum

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from sekimap.limits import MAX_FILE_BYTES, MAX_JSON_BYTES, MAX_PROJECT_PART_COUNT

MAX_FIELD_ERROR_COUNT = 50
MAX_FIELD_NAME_LENGTH = 64


class ErrorCode(Enum):
    """An HTTP status and a message. The code on the wire is the member's name in lower case."""

    BAD_REQUEST = 400, "The request is malformed."
    INVALID_CREDENTIALS = 401, "email or password is incorrect."
    TOKEN_EXPIRED = 401, "The bearer token has expired."
    UNAUTHENTICATED = 401, "The bearer token is missing, invalid or revoked."
    FORBIDDEN = 403, "The caller may not perform this operation."
    NOT_FOUND = 404, "The resource does not exist."
    METHOD_NOT_ALLOWED = 405, "The route does not support this method."
    FILE_CONFLICT = 409, "fileKey is already stored with another sha256."
    EMAIL_TAKEN = 409, "email belongs to an existing user."
    ALREADY_INVITED = 409, "email has an open invitation."
    PARTNER_NAME_TAKEN = 409, "name belongs to another partner company."
    LAST_ADMIN = 409, "The company's last admin cannot be removed or demoted."
    EPOCH_MISMATCH = 410, "The cursor predates a restore from backup; pull without a cursor."
    FILE_TOO_LARGE = 413, f"file exceeds the limit of {MAX_FILE_BYTES} bytes."
    REQUEST_TOO_LARGE = 413, f"The request body exceeds the limit of {MAX_JSON_BYTES} bytes."
    INVALID = 422, "One or more fields are invalid."
    CHECKSUM_MISMATCH = 422, "sha256 does not match the received bytes."
    INVALID_CODE = 422, "code is unknown, used or expired."
    WRONG_PASSWORD = 422, "currentPassword is incorrect."
    RATE_LIMITED = 429, "The rate limit is exceeded; retry later."
    INTERNAL_ERROR = 500, "The server failed to process the request."
    UNAVAILABLE = 503, "The database is unavailable; retry later."
    STORAGE_FULL = 507, "The file storage volume is full."

    # These occur only in the result of a pushed change.
    VERSION_CONFLICT = 409, "baseVersion differs from the stored version."
    ALREADY_EXISTS = 409, "A record with this entityId already exists."
    RECORD_DELETED = 409, "The record is deleted."
    PARENT_DELETED = 409, "A record that this record belongs to is deleted."
    UNSEEN_CHILDREN = 409, "The record has children that childIds does not list."
    INVALID_REFERENCE = 422, "An id does not belong to this company and project."
    PARENT_REFUSED = 422, "The create of a referenced record was refused in this push."
    CLIENT_IN_USE = 422, "A project refers to this client."
    LIMIT_EXCEEDED = 422, f"A project holds at most {MAX_PROJECT_PART_COUNT} parts."

    def __init__(self, status: int, message: str) -> None:
        self.status = status
        self.message = message


class ApiError(Exception):
    """Raised to answer a request, or one change of a push, with a coded error.

    `fields` maps wire field names to messages. `details` adds keys to the error object.
    """

    def __init__(
        self,
        code: ErrorCode,
        fields: dict[str, str] | None = None,
        details: dict[str, object] | None = None,
    ) -> None:
        super().__init__(code.message)
        self.code = code
        self.fields = fields
        self.details = details or {}

    def to_json(self) -> dict[str, object]:
        body: dict[str, object] = {"code": self.code.name.lower(), "message": self.code.message}
        if self.fields:
            body["fields"] = self.fields
        return body | self.details


def convert_validation_error(error: ValidationError) -> ApiError:
    fields: dict[str, str] = {}
    for item in error.errors(include_input=False, include_url=False)[:MAX_FIELD_ERROR_COUNT]:
        name = str(item["loc"][0]) if item["loc"] else "body"
        # Pydantic locates the error of an omitted field by its snake_case name.
        if item["type"] != "extra_forbidden":
            name = to_camel(name)
        # An unknown field's name is client input, and PostgreSQL cannot store NUL.
        escaped_name = name[:MAX_FIELD_NAME_LENGTH].encode("unicode_escape").decode()
        fields.setdefault(escaped_name, item["msg"])
    return ApiError(ErrorCode.INVALID, fields)
