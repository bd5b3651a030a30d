"""Encodes JSON piece by piece, so that an array of any length takes constant memory."""

from collections.abc import Iterable, Iterator

from pydantic_core import to_json

_INDENT = b"  "


def encode_json(value: object, depth: int = 0) -> Iterator[bytes]:
    """A dict and an iterator get one line per member. Any other value stays on one line."""
    if isinstance(value, dict):
        members = ((to_json(key) + b": ", item) for key, item in value.items())
        yield from _encode_members(b"{", members, b"}", depth)
    elif isinstance(value, Iterator):
        yield from _encode_members(b"[", ((b"", item) for item in value), b"]", depth)
    else:
        yield to_json(value)


def _encode_members(
    opening: bytes, members: Iterable[tuple[bytes, object]], closing: bytes, depth: int
) -> Iterator[bytes]:
    yield opening
    separator = b""
    for prefix, item in members:
        yield separator + b"\n" + _INDENT * (depth + 1) + prefix
        yield from encode_json(item, depth + 1)
        separator = b","
    yield b"\n" + _INDENT * depth + closing if separator else closing
