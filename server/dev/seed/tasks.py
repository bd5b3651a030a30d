"""What a generated plan leaves on a task: why it was assigned, and its page in the brief."""

from sqlalchemy import update

from planloom.database import get_session
from planloom.tasks.models import Task

ORIGINS_BY_TITLE = {
    "Build the dock API": ("Knows Python, which fits backend work", 6),
    "Build station map": ("Lists maps as a skill", 5),
    "Build QR unlock": ("Knows React Native, which fits mobile work", 5),
    "Add card payments": ("Lists payments as a skill", 6),
    "Build operator dashboard": ("Knows React, which fits frontend work", 6),
    "Run the field test": ("Lists QA as a skill", 7),
}


def seed_task_origins() -> None:
    for title, (reason, page) in ORIGINS_BY_TITLE.items():
        statement = update(Task).where(Task.title == title)
        get_session().execute(statement.values(assignment_reason=reason, source_page=page))
