from typing import Annotated

from pydantic import StringConstraints

from pawcours.schemas.accounts import Email, NewPassword, Password, User
from pawcours.schemas.base import ApiModel, Text
from pawcours.schemas.enums import Language, Units

Token = Annotated[Text, StringConstraints(max_length=1024)]


class RegisterRequest(ApiModel):
    email: Email
    password: NewPassword
    units: Units
    language: Language


class LoginRequest(ApiModel):
    email: Email
    password: Password


class AuthResponse(ApiModel):
    token: str
    refresh_token: str
    user: User


class RefreshRequest(ApiModel):
    refresh_token: Token


class RefreshResponse(ApiModel):
    token: str
    user: User


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmRequest(ApiModel):
    token: Token
    password: NewPassword
