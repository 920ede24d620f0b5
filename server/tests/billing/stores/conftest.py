"""Generated credentials, and the real adapters connected to loopback fakes of the stores."""

import json

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.loopback_server import serve_on_loopback
from tests.billing.stores.certificates import SigningChain, encode_private_key, generate_p256_key
from tests.billing.stores.fake_app_store import APP_APPLE_ID, ISSUER_ID, KEY_ID, FakeAppStore
from tests.billing.stores.fake_google_play import CLIENT_EMAIL, FakeGooglePlay
from threepot.adapters.app_store import AppStoreVerifier
from threepot.adapters.google_play import GooglePlayVerifier
from threepot.adapters.store_settings import AppStoreSettings, GooglePlaySettings


@pytest.fixture
def set_variables(monkeypatch, tmp_path):
    """Hide the developer's own store settings, and return a function that sets others."""
    monkeypatch.chdir(tmp_path)
    for name in AppStoreSettings.model_fields | GooglePlaySettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)

    def set_all(variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))

    return set_all


@pytest.fixture
def signing_chain():
    return SigningChain()


@pytest.fixture
def app_store_key():
    return generate_p256_key()


@pytest.fixture
def production(signing_chain, app_store_key):
    return FakeAppStore("Production", signing_chain, app_store_key.public_key())


@pytest.fixture
def sandbox(signing_chain, app_store_key):
    return FakeAppStore("Sandbox", signing_chain, app_store_key.public_key())


@pytest.fixture
def app_store_variables(tmp_path, signing_chain, app_store_key):
    key_file, certificate_file = tmp_path / "key.p8", tmp_path / "root.cer"
    key_file.write_text(encode_private_key(app_store_key))
    certificate_file.write_bytes(signing_chain.root_certificate)
    return {
        "APP_STORE_APP_APPLE_ID": APP_APPLE_ID,
        "APP_STORE_ISSUER_ID": ISSUER_ID,
        "APP_STORE_KEY_ID": KEY_ID,
        "APP_STORE_PRIVATE_KEY_FILE": key_file,
        "APP_STORE_ROOT_CERTIFICATE_FILE": certificate_file,
    }


def set_base_url(client, base_url):
    """Apple's library has no public option. If it renames the attribute, fail before a request."""
    assert hasattr(client, "_base_url")
    client._base_url = base_url


@pytest.fixture
def app_store_verifier(set_variables, app_store_variables, production, sandbox):
    set_variables(app_store_variables)
    verifier = AppStoreVerifier(AppStoreSettings())
    with (
        serve_on_loopback(production.app) as production_url,
        serve_on_loopback(sandbox.app) as sandbox_url,
    ):
        set_base_url(verifier.production.client, production_url)
        set_base_url(verifier.sandbox.client, sandbox_url)
        yield verifier


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def google_play(service_account_key):
    return FakeGooglePlay(service_account_key.public_key())


@pytest.fixture
def google_play_url(google_play):
    with serve_on_loopback(google_play.app) as base_url:
        yield base_url


@pytest.fixture
def google_play_variables(tmp_path, service_account_key, google_play_url):
    service_account = {
        "type": "service_account",
        "client_email": CLIENT_EMAIL,
        "private_key": encode_private_key(service_account_key),
        "token_uri": f"{google_play_url}/token",
    }
    service_account_file = tmp_path / "service-account.json"
    service_account_file.write_text(json.dumps(service_account))
    return {"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": service_account_file}


@pytest.fixture
def google_play_verifier(set_variables, google_play_variables, google_play_url):
    set_variables(google_play_variables)
    return GooglePlayVerifier(GooglePlaySettings(), google_play_url)
