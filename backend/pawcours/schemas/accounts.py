from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints
from pydantic.json_schema import SkipJsonSchema

from pawcours.mail.addresses import normalize_email
from pawcours.schemas.base import ApiModel, Text, Timestamp
from pawcours.schemas.enums import Language, Units

Email = Annotated[
    str,
    StringConstraints(max_length=254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
Password = Annotated[Text, StringConstraints(max_length=1024)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]


class User(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    units: Units
    language: Language
    created_at: Timestamp


class AccountUpdateRequest(ApiModel):
    units: Units | SkipJsonSchema[None] = None
    language: Language | SkipJsonSchema[None] = None


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class AccountDeletionRequest(ApiModel):
    password: Password
