import pytest

from dev.loopback_server import serve_on_loopback
from tests.detection.client import post_photo
from tests.fakes.chat_server import FakeChatServer
from tests.generations.client import post_generation


@pytest.fixture
def chat_server():
    return FakeChatServer()


@pytest.fixture
def ai_base_url(chat_server, monkeypatch):
    for name in ["AI_API_KEY", "AI_RECIPE_MODEL", "AI_VISION_MODEL"]:
        monkeypatch.setenv(name, name.lower())
    with serve_on_loopback(chat_server) as base_url:
        yield base_url


@pytest.mark.parametrize(
    ("send_request", "expected_model"),
    [(post_generation, "ai_recipe_model"), (post_photo, "ai_vision_model")],
)
def test_ai_base_url_selects_real_adapter(sign_in_login, chat_server, send_request, expected_model):
    send_request(sign_in_login("stocked@example.com"))

    assert {request.json["model"] for request in chat_server.requests} == {expected_model}
