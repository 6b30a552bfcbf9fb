from contextlib import suppress
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from daypearl.field_types import WITHOUT_NUL, Instant
from daypearl.profile.schemas import TravelMode
from daypearl.schemas import ApiModel


def normalize_email(email: str) -> str:
    # In a mail header "=?" starts an encoded word, which would decode to a different address.
    if "=?" not in email:
        # The library's message is dropped because it quotes parts of the input.
        with suppress(EmailNotValidError):
            return validate_email(email, check_deliverability=False).normalized.lower()
    raise PydanticCustomError("email", "Input should be a valid email address")


EmailInput = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
PasswordInput = Annotated[str, StringConstraints(min_length=8, max_length=128), WITHOUT_NUL]


class Credentials(ApiModel):
    email: EmailInput
    password: PasswordInput


class ForgotPasswordRequest(ApiModel):
    email: EmailInput


class ResetPasswordRequest(ApiModel):
    email: EmailInput
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{8}$")]
    password: PasswordInput


class User(ApiModel):
    id: UUID
    email: str
    created_at: Instant
    home_time_zone: str
    travel_mode: TravelMode
    enabled_conditions: list[str]


class AuthResponse(ApiModel):
    token: str
    user: User
