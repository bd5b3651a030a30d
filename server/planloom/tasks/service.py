"""Creates, reads, edits and deletes tasks. A caller that writes holds the project's lock."""

from datetime import date
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.database import get_session
from planloom.errors import (
    ApiError,
    ErrorCode,
    InvalidFieldError,
    NotFoundError,
    require_count_limit,
)
from planloom.notifications.triggers import notify_assignee, notify_unblocked_assignees
from planloom.outputs.files import delete_output_files
from planloom.outputs.models import Output
from planloom.projects.access import is_member
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange, ProjectTopic
from planloom.sprints.access import get_open_sprint
from planloom.tasks.access import require_editor, require_owner_or_creator
from planloom.tasks.cards import load_cards
from planloom.tasks.deliverable_links import list_deliverable_ids, replace_deliverable_links
from planloom.tasks.dependencies import list_dependent_ids, replace_dependencies
from planloom.tasks.list_merging import merge_task_lists
from planloom.tasks.models import MAX_TASK_COUNT, Task, TaskStatus
from planloom.tasks.moves import move_task
from planloom.tasks.positions import get_end_position
from planloom.tasks.schemas import TaskCreation, TaskDetail, TaskUpdate
from planloom.tasks.steps import list_steps

# The fields that are rows of another table, with the function that stores each.
_LINK_WRITERS = {"depends_on": replace_dependencies, "deliverable_ids": replace_deliverable_links}


def load_task_detail(task: Task) -> TaskDetail:
    cards = load_cards(task.project_id, [task.id])
    if not cards:
        raise NotFoundError("Task", task.id)
    return TaskDetail(
        **dict(cards[0]),
        project_id=task.project_id,
        creator_id=task.creator_id,
        description=task.description,
        assignment_reason=task.assignment_reason,
        estimate_days=task.estimate_days,
        source_page=task.source_page,
        tech_steps=list_steps(task),
        risks=task.risks,
        deliverable_ids=list_deliverable_ids(task),
        updated_at=task.updated_at,
    )


def add_task(project: Project, actor: User, creation: TaskCreation) -> ProjectChange:
    task = get_session().get(Task, creation.id)
    if task is None:
        task = _insert_task(project, actor, creation)
    elif (task.project_id, task.creator_id) != (project.id, actor.id):
        raise ApiError(ErrorCode.ID_CONFLICT, f"id {creation.id} belongs to another task")
    elif values := creation.get_edited_values():
        # Until the task is moved or has an issue, its creator could as well delete and recreate it.
        if task.status_updated_at or task.github_issue_number:
            require_editor(project, task, actor)
        _edit_task(project, task, actor, values)
    stale_topics = [ProjectTopic.DELIVERABLES] if creation.deliverable_ids else []
    return publish_project_change(project, *stale_topics, task_ids=[task.id])


def change_task(project: Project, task: Task, actor: User, update: TaskUpdate) -> ProjectChange:
    values = update.get_edited_values()
    is_taking_task = task.assignee_id is None and values == {"assignee_id": actor.id}
    is_planning_sprint = update.status is None and values.keys() == {"sprint_id"}
    if not (is_taking_task or is_planning_sprint):
        require_editor(project, task, actor)
    if update.base:
        values = merge_task_lists(task, values, update.base)
    if values:
        _edit_task(project, task, actor, values)
    task_ids = [task.id]
    if update.status is not None:
        task_ids = move_task(
            project,
            task,
            actor,
            update.status,
            position=update.position,
            moved_at=update.updated_at,
        )
    stale_topics = [ProjectTopic.DELIVERABLES] if "deliverable_ids" in values else []
    return publish_project_change(project, *stale_topics, task_ids=task_ids)


def remove_task(project: Project, task: Task, actor: User) -> ProjectChange:
    require_owner_or_creator(project, task, actor)
    dependent_ids = list_dependent_ids(task)
    if task.status is not TaskStatus.DONE:
        notify_unblocked_assignees(actor, task)
    record_activity(project, actor, ActivityType.TASK_DELETED, task.id, {"title": task.title})
    delete_output_files(Output.task_id == task.id)
    get_session().delete(task)
    return publish_project_change(
        project, ProjectTopic.DELIVERABLES, task_ids=dependent_ids, deleted_task_ids=[task.id]
    )


def require_task_capacity(project: Project, added_count: int) -> None:
    statement = select(func.count()).where(Task.project_id == project.id)
    task_count = get_session().scalars(statement).one()
    require_count_limit(
        ErrorCode.TASK_LIMIT_EXCEEDED, "tasks", task_count + added_count, MAX_TASK_COUNT
    )


def _insert_task(project: Project, actor: User, creation: TaskCreation) -> Task:
    require_task_capacity(project, 1)
    _require_ordered_dates(creation.start_date, creation.due_date)
    _require_member(project, creation.assignee_id)
    if creation.sprint_id is not None:
        get_open_sprint(project, creation.sprint_id)
    task = Task(
        id=creation.id,
        **{
            name: value
            for name, value in creation.get_values().items()
            if name not in _LINK_WRITERS
        },
        project_id=project.id,
        creator_id=actor.id,
        position=get_end_position(project.id, TaskStatus.TODO),
    )
    get_session().add(task)
    for name, write_links in _LINK_WRITERS.items():
        write_links(task, getattr(creation, name))
    record_activity(
        project,
        actor,
        ActivityType.TASK_CREATED,
        task.id,
        {"title": task.title, "assigneeId": task.assignee_id},
    )
    notify_assignee(actor, task)
    return task


def _edit_task(project: Project, task: Task, actor: User, values: dict[str, Any]) -> None:
    _require_ordered_dates(
        values.get("start_date", task.start_date), values.get("due_date", task.due_date)
    )
    columns = {
        name: value
        for name, value in values.items()
        if name not in _LINK_WRITERS and value != getattr(task, name)
    }
    _require_member(project, columns.get("assignee_id"))
    if columns.get("sprint_id") is not None:
        get_open_sprint(project, columns["sprint_id"])
    for name, value in columns.items():
        setattr(task, name, value)
    changed_fields = [name for name in columns if name != "assignee_id"]
    for name, write_links in _LINK_WRITERS.items():
        if name in values and write_links(task, values[name]):
            changed_fields.append(name)

    if "assignee_id" in columns:
        # The reason explained the plan's choice of the previous assignee.
        task.assignment_reason = ""
        assignment = {"title": task.title, "assigneeId": task.assignee_id}
        record_activity(project, actor, ActivityType.TASK_ASSIGNED, task.id, assignment)
        notify_assignee(actor, task)
    if changed_fields:
        fields = [to_camel(name) for name in changed_fields]
        edit = {"title": task.title, "fields": fields}
        record_activity(project, actor, ActivityType.TASK_UPDATED, task.id, edit)


def _require_ordered_dates(start_date: date | None, due_date: date | None) -> None:
    if start_date and due_date and due_date < start_date:
        raise InvalidFieldError("dueDate", f"{due_date} is before startDate {start_date}")


def _require_member(project: Project, assignee_id: UUID | None) -> None:
    if assignee_id is not None and not is_member(project.id, assignee_id):
        message = f"assigneeId: user {assignee_id} is not a member of project {project.id}"
        raise ApiError(ErrorCode.ASSIGNEE_NOT_MEMBER, message)
