"""Hypothesis strategies for hostile values of a JSON schema."""

import json
from datetime import date

from hypothesis import strategies as st

from tests.contract.operations import resolve_schema

TEXT_FRAGMENTS = (
    "a\x00b",
    "\x00",
    "\ud800",
    "a\udfffb",
    "👩‍👩‍👧",
    "\r\n",
    "\x1c",
    " ",
    "\u202e",
    "\ufffc",
    "İß",
    "'; --",
    '"',
    "%s",
    "{0}",
    "\\",
    "../",
    "<b>",
    "=1+1",
    "日本語",
    "٣",
    "²",
    "Sprint 9",
)
INTEGERS = (0, -1, 1, 2**31, 2**53, 2**63, -(2**63) - 1, 10**400)
FLOATS = (0.5, -0.0, 5e-324, 1e308, float("inf"), float("nan"))
# The first and last that the server accepts, and their neighbours at the ends of the calendar.
DATES = ("2000-01-01", "2100-12-31", "2100-12-30", "0001-01-01", "9999-12-31", "2027-02-30")
TIMES = (
    "9999-12-31T23:59:59-23:59",
    "0001-01-01T00:00:00+23:59",
    "1970-01-01T00:00:00Z",
    "2020-01-01T00:00:00+23:59",
    "2020-01-01T00:00:00",
)
MAX_REPEATED_ITEM_COUNT = 300

short_texts = st.lists(st.sampled_from(TEXT_FRAGMENTS) | st.text(max_size=8), max_size=4).map(
    "".join
)
nested_lists = st.sampled_from([2, 300]).map(lambda depth: json.loads("[" * depth + "]" * depth))
scalars = st.none() | st.booleans() | st.sampled_from([*INTEGERS, *FLOATS]) | short_texts
# Values that follow no schema.
arbitrary_values = scalars | nested_lists | st.dictionaries(short_texts, scalars, max_size=2)
# Bodies that are not an object, or not JSON.
MALFORMED_BODIES = (b"", b"\xff\xfe{", b"[" * 100_000, b"9" * 10_000, b"[]")


def build_values(schema, known_ids):
    """Return a strategy for values of the schema's type, most of them at or inside its bounds."""
    schema = resolve_schema(schema)
    if "anyOf" in schema:
        return st.one_of(build_values(option, known_ids) for option in schema["anyOf"])
    if "enum" in schema or "const" in schema:
        return st.sampled_from(schema.get("enum") or [schema["const"]])
    match schema["type"]:
        case "object":
            fields = {
                name: build_values(item, known_ids) for name, item in schema["properties"].items()
            }
            required = {name: fields.pop(name) for name in schema.get("required", [])}
            return st.fixed_dictionaries(required, optional=fields)
        case "array":
            items = build_values(schema["items"], known_ids)
            max_count = min(schema.get("maxItems", 2), MAX_REPEATED_ITEM_COUNT)
            return st.lists(items, max_size=3) | items.map(lambda item: [item] * max_count)
        case "string":
            return build_strings(schema, known_ids)
        case "integer" | "number":
            bounds = [schema[name] for name in ("minimum", "maximum") if name in schema]
            return st.sampled_from([*bounds, 1]) | st.sampled_from([*INTEGERS, *FLOATS])
        case "boolean":
            return st.booleans()
    return st.none()


def build_strings(schema, known_ids):
    match schema.get("format"):
        case "uuid":
            return st.sampled_from(known_ids)
        case "date":
            accepted_dates = st.dates(date(2000, 1, 1), date(2100, 12, 31))
            return st.sampled_from(DATES) | accepted_dates.map(str)
        case "date-time":
            return st.sampled_from(TIMES)
        case "email":
            return short_texts.map("{}@example.com".format) | short_texts.map("a@{}.com".format)
        case "binary":
            return st.binary(max_size=20)
    max_length = schema.get("maxLength", 10_000)
    return short_texts | short_texts.map(lambda text: (text * max_length)[:max_length])
