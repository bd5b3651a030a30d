from typing import Annotated

from pydantic import BeforeValidator, Field, StringConstraints

from planloom.accounts.schemas import Account, DisplayName, Email, TimeZone
from planloom.auth.mailed_codes import CODE_LENGTH
from planloom.schema import InputSchema, Schema

MAX_PASSWORD_LENGTH = 200


def remove_separators(value: object) -> object:
    return "".join(value.replace("-", " ").split()) if isinstance(value, str) else value


Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=8)]
Code = Annotated[
    str, Field(min_length=CODE_LENGTH, max_length=CODE_LENGTH), BeforeValidator(remove_separators)
]


class SignUpRequest(InputSchema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    time_zone: TimeZone = "UTC"


class SignInRequest(InputSchema):
    email: Email
    password: Password


class VerifyEmailRequest(InputSchema):
    code: Code


class CodeRequest(InputSchema):
    email: Email


class PasswordResetRequest(InputSchema):
    email: Email
    code: Code
    password: NewPassword


class PasswordChangeRequest(InputSchema):
    current_password: Password
    new_password: NewPassword


class SignInResponse(Schema):
    token: str
    user: Account
