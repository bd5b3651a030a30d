"""Deletes the stored files that no row refers to, such as those of a deleted project.

Every text column whose name ends in `_key` counts as a reference, so a column that holds a storage
key must be named that way.
"""

import logging
from datetime import timedelta

from sqlalchemy import Text, select

from planloom.clock import get_now
from planloom.database import Base, get_session
from planloom.jobs import define_job
from planloom.storage import get_files_directory

logger = logging.getLogger(__name__)

# A file is written before its row commits.
MIN_FILE_AGE = timedelta(days=1)


@define_job(interval=timedelta(hours=6))
def delete_unreferenced_files() -> None:
    paths = list(get_files_directory().glob("*"))
    referenced_keys = _load_referenced_keys()
    unreferenced_paths = [path for path in paths if path.name not in referenced_keys]
    if paths and unreferenced_paths == paths:
        # A worker with the wrong DATABASE_URL must not empty the storage directory.
        logger.warning("The database refers to none of the %d stored files", len(paths))
        return
    cutoff = (get_now() - MIN_FILE_AGE).timestamp()
    for path in unreferenced_paths:
        if path.is_file() and path.stat().st_mtime < cutoff:
            path.unlink(missing_ok=True)


def _load_referenced_keys() -> set[str]:
    return {
        key
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.name.endswith("_key") and isinstance(column.type, Text)
        for key in get_session().scalars(select(column).where(column.is_not(None)))
    }
