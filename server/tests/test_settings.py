import pytest
from dotenv import dotenv_values

from dev.deployment.processes import SERVER_DIRECTORY
from threepot.adapters.store_settings import AppStoreSettings, GooglePlaySettings
from threepot.production import ProductionSettings
from threepot.settings import RedisSettings, Settings, load_settings

SETTING_NAMES = {
    name.upper()
    for settings_class in [ProductionSettings, AppStoreSettings, GooglePlaySettings]
    for name in settings_class.model_fields
}


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", "postgresql:///threepot")
    monkeypatch.setenv("JWT_SECRET", "s" * 32)


@pytest.mark.parametrize(
    ("settings_class", "name", "value"),
    [
        (Settings, "JWT_SECRET", "short-secret"),
        (Settings, "DATABASE_URL", "mysql://user:secret@database/threepot"),
        (RedisSettings, "REDIS_URL", ":secret@redis:6379"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, settings_class, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exception_info:
        load_settings(settings_class)

    assert "secret" not in str(exception_info.value)


def test_empty_setting_counts_as_missing(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "")

    with pytest.raises(SystemExit, match="JWT_SECRET: Field required"):
        load_settings(Settings)


def test_postgres_scheme_is_accepted(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres:///threepot")

    assert load_settings(Settings).database_url.get_secret_value() == "postgresql:///threepot"


def test_cors_origins_are_split_at_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example")

    assert load_settings(Settings).cors_origins == ["https://a.example", "https://b.example"]


def test_example_file_lists_every_setting():
    assert set(dotenv_values(SERVER_DIRECTORY / ".env.example")) == SETTING_NAMES
