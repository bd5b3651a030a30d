"""Stores, serves and deletes the files of outputs."""

import re
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Response, send_file
from sqlalchemy import ColumnElement, select

from planloom.database import get_session
from planloom.errors import NotFoundError
from planloom.outputs.models import MAX_OUTPUT_FILE_BYTES, Output
from planloom.outputs.schemas import OutputUpload
from planloom.storage import delete_file_after_commit, get_file_path, store_file

_UNSAFE_NAME_CHARACTERS = re.compile(r"[\x00-\x1f\x7f/\\]")


@contextmanager
def store_upload(upload: OutputUpload) -> Iterator[Output]:
    """Yield an unsaved output for the file, which is deleted if the block raises.

    Take the project's lock inside the block, so that no other change waits for the write.
    """
    size_bytes = upload.measure_file(MAX_OUTPUT_FILE_BYTES)
    storage_key = store_file(upload.file.stream)
    try:
        yield Output(
            id=upload.id, name=upload.file_name, storage_key=storage_key, size_bytes=size_bytes
        )
    except Exception:
        get_file_path(storage_key).unlink()
        raise


def create_download_response(output: Output) -> Response:
    """The type is always opaque, so that no browser renders a member's file as a page."""
    if output.storage_key is None:
        raise NotFoundError("The file of output", output.id)
    return send_file(
        get_file_path(output.storage_key),
        mimetype="application/octet-stream",
        as_attachment=True,
        download_name=_UNSAFE_NAME_CHARACTERS.sub("_", output.name),
    )


def delete_output_files(condition: ColumnElement[bool]) -> None:
    """Delete the matching outputs' files after the commit. Call it before deleting the rows."""
    for storage_key in get_session().scalars(select(Output.storage_key).where(condition)):
        if storage_key:
            delete_file_after_commit(storage_key)
