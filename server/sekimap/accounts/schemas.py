from typing import Annotated

from pydantic import AfterValidator, Field

from sekimap.enums import CompanyType, Role
from sekimap.schemas import TEXT_PATTERN, Id, Name, RequestSchema, ResponseSchema

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200
MAX_EMAIL_LENGTH = 254
# The characters that HTML allows in an address. A display name such as `x<y@z.example>` fails.
EMAIL_PATTERN = r"^\s*[A-Za-z0-9.!#$%&'*+/=?^_`{|}~-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+\s*$"


def normalize_email(email: str) -> str:
    return email.strip().lower()


Email = Annotated[
    str, Field(max_length=MAX_EMAIL_LENGTH, pattern=EMAIL_PATTERN), AfterValidator(normalize_email)
]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class CompanyRecord(ResponseSchema):
    id: Id
    name: str
    type: CompanyType
    parent_company_id: Id | None


class UserRecord(ResponseSchema):
    id: Id
    company_id: Id
    role: Role
    display_name: str
    qualification_no: str | None
    email: str | None
    is_active: bool


class NewCompany(RequestSchema):
    name: Name
    admin_name: Name
    email: Email
    password: NewPassword


class LoginRequest(RequestSchema):
    email: Annotated[str, Field(max_length=MAX_EMAIL_LENGTH, pattern=TEXT_PATTERN)]
    password: Password


class TokenPair(ResponseSchema):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    user: UserRecord
