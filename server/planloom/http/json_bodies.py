"""Parses a JSON request body and bounds its size, before it is validated."""

from typing import Any

from flask import request
from flask.json.provider import DefaultJSONProvider
from werkzeug.exceptions import RequestEntityTooLarge

from planloom.errors import InvalidFieldError

MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
# Validation keeps an error for each invalid value, and 2 MB can hold a million values. The largest
# valid body has two lists of 10,000 task ids.
MAX_JSON_VALUE_COUNT = 25_000


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Parse s, treating excessive nesting as malformed JSON."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit") from error


def check_json_body() -> None:
    """Refuse a body that is too large or is not an object."""
    # Werkzeug truncates a chunked body at the limit, without an error.
    is_chunked = request.content_length is None
    if (
        is_chunked
        and len(request.get_data()) == MAX_JSON_BODY_BYTES
        and request.input_stream.read(1)
    ):
        raise RequestEntityTooLarge
    body = request.get_json(silent=True)
    # flask-openapi would also accept an object that is encoded a second time, as a JSON string.
    if not isinstance(body, dict):
        raise InvalidFieldError("body", "expected a JSON object")
    _check_value_count(body)


def _check_value_count(body: object) -> None:
    values = [body]
    for value in values:
        if isinstance(value, dict | list):
            if len(values) + len(value) > MAX_JSON_VALUE_COUNT:
                raise InvalidFieldError("body", f"expected at most {MAX_JSON_VALUE_COUNT} values")
            values.extend(value.values() if isinstance(value, dict) else value)
