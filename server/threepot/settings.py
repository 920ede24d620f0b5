"""Settings, read from environment variables and `.env`."""

from typing import Annotated, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class SettingsGroup(BaseSettings):
    """Base class of related settings. Each adapter declares its own group."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class Settings(SettingsGroup):
    """The settings that the application needs whichever adapters it receives."""

    database_url: SecretStr
    jwt_secret: SecretStr = Field(min_length=32)
    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: int = Field(default=0, ge=0)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


SettingsT = TypeVar("SettingsT", bound=SettingsGroup)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Load `settings_class`, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
        raise SystemExit("\n  ".join(["Invalid settings:", *lines])) from None
