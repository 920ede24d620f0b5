"""Reduces a Pydantic schema to the JSON Schema subset that all chat-completions servers accept."""

from functools import cache
from typing import Any

from pydantic import BaseModel

JsonSchema = dict[str, Any]

# Some servers reject these keywords, so the model reads them in `description` instead.
BOUND_KEYWORDS = ["minimum", "maximum", "maxLength", "minItems", "maxItems"]


@cache
def build_portable_schema(model_class: type[BaseModel]) -> JsonSchema:
    schema = model_class.model_json_schema()
    return convert_node(schema, schema.get("$defs", {}))


def convert_node(node: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    if "$ref" in node:
        return convert_node(definitions[node["$ref"].removeprefix("#/$defs/")], definitions)
    if "anyOf" in node:
        value_node, _null_node = node["anyOf"]  # `T | None` is the only supported union.
        converted = convert_node(value_node, definitions)
        return converted | {"type": [converted["type"], "null"]} | describe_node(value_node | node)

    converted = {"type": node["type"]} | describe_node(node)
    if "enum" in node:
        converted["enum"] = node["enum"]
    if "items" in node:
        converted["items"] = convert_node(node["items"], definitions)
    if "properties" in node:
        converted["properties"] = {
            name: convert_node(child, definitions) for name, child in node["properties"].items()
        }
        converted["required"] = list(node["properties"])
        converted["additionalProperties"] = False
    return converted


def describe_node(node: JsonSchema) -> JsonSchema:
    bounds = [f"{keyword}: {node[keyword]}." for keyword in BOUND_KEYWORDS if keyword in node]
    description = " ".join([node.get("description", ""), *bounds]).strip()
    return {"description": description} if description else {}
