"""Prompts: fixed instructions from text files, and the request as JSON data apart from them."""

import json
from base64 import b64encode
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Generic

from threepot.adapters.chat_response import OutputT
from threepot.adapters.portable_schema import JsonSchema
from threepot.schemas.locale import ENGLISH_LOCALE, Language

PROMPTS_DIRECTORY = Path(__file__).parent.parent / "prompts"


@dataclass(frozen=True)
class Prompt(Generic[OutputT]):
    schema_name: str
    output_class: type[OutputT]
    # Never contains user text.
    instructions: str
    data: dict[str, Any]
    jpeg: bytes | None = None


def load_instructions(*file_names: str) -> str:
    return "\n".join((PROMPTS_DIRECTORY / name).read_text("utf-8") for name in file_names)


def describe_language(language: Language) -> dict[str, str]:
    # A model can misread a bare tag such as "ss" or "nr".
    return {"code": language, "name": ENGLISH_LOCALE.languages[language.replace("-", "_")]}


def encode_json(value: object) -> str:
    """Encode without padding or ASCII escapes, both of which cost tokens."""
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"))


def build_system_content(instructions: str, schema: JsonSchema) -> str:
    # Some servers enforce `response_format` without showing it to the model; others ignore it.
    return f"{instructions}\nAnswer with only a JSON object of this schema:\n{encode_json(schema)}"


def build_user_content(data: dict[str, Any], jpeg: bytes | None) -> str | list[dict[str, Any]]:
    if jpeg is None:
        return encode_json(data)
    image_url = f"data:image/jpeg;base64,{b64encode(jpeg).decode()}"
    return [
        {"type": "text", "text": encode_json(data)},
        {"type": "image_url", "image_url": {"url": image_url}},
    ]
