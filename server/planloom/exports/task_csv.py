"""A project's tasks as CSV for a spreadsheet."""

import codecs
import csv
import re
from collections.abc import Callable, Iterable
from typing import IO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.deliverables.models import Deliverable
from planloom.exports.queries import iterate_tasks
from planloom.exports.records import TaskRecord
from planloom.projects.models import Project
from planloom.sprints.models import Sprint
from planloom.tasks.models import Task, TaskStatus

STATUS_LABELS = {
    TaskStatus.TODO: "To do",
    TaskStatus.IN_PROGRESS: "In progress",
    TaskStatus.REVIEW: "Review",
    TaskStatus.DONE: "Done",
}

# A spreadsheet whose list separator is a semicolon or a tab also starts a cell after those.
# It then misreads the quotes, so a line break inside a cell starts a row.
_FORMULA_START = re.compile(r'^(?=[\s"]*[=+\-@＝＋－＠])|(?<=[;\t\r\n])(?="?[=+\-@])')


def write_task_csv(file: IO[bytes], project: Project) -> None:
    columns = _build_columns(project)
    # Without the byte order mark, Excel reads UTF-8 in the system's legacy encoding.
    writer = csv.writer(codecs.getwriter("utf-8-sig")(file), quoting=csv.QUOTE_ALL)
    writer.writerow(columns)
    for task in iterate_tasks(Task.project_id == project.id):
        writer.writerow(format_cell(get_value(task)) for get_value in columns.values())


def format_cell(value: object) -> str:
    """An apostrophe makes a spreadsheet read what follows as text, not as a formula."""
    return "" if value is None else _FORMULA_START.sub("'", str(value))


def _build_columns(project: Project) -> dict[str, Callable[[TaskRecord], object]]:
    assignee_ids = select(Task.assignee_id).where(Task.project_id == project.id)
    users = select(User.id, User.display_name).where(User.id.in_(assignee_ids))
    user_names: dict[UUID | None, str] = dict(get_session().execute(users).all())
    sprint_names = _load_names(Sprint.name, project)
    task_titles = _load_names(Task.title, project)
    deliverable_names = _load_names(Deliverable.name, project)
    return {
        "Title": lambda task: task.title,
        "Status": lambda task: STATUS_LABELS[task.status],
        "Assignee": lambda task: user_names.get(task.assignee_id),
        "Phase": lambda task: task.phase,
        "Sprint": lambda task: sprint_names.get(task.sprint_id),
        "Start date": lambda task: task.start_date,
        "Due date": lambda task: task.due_date,
        "Estimate (days)": lambda task: task.estimate_days,
        "Blocked by": lambda task: _join_lines(task_titles[key] for key in task.depends_on),
        "Deliverables": lambda task: _join_lines(
            deliverable_names[key] for key in task.deliverable_ids
        ),
        "Description": lambda task: task.description,
        "Steps": lambda task: _join_lines(
            f"[{'x' if step.done else ' '}] {step.text}" for step in task.tech_steps
        ),
        "Risks": lambda task: _join_lines(task.risks),
        "Task ID": lambda task: task.id,
    }


def _load_names(column: InstrumentedAttribute[str], project: Project) -> dict[UUID | None, str]:
    statement = select(column.table.c.id, column).where(column.table.c.project_id == project.id)
    return dict(get_session().execute(statement).all())


def _join_lines(lines: Iterable[str]) -> str:
    return "\n".join(lines)
