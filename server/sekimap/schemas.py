"""Base classes and field types of the request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from sekimap.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH

ID_PATTERN = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"
DATE_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"
INSTANT_PATTERN = r"^[12][0-9]{3}-[0-9]{2}-[0-9]{2}T[0-9:.]{8,18}(Z|[+-][0-9:]{5,8})$"
# PostgreSQL rejects NUL in text and jsonb.
TEXT_PATTERN = r"^[^\x00]*$"
MAX_INTEGER = 2**31 - 1


def validate_not_blank(value: str) -> str:
    if not value.strip():
        raise ValueError("must not be blank")
    return value


def normalize_date(value: str) -> str:
    return date.fromisoformat(value).isoformat()


def normalize_instant(value: str) -> str:
    return datetime.fromisoformat(value).astimezone(UTC).isoformat()


# Ids, dates and instants stay strings, because rows travel to and from PostgreSQL as JSON.
Id = Annotated[str, Field(pattern=ID_PATTERN, json_schema_extra={"format": "uuid"})]
CalendarDate = Annotated[str, Field(pattern=DATE_PATTERN), AfterValidator(normalize_date)]
Instant = Annotated[str, Field(pattern=INSTANT_PATTERN), AfterValidator(normalize_instant)]
ShortText = Annotated[str, Field(max_length=MAX_NAME_LENGTH, pattern=TEXT_PATTERN)]
LongText = Annotated[str, Field(max_length=MAX_NOTE_LENGTH, pattern=TEXT_PATTERN)]
Name = Annotated[ShortText, AfterValidator(validate_not_blank)]


class RequestSchema(BaseModel):
    """camelCase on the wire, with no type coercion."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        strict=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ResponseSchema(BaseModel):
    """Built from snake_case arguments or a model's attributes; `model_dump()` gives camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class ErrorBody(ResponseSchema):
    code: str
    message: str
    fields: dict[str, str] | SkipJsonSchema[None] = None


class ErrorResponse(ResponseSchema):
    error: ErrorBody
