"""Configuration, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, HttpUrl, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    jwt_secret_key: str = Field(min_length=32)
    media_directory: Path
    # Required in the environment. The dev entry and the tests pass None to run in one process.
    redis_url: str | None
    trusted_proxy_count: int = Field(default=1, ge=0)

    mail_server: str
    mail_default_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None

    # The base URL of an OpenAI-compatible API. Without it, users pick a plate's foods themselves.
    vision_model_url: HttpUrl | None = None
    vision_model_name: str | None = None

    @field_validator("vision_model_name")
    @classmethod
    def validate_vision_model_name(cls, name: str | None, info: ValidationInfo) -> str | None:
        if name is None and info.data.get("vision_model_url"):
            raise ValueError("required when VISION_MODEL_URL is set")
        return name
