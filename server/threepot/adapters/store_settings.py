"""The stores' settings. Credential files are parsed here, so a malformed one stops start-up."""

from pathlib import Path
from typing import Annotated

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509 import load_der_x509_certificate
from pydantic import AfterValidator, BaseModel, FilePath

from threepot.settings import SettingsGroup

DEFAULT_APP_ID = "app.threepot.mobile"


class ServiceAccount(BaseModel):
    client_email: str
    private_key: str
    token_uri: str


def validate_private_key(path: Path) -> Path:
    load_pem_private_key(path.read_bytes(), password=None)
    return path


def validate_certificate(path: Path) -> Path:
    load_der_x509_certificate(path.read_bytes())
    return path


def validate_service_account(path: Path) -> Path:
    ServiceAccount.model_validate_json(path.read_bytes())
    return path


class AppStoreSettings(SettingsGroup):
    app_store_bundle_id: str = DEFAULT_APP_ID
    app_store_app_apple_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_file: Annotated[FilePath, AfterValidator(validate_private_key)]
    app_store_root_certificate_file: Annotated[FilePath, AfterValidator(validate_certificate)]


class GooglePlaySettings(SettingsGroup):
    google_play_package_name: str = DEFAULT_APP_ID
    google_play_service_account_file: Annotated[FilePath, AfterValidator(validate_service_account)]
