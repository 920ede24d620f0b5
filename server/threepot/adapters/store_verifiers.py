"""Creates a `PurchaseVerifier` for each store that has settings."""

from pydantic import ValidationError

from threepot.adapters.app_store import AppStoreVerifier
from threepot.adapters.google_play import GooglePlayVerifier
from threepot.adapters.store_settings import AppStoreSettings, GooglePlaySettings
from threepot.ports.purchase_verifier import PurchaseVerifier
from threepot.schemas.entitlement import Store
from threepot.settings import SettingsT, load_settings


def create_purchase_verifiers() -> dict[Store, PurchaseVerifier]:
    verifiers: dict[Store, PurchaseVerifier] = {}
    if app_store_settings := load_optional_settings(AppStoreSettings):
        verifiers[Store.APP_STORE] = AppStoreVerifier(app_store_settings)
    if google_play_settings := load_optional_settings(GooglePlaySettings):
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(google_play_settings)
    return verifiers


def load_optional_settings(settings_class: type[SettingsT]) -> SettingsT | None:
    """Return None if no variable of the group is set. A partly set group stops start-up."""
    try:
        return settings_class()
    except ValidationError as error:
        # The input of a "missing" error is the dictionary of the variables that are set.
        is_unset = all(
            detail["type"] == "missing"
            and settings_class.model_fields.keys().isdisjoint(detail["input"])
            for detail in error.errors()
        )
    return None if is_unset else load_settings(settings_class)
