"""Runs the application with its real model adapters, against a fake server on loopback."""

import pytest

from dev.loopback_server import serve_on_loopback
from tests.fakes.chat_server import FakeChatServer
from threepot.adapters import chat_transport
from threepot.adapters.chat_completions import AiSettings, ChatCompletionsClient
from threepot.adapters.chat_ingredient_detector import ChatIngredientDetector
from threepot.adapters.chat_recipe_generator import ChatRecipeGenerator


@pytest.fixture(autouse=True)
def remove_default_retry_delay(monkeypatch):
    monkeypatch.setattr(chat_transport, "DEFAULT_RETRY_DELAY_SECONDS", 0)


@pytest.fixture
def chat_server():
    return FakeChatServer()


@pytest.fixture
def extra_body():
    return ""


@pytest.fixture
def chat_client(chat_server, extra_body, monkeypatch):
    with serve_on_loopback(chat_server) as base_url:
        monkeypatch.setenv("AI_BASE_URL", f"{base_url}/v1/")
        monkeypatch.setenv("AI_API_KEY", "test-key")
        monkeypatch.setenv("AI_RECIPE_MODEL", "recipe-model")
        monkeypatch.setenv("AI_VISION_MODEL", "vision-model")
        monkeypatch.setenv("AI_EXTRA_BODY", extra_body)
        yield ChatCompletionsClient(AiSettings(_env_file=None))


@pytest.fixture
def recipe_generator(chat_client):
    return ChatRecipeGenerator(chat_client, "recipe-model")


@pytest.fixture
def ingredient_detector(chat_client):
    return ChatIngredientDetector(chat_client, "vision-model")
