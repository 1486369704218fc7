from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from sekimap.accounts.schemas import Email, NewPassword, Password
from sekimap.enums import DeliveryState, Language, Role
from sekimap.schemas import Id, Name, RequestSchema, ResponseSchema

Code = Annotated[str, Field(max_length=100)]


class InvitationPath(RequestSchema):
    invitation_id: Id


class UserPath(RequestSchema):
    user_id: Id


class CompanyPath(RequestSchema):
    company_id: Id


class NewInvitation(RequestSchema):
    email: Email
    role: Role
    company_id: Id
    language: Language = "en"


class InvitationRecord(ResponseSchema):
    id: Id
    email: str
    role: Role
    company_id: Id
    status: Literal[DeliveryState, "expired"]
    expires_at: AwareDatetime


class InvitationList(ResponseSchema):
    invitations: list[InvitationRecord]


class CodeRequest(RequestSchema):
    code: Code


class InvitationPreview(ResponseSchema):
    email: str
    role: Role
    company_name: str


class Profile(RequestSchema):
    display_name: Name
    qualification_no: Name | None = None


class InvitationAcceptance(Profile, CodeRequest):
    password: NewPassword


class PasswordResetRequest(RequestSchema):
    email: Email
    language: Language = "en"


class PasswordResetConfirmation(CodeRequest):
    password: NewPassword


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class RoleChange(RequestSchema):
    role: Literal["admin", "surveyor"]


class PartnerName(RequestSchema):
    name: Name
