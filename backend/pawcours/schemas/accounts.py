from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, StringConstraints
from pydantic.json_schema import SkipJsonSchema

from pawcours.schemas.base import ApiModel, Text, Timestamp
from pawcours.schemas.enums import Language, Units

# The HTML standard's definition of a valid address, which the app's forms also use.
DOMAIN_LABEL_PATTERN = r"[a-zA-Z0-9](?:[a-zA-Z0-9-]{0,61}[a-zA-Z0-9])?"
LOCAL_PART_PATTERN = r"[a-zA-Z0-9.!#$%&'*+/=?^_`{|}~-]+"
EMAIL_PATTERN = rf"^{LOCAL_PART_PATTERN}@{DOMAIN_LABEL_PATTERN}(?:\.{DOMAIN_LABEL_PATTERN})*$"

Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, max_length=254, pattern=EMAIL_PATTERN),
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
