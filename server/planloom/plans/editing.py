"""Edits a preview. The caller holds the project's lock."""

from datetime import date
from typing import Any
from uuid import UUID

from planloom.errors import InvalidFieldError, NotFoundError
from planloom.planning.drafts import TechStep
from planloom.planning.plans import revise_plan
from planloom.planning.schemas import EditedTask
from planloom.plans import previews
from planloom.plans.inputs import PlanInputs, load_plan_inputs
from planloom.plans.models import PlanPreview
from planloom.plans.planning_errors import convert_planning_errors
from planloom.plans.schemas import PlanState, PlanTaskCreation, PlanTaskUpdate
from planloom.projects.models import Project
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic
from planloom.tasks.service import require_task_capacity


def change_start_date(project: Project, start_date: date) -> PlanState:
    preview = previews.load_ready_preview(project)
    inputs = load_plan_inputs(project, start_date)
    if inputs.context.start_date != start_date:
        raise InvalidFieldError("startDate", f"{start_date} is before today")
    preview.start_date = start_date
    return _publish_preview(project, preview, inputs)


def add_task(project: Project, creation: PlanTaskCreation) -> PlanState:
    """Repeating an id replaces the values, because they may have changed before the retry."""
    preview, inputs, tasks = _load_tasks(project)
    key = str(creation.id)
    if key not in tasks:
        require_task_capacity(project, len(tasks) - len(preview.deleted_task_ids) + 1)
        tasks[key] = EditedTask(id=key, title=creation.title, estimate_days=creation.estimate_days)
    values = creation.model_dump(mode="json", by_alias=False, exclude_none=True)
    tasks[key] = _apply_values(tasks[key], values, inputs)
    return _save_tasks(project, preview, inputs, tasks)


def edit_task(project: Project, task_id: UUID, update: PlanTaskUpdate) -> PlanState:
    preview, inputs, tasks = _load_tasks(project)
    key = str(task_id)
    if key not in tasks or key in preview.deleted_task_ids:
        raise NotFoundError("Plan task", task_id)
    values = update.model_dump(mode="json", by_alias=False, exclude_none=True)
    if "assignee_id" in update.model_fields_set:
        values.setdefault("assignee_id", None)
    tasks[key] = _apply_values(tasks[key], values, inputs)
    return _save_tasks(project, preview, inputs, tasks)


def set_task_deleted(project: Project, task_id: UUID, *, is_deleted: bool) -> PlanState:
    """The stored tasks do not change, so undoing a deletion restores the previous dates."""
    preview, inputs, tasks = _load_tasks(project)
    key = str(task_id)
    if key not in tasks:
        raise NotFoundError("Plan task", task_id)
    other_ids = [deleted_id for deleted_id in preview.deleted_task_ids if deleted_id != key]
    preview.deleted_task_ids = [*other_ids, key] if is_deleted else other_ids
    preview.is_edited = True
    return _publish_preview(project, preview, inputs)


def _load_tasks(project: Project) -> tuple[PlanPreview, PlanInputs, dict[str, EditedTask]]:
    preview = previews.load_ready_preview(project)
    inputs = load_plan_inputs(project, preview.start_date)
    return preview, inputs, {task.id: task for task in previews.read_tasks(preview, inputs)}


def _apply_values(task: EditedTask, values: dict[str, Any], inputs: PlanInputs) -> EditedTask:
    """Return task with the JSON values of a PlanTaskCreation or a PlanTaskUpdate."""
    update = {name: value for name, value in values.items() if name in EditedTask.model_fields}
    if "steps" in values:
        update["tech_steps"] = [TechStep(text=text) for text in values["steps"]]
    if "deliverable_ids" in values:
        keys = dict.fromkeys(values["deliverable_ids"])
        update["deliverables"] = [key for key in keys if key in inputs.deliverable_names]
    if "depends_on" in values:
        update["depends_on"] = list(dict.fromkeys(values["depends_on"]))
    if values.get("assignee_id", task.assignee_id) != task.assignee_id:
        update["assignment_reason"] = ""
    return task.model_copy(update=update)


def _save_tasks(
    project: Project, preview: PlanPreview, inputs: PlanInputs, tasks: dict[str, EditedTask]
) -> PlanState:
    """Store each task with its new assignee and start, which keep the next edit's order stable."""
    with convert_planning_errors():
        plan = revise_plan(list(tasks.values()), inputs.context, preview.deleted_task_ids)
    for planned in plan.tasks:
        task = tasks[planned.id]
        task.assignee_id = planned.assignee_id
        task.assignment_reason = planned.assignment_reason
        task.start_date = planned.start_date
    previews.write_tasks(preview, list(tasks.values()))
    preview.is_edited = True
    return _publish_preview(project, preview, inputs)


def _publish_preview(project: Project, preview: PlanPreview, inputs: PlanInputs) -> PlanState:
    with convert_planning_errors():
        state = previews.build_ready_state(preview, inputs)
    publish_project_change(project, ProjectTopic.PLAN)
    return state
