from sqlalchemy import event


def count_queries(engine, function):
    """Return the number of SQL statements that calling function executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
