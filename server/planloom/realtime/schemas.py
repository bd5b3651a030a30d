"""The payloads of socket events. A topic names the app's queries that a change makes stale."""

from enum import StrEnum, auto
from uuid import UUID

from planloom.schema import Schema
from planloom.tasks.card_schema import TaskCard


class ProjectTopic(StrEnum):
    ACTIVITY = auto()
    ANNOUNCEMENTS = auto()
    BOARD = auto()
    DELIVERABLES = auto()
    FORECAST = auto()
    GITHUB = auto()
    PLAN = auto()
    PROJECT = auto()
    TASK = auto()


class UserTopic(StrEnum):
    ACCOUNT = auto()
    DOCUMENTS = auto()
    EXPORTS = auto()
    FRIENDS = auto()
    NOTIFICATIONS = auto()
    PROJECTS = auto()
    WORK = auto()


class ProjectChange(Schema):
    """The event `project.changed`, and the response of a request that changes tasks."""

    project_id: UUID
    revision: int
    tasks: list[TaskCard] = []
    deleted_task_ids: list[UUID] = []
    stale_topics: list[ProjectTopic] = []


class UserChange(Schema):
    """The event `user.changed`."""

    stale_topics: list[UserTopic]
    revoked_project_ids: list[UUID] = []
