"""Configuration, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, Self

from fastapi import Depends, Request
from pydantic import Field, FilePath, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    # A validation error must not print the passwords in DATABASE_URL and SMTP_PASSWORD.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: PositiveInt = 10
    database_timeout_seconds: PositiveInt = 5

    changes_page_size: PositiveInt = 1000
    cleanup_interval_seconds: PositiveInt = 600

    rate_limit_window_seconds: PositiveInt = 900
    rate_limit_per_address: PositiveInt = 300
    rate_limit_per_email: PositiveInt = 10
    rate_limit_forgot_per_email: PositiveInt = 3

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_from: str | None = None
    smtp_ca_file: FilePath | None = None
    smtp_timeout_seconds: PositiveInt = 20

    @model_validator(mode="after")
    def require_sender(self) -> Self:
        if self.smtp_host and not self.smtp_from:
            raise ValueError("SMTP_FROM is required when SMTP_HOST is set")
        return self


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
