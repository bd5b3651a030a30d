"""Stored files. A storage key is generated here, so no user text ever reaches a path."""

import os
import shutil
from pathlib import Path
from typing import IO
from uuid import uuid4

from planloom.database import run_after_commit
from planloom.services import get_settings


def get_files_directory() -> Path:
    return get_settings().storage_directory.resolve() / "files"


def get_file_path(storage_key: str) -> Path:
    return get_files_directory() / storage_key


def store_file(stream: IO[bytes]) -> str:
    """Write stream to disk and return its new storage key.

    Save the key in a text column named `*_key`, or storage_cleanup.py deletes the file.
    """
    storage_key = uuid4().hex
    get_files_directory().mkdir(parents=True, exist_ok=True)
    with get_file_path(storage_key).open("xb") as file:
        shutil.copyfileobj(stream, file)
        file.flush()
        os.fsync(file.fileno())
    return storage_key


def delete_file_after_commit(storage_key: str) -> None:
    path = get_file_path(storage_key)
    run_after_commit(lambda: path.unlink(missing_ok=True))
