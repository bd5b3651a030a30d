"""Restores the database and the stored files, which is much faster than building them again."""

import shutil

from planloom.database import Base

TABLES = Base.metadata.sorted_tables
DELETE_ROWS = "".join(f"DELETE FROM {table.name};" for table in reversed(TABLES))
SELECT_ROWS = " UNION ALL ".join(
    f"SELECT '{table.name} ' || source::text FROM {table.name} source" for table in TABLES
)


class Snapshot:
    """The copies are temporary tables of connection, which is in autocommit mode."""

    def __init__(self, connection, storage_directory):
        self.connection = connection
        self.files_directory = storage_directory / "files"
        self.copy_directory = shutil.copytree(self.files_directory, storage_directory / "copy")
        self.rows = self.load_rows()
        self.insert_rows = ""
        for table in TABLES:
            columns = ", ".join(f'"{item.name}"' for item in table.columns if not item.computed)
            copy_name = f"{table.name}_copy"
            connection.exec_driver_sql(
                f"CREATE TEMPORARY TABLE {copy_name} AS SELECT {columns} FROM {table.name}"
            )
            self.insert_rows += f"INSERT INTO {table.name} ({columns}) TABLE {copy_name};"

    def load_rows(self):
        """Return the text of every row of the database."""
        return set(self.connection.exec_driver_sql(SELECT_ROWS).scalars())

    def restore(self):
        if self.load_rows() != self.rows:
            self.connection.exec_driver_sql(DELETE_ROWS + self.insert_rows)
            shutil.copytree(self.copy_directory, self.files_directory, dirs_exist_ok=True)
