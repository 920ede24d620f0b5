"""Settings, read from environment variables and `.env`."""

from typing import Annotated, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class InvalidSettingsError(SystemExit):
    """Ends the process with its message and no traceback."""


def check_url_scheme(url: SecretStr, schemes: list[str]) -> None:
    prefixes = tuple(f"{scheme}://" for scheme in schemes)
    if not url.get_secret_value().startswith(prefixes):
        raise ValueError(f"URL must start with {' or '.join(prefixes)}")


class SettingsGroup(BaseSettings):
    """Base class of related settings. Each adapter declares its own group."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class Settings(SettingsGroup):
    """The settings that the application needs whichever adapters it receives."""

    database_url: SecretStr
    jwt_secret: SecretStr = Field(min_length=32)
    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: int = Field(default=0, ge=0)

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, url: SecretStr) -> SecretStr:
        """Accept `postgres://`, which hosting providers print and SQLAlchemy refuses."""
        check_url_scheme(url, ["postgresql", "postgres", "postgresql+psycopg"])
        return SecretStr(url.get_secret_value().replace("postgres://", "postgresql://", 1))

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


class RedisSettings(SettingsGroup):
    redis_url: SecretStr

    @field_validator("redis_url")
    @classmethod
    def check_redis_url(cls, url: SecretStr) -> SecretStr:
        check_url_scheme(url, ["redis", "rediss"])
        return url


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
        raise InvalidSettingsError("\n  ".join(["Invalid settings:", *lines])) from None
