import operator

import pytest
from sqlalchemy import select

from tests.accounts import create_account
from tests.auth.client import count_concurrent_outcomes, request_code, sign_in_user
from tests.detection.client import post_photo
from tests.generations.client import generate_recipes
from tests.responses import get_error
from tests.subscriptions import subscribe_account
from tests.sync.client import push_changes
from tests.sync.records import create_record_per_collection
from threepot.extensions import db, socketio
from threepot.models import Base
from threepot.schemas.entitlement import Plan


@pytest.fixture
def fill_tables(app, purchase_verifiers):
    def fill_tables(account):
        request_code(account.client, account.email)
        subscribe_account(account, purchase_verifiers, Plan.HOME)
        records = create_record_per_collection(app, account.id)
        push_changes(account, **{name: [record] for name, record in records.items()})
        recipe_id = generate_recipes(account)[0]["id"]
        account.client.post(f"/recipes/{recipe_id}/reports", json={"reason": "other"})
        post_photo(account)

    return fill_tables


def load_rows_by_table(app):
    with app.app_context():
        return {
            table.name: db.session.execute(select(table).order_by(*table.primary_key)).all()
            for table in Base.metadata.sorted_tables
        }


def list_nonempty_tables(app):
    return {name for name, rows in load_rows_by_table(app).items() if rows}


def test_deletion_leaves_no_row_in_any_table(app, account, fill_tables):
    fill_tables(account)
    assert list_nonempty_tables(app) == set(Base.metadata.tables)

    account.client.delete("/account")

    assert list_nonempty_tables(app) == set()


def test_deletion_keeps_rows_of_other_user(app, other_account, fill_tables):
    fill_tables(other_account)
    expected_rows = load_rows_by_table(app)
    account = create_account(app, "cook@example.com")
    fill_tables(account)

    account.client.delete("/account")

    assert load_rows_by_table(app) == expected_rows


def test_other_session_gets_account_deleted(anonymous_client, mailer, account):
    token = sign_in_user(anonymous_client, mailer, account.email)["token"]

    anonymous_client.delete("/account", headers={"Authorization": f"Bearer {token}"})

    assert get_error(account.client.get("/sync")) == (401, "account_deleted")


def test_old_token_does_not_open_new_account_of_same_address(anonymous_client, mailer, account):
    account.client.delete("/account")

    sign_in_user(anonymous_client, mailer, account.email)

    assert get_error(account.client.get("/sync")) == (401, "account_deleted")


def test_deletion_notifies_connected_devices(app, account, monkeypatch):
    monkeypatch.setattr(socketio, "start_background_task", operator.call)
    socket = socketio.test_client(app, auth={"token": account.token})

    account.client.delete("/account")

    assert [event["args"] for event in socket.get_received()] == [[{"revision": 1}]]


def test_concurrent_deletions_succeed_once(account):
    outcomes = count_concurrent_outcomes(lambda: account.client.delete("/account"), 10)

    assert outcomes == {204: 1, "account_deleted": 9}
