import operator
from uuid import uuid4

import pytest

from tests.sync.client import push_changes
from tests.sync.records import create_pantry_item, create_profile
from threepot.extensions import socketio


@pytest.fixture(autouse=True)
def run_background_tasks_inline(monkeypatch):
    monkeypatch.setattr(socketio, "start_background_task", operator.call)


@pytest.fixture
def socket(app, account):
    return socketio.test_client(app, auth={"token": account.token})


def get_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


def test_push_emits_latest_revision_once(account, socket):
    push_changes(account, pantryItems=[create_pantry_item(), create_pantry_item()])

    assert get_events(socket) == [("records_changed", {"revision": 2})]


def test_push_of_other_user_emits_nothing(other_account, socket):
    push_changes(other_account, pantryItems=[create_pantry_item()])

    assert get_events(socket) == []


@pytest.mark.parametrize("profiles", [[], [create_profile(uuid4())]], ids=["empty", "rejected"])
def test_push_that_stores_nothing_emits_nothing(account, socket, profiles):
    push_changes(account, profiles=profiles)

    assert get_events(socket) == []


@pytest.mark.parametrize(
    "auth",
    [None, {}, ["token"], {"token": 1}, {"token": "invalid"}, {"token": "\ud800"}],
    ids=ascii,
)
def test_connection_without_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_connection_with_revoked_token_is_refused(app, account):
    account.client.delete("/auth/session")

    assert not socketio.test_client(app, auth={"token": account.token}).is_connected()


def test_long_polling_is_refused(anonymous_client):
    assert anonymous_client.get("/socket.io/?EIO=4&transport=polling").status_code == 400
