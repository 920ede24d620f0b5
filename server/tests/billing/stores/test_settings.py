import pytest

from threepot.adapters.store_verifiers import create_purchase_verifiers
from threepot.schemas.entitlement import Store


@pytest.mark.parametrize("stores", [[], [Store.APP_STORE], [Store.GOOGLE_PLAY], list(Store)])
def test_verifier_is_created_for_each_configured_store(
    set_variables, app_store_variables, google_play_variables, stores
):
    variables = {Store.APP_STORE: app_store_variables, Store.GOOGLE_PLAY: google_play_variables}
    for store in stores:
        set_variables(variables[store])

    assert list(create_purchase_verifiers()) == stores


def test_empty_and_unrelated_dotenv_variables_configure_no_store(set_variables, tmp_path):
    (tmp_path / ".env").write_text("APP_STORE_KEY_ID=\nSMTP_HOST=localhost\n")

    assert create_purchase_verifiers() == {}


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"APP_STORE_KEY_ID": "2X9R4HXF34"}, "APP_STORE_ISSUER_ID"),
        ({"GOOGLE_PLAY_PACKAGE_NAME": "com.example.app"}, "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"),
        ({"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": "missing.json"}, "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"),
    ],
)
def test_incomplete_group_exits_and_names_variable(set_variables, variables, expected_name):
    set_variables(variables)

    with pytest.raises(SystemExit, match=expected_name):
        create_purchase_verifiers()


@pytest.mark.parametrize(
    "name",
    [
        "APP_STORE_PRIVATE_KEY_FILE",
        "APP_STORE_ROOT_CERTIFICATE_FILE",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE",
    ],
)
def test_malformed_file_exits_and_names_variable(
    set_variables, app_store_variables, google_play_variables, name
):
    variables = app_store_variables | google_play_variables
    variables[name].write_text("malformed")
    set_variables(variables)

    with pytest.raises(SystemExit, match=name):
        create_purchase_verifiers()
