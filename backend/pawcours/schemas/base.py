"""Base model and scalar types shared by all schemas."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
    )


def convert_to_utc(timestamp: datetime) -> datetime:
    try:
        return timestamp.astimezone(UTC)
    except OverflowError as error:
        raise ValueError(f"timestamp must be in years 1-9999 UTC, got {timestamp}") from error


def format_timestamp(timestamp: datetime) -> str:
    """Format like JavaScript's toISOString, so that string order equals time order."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# PostgreSQL cannot store NUL. pydantic rejects lone surrogates in any constrained string.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]

Identifier = Annotated[Text, StringConstraints(min_length=1, max_length=64)]
