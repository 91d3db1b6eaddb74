from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from lovage.schemas import ApiModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

# EmailStr strips surrounding spaces.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class EmailInput(ApiModel):
    email: Email


class SignUpInput(EmailInput):
    password: NewPassword


class SignInInput(EmailInput):
    password: Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class ResetRequestInput(EmailInput):
    pass


class ResetConfirmInput(EmailInput):
    code: Annotated[str, StringConstraints(min_length=1, max_length=20)]
    password: NewPassword


class Account(ApiModel):
    id: UUID
    email: str
    created_at: datetime
    risk_time: str
    disclaimer_accepted_at: datetime | None = Field(description="Null until onboarding is done.")
    deletion_requested_at: datetime | None


class Session(ApiModel):
    token: str
    user: Account
