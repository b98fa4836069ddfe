import secrets
from pathlib import Path

from pydantic import Field, HttpUrl, SecretStr

from pawcours.settings import DATABASE_URL_PATTERN, ApiSettings

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/pawcours_dev"


class DevelopmentSettings(ApiSettings):
    database_url: str = Field(default=DEFAULT_DATABASE_URL, pattern=DATABASE_URL_PATTERN)
    public_base_url: HttpUrl = HttpUrl("http://localhost:8081")
    # A restart invalidates only access tokens, which the app renews with its refresh token.
    secret_key: SecretStr = SecretStr(secrets.token_hex(32))
    password_hash_rounds: int = 8
    rate_limit_per_address: int = 100_000
    rate_limit_per_account: int = 100_000

    # All interfaces, so that a phone on the same network reaches the API.
    api_host: str = "0.0.0.0"
    api_port: int = 8000
    mail_directory: Path | None = None
