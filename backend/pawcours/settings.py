"""Settings, read from environment variables of the same name in upper case."""

from email.utils import parseaddr
from typing import Literal, Self

from pydantic import (
    DirectoryPath,
    Field,
    HttpUrl,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

DATABASE_URL_PATTERN = r"^postgres(ql)?(\+psycopg)?://"


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print every value, secrets included.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=DATABASE_URL_PATTERN, repr=False)


class SiteSettings(DatabaseSettings):
    public_base_url: HttpUrl

    @field_validator("public_base_url")
    @classmethod
    def validate_origin(cls, url: HttpUrl) -> HttpUrl:
        if url.path != "/" or url.query or url.fragment:
            raise ValueError("PUBLIC_BASE_URL must have no path, query or fragment")
        return url

    def build_public_url(self, path: str) -> str:
        return str(self.public_base_url).rstrip("/") + path


class ApiSettings(SiteSettings):
    secret_key: SecretStr = Field(min_length=32)
    web_directory: DirectoryPath | None = None
    access_token_lifetime_seconds: PositiveInt = 900
    ping_interval_seconds: float = Field(default=25, gt=0)
    password_hash_rounds: int = Field(default=12, ge=4, le=31)
    rate_limit_per_address: PositiveInt = 200
    rate_limit_per_account: PositiveInt = 10


class BrokerSettings(EnvironmentSettings):
    redis_url: str = Field(default="redis://localhost:6379/0", repr=False)
    redis_key_prefix: str = "pawcours:"


class SmtpSettings(EnvironmentSettings):
    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = Field(default=None, repr=False)

    @field_validator("mail_from")
    @classmethod
    def validate_sender(cls, mail_from: str) -> str:
        if "@" not in parseaddr(mail_from)[1]:
            raise ValueError("MAIL_FROM must contain an email address")
        return mail_from

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self
