"""Password hashing. It runs in a thread, because it would block a gevent process."""

import unicodedata

from gevent import get_hub
from werkzeug.security import check_password_hash, generate_password_hash


def hash_password(password: str) -> str:
    return str(get_hub().threadpool.apply(generate_password_hash, (_normalize(password),)))


def check_password(password_hash: str, password: str) -> bool:
    arguments = (password_hash, _normalize(password))
    return bool(get_hub().threadpool.apply(check_password_hash, arguments))


def _normalize(password: str) -> str:
    """Make the composed and decomposed forms of an accent, which vary by keyboard, equal."""
    return unicodedata.normalize("NFKC", password)
