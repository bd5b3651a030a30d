from collections.abc import Callable

from sqlalchemy import Engine, event


def count_queries(engine: Engine, function: Callable[[], object]) -> int:
    """Return the number of SQL statements that calling function executes."""
    statements = []

    def record_statement(_connection: object, _cursor: object, statement: str, *_: object) -> None:
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
