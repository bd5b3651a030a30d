"""Loads a sprint through its project. Every member may manage sprints."""

from uuid import UUID

from planloom.accounts.models import User
from planloom.errors import ApiError, ErrorCode
from planloom.projects.access import load_project_row
from planloom.projects.models import Project
from planloom.sprints.models import Sprint, SprintState


def lock_sprint(user: User, sprint_id: UUID) -> tuple[Project, Sprint]:
    """Return the sprint and its project, whose row lock this takes."""
    return load_project_row(user, Sprint, sprint_id, for_update=True)


def find_sprint(project: Project, sprint_id: UUID) -> Sprint | None:
    return next((sprint for sprint in project.sprints if sprint.id == sprint_id), None)


def get_open_sprint(project: Project, sprint_id: UUID) -> Sprint:
    """Return the planned or active sprint that a request refers to."""
    sprint = find_sprint(project, sprint_id)
    if sprint is None:
        message = f"Project {project.id} has no sprint {sprint_id}"
        raise ApiError(ErrorCode.SPRINT_NOT_FOUND, message)
    require_open_sprint(sprint)
    return sprint


def require_open_sprint(sprint: Sprint) -> None:
    if sprint.state is SprintState.CLOSED:
        raise ApiError(ErrorCode.SPRINT_CLOSED, f"Sprint {sprint.id} is closed")
