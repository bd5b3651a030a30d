"""Deletes exports with their files."""

from sqlalchemy import ColumnElement, delete

from planloom.database import get_session
from planloom.exports.models import ExportJob
from planloom.storage import delete_file_after_commit


def delete_exports(condition: ColumnElement[bool]) -> None:
    statement = delete(ExportJob).where(condition).returning(ExportJob.file_key)
    for file_key in get_session().scalars(statement).all():
        if file_key:
            delete_file_after_commit(file_key)
