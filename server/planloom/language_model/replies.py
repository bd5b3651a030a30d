"""The JSON schema that constrains a reply, and the parser that validates one."""

import json
import re
from typing import Any, TypeVar

from pydantic import ConfigDict, ValidationError

from planloom.language_model.errors import InvalidReplyError
from planloom.schema import InputSchema

MAX_REPORTED_ERROR_COUNT = 3

# llama.cpp, Ollama and vLLM all support these. Other constraints are checked after parsing.
PORTABLE_KEYWORDS = ("type", "enum", "required")


class ReplySchema(InputSchema):
    """The base of every reply model. Its JSON names are the attribute names."""

    model_config = ConfigDict(alias_generator=None)


Reply = TypeVar("Reply", bound=ReplySchema)


def build_json_schema(reply_type: type[ReplySchema]) -> dict[str, Any]:
    """Return the schema of reply_type with references inlined and only portable keywords."""
    root = reply_type.model_json_schema()

    def flatten_node(node: dict[str, Any]) -> dict[str, Any]:
        if "$ref" in node:
            node = root["$defs"][node["$ref"].rpartition("/")[2]]
        flat_node = {keyword: node[keyword] for keyword in PORTABLE_KEYWORDS if keyword in node}
        if "items" in node:
            flat_node["items"] = flatten_node(node["items"])
        if "properties" in node:
            flat_node["properties"] = {
                name: flatten_node(child) for name, child in node["properties"].items()
            }
            flat_node["additionalProperties"] = False
        return flat_node

    return flatten_node(root)


def parse_reply(content: str, reply_type: type[Reply]) -> Reply:
    """Parse the first JSON object after any reasoning. A surrounding code fence is ignored."""
    answer = _remove_reasoning(content)
    try:
        # strict=False accepts the literal line breaks that models copy into quotes.
        data, _ = json.JSONDecoder(strict=False).raw_decode(answer, answer.index("{"))
    except (ValueError, RecursionError):
        raise InvalidReplyError("The reply is not a valid JSON object.") from None
    try:
        return reply_type.model_validate(data)
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        ]
        raise InvalidReplyError(f"The reply violates the schema: {'; '.join(problems)}.") from None


def _remove_reasoning(content: str) -> str:
    if content.lstrip().startswith("<think>"):
        return content.partition("</think>")[2]
    # A chat template can supply the opening tag. Inside a JSON string, no line break follows.
    return re.split(r"</think> *\n", content, maxsplit=1)[-1]
