"""Writes the file of an export from one snapshot of the database."""

import logging
import shutil
from collections.abc import Iterable
from pathlib import PurePosixPath
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from planloom.accounts.models import User
from planloom.database import get_session, roll_back_transaction
from planloom.exports import contents
from planloom.exports.attempts import Attempt, ExportFile
from planloom.exports.json_stream import encode_json
from planloom.exports.models import ExportFormat
from planloom.exports.task_csv import write_task_csv
from planloom.projects.access import load_project
from planloom.projects.participants import list_participant_ids
from planloom.storage import create_file, get_file_path

logger = logging.getLogger(__name__)


def write_export(attempt: Attempt) -> ExportFile:
    """Call it with no open transaction. It leaves none."""
    session = get_session()
    session.connection(
        execution_options={"isolation_level": "REPEATABLE READ", "postgresql_readonly": True}
    )
    user = session.get_one(User, attempt.user_id)
    with create_file() as (storage_key, file):
        if attempt.project_id:
            related_user_ids = _write_project(file, user, attempt.project_id, attempt.format)
        else:
            related_user_ids = _write_account(file, user, attempt)
    roll_back_transaction()
    return ExportFile(storage_key, related_user_ids)


def _write_project(
    file: IO[bytes], user: User, project_id: UUID, export_format: ExportFormat
) -> list[UUID]:
    project = load_project(user, project_id)
    if export_format is ExportFormat.CSV:
        write_task_csv(file, project)
    else:
        file.writelines(encode_json(contents.describe_project_export(project)))
    return list(list_participant_ids([project_id]))


def _write_account(file: IO[bytes], user: User, attempt: Attempt) -> list[UUID]:
    chunks = encode_json(contents.describe_account_export(user))
    if attempt.format is ExportFormat.ZIP:
        json_name = PurePosixPath(attempt.file_name).with_suffix(".json").name
        with ZipFile(file, "w") as archive:
            with _open_entry(archive, json_name, attempt, is_compressed=True) as entry:
                entry.writelines(chunks)
            _add_uploads(archive, attempt, contents.iterate_uploads(user))
    else:
        file.writelines(chunks)
    return list(contents.list_related_user_ids(user))


def _add_uploads(archive: ZipFile, attempt: Attempt, uploads: Iterable[tuple[str, str]]) -> None:
    for entry_name, storage_key in uploads:
        try:
            source = get_file_path(storage_key).open("rb")
        except FileNotFoundError:
            # The snapshot covers the rows, but a member can delete a file in the meantime.
            logger.warning("Export %s omits the missing file %s", attempt.export_id, storage_key)
            continue
        # PDFs, images and office files are compressed already.
        with source, _open_entry(archive, entry_name, attempt, is_compressed=False) as entry:
            shutil.copyfileobj(source, entry)


def _open_entry(archive: ZipFile, name: str, attempt: Attempt, *, is_compressed: bool) -> IO[bytes]:
    entry = ZipInfo(name, attempt.started_at.timetuple()[:6])
    if is_compressed:
        entry.compress_type = ZIP_DEFLATED
    return archive.open(entry, "w")
