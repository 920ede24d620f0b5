"""Extracts validated output from the body of a chat-completions response."""

from typing import TypeVar

from pydantic import BaseModel, JsonValue, ValidationError

from threepot.ports.model_error import ModelError
from threepot.schemas.errors import describe_validation_error

OutputT = TypeVar("OutputT", bound=BaseModel)

FAILED_FINISH_REASONS = {"length", "content_filter", "error", "abort", "repetition"}


class ContentPart(BaseModel):
    type: str
    text: str = ""


class Message(BaseModel):
    content: str | list[ContentPart] | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class ChatResponse(BaseModel):
    choices: list[Choice] = []
    # Some gateways report a failure with HTTP 200.
    error: JsonValue = None


def parse_chat_response(body: bytes, output_class: type[OutputT]) -> OutputT:
    message = get_complete_message(parse_json(body, ChatResponse))
    return parse_json(extract_json_object(get_message_text(message)), output_class)


def parse_json(document: str | bytes, model_class: type[OutputT]) -> OutputT:
    try:
        return model_class.model_validate_json(document)
    except ValidationError as error:
        # Not chained, because the cause quotes the document.
        raise ModelError(f"Invalid model output: {describe_validation_error(error)}") from None


def get_complete_message(response: ChatResponse) -> Message:
    if response.error:
        raise ModelError("The response has a top-level error")
    if not response.choices:
        raise ModelError("The response has no choices")
    choice = response.choices[0]
    if choice.message.refusal:
        raise ModelError("The response is a refusal")
    if choice.finish_reason in FAILED_FINISH_REASONS:
        raise ModelError(f"finish_reason is {choice.finish_reason}")
    return choice.message


def get_message_text(message: Message) -> str:
    if isinstance(message.content, list):
        return "".join(part.text for part in message.content if part.type == "text")
    # Some chat templates put the opening <think> tag in the prompt, so only its end is reliable.
    return (message.content or "").split("</think>", maxsplit=1)[-1]


def extract_json_object(text: str) -> str:
    """Drop the Markdown fence or prose that a server ignoring `response_format` lets through."""
    start_index, end_index = text.find("{"), text.rfind("}")
    if not 0 <= start_index < end_index:
        raise ModelError("content has no JSON object")
    return text[start_index : end_index + 1]
