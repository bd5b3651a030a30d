"""Stored files. A storage key is generated here, so no user text ever reaches a path."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO
from uuid import uuid4

from planloom.database import run_after_commit
from planloom.services import get_settings


def get_files_directory() -> Path:
    return get_settings().storage_directory.resolve() / "files"


def get_file_path(storage_key: str) -> Path:
    return get_files_directory() / storage_key


@contextmanager
def create_file() -> Iterator[tuple[str, IO[bytes]]]:
    """Yield a new storage key and its open file, which is deleted if the block raises.

    Save the key in a text column named `*_key`, or storage_cleanup.py deletes the file.
    """
    storage_key = uuid4().hex
    path = get_file_path(storage_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    try:
        with path.open("xb") as file:
            yield storage_key, file
            file.flush()
            os.fsync(file.fileno())
    except Exception:
        path.unlink(missing_ok=True)
        raise


def store_file(stream: IO[bytes]) -> str:
    """Write stream to a new file and return its storage key."""
    with create_file() as (storage_key, file):
        shutil.copyfileobj(stream, file)
    return storage_key


def delete_file_after_commit(storage_key: str) -> None:
    path = get_file_path(storage_key)
    run_after_commit(lambda: path.unlink(missing_ok=True))
