from hashlib import sha256

from pydantic_core import to_json


def compute_digest(value: object) -> str:
    """Return the hexadecimal SHA-256 digest of the JSON form of value."""
    return sha256(to_json(value)).hexdigest()
