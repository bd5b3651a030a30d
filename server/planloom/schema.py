"""The base class and the field types shared by every pydantic schema."""

import re
from datetime import date
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

from planloom.errors import ErrorCode, require_count_limit

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2100, 12, 31)

CalendarDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]

# PostgreSQL stores neither NUL nor an unpaired surrogate.
_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(value: object) -> object:
    """Clean a string or a list of strings. Any other value is returned unchanged."""
    if isinstance(value, str):
        return _UNSTORABLE_CHARACTERS.sub("", value)
    if isinstance(value, list):
        return [
            _UNSTORABLE_CHARACTERS.sub("", item) if isinstance(item, str) else item
            for item in value
        ]
    return value


def limit_count(code: ErrorCode, item_name: str, max_count: int) -> BeforeValidator:
    """Refuse a longer list with code, as the services do, instead of as an invalid field."""

    def check_count(value: object) -> object:
        if isinstance(value, list):
            require_count_limit(code, item_name, len(value), max_count)
        return value

    return BeforeValidator(check_count)


class Schema(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class InputSchema(Schema):
    """A model of untrusted input: strings are trimmed and made storable before validation."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    _clean_text = field_validator("*", mode="before")(remove_unstorable_characters)
