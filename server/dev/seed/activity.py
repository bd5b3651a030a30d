"""The history that would have led to the rest of the sample data."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from random import Random
from uuid import UUID

from sqlalchemy import select

from planloom.activity.models import ActivityEvent, ActivityType
from planloom.announcements.models import Announcement
from planloom.clock import get_now
from planloom.comments.models import Comment
from planloom.database import get_session
from planloom.deliverables.models import Deliverable, DeliverableStatus
from planloom.outputs.models import Output
from planloom.projects.models import Project
from planloom.sprints.models import SprintState
from planloom.tasks.models import Task, TaskStatus


def seed_activity() -> None:
    session = get_session()
    for project in session.scalars(select(Project)).all():
        tasks = session.scalars(select(Task).filter_by(project_id=project.id)).all()
        events = [
            *_build_setup_events(project, len(tasks)),
            *_build_sprint_events(project),
            *_build_announcement_events(project),
            *_build_deliverable_events(project),
            *(event for task in tasks for event in _build_task_events(task)),
        ]
        # The feed is ordered by id.
        for event in sorted(events, key=lambda event: event.created_at):
            event.project_id = project.id
            session.add(event)


def _build_event(
    activity_type: ActivityType,
    actor_id: UUID | None,
    target_id: UUID,
    created_at: datetime,
    **payload: object,
) -> ActivityEvent:
    return ActivityEvent(
        type=activity_type,
        actor_id=actor_id,
        target_id=target_id,
        created_at=created_at,
        payload=payload,
    )


def _get_instant(day: date, hours: float) -> datetime:
    """Return that time on day in UTC, or a day earlier for as long as it is in the future."""
    instant = datetime.combine(day, time(), UTC) + timedelta(hours=hours)
    while instant > get_now():
        instant -= timedelta(days=1)
    return instant


def _build_setup_events(project: Project, task_count: int) -> Iterator[ActivityEvent]:
    owner_id, day = project.owner_id, project.start_date - timedelta(days=3)
    created_at, added_at, accepted_at = (_get_instant(day, hours) for hours in (14, 14.1, 14.4))
    yield _build_event(
        ActivityType.PROJECT_CREATED, owner_id, project.id, created_at, name=project.name
    )
    for user_id in set(project.member_ids) - {owner_id}:
        yield _build_event(ActivityType.MEMBER_ADDED, owner_id, user_id, added_at)
    yield _build_event(
        ActivityType.PROJECT_PLAN_ACCEPTED, owner_id, project.id, accepted_at, taskCount=task_count
    )


def _build_sprint_events(project: Project) -> Iterator[ActivityEvent]:
    for sprint in project.sprints:
        changes = {
            ActivityType.SPRINT_STARTED: (
                sprint.state is not SprintState.PLANNED,
                sprint.start_date,
                8.5,
            ),
            ActivityType.SPRINT_CLOSED: (sprint.state is SprintState.CLOSED, sprint.end_date, 17.5),
        }
        for activity_type, (has_happened, day, hours) in changes.items():
            if has_happened:
                instant = _get_instant(day, hours)
                yield _build_event(
                    activity_type, project.owner_id, sprint.id, instant, name=sprint.name
                )


def _build_announcement_events(project: Project) -> Iterator[ActivityEvent]:
    for row in get_session().scalars(select(Announcement).filter_by(project_id=project.id)):
        yield _build_event(ActivityType.ANNOUNCEMENT_POSTED, row.author_id, row.id, row.created_at)


def _build_deliverable_events(project: Project) -> Iterator[ActivityEvent]:
    for row in get_session().scalars(select(Deliverable).filter_by(project_id=project.id)):
        if row.status_updated_at is None:
            continue
        instant = row.status_updated_at
        yield _build_event(
            ActivityType.DELIVERABLE_SUBMITTED, row.submitter_id, row.id, instant, name=row.name
        )
        if row.status is DeliverableStatus.ACCEPTED:
            instant += timedelta(hours=2)
            yield _build_event(
                ActivityType.DELIVERABLE_ACCEPTED, project.owner_id, row.id, instant, name=row.name
            )


def _build_task_events(task: Task) -> Iterator[ActivityEvent]:
    session = get_session()
    yield from _build_move_events(task)
    for comment in session.scalars(select(Comment).filter_by(task_id=task.id)):
        yield _build_event(
            ActivityType.TASK_COMMENTED,
            comment.author_id,
            task.id,
            comment.created_at,
            title=task.title,
            commentId=str(comment.id),
        )
    for output in session.scalars(select(Output).filter_by(task_id=task.id)):
        yield _build_event(
            ActivityType.TASK_OUTPUT_ADDED,
            output.author_id,
            task.id,
            output.created_at,
            title=task.title,
            outputName=output.name,
        )


def _build_move_events(task: Task) -> Iterator[ActivityEvent]:
    """The task starts on its start date, and is reviewed and finished on its due date."""
    if task.start_date is None or task.due_date is None:
        return
    random = Random(task.title)
    instants = sorted(
        _get_instant(day, hours + random.random() * 2)
        for day, hours in [(task.start_date, 9), (task.due_date, 12), (task.due_date, 15)]
    )
    statuses = list(TaskStatus)
    moves = pairwise(statuses[: statuses.index(task.status) + 1])
    for (from_status, to_status), instant in zip(moves, instants, strict=False):
        yield _build_event(
            ActivityType.TASK_MOVED,
            task.assignee_id,
            task.id,
            instant,
            title=task.title,
            fromStatus=from_status,
            toStatus=to_status,
        )
