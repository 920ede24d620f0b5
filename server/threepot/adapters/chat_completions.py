"""A client for any server that speaks the OpenAI-compatible chat-completions protocol."""

from typing import Any

from pydantic import Field, HttpUrl, Json, SecretStr

from threepot.adapters.chat_prompts import Prompt, build_system_content, build_user_content
from threepot.adapters.chat_response import OutputT, parse_chat_response
from threepot.adapters.chat_transport import post_with_retries
from threepot.adapters.portable_schema import build_portable_schema
from threepot.settings import SettingsGroup


class AiSettings(SettingsGroup):
    ai_base_url: HttpUrl
    ai_api_key: SecretStr
    ai_recipe_model: str
    ai_vision_model: str
    # Request fields whose names differ between vendors, such as the token limit.
    ai_extra_body: Json[dict[str, Any]] = Field(default="{}", validate_default=True)


class ChatCompletionsClient:
    def __init__(self, settings: AiSettings) -> None:
        self._url = f"{str(settings.ai_base_url).rstrip('/')}/chat/completions"
        self._api_key = settings.ai_api_key
        self._extra_body = settings.ai_extra_body

    def request_output(self, model: str, prompt: Prompt[OutputT], deadline: float) -> OutputT:
        """Return the validated answer of `model` to `prompt`, or raise `ModelError`."""
        body = self._extra_body | build_request_body(model, prompt)
        response = post_with_retries(self._url, self._api_key.get_secret_value(), body, deadline)
        return parse_chat_response(response, prompt.output_class)


def build_request_body(model: str, prompt: Prompt[OutputT]) -> dict[str, Any]:
    schema = build_portable_schema(prompt.output_class)
    return {
        "model": model,
        "messages": [
            {"role": "system", "content": build_system_content(prompt.instructions, schema)},
            {"role": "user", "content": build_user_content(prompt.data, prompt.jpeg)},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": prompt.schema_name, "strict": True, "schema": schema},
        },
    }
