"""Password hashing. It runs in a thread, because it would block a gevent process."""

import unicodedata
from collections.abc import Callable
from threading import BoundedSemaphore

from gevent import get_hub
from werkzeug.security import check_password_hash, generate_password_hash

# Each scrypt computation takes 32 MB and a core, and a classroom signs in all at once.
MAX_CONCURRENT_HASH_COUNT = 2

_hash_semaphore = BoundedSemaphore(MAX_CONCURRENT_HASH_COUNT)


def hash_password(password: str) -> str:
    return str(_run_in_thread(generate_password_hash, _normalize_password(password)))


def check_password(password_hash: str, password: str) -> bool:
    return bool(_run_in_thread(check_password_hash, password_hash, _normalize_password(password)))


def _run_in_thread(function: Callable[..., object], *arguments: str) -> object:
    with _hash_semaphore:
        return get_hub().threadpool.apply(function, arguments)


def _normalize_password(password: str) -> str:
    """Make the composed and decomposed forms of an accent, which vary by keyboard, equal."""
    return unicodedata.normalize("NFKC", password)
