"""A task's checklist. Each request changes one step, by id, so concurrent changes all survive."""

from uuid import UUID, uuid5

from planloom.accounts.models import User
from planloom.activity.models import ActivityType
from planloom.activity.recording import record_activity
from planloom.errors import ErrorCode, NotFoundError, require_count_limit
from planloom.planning.drafts import MAX_STEP_COUNT
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectChange
from planloom.tasks.models import Task
from planloom.tasks.schemas import StepCreation, StepUpdate, TaskStep


def list_steps(task: Task) -> list[TaskStep]:
    """A generated step has no id: it gets one from its index, which the first change stores."""
    return [
        TaskStep.model_validate({"id": uuid5(task.id, str(index))} | step)
        for index, step in enumerate(task.tech_steps)
    ]


def add_step(project: Project, task: Task, actor: User, creation: StepCreation) -> ProjectChange:
    """Repeating an id replaces the text, because it may have changed before the retry."""
    steps = list_steps(task)
    if any(step.id == creation.id for step in steps):
        return edit_step(project, task, actor, creation.id, StepUpdate(text=creation.text))
    require_count_limit(ErrorCode.STEP_LIMIT_EXCEEDED, "steps", len(steps) + 1, MAX_STEP_COUNT)
    steps.append(TaskStep(id=creation.id, text=creation.text, done=False))
    return _save_steps(project, task, actor, steps)


def edit_step(
    project: Project, task: Task, actor: User, step_id: UUID, update: StepUpdate
) -> ProjectChange:
    steps = list_steps(task)
    if all(step.id != step_id for step in steps):
        raise NotFoundError("Step", step_id)
    values = update.model_dump(exclude_none=True)
    steps = [step.model_copy(update=values) if step.id == step_id else step for step in steps]
    return _save_steps(project, task, actor, steps)


def remove_step(project: Project, task: Task, actor: User, step_id: UUID) -> ProjectChange:
    steps = [step for step in list_steps(task) if step.id != step_id]
    return _save_steps(project, task, actor, steps)


def _save_steps(project: Project, task: Task, actor: User, steps: list[TaskStep]) -> ProjectChange:
    if steps != list_steps(task):
        task.tech_steps = [step.model_dump(mode="json") for step in steps]
        record_activity(
            project,
            actor,
            ActivityType.TASK_UPDATED,
            task.id,
            {"title": task.title, "fields": ["techSteps"]},
        )
    return publish_project_change(project, task_ids=[task.id])
